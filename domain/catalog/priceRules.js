import * as v from "valibot";
import { RULE_KINDS, SETUPS } from "../labels.js";
import { addDays, daysBetween, weekdayOf } from "../time/calendarDay.js";
import { isClockTime } from "../time/eventTime.js";
import {
  cents,
  day,
  flag,
  integerBetween,
  numberBetween,
  oneOf,
  requiredLine,
  ruleFor,
  shape,
  textThat,
} from "../validation.js";
import { setOf } from "./records.js";

const anyOf = (item, message) => v.nullish(v.pipe(setOf(item, message), v.sortItems()), () => []);

function spanHasAWeekday({ weekdays, from, to, yearly }) {
  if (yearly || !from || !to || weekdays.length === 0) return true;
  const length = Math.min(7, daysBetween(from, to) + 1);
  return Array.from({ length }).some((_day, at) => weekdays.includes(weekdayOf(addDays(from, at))));
}

export const priceRuleSchema = v.pipe(
  shape({
    name: requiredLine("Enter a name."),
    kind: oneOf(RULE_KINDS, "Choose a kind of rule."),
    amountCents: v.nullish(cents, null),
    rate: v.nullish(numberBetween(-1, 1, "Enter a percentage of up to 100%."), null),
    weekdays: anyOf(integerBetween(0, 6, "A weekday is 0 to 6."), "List the weekdays."),
    from: v.nullish(day("Choose the first day."), null),
    to: v.nullish(day("Choose the last day."), null),
    yearly: flag(false),
    startsFrom: v.nullish(textThat(isClockTime, "Choose a start time."), null),
    packageIds: anyOf(v.string("Choose from your packages."), "List the packages."),
    setups: anyOf(oneOf(SETUPS, "Choose from the setups."), "List the setups."),
    active: flag(true),
  }),
  ruleFor("rate", ({ kind, rate }) => kind !== "percent" || Boolean(rate), "Enter a percentage."),
  ruleFor(
    "amountCents",
    ({ kind, amountCents }) => kind === "percent" || amountCents > 0,
    "Enter an amount above $0.",
  ),
  ruleFor(
    "to",
    ({ from, to, yearly }) => !yearly || Boolean(from) === Boolean(to),
    "Dates that come every year need a first and a last day.",
  ),
  ruleFor(
    "to",
    ({ from, to, yearly }) => yearly || !from || !to || from <= to,
    "This could never apply: the last day is before the first.",
  ),
  ruleFor(
    "weekdays",
    spanHasAWeekday,
    "This could never apply: none of those weekdays falls within the dates.",
  ),
);
