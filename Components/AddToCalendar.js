import { eventSpan } from "@fornovia/domain/time/eventTime.js";
import { useAddToCalendar } from "../hooks/useAddToCalendar.js";
import { Button } from "./Button.js";
import { Row } from "./Layout.js";

export function AddToCalendar({ event }) {
  const addToCalendar = useAddToCalendar();
  const { id, title, date, startTime, venue } = event;
  return (
    <Row>
      <Button
        kind="outline"
        icon="calendar-plus"
        label="Add to my calendar"
        onPress={() =>
          addToCalendar({ id, title, date, span: startTime && eventSpan(event), location: venue })
        }
      />
    </Row>
  );
}
