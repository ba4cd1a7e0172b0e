// What the picker offers from a calendar file: each event as a date that the app can keep.
import { addDays, joinDay, splitDay } from "../time/calendarDay.js";
import { firstDateOf, readCalendarEvents } from "./calendarFile.js";
import { isSameDayEachYear, readRule, repeatDays } from "./repeatRules.js";

function groupBy(items, keyOf) {
  const groups = new Map(items.map((item) => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item)).push(item);
  return groups;
}

/** A repeat that a month and a day can't hold becomes its next date. One that is over, its first. */
function choiceFor(event, replacements, today) {
  const { start, rules: ruleTexts = [], extraDates = [], skippedDates = [], isCancelled } = event;
  const choice = { ...firstDateOf(event), annual: false, isCancelled };
  // A rule that starts at a UTC time goes by UTC days.
  const lag = start.isDayBefore ? 1 : 0;
  const rules = ruleTexts
    .map((text) => readRule(text, addDays(joinDay(start), lag)))
    .filter(Boolean);
  const isToCome = (date) =>
    date >= today &&
    !skippedDates.includes(date) &&
    !replacements.some(({ replacedDate }) => replacedDate === date);

  function nextBy(rule) {
    for (const day of repeatDays(rule, today)) {
      if (isToCome(addDays(day, -lag))) return [addDays(day, -lag)];
    }
    return [];
  }
  const [next] = [joinDay(start), ...extraDates, ...rules.flatMap(nextBy)].filter(isToCome).sort();

  if (!next) return choice;
  const isAnnual = rules.length === 1 && isSameDayEachYear(rules[0]);
  return isAnnual ? { ...choice, annual: true } : { ...choice, ...splitDay(next) };
}

/** Google writes a birthday as one event in each year, with no rule. */
function isOneForEachYear(namesakes) {
  const years = namesakes.map(({ year }) => year).sort();
  const [{ summary, month, day }] = namesakes;
  return (
    summary !== "" &&
    years.length > 1 &&
    years.every((year, at) => year === years[0] + at) &&
    namesakes.every((one) => one.month === month && one.day === day && !one.isCancelled)
  );
}

/** `{summary, year, month, day, annual, isCancelled}` for each choice, in file order. */
export function calendarChoices(bytes, today) {
  const events = readCalendarEvents(bytes);
  const replacements = groupBy(
    events.filter(({ replacedDate }) => replacedDate),
    ({ uid }) => uid,
  );
  const choices = events.map((event) => choiceFor(event, replacements.get(event.uid) ?? [], today));

  const merged = new Set();
  for (const namesakes of groupBy(choices, ({ summary }) => summary).values()) {
    if (!isOneForEachYear(namesakes)) continue;
    Object.assign(namesakes[0], { year: null, annual: true });
    namesakes.slice(1).forEach((later) => merged.add(later));
  }
  return choices.filter((choice) => !merged.has(choice));
}
