import { addDays, daysBetween, twoDigits } from "./calendarDay.js";
import { MINUTE_MS } from "./durations.js";
import { easternDay, overlaps, toInstant, toWallTime } from "./easternTime.js";

const DRIVING_MPH = 50;
const EARLIEST_START_HOUR = 10;
const LATEST_START_HOUR = 21;
const OTHER_DAYS_OFFERED = 3;
const WEEKS_SEARCHED = 156;

/** Busy when a closure, or `concurrentEvents` windows at once, cover some moment of the span. */
export function isBusy(span, windows, concurrentEvents) {
  const inside = windows.filter((window) => overlaps(span, window));
  if (inside.some(({ closure }) => closure)) return true;
  const starts = inside.map(({ start }) => start).sort();
  const ends = inside.map(({ end }) => end).sort();
  // That many run at once when one starts before the one that many places earlier has ended.
  return starts.slice(concurrentEvents - 1).some((start, earlier) => start < ends[earlier]);
}

/**
 * The windows that leave no room for a span, or none. Where there is room for another event but
 * not for its `setup`, they are those that have that setup, and each says `takesSetup`.
 */
export function windowsInTheWay({ setup, ...span }, windows, settings) {
  const inside = windows.filter((window) => overlaps(span, window));
  if (isBusy(span, inside, settings.concurrentEvents)) return inside;
  const owned = settings[`${setup}Setups`];
  const alike = inside.filter((window) => window.setup === setup);
  return owned && isBusy(span, alike, owned)
    ? alike.map((window) => ({ ...window, takesSetup: true }))
    : [];
}

export const later = (instant, minutes) =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();

/** One way, rounded down to a quarter of an hour. An unknown distance takes no time. */
export const driveMinutes = (distanceMiles) => Math.floor((4 * distanceMiles) / DRIVING_MPH) * 15;

/** The time that an event takes from the caterer: with set-up, pack-down and the drive each way. */
export function reservedSpan({ start, end }, distanceMiles, { setupMinutes, packDownMinutes }) {
  const drive = driveMinutes(distanceMiles);
  return { start: later(start, -setupMinutes - drive), end: later(end, packDownMinutes + drive) };
}

function* otherHours(span) {
  const hour = Number(toWallTime(span.start).time.slice(0, 2));
  for (let distance = 1; distance < 24; distance++) {
    for (const hours of [-distance, distance]) {
      if (hour + hours >= EARLIEST_START_HOUR && hour + hours <= LATEST_START_HOUR) yield hours;
    }
  }
}

function* otherDays(span, today) {
  yield* [-7, 7, -1, 1, -14, 14, -2, 2, -3, 3];
  const firstWeek = Math.max(3, Math.ceil(daysBetween(easternDay(span.start), today) / 7));
  for (let week = firstWeek; week < firstWeek + WEEKS_SEARCHED; week++) yield week * 7;
}

/** Moves the clock on the wall, so that 5 PM stays 5 PM across a clock change. */
function movedOnWall(instant, days, hours) {
  const { date, time } = toWallTime(instant);
  const hour = Number(time.slice(0, 2)) + hours;
  const day = addDays(date, days + Math.floor(hour / 24));
  return toInstant(`${day}T${twoDigits((hour + 24) % 24)}${time.slice(2)}`);
}

/** The nearest free times that are still to come: one other hour that day, and other days. */
export function freeAlternatives(span, { isFree, now }) {
  const found = [];
  const offer = (days, hours) => {
    const start = movedOnWall(span.start, days, hours);
    const end = movedOnWall(span.end, days, hours);
    if (start > now && end > start && isFree({ start, end })) found.push({ start, end });
  };

  for (const days of otherDays(span, easternDay(now))) {
    offer(days, 0);
    if (found.length === OTHER_DAYS_OFFERED) break;
  }
  const daysFound = found.length;
  for (const hours of otherHours(span)) {
    offer(0, hours);
    if (found.length > daysFound) break;
  }
  return found.sort((one, other) => (one.start < other.start ? -1 : 1));
}
