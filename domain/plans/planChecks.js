import { formatCount } from "../format.js";
import { MAX_GUESTS } from "../limits.js";
import { isDay } from "../time/calendarDay.js";
import { toWallTime } from "../time/easternTime.js";
import {
  LONGEST_EVENT_MINUTES,
  SHORTEST_EVENT_MINUTES,
  durationMinutes,
  isSkippedByClockChange,
} from "../time/eventTime.js";
import { shape, validate } from "../validation.js";
import { TOO_MANY_GUESTS, mapFacts } from "./facts.js";
import { guestCount, packageOf, suggestStaff } from "./plan.js";

/** What each of a plan's details must be on its own. `checkPlan` adds the rules between them. */
export const planSchema = shape(mapFacts(({ schema }) => schema));

/** Why these guests can't have the package, if they can't. */
export function packageProblem(plan, { name, minGuests, maxGuests }) {
  const guests = guestCount(plan);
  if (guests < minGuests) return `${name} has a minimum of ${formatCount(minGuests, "guest")}.`;
  if (guests > (maxGuests ?? Infinity)) {
    return `${name} is for up to ${formatCount(maxGuests, "guest")}.`;
  }
  return null;
}

export const packagesFor = (plan, packages) => packages.filter((one) => !packageProblem(plan, one));

/** Those that suit the party come first, which matters when packages are tiers by its size. */
export const suitableFirst = (plan, packages) => [
  ...new Set([...packagesFor(plan, packages), ...packages]),
];

/** Why the setup can't be used at this venue, if it can't. */
export function setupProblem({ indoor }, setup) {
  if (!indoor || setup === "electric") return null;
  return `${setup === "gas" ? "Gas ovens are" : "The truck is"} for outdoor events only, and your venue is indoors.`;
}

/** The chosen dishes that have left the menu or aren't in the package. */
export function strandedDishIds({ dishIds }, menuPackage, menu) {
  const categories = new Map(menu.map((dish) => [dish.id, dish.category]));
  return dishIds.filter((id) => !menuPackage.includedCategories.includes(categories.get(id)));
}

export function retiredAddOnIds(plan, addOns) {
  const offered = new Set(addOns.map(({ id }) => id));
  return plan.addOns.map(({ id }) => id).filter((id) => !offered.has(id));
}

/** Why no package suits a party of this size, if none does. */
export function partyProblem(plan, packages) {
  if (packages.length === 0 || packagesFor(plan, packages).length > 0) return null;
  const lowest = Math.min(...packages.map(({ minGuests }) => minGuests));
  return guestCount(plan) < lowest
    ? `Our packages have a minimum of ${formatCount(lowest, "guest")}.`
    : `None of our packages is for ${formatCount(guestCount(plan), "guest")}.`;
}

function guestsProblem(plan, { packages, waivesMinimum }) {
  const count = guestCount(plan);
  if (count > MAX_GUESTS) return TOO_MANY_GUESTS;
  if (count === 0) return "Enter how many guests are coming.";
  const offered = waivesMinimum ? packages.map((one) => ({ ...one, minGuests: 0 })) : packages;
  const chosen = packageOf(plan, offered);
  return chosen ? packageProblem(plan, chosen) : partyProblem(plan, offered);
}

const hasRepeats = (ids) => new Set(ids).size < ids.length;

function dishesProblem(plan, { packages, menu, nameOf }) {
  const chosen = packageOf(plan, packages);
  if (!chosen) return null;
  const [strandedId] = strandedDishIds(plan, chosen, menu);
  if (strandedId !== undefined) {
    const dish = menu.find(({ id }) => id === strandedId);
    return dish
      ? `${dish.name} isn't part of ${chosen.name}.`
      : `${nameOf?.(strandedId) ?? "A dish you chose"} is no longer on the menu.`;
  }
  if (hasRepeats(plan.dishIds)) return "Choose each dish once.";
  const extra = plan.dishIds.length - chosen.maxDishes;
  const allowed = formatCount(chosen.maxDishes, "dish", "dishes");
  return extra > 0 && `${chosen.name} includes up to ${allowed}. Remove ${extra}.`;
}

function addOnsProblem(plan, { addOns, nameOf }) {
  const [retiredId] = retiredAddOnIds(plan, addOns);
  if (retiredId !== undefined) {
    return `${nameOf?.(retiredId) ?? "An add-on you chose"} is no longer offered.`;
  }
  return hasRepeats(plan.addOns.map(({ id }) => id)) && "Choose each add-on once.";
}

function durationProblem(plan) {
  const minutes = durationMinutes(plan);
  const fits = minutes >= SHORTEST_EVENT_MINUTES && minutes <= LONGEST_EVENT_MINUTES;
  return !fits && "Choose an end time 1 to 8 hours after the start.";
}

// A final count may come once the booked event has begun.
const isBookedTime = (plan, booked) =>
  plan.date === booked?.date && plan.startTime === booked.startTime;

function startProblem(plan, { clock, bookedPlan }) {
  const { date, startTime } = plan;
  if (isDay(date) && isSkippedByClockChange(date, startTime)) {
    return "The clocks skip that hour on this date. Choose another start time.";
  }
  const hasPassed = date === clock.date && startTime < clock.time;
  return (
    hasPassed && !isBookedTime(plan, bookedPlan) && "That time has passed. Choose a later one."
  );
}

const RULES = {
  date: (plan, { clock, bookedPlan }) =>
    plan.date < clock.date && !isBookedTime(plan, bookedPlan) && "Choose today or a later date.",
  startTime: startProblem,
  endTime: durationProblem,
  adults: guestsProblem,
  packageId: (plan, { packages }) =>
    !packageOf(plan, packages) && "That package is no longer offered. Choose another.",
  dishIds: dishesProblem,
  addOns: addOnsProblem,
  setup: (plan) => setupProblem(plan, plan.setup),
};

/**
 * Everything that stops a plan's details from being sent, as a message for each field.
 * `context` is a price list with `now`. It may have `waivesMinimum`, and `nameOf(id)`.
 */
export function checkPlan(details, context) {
  const problems = validate(planSchema, details).fields ?? {};
  const clock = toWallTime(context.now);
  for (const [field, rule] of Object.entries(RULES)) {
    const problem = problems[field] ?? rule(details, { ...context, clock });
    if (problem) problems[field] = problem;
  }
  return problems;
}

/** Says so when a snapshot has fewer staff hours than are suggested. It never stops an inquiry. */
export function staffWarnings(plan) {
  const { staffHours } = plan.serviceOptions;
  const suggested = suggestStaff(plan).staffHours;
  if (plan.staffIncluded || staffHours >= suggested) return {};
  return {
    staff: `With ${staffHours} of the ${suggested} staff hours we suggest, guests may wait for their food. Our proposal may add hours.`,
  };
}

/** What a partner venue may object to. These never stop an inquiry. */
export function venueWarnings(plan, partner) {
  if (!partner) return {};
  const { name, capacity, setupsAllowed } = partner;
  const isOverCapacity = capacity !== null && guestCount(plan) > capacity;
  const isSetupRefused =
    plan.setup && setupsAllowed.length > 0 && !setupsAllowed.includes(plan.setup);
  return {
    ...(isOverCapacity && { guests: `${name} holds up to ${formatCount(capacity, "guest")}.` }),
    ...(isSetupRefused && { setup: `${name} doesn't allow the cooking setup you chose.` }),
  };
}
