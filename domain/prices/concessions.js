// What the caterer gives on a price by phone: `{waivesMinimum, agreedCents}`.
import { ruleSource } from "./lines.js";
import { sumLines } from "./money.js";
import { makeQuote } from "./quote.js";

const ADJUSTMENT = {
  kind: "adjustment",
  source: "agreed",
  label: "Adjustment to the agreed price",
  qty: 1,
};

/** The estimate with them. It then says `isAgreed`, and later revisions are priced on it. */
export function withConcessions(estimate, plan, { waivesMinimum, agreedCents = null } = {}) {
  if (!waivesMinimum && agreedCents === null) return estimate;
  const { rules, waived } = estimate.prices;
  const minimums = rules.filter(({ kind }) => waivesMinimum && kind === "minimum").map(ruleSource);
  const prices = { ...estimate.prices, waived: [...new Set([...waived, ...minimums])] };
  const quoteOf = (lines) => ({
    ...makeQuote(plan, { lines, prices, travelAndTax: estimate, now: estimate.computedAt }),
    isAgreed: true,
  });
  if (agreedCents === null) return quoteOf(estimate.lines);

  const listed = quoteOf(estimate.lines.filter(({ kind }) => kind !== ADJUSTMENT.kind));
  const unitCents = agreedCents - sumLines(listed.lines);
  return unitCents === 0 ? listed : quoteOf([...listed.lines, { ...ADJUSTMENT, unitCents }]);
}
