// Every fact of a plan, once. A new one needs a row here and a control in its Builder step.
import * as v from "valibot";
import {
  formatAddress,
  formatCount,
  formatDay,
  formatGuests,
  formatLongDay,
  formatNumber,
  formatTimeRange,
} from "../format.js";
import { EVENT_TYPES, PAYMENT_PREFS, SETUPS, SHARED_KINDS } from "../labels.js";
import {
  MAX_ADD_ON_QUANTITY,
  MAX_GUESTS,
  MAX_PREFERENCE_LENGTH,
  MAX_SHARED_PREFERENCES,
  MAX_STAFF_HOURS,
} from "../limits.js";
import { addressSchema, blankAddress } from "../people/address.js";
import { isClockTime } from "../time/eventTime.js";
import {
  day,
  integerBetween,
  oneOf,
  optionalLine,
  paragraphs,
  requiredLine,
  shape,
  textThat,
} from "../validation.js";

export const VENUE_NOT_CHOSEN = "Venue not chosen yet";
export const TOO_MANY_GUESTS = `We can cater for up to ${formatCount(MAX_GUESTS, "guest")}.`;

export const guestsSchema = v.pipe(
  integerBetween(0, Infinity, "Enter a whole number of guests."),
  v.maxValue(MAX_GUESTS, TOO_MANY_GUESTS),
);

const wholeUpTo = (least, most, what) =>
  integerBetween(least, most, `Enter a whole number of ${what}, up to ${formatNumber(most)}.`);

const addOn = shape({
  id: v.string("Choose add-ons from the menu."),
  qty: v.nullish(wholeUpTo(1, MAX_ADD_ON_QUANTITY, "each add-on"), 1),
});

const preference = shape({
  kind: oneOf(SHARED_KINDS, "Choose a kind of preference."),
  text: requiredLine("Enter the preference.", MAX_PREFERENCE_LENGTH),
});

export const describeVenue = ({ venueName, address }) =>
  [venueName, address?.street && formatAddress(address)].filter(Boolean).join(", ") ||
  VENUE_NOT_CHOSEN;

export const sharedTexts = ({ sharedPreferences }, key) =>
  sharedPreferences.filter(({ kind }) => kind === key).map(({ text }) => text);

// The gas ovens' name already says that they are outdoors.
const describeSetup = ({ setup, indoor }) =>
  setup === "gas" && !indoor ? SETUPS.gas : `${SETUPS[setup]}, ${indoor ? "indoors" : "outdoors"}`;

const dishNames = ({ dishes }) => dishes.map(({ name }) => name);
const addOnNames = ({ chosenAddOns }) =>
  chosenAddOns.map(({ name, per, qty }) => (per === "each" ? `${name} × ${qty}` : name));
const sorted = (texts) => [...texts].sort().join(", ");

/**
 * `step` is where the Builder asks for it, `blank` is its value in a new plan, and `schema` is what
 * it must be on its own. `rows` and `changes` word a snapshot, for a summary and for What changed.
 */
export const FACTS = {
  eventType: {
    step: 0,
    blank: null,
    schema: oneOf(EVENT_TYPES, "Choose the kind of event."),
    rows: { Event: (plan) => EVENT_TYPES[plan.eventType] },
  },
  date: {
    step: 0,
    blank: "",
    schema: day("Choose a date."),
    rows: { Date: ({ date }) => date && formatLongDay(date) },
    changes: { Date: ({ date }) => formatDay(date) },
  },
  startTime: {
    step: 0,
    blank: "17:00",
    schema: textThat(isClockTime, "Choose a start time."),
    rows: { Time: (plan) => `${formatTimeRange(plan)} Eastern` },
    changes: { Time: formatTimeRange },
  },
  endTime: { step: 0, blank: "21:00", schema: textThat(isClockTime, "Choose an end time.") },
  title: { step: 0, blank: "", schema: optionalLine(), changes: { Title: (plan) => plan.title } },
  venueName: { step: 1, blank: "", schema: optionalLine() },
  address: {
    step: 1,
    blank: blankAddress(),
    schema: v.nullable(addressSchema),
    rows: { Venue: describeVenue },
  },
  indoor: {
    step: 1,
    blank: false,
    schema: v.boolean("Choose indoors or outdoors."),
    changes: { Setting: (plan) => (plan.indoor ? "Indoors" : "Outdoors") },
  },
  adults: {
    step: 2,
    blank: 0,
    schema: guestsSchema,
    rows: { Guests: formatGuests },
    changes: { Adults: (plan) => String(plan.adults) },
  },
  children: {
    step: 2,
    blank: 0,
    schema: guestsSchema,
    changes: { Children: (plan) => String(plan.children) },
  },
  packageId: {
    step: 3,
    blank: null,
    schema: v.string("Choose a package."),
    rows: { Package: (plan) => plan.packageName },
  },
  dishIds: {
    step: 3,
    blank: [],
    schema: v.array(v.string("Choose dishes from the menu."), "Choose dishes from the menu."),
    rows: { Dishes: (plan) => dishNames(plan).join(", ") },
    changes: { Dishes: dishNames },
  },
  setup: {
    step: 4,
    blank: null,
    schema: oneOf(SETUPS, "Choose a cooking setup."),
    rows: { Setup: (plan) => plan.setup && describeSetup(plan) },
    changes: { Setup: (plan) => SETUPS[plan.setup] },
  },
  addOns: {
    step: 5,
    blank: [],
    schema: v.nullish(v.array(addOn, "Choose add-ons from the menu."), () => []),
    rows: { "Add-ons": (plan) => sorted(addOnNames(plan)) },
  },
  serviceOptions: {
    step: 5,
    // Null hours follow the suggestion.
    blank: { staffHours: null, disposables: false },
    schema: shape({
      staffHours: wholeUpTo(0, MAX_STAFF_HOURS, "staff hours"),
      disposables: v.boolean("Say whether you need plates and utensils."),
    }),
    rows: {
      Service: ({ staffIncluded, serviceOptions: { staffHours, disposables } }) =>
        (staffIncluded ? "Staff included" : formatCount(staffHours, "staff hour")) +
        (disposables ? ", plates and utensils" : ""),
    },
    changes: {
      "Staff hours": ({ staffIncluded, serviceOptions }) =>
        staffIncluded ? "Included" : String(serviceOptions.staffHours),
      "Plates and utensils": (plan) => (plan.serviceOptions.disposables ? "Yes" : "No"),
    },
  },
  paymentPref: {
    step: 5,
    blank: "card",
    schema: oneOf(PAYMENT_PREFS, "Choose how you would like to pay."),
    rows: { Payment: (plan) => PAYMENT_PREFS[plan.paymentPref] },
  },
  notes: {
    step: 5,
    blank: "",
    schema: v.nullish(paragraphs(), ""),
    rows: { Notes: (plan) => plan.notes },
  },
  sharedPreferences: {
    step: 6,
    blank: [],
    schema: v.nullish(
      v.pipe(
        v.array(preference, "List the preferences to share."),
        v.maxLength(MAX_SHARED_PREFERENCES, `Share up to ${MAX_SHARED_PREFERENCES} preferences.`),
      ),
      () => [],
    ),
    changes: Object.fromEntries(
      Object.entries(SHARED_KINDS).map(([kind, label]) => [
        label,
        (plan) => sharedTexts(plan, kind),
      ]),
    ),
  },
};

/** An object with `valueOf(fact, name)` under each fact's name. */
export const mapFacts = (valueOf) =>
  Object.fromEntries(Object.entries(FACTS).map(([name, fact]) => [name, valueOf(fact, name)]));
