import { eventSpan } from "@fornovia/domain/eventTime.js";
import { formatLongDay, formatTimeRange } from "@fornovia/domain/format.js";
import { LINKED_EVENT_STATUSES } from "@fornovia/domain/labels.js";
import { Badge } from "../../Components/Badge.js";
import { Button } from "../../Components/Button.js";
import { Card, Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { useFiles } from "../../hooks/useFiles.js";

export function EventCard({ event }) {
  const { shareEvent } = useFiles();
  const { id, title, date, startTime, venue, status } = event;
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
        <Badge status={status} label={LINKED_EVENT_STATUSES[status]} />
      </Row>
      <Text tone="muted">{when.join("\n")}</Text>
      {status === "confirmed" && (
        <Row>
          <Button
            kind="outline"
            icon="calendar-plus"
            label="Add to my calendar"
            onPress={() =>
              shareEvent({ id, title, date, span: startTime && eventSpan(event), location: venue })
            }
          />
        </Row>
      )}
    </Card>
  );
}
