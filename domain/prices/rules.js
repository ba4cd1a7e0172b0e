// A price rule is a minimum spend, a fee or a percentage. It applies when all of its conditions do.
import { WEEKDAY_NAMES, formatDay, formatList, formatMonthDay, formatTime } from "../format.js";
import { SETUPS } from "../labels.js";
import { splitDay, weekdayOf } from "../time/calendarDay.js";

// So that a weekend reads in one piece.
const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const withoutYear = (date) => date.slice("YYYY-".length);

function isInSpan({ from, to, yearly }, date) {
  if (!yearly) return (!from || from <= date) && (!to || date <= to);
  const [first, last, day] = [withoutYear(from), withoutYear(to), withoutYear(date)];
  return first <= last ? first <= day && day <= last : first <= day || day <= last;
}

function describeSpan({ from, to, yearly }) {
  const name = (date) => (yearly ? formatMonthDay(splitDay(date)) : formatDay(date));
  if (from === to) return `on ${name(from)}`;
  return [from && `from ${name(from)}`, to && `through ${name(to)}`].filter(Boolean).join(" ");
}

// Each condition is about one of a plan's facts. `testFor` its value gives the test of a rule.
const CONDITIONS = [
  {
    fact: "date",
    isSet: ({ weekdays }) => weekdays.length > 0,
    testFor(date) {
      const weekday = weekdayOf(date);
      return ({ weekdays }) => weekdays.includes(weekday);
    },
    describe({ weekdays }) {
      const days = FROM_MONDAY.filter((at) => weekdays.includes(at));
      return `on ${formatList(days.map((at) => `${WEEKDAY_NAMES[at]}s`))}`;
    },
  },
  {
    fact: "date",
    isSet: ({ from, to }) => from || to,
    testFor: (date) => (rule) => isInSpan(rule, date),
    describe: describeSpan,
  },
  {
    fact: "startTime",
    isSet: ({ startsFrom }) => startsFrom,
    testFor: (startTime) => (rule) => startTime >= rule.startsFrom,
    describe: ({ startsFrom }) => `starting at ${formatTime(startsFrom)} or later`,
  },
  {
    fact: "packageId",
    isSet: ({ packageIds }) => packageIds.length > 0,
    testFor: (packageId) => (rule) => rule.packageIds.includes(packageId),
    describe({ packageIds }, packages) {
      if (!packages) return "with certain packages";
      const names = packages.filter(({ id }) => packageIds.includes(id)).map(({ name }) => name);
      return `with ${formatList(names, "or") || "a deleted package"}`;
    },
  },
  {
    fact: "setup",
    isSet: ({ setups }) => setups.length > 0,
    testFor: (setup) => (rule) => rule.setups.includes(setup),
    describe({ setups }) {
      const names = setups.map((setup) => SETUPS[setup].toLowerCase());
      return `with the ${formatList(names, "or")}`;
    },
  },
];

const conditionsOf = (rule) => CONDITIONS.filter(({ isSet }) => isSet(rule));

/** A condition on something that the plan hasn't chosen yet doesn't hold. */
export const ruleApplies = (rule, plan) =>
  conditionsOf(rule).every(({ fact, testFor }) => plan[fact] && testFor(plan[fact])(rule));

export const hasEnded = ({ to, yearly }, today) => !yearly && Boolean(to) && to < today;

/** The test of whether a rule's conditions on this one fact hold. */
export function allowedBy(fact, value) {
  const tests = CONDITIONS.filter((condition) => condition.fact === fact).map(
    ({ isSet, testFor }) => ({ isSet, holds: testFor(value) }),
  );
  return (rule) => tests.every(({ isSet, holds }) => !isSet(rule) || holds(rule));
}

/** "every event", or "events on Saturdays, with the pizza truck" */
export function describeReach(rule, packages) {
  const conditions = conditionsOf(rule).map(({ describe }) => describe(rule, packages));
  return conditions.length > 0 ? `events ${conditions.join(", ")}` : "every event";
}

/** The rules that apply. Under terms, only those with a condition on a changed fact are tested. */
export function rulesFor(plan, { priceRules, terms }) {
  const applying = (rules) => rules.filter((rule) => ruleApplies(rule, plan));
  if (!terms) return applying(priceRules);

  const kept = applying(terms.quote.prices.rules);
  const isTestedAgain = (rule) =>
    conditionsOf(rule).some(({ fact }) => plan[fact] !== terms.plan[fact]) &&
    !kept.some(({ id }) => id === rule.id);
  return [...kept, ...applying(priceRules.filter(isTestedAgain))];
}
