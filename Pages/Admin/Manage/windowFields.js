// A reserved time's start and end. All day is not a value of its own: it runs from midnight to midnight.
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { toInstant } from "@fornovia/domain/time/easternTime.js";
import { daysOf, isAllDay } from "@fornovia/domain/time/windows.js";
import { useWatch } from "react-hook-form";
import { DateField } from "../../../Components/form/DateField.js";
import { DateTimeField } from "../../../Components/form/TimeField.js";
import { Toggle } from "../../../Components/form/Toggle.js";

const startOf = (day) => `${day}T00:00`;
const endOf = (day) => startOf(addDays(day, 1));

function useWindow({ control }) {
  const [start, end] = useWatch({ control, name: ["start", "end"] }).map(toInstant);
  return { ...daysOf({ start, end }), allDay: isAllDay({ start, end }) };
}

export function StartField({ form, ...field }) {
  const { firstDay, lastDay, allDay } = useWindow(form);

  function setAllDay(wanted) {
    field.onChange(wanted ? startOf(firstDay) : `${firstDay}T17:00`);
    form.setValue("end", wanted ? endOf(lastDay) : `${lastDay}T21:00`, { shouldDirty: true });
  }

  return (
    <>
      <Toggle label="All day" value={allDay} onChange={setAllDay} />
      {allDay ? (
        <DateField
          label="Start date"
          error={field.error}
          value={firstDay}
          onChange={(day) => field.onChange(startOf(day))}
        />
      ) : (
        <DateTimeField {...field} />
      )}
    </>
  );
}

export function EndField({ form, ...field }) {
  const { lastDay, allDay } = useWindow(form);
  return allDay ? (
    <DateField
      label="End date"
      error={field.error}
      value={lastDay}
      onChange={(day) => field.onChange(endOf(day))}
    />
  ) : (
    <DateTimeField {...field} />
  );
}
