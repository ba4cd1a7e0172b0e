import { formatMoney } from "../format.js";
import { changesBetween, planChanges } from "../plans/planChanges.js";
import { quoteRows } from "../prices/quoteRows.js";
import { findInquiry } from "./deal.js";

const amountUnder = (wanted) => (rows) =>
  rows
    .filter(({ label }) => label === wanted)
    .map(({ amount }) => amount)
    .join(" and ");

function priceChanges(before, after) {
  const rows = [before, after].map((quote) => [
    ...quoteRows(quote),
    { label: "Total", amount: formatMoney(quote.totalCents) },
  ]);
  const [was, is] = rows.map((list) => list.map(({ label }) => label));
  const labels = [...was.filter((label) => !is.includes(label)), ...is];
  return changesBetween(
    ...rows,
    Object.fromEntries(labels.map((label) => [label, amountUnder(label)])),
  );
}

/**
 * How a proposal differs from the one before it: in the `event` and the `price`, each a list of
 * `{label, from, to}`, and whether it `hasNewTerms`. Null for the first.
 */
export function proposalChanges(deal, proposal) {
  const previous = deal.proposals.find(({ version }) => version === proposal.version - 1);
  if (!previous) return null;
  const planOf = ({ inquiryId }) => findInquiry(deal, inquiryId).plan;
  return {
    event: planChanges(planOf(previous), planOf(proposal)),
    price: priceChanges(previous.quote, proposal.quote),
    hasNewTerms: previous.terms !== proposal.terms,
  };
}
