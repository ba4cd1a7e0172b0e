import * as v from "valibot";
import { formatDay } from "../format.js";
import { addDays } from "../time/calendarDay.js";
import { cents, day, paragraphs, shape, taxRate, validate } from "../validation.js";
import { packageSource } from "./lines.js";
import { priceLine } from "./money.js";
import { isOwn, matchLines, proposalLineSchema, waivedLines } from "./proposalLines.js";
import { makeQuote } from "./quote.js";
import { isSameZip, linesOnTerms } from "./terms.js";

const MAX_LINES = 100;

const proposalSchema = shape({
  lines: v.pipe(
    v.array(proposalLineSchema, "Add at least one line."),
    v.someItem(({ isWaived }) => !isWaived, "Add at least one line."),
    v.maxLength(MAX_LINES, `A proposal holds up to ${MAX_LINES} lines.`),
  ),
  // Null leaves travel to be confirmed.
  travelCents: v.nullable(cents),
  taxRate,
  note: paragraphs(),
  terms: paragraphs(),
  validUntil: day("Choose a date."),
});

const lastValidDay = ({ date }, today) => (date > today ? date : today);

const earlierOf = (one, other) => (one < other ? one : other);

const travelAndTaxOf = ({ partial, travelCents, taxRate: rate }) => ({
  travelCents: partial ? null : travelCents,
  taxRate: rate,
});

/** The proposal that takes an inquiry's estimate as it stands. */
export const draftProposal = ({ plan, estimate }, settings, today) => ({
  lines: estimate.lines,
  ...travelAndTaxOf(estimate),
  note: "",
  terms: settings.proposalTerms,
  validUntil: earlierOf(addDays(today, settings.proposalValidDays), lastValidDay(plan, today)),
});

/** Children who are added later pay half of what the adults were given. */
function agreedPackage(menuPackage, lines, { children }) {
  const adults = lines.find(({ source }) => source === packageSource(menuPackage, "adults"));
  return adults?.unitCents > 0 && children === 0
    ? { ...menuPackage, pricePerGuestCents: adults.unitCents }
    : menuPackage;
}

export function priceProposal(draft, inquiry, now) {
  const { plan, estimate } = inquiry;
  const { lines, waived } = matchLines(draft.lines, inquiry);
  const hasOwnRate = draft.taxRate !== estimate.taxRate;
  return makeQuote(plan, {
    lines,
    prices: {
      ...estimate.prices,
      package: agreedPackage(estimate.prices.package, lines, plan),
      waived,
    },
    travelAndTax: {
      ...estimate,
      travelCents: draft.travelCents ?? 0,
      partial: draft.travelCents === null,
      taxRate: draft.taxRate,
      ...(hasOwnRate && { taxEstimated: false, taxJurisdiction: "for this event" }),
    },
    now,
  });
}

/** A draft for one inquiry, moved with all its edits onto the revision that replaced it. */
export function carryOver(draft, from, to, today) {
  const { lines, prices } = priceProposal(draft, from);
  const edits = { plan: from.plan, quote: { ...from.estimate, lines } };
  const { plan, estimate } = to;
  const isBroughtBack = ({ source }) => lines.some((line) => line.source === source);
  const listed = [
    ...estimate.lines.filter((line) => !isOwn(line)),
    ...waivedLines(to).filter(isBroughtBack),
  ];
  return {
    ...draft,
    ...(!isSameZip(from.plan.address, plan.address) && travelAndTaxOf(estimate)),
    lines: linesOnTerms(listed, edits).map((line) => ({
      ...line,
      isWaived: prices.waived.includes(line.source),
    })),
    validUntil: earlierOf(draft.validUntil, lastValidDay(plan, today)),
  };
}

const isCutShort = (line) => line.totalCents !== priceLine(line).totalCents;

/** Gives `{value}` or `{fields}`, as `validate` does. */
export function checkProposal(draft, inquiry, today) {
  const { value, fields } = validate(proposalSchema, draft);
  if (fields) return { fields };
  if (priceProposal(value, inquiry).lines.some(isCutShort)) {
    return { fields: { lines: "A discount can't be more than the other lines add up to." } };
  }
  if (value.validUntil < today) return { fields: { validUntil: "Choose today or a later date." } };
  const lastDay = lastValidDay(inquiry.plan, today);
  return value.validUntil > lastDay
    ? {
        fields: { validUntil: `That is after the event. Choose ${formatDay(lastDay)} or earlier.` },
      }
    : { value };
}
