// Writes iCalendar text (RFC 5545), for the caterer's feed and for files that a guest saves.
import { addDays } from "./calendarDay.js";

const LINE_BYTES = 75;

export const uidOf = ({ id }) => `${id}@fornovia`;

const escapeText = (text) =>
  text
    .replace(/[\\;,]/g, "\\$&")
    .replace(/\r\n?|\n/g, "\\n")
    .replace(/\p{Cc}/gu, " ");

const compact = (dayOrInstant) => dayOrInstant.replace(/[-:]|\.\d+/g, "");

function utf8Size(letter) {
  const code = letter.codePointAt(0);
  return 1 + (code > 0x7f) + (code > 0x7ff) + (code > 0xffff);
}

function fold(line) {
  const pieces = [];
  let [start, end, bytes] = [0, 0, 0];
  for (const letter of line) {
    bytes += utf8Size(letter);
    if (bytes > LINE_BYTES) {
      pieces.push(line.slice(start, end));
      [start, bytes] = [end, 1 + utf8Size(letter)];
    }
    end += letter.length;
  }
  return [...pieces, line.slice(start)].join("\r\n ");
}

const timeLines = ({ date, span }) =>
  span
    ? [`DTSTART:${compact(span.start)}`, `DTEND:${compact(span.end)}`]
    : [`DTSTART;VALUE=DATE:${compact(date)}`, `DTEND;VALUE=DATE:${compact(addDays(date, 1))}`];

const alarmLines = (title, hoursBefore) => [
  "BEGIN:VALARM",
  "ACTION:DISPLAY",
  `DESCRIPTION:${escapeText(title)}`,
  `TRIGGER:${hoursBefore > 0 ? "-" : ""}PT${Math.abs(hoursBefore)}H`,
  "END:VALARM",
];

const eventLines = (event, now) => [
  "BEGIN:VEVENT",
  `UID:${uidOf(event)}`,
  `DTSTAMP:${compact(now)}`,
  ...timeLines(event),
  `SUMMARY:${escapeText(event.title)}`,
  event.isTentative && "STATUS:TENTATIVE",
  event.location && `LOCATION:${escapeText(event.location)}`,
  event.description && `DESCRIPTION:${escapeText(event.description)}`,
  event.repeatRule && `RRULE:${event.repeatRule}`,
  ...(event.alarmHoursBefore === undefined ? [] : alarmLines(event.title, event.alarmHoursBefore)),
  "END:VEVENT",
];

const feedLines = (name) => [
  `X-WR-CALNAME:${escapeText(name)}`,
  "REFRESH-INTERVAL;VALUE=DURATION:PT1H",
  "X-PUBLISHED-TTL:PT1H",
  // A calendar must hold at least one component, and a feed may have no events.
  "BEGIN:VTIMEZONE",
  "TZID:UTC",
  "BEGIN:STANDARD",
  "DTSTART:19700101T000000",
  "TZOFFSETFROM:+0000",
  "TZOFFSETTO:+0000",
  "END:STANDARD",
  "END:VTIMEZONE",
];

/**
 * Each event has an `id`, a `title`, and either a `span` of UTC instants or an all-day `date`.
 * A `feedName` makes it a calendar to subscribe to.
 */
export const calendarText = (events, { now, feedName }) =>
  [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Fornovia//EN",
    ...(feedName ? feedLines(feedName) : []),
    ...events.flatMap((event) => eventLines(event, now)),
    "END:VCALENDAR",
  ]
    .filter(Boolean)
    .map((line) => `${fold(line)}\r\n`)
    .join("");
