// The pipeline that makes every estimate, proposal and booking. docs/pricing.md has its steps.
import { guestCount } from "../plans/plan.js";
import { OWN_SOURCE, isForAddOn, topUpLines } from "./lines.js";
import { applyRate, priceLine, sumLines } from "./money.js";

/** Cuts short any discount that would take the sum below zero. Its own amount stays, for later. */
function neverBelowZero(lines) {
  let left = sumLines(lines.filter(({ totalCents }) => totalCents > 0));
  return lines.map((line) => {
    if (line.totalCents >= 0) return line;
    const taken = Math.min(left, -line.totalCents);
    left -= taken;
    return { ...line, totalCents: 0 - taken };
  });
}

// The caterer's own lines stay, so that a later revision still has them.
const isEmptyPercentage = ({ kind, source, totalCents }) =>
  kind === "percent" && totalCents === 0 && source !== OWN_SOURCE;

function inSteps(lines, plan, prices) {
  const ofKind = (...kinds) => lines.filter(({ kind }) => kinds.includes(kind));

  const food = ofKind("package", "time", "addOn").map(priceLine);
  const own = ofKind("own").map((line) =>
    priceLine(line.perGuest ? { ...line, qty: guestCount(plan) } : line),
  );
  // An add-on counts toward the minimum, whoever put it in.
  const foodCents = sumLines([...food, ...own.filter(isForAddOn)]);
  const amounts = neverBelowZero(
    [
      ...food,
      ...topUpLines(foodCents, plan, prices),
      ...ofKind("staff", "plates", "fee"),
      ...own,
    ].map(priceLine),
  );
  const amountCents = sumLines(amounts);
  const percentages = ofKind("percent").map((line) =>
    priceLine({ ...line, qty: 1, unitCents: applyRate(amountCents, line.rate) }),
  );
  // Last, so that no percentage moves an agreed price off its cent.
  const adjustment = ofKind("adjustment").map(priceLine);
  return neverBelowZero([...neverBelowZero([...amounts, ...percentages]), ...adjustment]).filter(
    (line) => !isEmptyPercentage(line),
  );
}

/**
 * A quote from `lines` in any order. Top-ups and percentages are worked out here. `travelAndTax`
 * has those fields as a quote does, so it may be an earlier quote.
 */
export function makeQuote(plan, { lines: unpriced, prices, travelAndTax, now }) {
  const { travelCents, distanceMiles, partial, outsideArea } = travelAndTax;
  const { taxRate, taxJurisdiction, taxEstimated } = travelAndTax;
  const lines = inSteps(unpriced, plan, prices);
  const taxCents = applyRate(sumLines(lines) + (prices.taxTravel ? travelCents : 0), taxRate);
  return {
    lines,
    travelCents,
    distanceMiles,
    taxRate,
    taxJurisdiction,
    taxCents,
    totalCents: sumLines(lines) + travelCents + taxCents,
    computedAt: now,
    partial,
    taxEstimated,
    outsideArea,
    prices,
  };
}
