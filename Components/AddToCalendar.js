import { eventSpan } from "@fornovia/domain/time/eventTime.js";
import { useFiles } from "../hooks/useFiles.js";
import { Button } from "./Button.js";
import { Row } from "./Layout.js";

export function AddToCalendar({ event }) {
  const { shareEvent } = useFiles();
  const { id, title, date, startTime, venue } = event;
  return (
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
  );
}
