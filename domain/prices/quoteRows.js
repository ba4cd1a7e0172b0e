// A quote in words, so that every screen, mail and PDF says the same.
import { formatCount, formatMoney, formatNumber, formatRate } from "../format.js";
import { sumLines } from "./money.js";

export const NOT_A_QUOTE =
  "This is a planning estimate, not a quote. Final pricing, logistics and availability are confirmed in a written proposal.";

function sumBehind({ qty, unitCents, rate }, lines) {
  if (rate !== undefined) {
    const takenOn = sumLines(lines.filter(({ kind }) => !["percent", "adjustment"].includes(kind)));
    return `${formatRate(Math.abs(rate))} ${rate < 0 ? "off" : "of"} ${formatMoney(takenOn)}`;
  }
  return qty === 1 ? "" : `${formatNumber(qty)} × ${formatMoney(unitCents)}`;
}

/** One of a quote's `lines`. Its `detail` says how it is worked out, and why it is there. */
export const lineRow = (line, lines) => ({
  label: line.label,
  detail: [sumBehind(line, lines), line.reason].filter(Boolean).join(". "),
  amount: line.totalCents === 0 ? "No charge" : formatMoney(line.totalCents),
});

function travelAmount({ partial, travelCents }) {
  if (partial) return "To be confirmed";
  return travelCents === 0 ? "No charge" : formatMoney(travelCents);
}

export const travelRow = (quote) => ({
  label: "Travel",
  detail: quote.distanceMiles === null ? "" : `about ${formatCount(quote.distanceMiles, "mile")}`,
  amount: travelAmount(quote),
});

/** Every `{label, detail, amount}` row above a quote's total. */
export const quoteRows = (quote) => [
  ...quote.lines.map((line) => lineRow(line, quote.lines)),
  travelRow(quote),
  {
    label: quote.taxEstimated ? "Sales tax (estimated)" : "Sales tax",
    detail: `${formatRate(quote.taxRate)}, ${quote.taxJurisdiction}`,
    amount: formatMoney(quote.taxCents),
  },
];

const TOTAL_LABELS = {
  from: ["From", "Partial total from"],
  estimate: ["Estimated total", "Partial total"],
  proposal: ["Proposed total", "Proposed total before travel"],
  booking: ["Agreed total", "Agreed total before travel"],
};

/** Says which price a total is, and whether travel is still missing. */
export const totalLabel = ({ basis = "estimate", isFrom, partial }) =>
  TOTAL_LABELS[isFrom ? "from" : basis][Number(partial)];

export const describePrice = (price) => `${totalLabel(price)}: ${formatMoney(price.totalCents)}`;

export const quoteCaveats = ({ isFrom, partial, taxEstimated, outsideArea }, basis = "estimate") =>
  [
    isFrom && "This is the lowest it can be. What you have yet to choose may raise it.",
    partial && "Before travel: it isn't counted yet, so the total is partial.",
    taxEstimated && "Tax is estimated at the state base rate. Local tax may be added.",
    outsideArea &&
      basis === "estimate" &&
      "Outside usual area: you can still ask, and we will say if we can come.",
  ].filter(Boolean);
