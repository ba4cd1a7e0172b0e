import { formatDay, formatTimeRange } from "../format.js";
import { EVENT_TYPES, PAYMENT_PREFS, SETUPS, SHARED_KINDS } from "../labels.js";
import { describeVenue, sharedTexts } from "./summaries.js";

const sortedList = (texts) => [...texts].sort().join(", ");

const sharedOfKind = (kind) => (plan) => sortedList(sharedTexts(plan, kind));

const FACTS = [
  ["Event", (plan) => EVENT_TYPES[plan.eventType]],
  ["Date", (plan) => formatDay(plan.date)],
  ["Time", formatTimeRange],
  ["Venue", describeVenue],
  ["Setting", (plan) => (plan.indoor ? "Indoors" : "Outdoors")],
  ["Adults", (plan) => String(plan.adults)],
  ["Children", (plan) => String(plan.children)],
  ["Package", (plan) => plan.packageName],
  ["Dishes", (plan) => sortedList(plan.dishes.map(({ name }) => name))],
  ["Setup", (plan) => SETUPS[plan.setup]],
  ["Staff hours", (plan) => String(plan.serviceOptions.staffHours)],
  ["Plates and utensils", (plan) => (plan.serviceOptions.disposables ? "Yes" : "No")],
  ["Payment", (plan) => PAYMENT_PREFS[plan.paymentPref]],
  ["Title", (plan) => plan.title],
  ["Notes", (plan) => plan.notes],
  ...Object.entries(SHARED_KINDS).map(([kind, label]) => [label, sharedOfKind(kind)]),
];

/** What differs between two snapshots, as `{label, from, to}`. */
export const planChanges = (before, after) =>
  FACTS.map(([label, read]) => ({
    label,
    from: read(before) || "None",
    to: read(after) || "None",
  })).filter(({ from, to }) => from !== to);

/** "Adults 60 → 90" */
export const formatChange = ({ label, from, to }) => `${label} ${from} → ${to}`;
