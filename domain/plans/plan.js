// A plan is what the guest edits, exactly as typed. Its details are the tidy form that is
// checked, priced and sent.
import { EVENT_TYPES } from "../labels.js";
import { MAX_NAME_LENGTH } from "../limits.js";
import { blankAddress, tidyAddress } from "../people/address.js";
import { durationMinutes } from "../time/eventTime.js";
import { tidyLine, tidyLines } from "../validation.js";

const GUESTS_PER_STAFF = 35;
const SMALLEST_CREW = 2;
const PREPARATION_HOURS = 1;

export const newPlan = ({ id, planKey, now }, choices) => ({
  title: "",
  eventType: null,
  date: "",
  startTime: "17:00",
  endTime: "21:00",
  venueName: "",
  address: blankAddress(),
  venuePending: false,
  indoor: false,
  adults: 0,
  children: 0,
  packageId: null,
  dishIds: [],
  setup: null,
  // Null hours follow the suggestion.
  serviceOptions: { staffHours: null, disposables: false },
  paymentPref: "card",
  notes: "",
  sharedPrefIds: [],
  step: 0,
  ...choices,
  id,
  planKey,
  createdAt: now,
  updatedAt: now,
});

export const duplicatePlan = (plan, identity) => newPlan(identity, { ...plan, date: "", step: 0 });

/** `changes` is the new fields, or a function that gives them from the plan. */
export const changedPlan = (plan, changes) => ({
  ...plan,
  ...(typeof changes === "function" ? changes(plan) : changes),
});

export const guestCount = ({ adults, children }) => adults + children;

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
  title: tidyLine(plan.title) || suggestTitle(plan),
  eventType: plan.eventType,
  date: plan.date,
  startTime: plan.startTime,
  endTime: plan.endTime,
  venueName: plan.venuePending ? "" : tidyLine(plan.venueName),
  address: plan.venuePending || !plan.address ? null : tidyAddress(plan.address),
  indoor: plan.indoor,
  adults: plan.adults,
  children: plan.children,
  packageId: plan.packageId,
  dishIds: plan.dishIds,
  setup: plan.setup,
  serviceOptions: {
    staffHours: plan.serviceOptions.staffHours ?? suggestStaff(plan).staffHours,
    disposables: plan.serviceOptions.disposables,
  },
  paymentPref: plan.paymentPref,
  notes: tidyLines(plan.notes),
});

/** The reverse of `planDetails`: the choices that make a plan read like one that was sent. */
export function choicesFrom(sent) {
  const details = planDetails(sent);
  const { staffHours, disposables } = details.serviceOptions;
  return {
    ...details,
    title: details.title === suggestTitle(details) ? "" : details.title,
    address: details.address ?? blankAddress(),
    venuePending: !details.address,
    serviceOptions: {
      staffHours: staffHours === suggestStaff(details).staffHours ? null : staffHours,
      disposables,
    },
  };
}

const fingerprint = (plan) =>
  JSON.stringify({ ...planDetails(plan), dishIds: [...plan.dishIds].sort() });

export const sameDetails = (one, other) => fingerprint(one) === fingerprint(other);

export const venueChoices = (partner) => ({
  venueName: partner.name,
  venuePending: false,
  address: partner.address ?? { ...blankAddress(), city: partner.city },
  ...(typeof partner.indoor === "boolean" && { indoor: partner.indoor }),
});
