import { formatLongDay, formatTimeRange } from "@fornovia/domain/format.js";
import { LINKED_EVENT_STATUSES } from "@fornovia/domain/labels.js";
import { useNavigation } from "@react-navigation/native";
import { AddToCalendar } from "../../Components/AddToCalendar.js";
import { Badge } from "../../Components/Badge.js";
import { Button } from "../../Components/Button.js";
import { Card, Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { useStores } from "../../context/AppContext.js";

export function EventCard({ event, isStale }) {
  const { links } = useStores();
  const navigation = useNavigation();
  const { id, title, date, startTime, venue, status, hasPlan } = event;
  const isComing = status === "confirmed" && !isStale;
  // An event that the caterer linked by hand has a day but no times.
  const when = [
    formatLongDay(date),
    startTime && `${formatTimeRange(event)} Eastern`,
    venue,
  ].filter(Boolean);

  const openPlan = async () => navigation.navigate("Plan", { planId: await links.openEvent(id) });

  return (
    <Card gap="sm">
      <Row top spread>
        <Text kind="heading">{title}</Text>
        {isStale ? (
          <Badge label="Couldn't check" />
        ) : (
          <Badge status={status} label={LINKED_EVENT_STATUSES[status]} />
        )}
      </Row>
      <Text tone="muted">{when.join("\n")}</Text>
      {(hasPlan || isComing) && (
        <Row wrap>
          {hasPlan && <Button grow label="Open plan" onPress={openPlan} />}
          {isComing && <AddToCalendar grow event={event} />}
        </Row>
      )}
    </Card>
  );
}
