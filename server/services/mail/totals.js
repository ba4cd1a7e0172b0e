import { priceOf } from "@fornovia/domain/deals/deal.js";
import { formatMoney } from "@fornovia/domain/format.js";
import { describePrice, totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { figure } from "./blocks.js";

export const total = (price, note) =>
  figure(totalLabel(price), formatMoney(price.totalCents), note);

/** A new version's estimate. A booking's price stands beside it. */
export function estimatedTotal(deal, { estimate, seenTotalCents }) {
  const notes = [
    estimate.partial && "Travel isn't counted yet.",
    seenTotalCents !== null && `The app showed ${formatMoney(seenTotalCents)} when this was sent.`,
    deal.booking && describePrice(priceOf(deal)),
  ];
  return figure(
    totalLabel(estimate) + (deal.booking ? " with this change" : ""),
    formatMoney(estimate.totalCents),
    notes.filter(Boolean).join("\n"),
  );
}
