import { formatDay, formatInstant, formatTimeRange } from "../format.js";
import { toWallTime } from "./easternTime.js";
import { eventTimesOf } from "./eventTime.js";

/** The first and last Eastern days that a window covers. One that ends at midnight spares the next. */
export const daysOf = ({ start, end }) => ({
  firstDay: toWallTime(start).date,
  lastDay: toWallTime(Date.parse(end) - 1).date,
});

export const windowTitle = ({ note, closure }) => note || (closure ? "Closed" : "Reserved");

export function describeWindow(window) {
  const { firstDay, lastDay } = daysOf(window);
  return firstDay === lastDay
    ? `${formatDay(firstDay)}, ${formatTimeRange(eventTimesOf(window))}`
    : `${formatInstant(window.start)} – ${formatInstant(window.end)}`;
}
