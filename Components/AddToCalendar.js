import { eventSpan } from "@fornovia/domain/time/eventTime.js";
import { useAddToCalendar } from "../hooks/useAddToCalendar.js";
import { Button } from "./Button.js";

export function AddToCalendar({ event, grow }) {
  const addToCalendar = useAddToCalendar();
  const { id, title, date, startTime, venue } = event;
  return (
    <Button
      grow={grow}
      kind="outline"
      icon="calendar-plus"
      label="Add to my calendar"
      onPress={() =>
        addToCalendar({ id, title, date, span: startTime && eventSpan(event), location: venue })
      }
    />
  );
}
