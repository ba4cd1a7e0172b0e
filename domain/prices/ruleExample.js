import { addDays } from "../time/calendarDay.js";
import { addMinutes, durationMinutes } from "../time/eventTime.js";
import { allowedBy, ruleApplies } from "./rules.js";

// Enough to meet February 29.
const DAYS_SEARCHED = 4 * 366;

/** The nearest choices to a plan's under which a rule applies, or null if there are none. */
export function choicesUnder(rule, plan, { packages, today }) {
  const first = (fact, values) =>
    [plan[fact], ...values].find((value) => value && allowedBy(fact, value)(rule));
  const days = Array.from({ length: DAYS_SEARCHED }, (_day, at) => addDays(today, at + 1));
  const choices = {
    date: first("date", days),
    startTime: first("startTime", [rule.startsFrom]),
    packageId: first(
      "packageId",
      packages.map(({ id }) => id),
    ),
    setup: first("setup", rule.setups),
  };
  const endTime = addMinutes(choices.startTime, durationMinutes(plan));
  return ruleApplies(rule, choices) ? { ...choices, endTime } : null;
}
