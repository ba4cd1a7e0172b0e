import { formatDay, formatInstant, formatTimeRange } from "../format.js";
import { SETUPS } from "../labels.js";
import { easternDay, toWallTime } from "./easternTime.js";
import { eventTimesOf } from "./eventTime.js";

/** The first and last Eastern days that a window covers. One that ends at midnight spares the next. */
export const daysOf = ({ start, end }) => ({
  firstDay: toWallTime(start).date,
  lastDay: toWallTime(Date.parse(end) - 1).date,
});

export const isAllDay = ({ start, end }) =>
  [start, end].every((instant) => toWallTime(instant).time === "00:00");

export const windowTitle = ({ note, closure, heldUntil }) =>
  (heldUntil ? "Hold: " : "") + (note || (closure ? "Closed" : "Reserved"));

export const describeHeldUntil = (until) => `Held until ${formatDay(easternDay(until))}`;

export const PLAN_HAS_MOVED = "The plan has since moved to another time.";

/** What more there is to say of a window that is a hold. */
export const describeHold = ({ heldUntil, hasMoved }) =>
  heldUntil && `${describeHeldUntil(heldUntil)}.${hasMoved ? ` ${PLAN_HAS_MOVED}` : ""}`;

/** `gap` goes between a window's days and its hours. */
export function describeWindow(window, gap = ", ") {
  const { firstDay, lastDay } = daysOf(window);
  if (isAllDay(window)) {
    return `${[...new Set([firstDay, lastDay])].map(formatDay).join(" – ")}${gap}all day`;
  }
  return firstDay === lastDay
    ? `${formatDay(firstDay)}${gap}${formatTimeRange(eventTimesOf(window))}`
    : `${formatInstant(window.start)} – ${formatInstant(window.end)}`;
}

/** A window that is in the way, with the setup that it has when that is why. */
export const describeClash = (window) =>
  `${windowTitle(window)} (${describeWindow(window)})` +
  (window.takesSetup ? `, which has the ${SETUPS[window.setup].toLowerCase()}` : "");
