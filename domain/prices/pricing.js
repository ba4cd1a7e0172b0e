import { guestCount } from "../plans/plan.js";

// Quantities and rates are scaled to whole numbers first, so no float ever decides a cent.
const QUANTITY_SCALE = 100;
const RATE_SCALE = 1_000_000;

function timesHalfUp(cents, factor, scale) {
  const product = BigInt(Math.abs(cents)) * BigInt(Math.round(factor * scale));
  const rounded = (product + BigInt(scale / 2)) / BigInt(scale);
  return Number(cents < 0 ? -rounded : rounded);
}

/** `qty` may have two decimals. A negative `unitCents` is a discount. */
export const priceLine = ({ label, qty, unitCents }) => ({
  label,
  qty,
  unitCents,
  totalCents: timesHalfUp(unitCents, qty, QUANTITY_SCALE),
});

export const applyRate = (cents, rate) => timesHalfUp(cents, rate, RATE_SCALE);

export const sumLines = (lines) => lines.reduce((sum, line) => sum + line.totalCents, 0);

export function travelFee(distanceMiles, { freeMiles, centsPerMile, minTravelCents }) {
  if (distanceMiles === null || distanceMiles <= freeMiles) return 0;
  return Math.max(
    minTravelCents,
    timesHalfUp(centsPerMile, distanceMiles - freeMiles, QUANTITY_SCALE),
  );
}

export function totalUp({ lines, travelCents, taxRate }, { taxTravel }) {
  const subtotal = sumLines(lines);
  const taxCents = applyRate(subtotal + (taxTravel ? travelCents : 0), taxRate);
  return { taxCents, totalCents: subtotal + travelCents + taxCents };
}

// Half of an odd price isn't whole cents, so those children count as halves of a guest instead.
const childrenLine = (children, priceCents) =>
  priceCents % 2 === 0
    ? { label: "Children, half price", qty: children, unitCents: priceCents / 2 }
    : { label: `Children, ${children} at half price`, qty: children / 2, unitCents: priceCents };

function planLines(details, { name, pricePerGuestCents }, settings) {
  const { staffHours, disposables } = details.serviceOptions;
  return [
    { label: `${name}, adults`, qty: details.adults, unitCents: pricePerGuestCents },
    childrenLine(details.children, pricePerGuestCents),
    { label: "Staff hours", qty: staffHours, unitCents: settings.staffHourlyCents },
    {
      label: "Plates and utensils",
      qty: disposables ? guestCount(details) : 0,
      unitCents: settings.disposablesCentsPerGuest,
    },
  ]
    .filter(({ qty }) => qty > 0)
    .map(priceLine);
}

/** What is known of an address that is missing, unchecked or not in the tax table. */
export const unknownPlace = ({ stateBaseRate }) => ({
  distanceMiles: null,
  taxRate: stateBaseRate,
  taxJurisdiction: "Georgia state rate",
  taxEstimated: true,
  outsideArea: false,
});

/** `place` is the address check's answer, or null when there is none. */
export function estimatePlan(details, { menuPackage, settings, place, now }) {
  const { distanceMiles, taxRate, taxJurisdiction, taxEstimated, outsideArea } =
    place ?? unknownPlace(settings);
  const lines = planLines(details, menuPackage, settings);
  const travelCents = travelFee(distanceMiles, settings);
  return {
    lines,
    travelCents,
    distanceMiles,
    taxRate,
    taxJurisdiction,
    ...totalUp({ lines, travelCents, taxRate }, settings),
    computedAt: now,
    partial: distanceMiles === null,
    taxEstimated,
    outsideArea,
  };
}
