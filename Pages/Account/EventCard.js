import { formatLongDay, formatTimeRange } from "@fornovia/domain/format.js";
import { LINKED_EVENT_STATUSES } from "@fornovia/domain/labels.js";
import { AddToCalendar } from "../../Components/AddToCalendar.js";
import { Badge } from "../../Components/Badge.js";
import { Card, Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";

export function EventCard({ event, isStale }) {
  const { title, date, startTime, venue, status } = event;
  // An event that the caterer linked by hand has a day but no times.
  const when = [
    formatLongDay(date),
    startTime && `${formatTimeRange(event)} Eastern`,
    venue,
  ].filter(Boolean);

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
      {status === "confirmed" && !isStale && <AddToCalendar event={event} />}
    </Card>
  );
}
