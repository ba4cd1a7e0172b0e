// Reads the dates in a guest's calendar file, on their device.
import { addDays, isRealDay, joinDay, splitDay } from "../time/calendarDay.js";
import { forEachProperty } from "../time/calendarLines.js";
import { easternDay } from "../time/easternTime.js";

const APPLE_NO_YEAR = 1604;

/** The text after the first colon that isn't inside a quoted parameter. */
function valueOf(line) {
  let isQuoted = false;
  for (let at = 0; at < line.length; at++) {
    if (line[at] === '"') isQuoted = !isQuoted;
    else if (line[at] === ":" && !isQuoted) return line.slice(at + 1);
  }
  return "";
}

const unescapeText = (text) =>
  text.replace(/\\([\\;,nN])/g, (_escape, letter) =>
    letter === "n" || letter === "N" ? "\n" : letter,
  );

/** `{year, month, day}`. A UTC time gives its Eastern day, and says if that is the day before. */
function readDay(value) {
  // Outlook leaves colons in a zone's name unquoted, so the date is found from the end.
  const match = /(?:^|:) ?(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?\d\d(?::?\d\d)?)?(Z)?$/i.exec(value);
  if (!match) return null;
  const written = { year: Number(match[1]), month: Number(match[2]), day: Number(match[3]) };
  if (!isRealDay(written)) return null;
  // Eastern time is four or five hours behind UTC, so only the hour between needs its rules.
  const utcHour = match[4] && match[5] ? Number(match[4]) : null;
  if (utcHour === null || utcHour > 4 || written.year < 1000) return written;
  const date = joinDay(written);
  if (utcHour === 4 && easternDay(`${date}T04:00:00Z`) === date) return written;
  return { ...splitDay(addDays(date, -1)), isDayBefore: true };
}

const readDates = (list) =>
  list
    .split(",")
    .map((dayOrPeriod) => readDay(dayOrPeriod.split("/")[0]))
    .filter(Boolean)
    .map(joinDay);

// What each property tells of its event.
const READERS = {
  summary: (event, value) => (event.summary ||= unescapeText(value).trim()),
  dtstart: (event, value) => (event.start ??= readDay(value)),
  rrule: (event, value) => (event.rules ??= []).push(value.toUpperCase()),
  rdate: (event, value) => (event.extraDates ??= []).push(...readDates(value)),
  exdate: (event, value) => (event.skippedDates ??= []).push(...readDates(value)),
  uid: (event, value) => (event.uid = value),
  "recurrence-id": (event, value) => (event.replacedDate = readDates(value)[0]),
  status: (event, value) => (event.isCancelled = /^\s*CANCELL?ED/i.test(value)),
};
const PROPERTIES = ["begin", "end", ...Object.keys(READERS)];

/** Each event that starts on a real date, in file order. */
export function readCalendarEvents(bytes) {
  const events = [];
  let event = null;
  let depth = 0;

  forEachProperty(bytes, PROPERTIES, (name, line) => {
    if (name in READERS) {
      if (event && depth === 0) READERS[name](event, valueOf(line));
    } else if (/:VEVENT$/i.test(line)) {
      event = name === "begin" ? { summary: "", start: null, uid: null, isCancelled: false } : null;
      if (event) events.push(event);
      depth = 0;
    } else {
      depth += name === "begin" ? 1 : -1;
    }
  });
  return events.filter(({ start }) => start);
}

/** An event's first date, as `{summary, year, month, day, annual}`. */
export function firstDateOf({ summary, start, rules = [] }) {
  const { year, month, day } = start;
  const annual = rules.some((rule) => /\bFREQ=YEARLY\b/.test(rule));
  return { summary, year: year === APPLE_NO_YEAR ? null : year, month, day, annual };
}

export const readCalendarDates = (bytes) => readCalendarEvents(bytes).map(firstDateOf);
