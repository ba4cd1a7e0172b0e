// A plan and its estimate as labelled rows, so that every screen, mail and PDF words them alike.
import {
  formatAddress,
  formatCount,
  formatGuests,
  formatLongDay,
  formatMoney,
  formatNumber,
  formatRate,
  formatTimeRange,
} from "../format.js";
import { EVENT_TYPES, MENU_CATEGORIES, PAYMENT_PREFS, SETUPS, SHARED_KINDS } from "../labels.js";
import { packageOf } from "./planChecks.js";

export const NOT_A_QUOTE =
  "This is a planning estimate, not a quote. Final pricing, logistics and availability are confirmed in a written proposal.";
export const NOTHING_IS_RESERVED =
  "Sending an inquiry does not reserve a date, create an invoice, charge a payment or sign a contract.";
export const BOOKINGS_ARE_UNAFFECTED =
  "A revision does not change an existing booking, invoice or contract.";
export const VENUE_NOT_CHOSEN = "Venue not chosen yet";

/** Adds the package and dishes as they are now, so that later menu changes can't alter them. */
export function snapshotPlan(details, { packages, menu }) {
  const chosen = packageOf(details, packages);
  const dishIds = new Set(details.dishIds);
  return {
    ...details,
    packageName: chosen?.name ?? "",
    pricePerGuestCents: chosen?.pricePerGuestCents ?? null,
    dishes: menu
      .filter(({ id }) => dishIds.has(id))
      .map(({ id, name, category }) => ({ id, name, category })),
  };
}

export const describeVenue = ({ venueName, address }) =>
  [venueName, address?.street && formatAddress(address)].filter(Boolean).join(", ") ||
  VENUE_NOT_CHOSEN;

/** A snapshot's `{label, value}` rows, without those that aren't filled in. */
export function planRows(plan, { without = [] } = {}) {
  const { staffHours, disposables } = plan.serviceOptions;
  return [
    ["Event", EVENT_TYPES[plan.eventType]],
    ["Date", plan.date && formatLongDay(plan.date)],
    ["Time", `${formatTimeRange(plan)} Eastern`],
    ["Venue", describeVenue(plan)],
    ["Guests", formatGuests(plan)],
    ["Package", plan.packageName],
    ["Dishes", plan.dishes.map(({ name }) => name).join(", ")],
    ["Setup", plan.setup && `${SETUPS[plan.setup]}, ${plan.indoor ? "indoors" : "outdoors"}`],
    [
      "Service",
      formatCount(staffHours, "staff hour") + (disposables ? ", plates and utensils" : ""),
    ],
    ["Payment", PAYMENT_PREFS[plan.paymentPref]],
    ["Notes", plan.notes],
  ].flatMap(([label, value]) => (value && !without.includes(label) ? [{ label, value }] : []));
}

/** One row for each label that has items, in the table's order. */
const groupedRows = (labels, textsOf) =>
  Object.entries(labels)
    .map(([key, label]) => ({ label, value: textsOf(key).join(", ") }))
    .filter(({ value }) => value);

export const dishRows = ({ dishes }) =>
  groupedRows(MENU_CATEGORIES, (key) =>
    dishes.filter(({ category }) => category === key).map(({ name }) => name),
  );

export const sharedTexts = ({ sharedPreferences }, key) =>
  sharedPreferences.filter(({ kind }) => kind === key).map(({ text }) => text);

export const sharedRows = (plan) => groupedRows(SHARED_KINDS, (key) => sharedTexts(plan, key));

export const lineRow = ({ label, qty, unitCents, totalCents }) => ({
  label,
  detail: qty === 1 ? "" : `${formatNumber(qty)} × ${formatMoney(unitCents)}`,
  amount: formatMoney(totalCents),
});

function travelRow({ distanceMiles, travelCents, partial }) {
  return {
    label: "Travel",
    detail: distanceMiles === null ? "" : `about ${formatCount(distanceMiles, "mile")}`,
    amount: partial ? "To be confirmed" : formatMoney(travelCents),
  };
}

/** Every `{label, detail, amount}` row above an estimate's total. */
export const estimateRows = (estimate) => [
  ...estimate.lines.map(lineRow),
  travelRow(estimate),
  {
    label: estimate.taxEstimated ? "Sales tax (estimated)" : "Sales tax",
    detail: `${formatRate(estimate.taxRate)}, ${estimate.taxJurisdiction}`,
    amount: formatMoney(estimate.taxCents),
  },
];

export const totalLabel = ({ partial }) => (partial ? "Partial total" : "Estimated total");

export const estimateCaveats = ({ partial, taxEstimated, outsideArea }) =>
  [
    partial && "Travel isn't counted yet, so the total is partial.",
    taxEstimated && "Tax is estimated at the state base rate. Local tax may be added.",
    outsideArea && "Outside usual area: you can still ask, and we will say if we can come.",
  ].filter(Boolean);

export function estimateAsText(plan, estimate, businessName) {
  const priced = estimateRows(estimate).map(
    ({ label, detail, amount }) => `${label}${detail && ` (${detail})`}: ${amount}`,
  );
  return [
    [plan.title, `Catering estimate from ${businessName}`],
    planRows(plan).map(({ label, value }) => `${label}: ${value}`),
    [...priced, `${totalLabel(estimate)}: ${formatMoney(estimate.totalCents)}`],
    [...estimateCaveats(estimate), NOT_A_QUOTE],
  ]
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}

export const versionName = ({ isRevision, source }) =>
  (isRevision ? "Revision" : "Original inquiry") + (source === "caterer" ? ", by phone" : "");
