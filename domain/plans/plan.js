// A plan is what the guest edits, exactly as typed. Its details are the tidy form that is
// checked, priced and sent, and its snapshot adds the names of what was chosen.
import { EVENT_TYPES } from "../labels.js";
import { MAX_NAME_LENGTH } from "../limits.js";
import { blankAddress, tidyAddress } from "../people/address.js";
import { pick } from "../pick.js";
import { SHORTEST_EVENT_MINUTES, addMinutes, durationMinutes } from "../time/eventTime.js";
import { tidyLine, tidyLines } from "../validation.js";
import { mapFacts } from "./facts.js";

const GUESTS_PER_STAFF = 35;
const SMALLEST_CREW = 2;
const PREPARATION_HOURS = 1;

export const newPlan = ({ id, planKey, now }, choices) => ({
  ...mapFacts(({ blank }) => blank),
  venuePending: false,
  // Saved preferences that are ticked. `sharedPreferences` has those that came with a sent version.
  sharedPrefIds: [],
  // Of chosen dishes and add-ons by id, to say which one has left the menu.
  names: {},
  step: 0,
  // A plan that was sent has these two. See unsentEdits.js.
  base: null,
  contact: null,
  ...choices,
  id,
  planKey,
  createdAt: now,
  updatedAt: now,
});

const factsOf = (plan) => mapFacts((_fact, name) => plan[name]);

export const duplicatePlan = (plan, identity) =>
  newPlan(identity, {
    ...factsOf(plan),
    ...pick(plan, ["venuePending", "sharedPrefIds", "names"]),
    date: "",
  });

/** `changes` is the new fields, or a function that gives them from the plan. */
export const changedPlan = (plan, changes) => ({
  ...plan,
  ...(typeof changes === "function" ? changes(plan) : changes),
});

export const guestCount = ({ adults, children }) => adults + children;

export const packageOf = ({ packageId }, packages) => packages.find(({ id }) => id === packageId);

export function addOnsOf(plan, addOns) {
  const quantities = new Map(plan.addOns.map(({ id, qty }) => [id, qty]));
  return addOns
    .filter(({ id }) => quantities.has(id))
    .map((addOn) => ({ ...addOn, qty: quantities.get(addOn.id) }));
}

/** The changes that give a plan this many of an add-on. With 0, it is taken out. */
export const withAddOn = ({ addOns, names }, { id, name }, qty) => ({
  addOns: [...addOns.filter((chosen) => chosen.id !== id), ...(qty > 0 ? [{ id, qty }] : [])],
  names: { ...names, [id]: name },
});

export function suggestStaff(plan) {
  const staff = Math.max(SMALLEST_CREW, Math.ceil(guestCount(plan) / GUESTS_PER_STAFF));
  const hours = Math.ceil(durationMinutes(plan) / 60) + PREPARATION_HOURS;
  return { staff, hours, staffHours: staff * hours };
}

export function suggestTitle({ eventType, venueName, venuePending }) {
  const event = eventType && eventType !== "other" ? EVENT_TYPES[eventType] : "Event";
  const venue = venuePending ? "" : tidyLine(venueName);
  return (venue ? `${event} at ${venue}` : event).slice(0, MAX_NAME_LENGTH).trim();
}

export const planDetails = (plan) => ({
  ...factsOf(plan),
  title: tidyLine(plan.title) || suggestTitle(plan),
  venueName: plan.venuePending ? "" : tidyLine(plan.venueName),
  address: plan.venuePending || !plan.address ? null : tidyAddress(plan.address),
  serviceOptions: {
    ...plan.serviceOptions,
    staffHours: plan.serviceOptions.staffHours ?? suggestStaff(plan).staffHours,
  },
  notes: tidyLines(plan.notes),
});

/** The reverse of `planDetails`: the choices that make a plan read like one that was sent. */
export function choicesFrom(sent) {
  const { dishes = [], chosenAddOns = [] } = sent;
  const details = planDetails(sent);
  const { staffHours, disposables } = details.serviceOptions;
  return {
    ...details,
    title: details.title === suggestTitle(details) ? "" : details.title,
    address: details.address ?? blankAddress(),
    venuePending: !details.address,
    names: Object.fromEntries([...dishes, ...chosenAddOns].map(({ id, name }) => [id, name])),
    serviceOptions: {
      staffHours: staffHours === suggestStaff(details).staffHours ? null : staffHours,
      disposables,
    },
  };
}

/** Adds what was chosen as it is now, so that later menu changes can't alter it. */
export function snapshotPlan(details, { packages, menu, addOns }) {
  const chosen = packageOf(details, packages);
  const dishIds = new Set(details.dishIds);
  return {
    ...details,
    packageName: chosen?.name ?? "",
    pricePerGuestCents: chosen?.pricePerGuestCents ?? null,
    staffIncluded: chosen?.staffIncluded ?? false,
    dishes: menu
      .filter(({ id }) => dishIds.has(id))
      .map((dish) => pick(dish, ["id", "name", "category"])),
    chosenAddOns: addOnsOf(details, addOns).map((addOn) =>
      pick(addOn, ["id", "name", "per", "qty"]),
    ),
  };
}

/** Starts a new plan on a package, for no longer than the package includes. */
export function packageChoices({ id, includedHours }) {
  const usual = newPlan({});
  const included = Math.floor((includedHours ?? Infinity) * 2) * 30;
  const minutes = Math.min(durationMinutes(usual), Math.max(SHORTEST_EVENT_MINUTES, included));
  return { packageId: id, endTime: addMinutes(usual.startTime, minutes) };
}

export const venueChoices = (partner) => ({
  venueName: partner.name,
  venuePending: false,
  address: partner.address ?? { ...blankAddress(), city: partner.city },
  ...(typeof partner.indoor === "boolean" && { indoor: partner.indoor }),
});
