// What a plan costs while its date, start or setup is still open. Rules may cover every day between
// them, and some take money off, so the lowest price is searched for among real occasions.
import { SETUPS } from "../labels.js";
import { setupProblem } from "../plans/planChecks.js";
import { addDays, splitDay } from "../time/calendarDay.js";
import { addMinutes, durationMinutes } from "../time/eventTime.js";
import { estimatePlan } from "./pricing.js";
import { allowedBy } from "./rules.js";

// Counting this one. A yearly span falls on other weekdays in each.
const YEARS_SEARCHED = 4;

const upTo = (length) => Array.from({ length }, (_item, at) => at);
const distinct = (items) => [...new Set(items)];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Until a span begins or ends only the weekday matters, so the next week stands for all of them. */
function daysToTry(rules, today) {
  const years = upTo(YEARS_SEARCHED).map((ahead) => splitDay(today).year + ahead);
  const datesOf = (end) =>
    distinct(
      rules
        .filter((rule) => rule[end])
        .flatMap((rule) =>
          rule.yearly ? years.map((year) => year + rule[end].slice(4)) : rule[end],
        ),
    );
  const turns = [today, ...datesOf("from"), ...datesOf("to").map((date) => addDays(date, 1))];
  return distinct(turns)
    .filter((date) => date >= today)
    .flatMap((date) => upTo(7).map((days) => addDays(date, days)));
}

/** Of a fact's values, one for each set of rules that it allows. */
function optionsAmong(fact, values, rules) {
  const options = distinct(values).map((value) => {
    const allows = allowedBy(fact, value);
    const allowed = [...rules.keys()].filter((at) => allows(rules[at]));
    return [String(allowed), { facts: { [fact]: value }, allowed: new Set(allowed) }];
  });
  return [...new Map(options).values()];
}

/** Each way to take one option from every list, with the rules that then apply. */
const occasionsFrom = (optionLists, rules) =>
  optionLists
    .reduce(
      (occasions, options) =>
        occasions.flatMap(({ facts, applying }) =>
          options.map((option) => ({
            facts: { ...facts, ...option.facts },
            applying: applying.filter((at) => option.allowed.has(at)),
          })),
        ),
      [{ facts: {}, applying: [...rules.keys()] }],
    )
    .map(({ facts, applying }) => ({ facts, ...chargesOf(applying.map((at) => rules[at])) }));

function chargesOf(rules) {
  const figures = (wanted, name) =>
    rules.filter(({ kind }) => kind === wanted).map((rule) => rule[name]);
  const rates = figures("percent", "rate");
  return {
    minimum: Math.max(0, ...figures("minimum", "amountCents")),
    fees: sum(figures("fee", "amountCents")),
    rate: Number(sum(rates).toFixed(6)),
    rates: String(rates.sort()),
  };
}

// Each percentage is rounded by itself, so others that add up to the same may differ by a cent.
const isNoDearer = (one, other) =>
  one.minimum <= other.minimum &&
  one.fees <= other.fees &&
  (one.rate < other.rate || one.rates === other.rates);

/** Those that no other beats. Which of them wins depends on the party. */
const unbeaten = (occasions, beats) =>
  occasions.reduce(
    (kept, next) =>
      kept.some((one) => beats(one, next))
        ? kept
        : [...kept.filter((one) => !beats(next, one)), next],
    [],
  );

const extremesOf = (occasions) =>
  distinct([
    ...unbeaten(occasions, isNoDearer),
    ...unbeaten(occasions, (one, other) => isNoDearer(other, one)),
  ]);

/** The lowest of some estimates, if there are any. It has `isFrom` when another is higher. */
export function lowestOf(estimates) {
  const [lowest, ...others] = [...estimates].sort(
    (one, other) => one.totalCents - other.totalCents,
  );
  return others.at(-1)?.totalCents > lowest?.totalCents ? { ...lowest, isFrom: true } : lowest;
}

/**
 * Returns a function from a plan with a package to its lowest estimate. With nothing left open, that
 * is its estimate. Searches are kept, since they don't depend on the party.
 */
export function createLowestPrice(priceList, today) {
  const rules = priceList.priceRules;
  const searches = new Map();

  function kept(key, search) {
    if (!searches.has(key)) searches.set(key, search());
    return searches.get(key);
  }

  function occasionsFor({ packageId, setup, indoor, startTime, date }) {
    const optionsFor = (fact, given, list) => optionsAmong(fact, given ? [given] : list(), rules);
    const setups = () => Object.keys(SETUPS).filter((one) => !setupProblem({ indoor }, one));
    const starts = () => ["00:00", ...rules.flatMap(({ startsFrom }) => startsFrom ?? [])];
    return occasionsFrom(
      [
        optionsFor("packageId", packageId),
        optionsFor("setup", setup, setups),
        optionsFor("startTime", startTime, starts),
        kept(date, () => optionsFor("date", date, () => daysToTry(rules, today))),
      ],
      rules,
    );
  }

  return (plan, { place, now, isStartOpen }) => {
    const { packageId, setup, indoor, date } = plan;
    const given = { packageId, setup, indoor, date, startTime: !isStartOpen && plan.startTime };
    const estimateOn = ({ facts }) =>
      estimatePlan(
        { ...plan, ...facts, endTime: addMinutes(facts.startTime, durationMinutes(plan)) },
        { priceList, place, now },
      );
    return lowestOf(
      kept(JSON.stringify(given), () => extremesOf(occasionsFor(given))).map(estimateOn),
    );
  };
}
