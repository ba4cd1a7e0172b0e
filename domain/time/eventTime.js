import { addDays, twoDigits } from "./calendarDay.js";
import { toInstant, toWallTime } from "./easternTime.js";

const DAY_MINUTES = 24 * 60;

export const SHORTEST_EVENT_MINUTES = 60;
export const LONGEST_EVENT_MINUTES = 8 * 60;

export const isClockTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const withinDay = (minutes) => ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;

export function addMinutes(time, minutes) {
  const total = withinDay(minutesOf(time) + minutes);
  return `${twoDigits(Math.floor(total / 60))}:${twoDigits(total % 60)}`;
}

export const endsNextDay = ({ startTime, endTime }) => endTime <= startTime;

/** By the clock on the wall, also on a night when it changes. */
export const durationMinutes = ({ startTime, endTime }) =>
  withinDay(minutesOf(endTime) - minutesOf(startTime));

/** An event's start and end as Eastern wall time, such as "2027-06-12T17:00". */
export function wallSpan({ date, startTime, endTime }) {
  const endDate = endsNextDay({ startTime, endTime }) ? addDays(date, 1) : date;
  return { start: `${date}T${startTime}`, end: `${endDate}T${endTime}` };
}

/** An event's start and end as UTC instants. */
export function eventSpan(event) {
  const { start, end } = wallSpan(event);
  return { start: toInstant(start), end: toInstant(end) };
}

/** The reverse of `eventSpan`. */
export function eventTimesOf(span) {
  const start = toWallTime(span.start);
  return { date: start.date, startTime: start.time, endTime: toWallTime(span.end).time };
}

export const isSkippedByClockChange = (date, time) =>
  time.startsWith("02") && toWallTime(toInstant(`${date}T${time}`)).time !== time;
