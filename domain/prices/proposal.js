import * as v from "valibot";
import { addDays } from "../time/calendarDay.js";
import {
  MAX_CENTS,
  cents,
  day,
  integerBetween,
  numberBetween,
  paragraphs,
  requiredLine,
  shape,
  taxRate,
  validate,
} from "../validation.js";
import { priceLine, sumLines, totalUp } from "./pricing.js";

const MAX_LINES = 100;
const QUANTITY_MESSAGE = "Enter a quantity from 0.01 to 10,000, with two decimals at most.";

export const proposalLineSchema = shape({
  label: requiredLine("Say what this line is for.", 160),
  qty: v.pipe(
    numberBetween(0.01, 10_000, QUANTITY_MESSAGE),
    v.check((qty) => Number(qty.toFixed(2)) === qty, QUANTITY_MESSAGE),
  ),
  unitCents: integerBetween(-MAX_CENTS, MAX_CENTS, "Enter an amount of up to $100,000."),
});

const proposalSchema = shape({
  lines: v.pipe(
    v.array(proposalLineSchema, "Add at least one line."),
    v.nonEmpty("Add at least one line."),
    v.maxLength(MAX_LINES, `A proposal holds up to ${MAX_LINES} lines.`),
  ),
  // Null leaves travel to be confirmed.
  travelCents: v.nullable(cents),
  taxRate,
  note: paragraphs(),
  terms: paragraphs(),
  validUntil: day("Choose a date."),
});

/** The proposal that takes an estimate as it stands. */
export const draftProposal = (estimate, settings, today) => ({
  lines: estimate.lines.map(({ label, qty, unitCents }) => ({ label, qty, unitCents })),
  travelCents: estimate.partial ? null : estimate.travelCents,
  taxRate: estimate.taxRate,
  note: "",
  terms: settings.proposalTerms,
  validUntil: addDays(today, settings.proposalValidDays),
});

/** Gives `{value}` or `{fields}`, as `validate` does. */
export function checkProposal(draft, today) {
  const { value, fields } = validate(proposalSchema, draft);
  if (fields) return { fields };
  if (sumLines(value.lines.map(priceLine)) < 0) {
    return { fields: { lines: "A discount can't be more than the other lines add up to." } };
  }
  return value.validUntil < today
    ? { fields: { validUntil: "Choose today or a later date." } }
    : { value };
}

/** A draft's figures, in the shape of the estimate that it started from. */
export function priceProposal(draft, estimate, settings) {
  const figures = {
    lines: draft.lines.map(priceLine),
    travelCents: draft.travelCents ?? 0,
    taxRate: draft.taxRate,
  };
  const hasOwnRate = draft.taxRate !== estimate.taxRate;
  return {
    ...estimate,
    ...figures,
    ...totalUp(figures, settings),
    ...(hasOwnRate && { taxEstimated: false, taxJurisdiction: "for this event" }),
    partial: draft.travelCents === null,
  };
}

export const proposalTotalLabel = ({ partial }) => (partial ? "Total before travel" : "Total");
