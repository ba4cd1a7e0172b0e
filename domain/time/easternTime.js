import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { isDay } from "./calendarDay.js";
import { HOUR_MS } from "./durations.js";

export const EASTERN = "America/New_York";

const DATE_TIME =
  /^(\d{4}-\d\d-\d\d)T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(Z|[+-](?:0\d|1[0-4]):[0-5]\d)?$/;

// date-fns-tz formats through the device's own zone, which is an hour out inside its clock change.
const CLOCK_FORMAT = {
  timeZone: EASTERN,
  hour12: false,
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
};
// Made on first use, since its zone data takes 7 MB that a heavy job may not need.
let easternClock;

/** The Eastern `{date, time}` at an instant: a Date, milliseconds or an ISO string with an offset. */
export function toWallTime(instant) {
  easternClock ??= new Intl.DateTimeFormat("en-US", CLOCK_FORMAT);
  const [month, day, year, hour, minute] = easternClock.format(new Date(instant)).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour === "24" ? "00" : hour}:${minute}` };
}

export const easternDay = (instant) => toWallTime(instant).date;

export const isDateTime = (text) => isDay(DATE_TIME.exec(text)?.[1]);

/**
 * The UTC ISO string of a date-time, which is Eastern wall time unless it has an offset.
 * A repeated autumn hour means its first pass, and a skipped spring hour moves forward.
 */
export function toInstant(dateTime) {
  const [, , offset] = DATE_TIME.exec(dateTime);
  if (offset) return new Date(dateTime).toISOString();
  // Which pass of a repeated hour the library picks depends on the device's zone.
  const guess = fromZonedTime(dateTime, EASTERN).getTime();
  const readsRight = (instant) => toWallTime(instant).time === dateTime.slice(11, 16);
  return new Date([guess - HOUR_MS, guess].find(readsRight) ?? guess + HOUR_MS).toISOString();
}

/** Both spans hold UTC ISO strings. Spans that only touch don't overlap. */
export const overlaps = (one, other) => one.start < other.end && one.end > other.start;
