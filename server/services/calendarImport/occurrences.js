// When one event of a calendar file takes place. A `clock` is a time on the wall, as milliseconds
// read in UTC, so that sums with it ignore clock changes. A `moment` is a clock and its zone.
import { DAY_MS, HOUR_MS } from "@fornovia/domain/time/durations.js";
import { isDateTime, toInstant } from "@fornovia/domain/time/easternTime.js";
import ICAL from "ical.js";

const REPEATS_FOR_MS = 731 * DAY_MS;
const LAST_CLOCK = Date.UTC(2099, 11, 31);

/** Its message continues a sentence that starts with the event. */
export class UnreadableEvent extends Error {}

const oddRepeat = () => new UnreadableEvent("repeats in a way that can't be followed");

const wallTime = (clock) => new Date(clock).toISOString().slice(0, 19);
const instantOf = ({ clock, zone }) => zone(wallTime(clock));
const inUtc = (time) => `${time}.000Z`;

function readMoment(text, zone) {
  const isAllDay = !text.includes("T");
  const time = isAllDay ? `${text}T00:00` : text.replace(/:?Z?$/, "");
  if (!isDateTime(time)) throw new UnreadableEvent("has a date that can't be read");
  const ownZone = text.endsWith("Z") ? inUtc : zone;
  return { clock: Date.parse(`${time}Z`), zone: isAllDay ? toInstant : ownZone, isAllDay };
}

/** A zone is looked up only when it is needed, so that an odd one in the past does no harm. */
function zoneOf(property, findZone) {
  const name = property.getParameter("tzid");
  if (!name) return toInstant;
  return (time) => {
    const zone = findZone(name);
    if (!zone) throw new UnreadableEvent(`is in an unknown time zone, "${name.slice(0, 60)}"`);
    return zone(time);
  };
}

/** The moments that an event's properties of one name hold. A period also has its `end`. */
export const momentsIn = (event, name, findZone) =>
  event.getAllProperties(name).flatMap((property) => {
    const zone = zoneOf(property, findZone);
    const [, , , ...values] = property.toJSON();
    return values.map((value) => {
      const [first, last] = [value].flat();
      const start = readMoment(first, zone);
      const isLength = last && ICAL.Duration.isValueString(last);
      return { ...start, end: isLength ? after(start, last) : last && readMoment(last, zone) };
    });
  });

const later = (moment, ms) => ({ ...moment, clock: moment.clock + ms });
const after = (start, duration) =>
  later(start, ICAL.Duration.fromString(duration).toSeconds() * 1000);

/** An event with no length takes its whole day, or an hour if it has a time. */
function endOf(event, start, findZone) {
  const duration = event.getFirstPropertyValue("duration")?.toString() ?? "PT0S";
  const [end = after(start, duration)] = momentsIn(event, "dtend", findZone);
  return end.clock === start.clock ? later(start, start.isAllDay ? DAY_MS : HOUR_MS) : end;
}

/** ical.js searches for ever when a daily rule can't be met, and misreads the others. */
const canFollow = ({ freq, interval, parts, rscale }) =>
  !rscale &&
  !parts.BYWEEKNO &&
  (freq === "DAILY"
    ? !parts.BYMONTHDAY && (!parts.BYDAY || (interval === 1 && !/\d/.test(parts.BYDAY)))
    : ["WEEKLY", "MONTHLY", "YEARLY"].includes(freq));

function* repeatsOf(rule, start, { from, now }) {
  const until = rule.until && readMoment(rule.until.toString(), start.zone);
  const lastClock = Math.min(now + REPEATS_FOR_MS, until ? until.clock + DAY_MS - 1 : Infinity);
  if (lastClock < from) return;
  if (!canFollow(rule)) throw oddRepeat();

  const isPastEnd = (moment) =>
    until &&
    !until.isAllDay &&
    (start.isAllDay ? moment.clock > until.clock : instantOf(moment) > instantOf(until));
  const endless = Object.assign(rule.clone(), { until: null });
  const times = endless.iterator(ICAL.Time.fromDateTimeString(wallTime(start.clock)));
  for (let time = times.next(); time; time = times.next()) {
    const moment = { ...start, clock: time.toUnixTime() * 1000 };
    if (moment.clock > lastClock) return;
    if (moment.clock >= from && moment.clock > start.clock && !isPastEnd(moment)) yield moment;
  }
}

const dayOf = ({ clock }) => Math.floor(clock / DAY_MS);

const isSame = (one, other) =>
  one.isAllDay || other.isAllDay
    ? dayOf(one) === dayOf(other)
    : Math.abs(one.clock - other.clock) < DAY_MS && instantOf(one) === instantOf(other);

/** The `{start, end}` of each time that isn't over, apart from those at the `replaced` moments. */
export function* spansOf(event, replaced, { findZone, now }) {
  const moments = (name) => momentsIn(event, name, findZone);
  const [first] = moments("dtstart");
  if (!first) return;
  if (event.getFirstProperty("recurrence-id")?.getParameter("range")) throw oddRepeat();
  const firstEnd = endOf(event, first, findZone);
  // No zone is a whole day from UTC, so what starts before this needs no exact look.
  const from = now - Math.max(firstEnd.clock - first.clock, 0) - DAY_MS;
  const skipped = [...moments("exdate"), ...replaced];
  const repeats = event
    .getAllProperties("rrule")
    .map((rule) => repeatsOf(rule.getFirstValue(), first, { from, now }));

  for (const starts of [[first], moments("rdate"), ...repeats]) {
    for (const start of starts) {
      const end = start.end ?? later(firstEnd, start.clock - first.clock);
      if (Math.max(start.clock, end.clock) < now - DAY_MS) continue;
      if (skipped.some((moment) => isSame(moment, start))) continue;
      if (end.clock > LAST_CLOCK) throw new UnreadableEvent("ends after 2099");
      const span = { start: instantOf(start), end: instantOf(end) };
      if (span.end <= span.start) throw new UnreadableEvent("ends before it starts");
      if (Date.parse(span.end) > now) yield span;
    }
  }
}
