// A proposal's lines are an estimate's, as they came or edited, and the caterer's own.
import * as v from "valibot";
import {
  MAX_CENTS,
  flag,
  integerBetween,
  numberBetween,
  optionalLine,
  requiredLine,
  shape,
} from "../validation.js";
import { OWN_SOURCE, addOnSource, isForAddOn, listedLines, ruleSource } from "./lines.js";

const QUANTITY_MESSAGE = "Enter a quantity from 0.01 to 10,000, with two decimals at most.";

const named = {
  label: requiredLine("Say what this line is for.", 160),
  kind: v.optional(optionalLine()),
  source: v.optional(optionalLine()),
  isWaived: flag(),
};
const unitCents = integerBetween(-MAX_CENTS, MAX_CENTS, "Enter an amount of up to $100,000.");
const qty = v.pipe(
  numberBetween(0.01, 10_000, QUANTITY_MESSAGE),
  v.check((number) => Number(number.toFixed(2)) === number, QUANTITY_MESSAGE),
);

export const LINE_SCHEMAS = {
  flat: shape({ ...named, qty, unitCents }),
  perGuest: shape({ ...named, unitCents, perGuest: v.literal(true) }),
  percent: shape({ ...named, rate: numberBetween(-1, 1, "Enter a percentage of up to 100%.") }),
};

export function formOfLine(line) {
  if (line?.rate !== undefined) return "percent";
  return line?.perGuest === true ? "perGuest" : "flat";
}

export const proposalLineSchema = v.lazy((line) => LINE_SCHEMAS[formOfLine(line)]);

export const isOwn = ({ kind, source }) => kind === "own" || source === OWN_SOURCE;

/** The caterer's own line for an add-on that the guest didn't choose. */
export const ownLineFor = (addOn) => ({
  kind: "own",
  source: addOnSource(addOn),
  label: addOn.name,
  unitCents: addOn.unitCents,
  ...(addOn.per === "guest" ? { perGuest: true } : { qty: 1 }),
});

/** A line is known by its source, else its label, else, if it was renamed, its kind. */
function isThatLine(line, listed, draftLines) {
  if (isOwn(line) || ("rate" in line && listed.kind !== "percent")) return false;
  if (line.source) return line.source === listed.source;
  const hasItsLabel = ({ label }) => label === listed.label;
  return hasItsLabel(line) || (line.kind === listed.kind && !draftLines.some(hasItsLabel));
}

function asOwn(line) {
  if ("rate" in line) return { ...line, kind: "percent", source: OWN_SOURCE };
  // An add-on's line keeps its source, so that it isn't charged twice if the guest then picks it.
  const source = isForAddOn(line) ? line.source : OWN_SOURCE;
  return { ...line, kind: "own", source };
}

function edited(listed, line) {
  const { perGuest, ...merged } = { ...listed, ...line, kind: listed.kind };
  return perGuest && isOwn(listed) && merged.qty === listed.qty ? { ...merged, perGuest } : merged;
}

/** The lines that an earlier proposal waived, which a later one may bring back. */
export const waivedLines = ({ plan, estimate: { prices } }) =>
  listedLines(plan, { ...prices, waived: [] }).filter(({ source }) =>
    prices.waived.includes(source),
  );

/** Gives each line its kind and source, and lists the sources that are waived from here on. */
export function matchLines(draftLines, inquiry) {
  const { estimate } = inquiry;
  // An earlier proposal may have had a top-up that the estimate didn't need.
  const topUps = estimate.prices.rules
    .filter(({ kind }) => kind === "minimum")
    .map((rule) => ({ kind: "minimum", source: ruleSource(rule), label: rule.name }));
  const unmatched = new Set([...estimate.lines, ...waivedLines(inquiry), ...topUps]);
  const lines = draftLines
    .filter(({ isWaived }) => !isWaived)
    .map(({ isWaived, ...line }) => {
      const listed = [...unmatched].find((candidate) => isThatLine(line, candidate, draftLines));
      unmatched.delete(listed);
      return listed ? edited(listed, line) : asOwn(line);
    });

  const leftOut = [
    ...estimate.lines.filter((line) => unmatched.has(line)),
    ...draftLines.filter(({ isWaived }) => isWaived),
    // At 0% a rule makes no line, so nothing else would remember it.
    ...lines.filter(({ rate }) => rate === 0),
  ];
  const has = (some, wanted) => some.some(({ kind }) => kind === wanted);
  // One agreed price in the package's place isn't to be topped up.
  const waivesMinimum =
    has(leftOut, "minimum") || (has(leftOut, "package") && !has(lines, "package"));
  const sourcesOf = (some) => some.filter((line) => !isOwn(line)).map(({ source }) => source);
  const waived = [
    ...estimate.prices.waived.filter((source) => !sourcesOf(lines).includes(source)),
    ...sourcesOf(waivesMinimum ? [...leftOut, ...topUps] : leftOut),
  ];
  return { lines, waived: [...new Set(waived)] };
}
