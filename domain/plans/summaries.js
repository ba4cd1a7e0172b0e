// A snapshot as labelled rows, so that every screen, mail and PDF words it alike.
import { MENU_CATEGORIES, SHARED_KINDS } from "../labels.js";
import { NOT_A_QUOTE, describePrice, quoteCaveats, quoteRows } from "../prices/quoteRows.js";
import { FACTS, sharedTexts } from "./facts.js";

export const NOTHING_IS_RESERVED =
  "Sending an inquiry does not reserve a date, create an invoice, charge a payment or sign a contract.";
export const BOOKINGS_ARE_UNAFFECTED =
  "A revision does not change an existing booking, invoice or contract.";

const ROWS = Object.values(FACTS).flatMap(({ rows = {} }) => Object.entries(rows));

/** A snapshot's `{label, value}` rows, without those that aren't filled in. */
export const planRows = (plan, { without = [] } = {}) =>
  ROWS.filter(([label]) => !without.includes(label))
    .map(([label, read]) => ({ label, value: read(plan) }))
    .filter(({ value }) => value);

/** One row for each label that has items, in the table's order. */
const groupedRows = (labels, textsOf) =>
  Object.entries(labels)
    .map(([key, label]) => ({ label, value: textsOf(key).join(", ") }))
    .filter(({ value }) => value);

export const dishRows = ({ dishes }) =>
  groupedRows(MENU_CATEGORIES, (key) =>
    dishes.filter(({ category }) => category === key).map(({ name }) => name),
  );

export const sharedRows = (plan) => groupedRows(SHARED_KINDS, (key) => sharedTexts(plan, key));

/** A plan and its price, to paste into a message. */
export function planAsText(plan, { basis, quote }, businessName) {
  const priced = quoteRows(quote).map(
    ({ label, detail, amount }) => `${label}${detail && ` (${detail})`}: ${amount}`,
  );
  return [
    [plan.title, `Catering ${basis} from ${businessName}`],
    planRows(plan).map(({ label, value }) => `${label}: ${value}`),
    [...priced, describePrice({ ...quote, basis })],
    [...quoteCaveats(quote, basis), ...(basis === "estimate" ? [NOT_A_QUOTE] : [])],
  ]
    .map((lines) => lines.join("\n"))
    .join("\n\n")
    .trim();
}
