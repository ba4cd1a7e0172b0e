import * as v from "valibot";
import { formatCount, formatNumber } from "../format.js";
import { EVENT_TYPES, PAYMENT_PREFS, SETUPS, SHARED_KINDS } from "../labels.js";
import {
  MAX_GUESTS,
  MAX_PREFERENCE_LENGTH,
  MAX_SHARED_PREFERENCES,
  MAX_STAFF_HOURS,
} from "../limits.js";
import { addressSchema } from "../people/address.js";
import { isDay } from "../time/calendarDay.js";
import {
  LONGEST_EVENT_MINUTES,
  SHORTEST_EVENT_MINUTES,
  durationMinutes,
  isClockTime,
  isSkippedByClockChange,
} from "../time/eventTime.js";
import {
  day,
  integerBetween,
  oneOf,
  optionalLine,
  paragraphs,
  requiredLine,
  shape,
  textThat,
  validate,
} from "../validation.js";
import { guestCount } from "./plan.js";

const TOO_MANY_GUESTS = `We can cater for up to ${formatCount(MAX_GUESTS, "guest")}.`;
const WHOLE_GUESTS = "Enter a whole number of guests.";

export const guestsSchema = v.pipe(
  integerBetween(0, Infinity, WHOLE_GUESTS),
  v.maxValue(MAX_GUESTS, TOO_MANY_GUESTS),
);

const sharedPreference = shape({
  kind: oneOf(SHARED_KINDS, "Choose a kind of preference."),
  text: requiredLine("Enter the preference.", MAX_PREFERENCE_LENGTH),
});

/** What each of a plan's details must be on its own. `checkPlan` adds the rules between them. */
export const planSchema = shape({
  eventType: oneOf(EVENT_TYPES, "Choose the kind of event."),
  date: day("Choose a date."),
  startTime: textThat(isClockTime, "Choose a start time."),
  endTime: textThat(isClockTime, "Choose an end time."),
  title: optionalLine(),
  venueName: optionalLine(),
  address: v.nullable(addressSchema),
  indoor: v.boolean("Choose indoors or outdoors."),
  adults: guestsSchema,
  children: guestsSchema,
  packageId: v.string("Choose a package."),
  dishIds: v.array(v.string("Choose dishes from the menu."), "Choose dishes from the menu."),
  setup: oneOf(SETUPS, "Choose a cooking setup."),
  serviceOptions: shape({
    staffHours: integerBetween(
      0,
      MAX_STAFF_HOURS,
      `Enter whole staff hours, up to ${formatNumber(MAX_STAFF_HOURS)}.`,
    ),
    disposables: v.boolean("Say whether you need plates and utensils."),
  }),
  paymentPref: oneOf(PAYMENT_PREFS, "Choose how you would like to pay."),
  notes: v.nullish(paragraphs(), ""),
  sharedPreferences: v.nullish(
    v.pipe(
      v.array(sharedPreference, "List the preferences to share."),
      v.maxLength(MAX_SHARED_PREFERENCES, `Share up to ${MAX_SHARED_PREFERENCES} preferences.`),
    ),
    () => [],
  ),
});

export const packageOf = ({ packageId }, packages) => packages.find(({ id }) => id === packageId);

/** Why these guests can't have the package, if they can't. */
export function packageProblem(plan, { name, minGuests }) {
  if (guestCount(plan) >= minGuests) return null;
  return `${name} has a minimum of ${formatCount(minGuests, "guest")}.`;
}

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

function guestsProblem(plan, { packages }) {
  const count = guestCount(plan);
  if (count > MAX_GUESTS) return TOO_MANY_GUESTS;
  if (count === 0) return "Enter how many guests are coming.";
  const chosen = packageOf(plan, packages);
  if (chosen) return packageProblem(plan, chosen);
  if (packages.length === 0) return null;
  const lowest = Math.min(...packages.map(({ minGuests }) => minGuests));
  return count < lowest && `Our packages have a minimum of ${formatCount(lowest, "guest")}.`;
}

function dishesProblem(plan, { packages, menu }) {
  const chosen = packageOf(plan, packages);
  if (!chosen) return null;
  const [strandedId] = strandedDishIds(plan, chosen, menu);
  if (strandedId !== undefined) {
    const dish = menu.find(({ id }) => id === strandedId);
    return dish
      ? `${dish.name} isn't part of ${chosen.name}.`
      : "A dish you chose is no longer on the menu.";
  }
  if (new Set(plan.dishIds).size < plan.dishIds.length) return "Choose each dish once.";
  const extra = plan.dishIds.length - chosen.maxDishes;
  const allowed = formatCount(chosen.maxDishes, "dish", "dishes");
  return extra > 0 && `${chosen.name} includes up to ${allowed}. Remove ${extra}.`;
}

function durationProblem(plan) {
  const minutes = durationMinutes(plan);
  const fits = minutes >= SHORTEST_EVENT_MINUTES && minutes <= LONGEST_EVENT_MINUTES;
  return !fits && "Choose an end time 1 to 8 hours after the start.";
}

const RULES = {
  date: ({ date }, { today }) => date < today && "Choose today or a later date.",
  startTime: ({ date, startTime }) =>
    isDay(date) &&
    isSkippedByClockChange(date, startTime) &&
    "The clocks skip that hour on this date. Choose another start time.",
  endTime: durationProblem,
  adults: guestsProblem,
  packageId: (plan, { packages }) =>
    !packageOf(plan, packages) && "That package is no longer offered. Choose another.",
  dishIds: dishesProblem,
  setup: (plan) => setupProblem(plan, plan.setup),
};

/**
 * Everything that stops a plan's details from being sent, as a message for each field.
 * `context` is `{today, packages, menu}`.
 */
export function checkPlan(details, context) {
  const problems = validate(planSchema, details).fields ?? {};
  for (const [field, rule] of Object.entries(RULES)) {
    const problem = problems[field] ?? rule(details, context);
    if (problem) problems[field] = problem;
  }
  return problems;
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
