import * as v from "valibot";
import { MONTH_NAMES, formatCount, formatMonthDay } from "../format.js";
import { MAX_PREFERENCE_LENGTH } from "../limits.js";
import { searchable } from "../search.js";
import { daysBetween, daysInMonth, joinDay, splitDay } from "../time/calendarDay.js";
import { integerBetween, requiredLine, ruleFor, shape, tidyLine } from "../validation.js";

const A_LEAP_YEAR = 2000;
const FIRST_YEAR = 1000;
// Leaves room for ": September 30" when the date is shared as a preference.
const MAX_LABEL_LENGTH = MAX_PREFERENCE_LENGTH - 14;

export const PREFERENCE_KINDS = ["food", "interest", "dietary"];

export const preferenceSchema = shape({
  kind: v.picklist(PREFERENCE_KINDS, "Choose a kind."),
  text: requiredLine("Enter a few words.", MAX_PREFERENCE_LENGTH),
});

const lastDayOf = ({ year, month }) => daysInMonth(year ?? A_LEAP_YEAR, month);

export const importantDateSchema = v.pipe(
  shape({
    label: requiredLine("Say what you are celebrating.", MAX_LABEL_LENGTH),
    month: integerBetween(1, 12, "Choose a month."),
    day: integerBetween(1, 31, "Enter a day from 1 to 31."),
    year: v.nullable(integerBetween(FIRST_YEAR, 9999, "Enter a four-digit year.")),
    annual: v.boolean(),
    reminderDaysBefore: v.nullable(integerBetween(0, 365, "Choose when to be reminded.")),
  }),
  ruleFor(
    "day",
    (date) => date.day <= lastDayOf(date),
    ({ input }) => `${MONTH_NAMES[input.month - 1]} has only ${lastDayOf(input)} days.`,
  ),
  ruleFor(
    "year",
    ({ annual, year }) => annual || year !== null,
    "A date that doesn't repeat needs its year.",
  ),
);

/** A calendar file's event as an important date. */
export const importedDate = ({ summary, year, month, day, annual }) => ({
  label:
    tidyLine(summary)
      .slice(0, MAX_LABEL_LENGTH)
      .replace(/[\uD800-\uDBFF ]$/, "") || "Untitled event",
  month,
  day,
  year: year >= FIRST_YEAR ? year : null,
  annual: annual || year < FIRST_YEAR,
  reminderDaysBefore: null,
});

export const isSamePreference = (one, other) =>
  one.kind === other.kind && searchable(one.text) === searchable(other.text);

export const isSameDate = (one, other) =>
  one.month === other.month &&
  one.day === other.day &&
  (one.annual || other.annual || one.year === other.year) &&
  searchable(one.label) === searchable(other.label);

/** February 29 falls on the 28th in other years. */
const occurrenceIn = (year, { month, day }) =>
  joinDay({ year, month, day: Math.min(day, daysInMonth(year, month)) });

/** The next days, from today on, on which a date comes round. A past one-off has none. */
export function upcomingOccurrences(date, today, count) {
  const firstYear = Math.max(splitDay(today).year, date.year ?? 0);
  const years = date.annual
    ? Array.from({ length: count + 1 }, (_year, at) => firstYear + at)
    : [date.year];
  return years
    .map((year) => occurrenceIn(year, date))
    .filter((day) => day >= today)
    .slice(0, count);
}

/** Adds `next` to each date and puts the soonest first. Past dates come last, with a null `next`. */
export const byWhatComesNext = (dates, today) =>
  dates
    .map((date) => ({ ...date, next: upcomingOccurrences(date, today, 1)[0] ?? null }))
    .sort((one, other) => (one.next ?? "past").localeCompare(other.next ?? "past"));

export function countdown(day, today) {
  if (!day) return "Passed";
  const days = daysBetween(today, day);
  return ["Today", "Tomorrow"][days] ?? `In ${formatCount(days, "day")}`;
}

export const describeDate = (date) =>
  date.annual || date.year === null
    ? `Every ${formatMonthDay(date)}`
    : `${formatMonthDay(date)}, ${date.year}`;

/** Everything that could go with an inquiry, as `{id, kind, text}`. A date never shows its year. */
export const shareableItems = ({ preferences, dates }) => [
  ...preferences,
  ...dates.map((date) => ({
    id: date.id,
    kind: "date",
    text: `${date.label}: ${formatMonthDay(date)}`,
  })),
];

const isSameItem = (one, other) => one.kind === other.kind && one.text === other.text;

/** What a plan's inquiry would carry: what it already shares, and the saved items that are ticked. */
export const selectedForSharing = (items, { sharedPreferences, sharedPrefIds }) => [
  ...sharedPreferences,
  ...items
    .filter(({ id }) => sharedPrefIds.includes(id))
    .filter((item) => !sharedPreferences.some((shared) => isSameItem(shared, item)))
    .map(({ kind, text }) => ({ kind, text })),
];

/** The checklist for a plan: saved items, and any others that it shares or once shared. */
export function sharingChecklist(items, plan) {
  const selected = selectedForSharing(items, plan);
  return [...items, ...(plan.base?.sharedPreferences ?? []), ...selected]
    .filter((item, at, all) => all.findIndex((other) => isSameItem(other, item)) === at)
    .map((item) => ({ ...item, isOn: selected.some((other) => isSameItem(other, item)) }));
}

/** The changes to a plan that tick or untick one item. One with no `id` is kept only in the plan. */
export function toggleSharing({ id, kind, text, isOn }, plan) {
  const item = { kind, text };
  const sharedPreferences = plan.sharedPreferences.filter((other) => !isSameItem(other, item));
  const sharedPrefIds = plan.sharedPrefIds.filter((other) => other !== id);
  if (isOn) return { sharedPreferences, sharedPrefIds };
  const wasSent = plan.base?.sharedPreferences.some((other) => isSameItem(other, item));
  return wasSent || !id
    ? { sharedPreferences: [...sharedPreferences, item] }
    : { sharedPrefIds: [...sharedPrefIds, id] };
}
