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
import { OWN_SOURCE, addOnSource, isForAddOn, ruleSource } from "./lines.js";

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

function isThatLine(line, listed) {
  if (isOwn(line) || ("rate" in line && listed.kind !== "percent")) return false;
  return line.source ? line.source === listed.source : line.label === listed.label;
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

/** Gives each line its kind and source, and lists the sources that the proposal leaves out. */
export function matchLines(draftLines, estimate) {
  const unmatched = new Set(estimate.lines);
  const lines = draftLines
    .filter(({ isWaived }) => !isWaived)
    .map(({ isWaived, ...line }) => {
      const listed = [...unmatched].find((candidate) => isThatLine(line, candidate));
      unmatched.delete(listed);
      return listed ? edited(listed, line) : asOwn(line);
    });

  const leftOut = [
    ...unmatched,
    ...draftLines.filter(({ isWaived }) => isWaived),
    // At 0% a rule makes no line, so nothing else would remember it.
    ...lines.filter(({ rate }) => rate === 0),
  ];
  const has = (some, wanted) => some.some(({ kind }) => kind === wanted);
  // One agreed price in the package's place isn't to be topped up.
  const waivesMinimum =
    has(leftOut, "minimum") || (has(leftOut, "package") && !has(lines, "package"));
  const minimums = estimate.prices.rules.filter(({ kind }) => kind === "minimum");
  return {
    lines,
    waived: [
      ...leftOut.filter((line) => !isOwn(line)).map(({ source }) => source),
      ...(waivesMinimum ? minimums.map(ruleSource) : []),
    ],
  };
}
