// The days on which a calendar's repeat rule falls (RFC 5545, 3.3.10). A guest's dates need no
// times or zones, so the app does without the weight of ical.js. The tests compare the two.
import { daysInMonth } from "../time/calendarDay.js";
import { DAY_MS } from "../time/durations.js";

const DAYS_SEARCHED = 51 * 365;
const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
// Calendar apps don't offer these, apart from RSCALE, which is for lunar and other calendars.
const NOT_FOLLOWED = /BYWEEKNO|BYYEARDAY|RSCALE=(?!GREGORIAN)/;

const numberOf = (date) => Date.parse(date) / DAY_MS;

function dayAt(number) {
  const date = new Date(number * DAY_MS);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  return { number, year, month, day, weekday: WEEKDAYS[date.getUTCDay()] };
}

// Numbers the days, weeks, months or years. Day 0 was a Thursday.
const PERIODS = {
  DAILY: ({ number }) => number,
  WEEKLY: ({ number }, weekStart) => Math.floor((number + 4 - WEEKDAYS.indexOf(weekStart)) / 7),
  MONTHLY: ({ year, month }) => year * 12 + month,
  YEARLY: ({ year }) => year,
};

/** Calendars end a rule at one second to midnight, which in UTC is the next morning. */
function lastDayOf(until) {
  const [, year, month, day, time] = /^(\d{4})(\d\d)(\d\d)(.*)/.exec(until) ?? [];
  if (!year) return Infinity;
  return numberOf(`${year}-${month}-${day}`) - (/^T0\d5959Z/.test(time) ? 1 : 0);
}

/** A rule with what it leaves to its first date filled in, or null for one that isn't followed. */
export function readRule(text, firstDate) {
  const parts = Object.fromEntries(text.split(";").map((part) => part.trim().split("=")));
  if (!Object.hasOwn(PERIODS, parts.FREQ) || NOT_FOLLOWED.test(text)) return null;

  const first = dayAt(numberOf(firstDate));
  if (!parts.BYDAY && !parts.BYMONTHDAY) {
    if (parts.FREQ === "WEEKLY") parts.BYDAY = first.weekday;
    else if (parts.FREQ !== "DAILY") parts.BYMONTHDAY = String(first.day);
  }
  if (parts.FREQ === "YEARLY" && !parts.BYDAY) parts.BYMONTH ??= String(first.month);

  const numbers = (list) => list?.split(",").map(Number);
  return {
    first,
    frequency: parts.FREQ,
    interval: Number(parts.INTERVAL) || 1,
    count: Number(parts.COUNT) || Infinity,
    last: lastDayOf(parts.UNTIL),
    weekStart: parts.WKST ?? "MO",
    months: numbers(parts.BYMONTH),
    monthDays: numbers(parts.BYMONTHDAY),
    weekdays: parts.BYDAY?.split(",").map((day) => ({ nth: parseInt(day), name: day.slice(-2) })),
    positions: numbers(parts.BYSETPOS),
  };
}

/** A rule counts from the start as 1, 2, 3, or from the end as -1, -2, -3. */
const isNth = (nth, before, after) => nth === before + 1 || nth === -after - 1;

/** How many days of its month, or of its year, come before a day and after it. */
function daysAround({ number, year, month, day }, inYear) {
  if (!inYear) return [day - 1, daysInMonth(year, month) - day];
  return [number - Date.UTC(year) / DAY_MS, Date.UTC(year + 1) / DAY_MS - number - 1];
}

function fits({ frequency, months, monthDays, weekdays }, day) {
  const isMonthDay = (nth) => isNth(nth, ...daysAround(day));
  const weeksAround = () =>
    daysAround(day, frequency === "YEARLY" && !months).map((days) => Math.floor(days / 7));
  const isWeekday = ({ nth, name }) =>
    name === day.weekday && (!nth || isNth(nth, ...weeksAround()));
  return (
    (!months || months.includes(day.month)) &&
    (!monthDays || monthDays.some(isMonthDay)) &&
    (!weekdays || weekdays.some(isWeekday))
  );
}

function fallsOn(rule, day) {
  const periodOf = (someDay) => PERIODS[rule.frequency](someDay, rule.weekStart);
  if ((periodOf(day) - periodOf(rule.first)) % rule.interval !== 0 || !fits(rule, day)) {
    return false;
  }

  function othersInPeriod(step) {
    let count = 0;
    let other = dayAt(day.number + step);
    for (; periodOf(other) === periodOf(day); other = dayAt(other.number + step)) {
      if (fits(rule, other)) count++;
    }
    return count;
  }
  return rule.positions?.some((nth) => isNth(nth, othersInPeriod(-1), othersInPeriod(1))) ?? true;
}

/** The days of a rule from `today` on, for fifty years. Its first date always counts. */
export function* repeatDays(rule, today) {
  const from = Math.max(numberOf(today), rule.first.number);
  const last = Math.min(rule.last, from + DAYS_SEARCHED);
  let left = rule.count;
  for (let at = left < Infinity ? rule.first.number : from; at <= last && left > 0; at++) {
    if (at !== rule.first.number && !fallsOn(rule, dayAt(at))) continue;
    left--;
    if (at >= from) yield new Date(at * DAY_MS).toISOString().slice(0, 10);
  }
}

/** Whether a month and a day say all that the rule does. */
export const isSameDayEachYear = ({ frequency, interval, months, monthDays, weekdays, first }) =>
  interval === { YEARLY: 1, MONTHLY: 12 }[frequency] &&
  !weekdays &&
  String(months ?? first.month) === String(first.month) &&
  monthDays.length === 1 &&
  isNth(monthDays[0], ...daysAround(first));
