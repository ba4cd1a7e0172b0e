import { formatEndTime, formatTime } from "@fornovia/domain/format.js";
import {
  LONGEST_EVENT_MINUTES,
  SHORTEST_EVENT_MINUTES,
  addMinutes,
} from "@fornovia/domain/time/eventTime.js";
import { memo } from "react";
import { Grid } from "../Layout.js";
import { DateField } from "./DateField.js";
import { Labelled } from "./Labelled.js";
import { SelectField } from "./SelectField.js";

const STEP_MINUTES = 30;

function timesAfter(time, firstMinutes, lastMinutes) {
  const length = (lastMinutes - firstMinutes) / STEP_MINUTES + 1;
  return Array.from({ length }, (_time, at) => addMinutes(time, firstMinutes + at * STEP_MINUTES));
}

/**
 * With a `startTime`, it offers the times at which an event that starts then may end. One that may
 * be left empty has `blank`: what no time means.
 */
export const TimeField = memo(function TimeField({ startTime, blank, ...select }) {
  const times = startTime
    ? timesAfter(startTime, SHORTEST_EVENT_MINUTES, LONGEST_EVENT_MINUTES)
    : timesAfter("00:00", 0, 24 * 60 - STEP_MINUTES);
  const format = (time) =>
    startTime ? formatEndTime({ startTime, endTime: time }) : formatTime(time);
  const options = [...new Set([...times, select.value])]
    .filter(Boolean)
    .map((time) => [time, format(time)]);
  return <SelectField {...select} options={blank ? [["", blank], ...options] : options} />;
});

/** Its value is Eastern wall time, such as "2027-06-12T17:00". */
export function DateTimeField({ label, error, value, onChange }) {
  const [date, time] = value.split("T");
  return (
    <Labelled error={error}>
      <Grid least={170}>
        <DateField
          label={`${label} date`}
          value={date}
          onChange={(chosen) => onChange(`${chosen}T${time}`)}
        />
        <TimeField
          label={`${label} time`}
          value={time}
          onChange={(chosen) => onChange(`${date}T${chosen}`)}
        />
      </Grid>
    </Labelled>
  );
}
