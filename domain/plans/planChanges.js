import { formatList } from "../format.js";
import { FACTS } from "./facts.js";

const PLAN_WORDING = Object.assign(
  {},
  ...Object.values(FACTS).map(({ rows, changes = rows }) => changes),
);

const inWords = (value) => (Array.isArray(value) ? [...value].sort().join(", ") : value) || "None";
const notIn = (others, items) => items.filter((item) => !others.includes(item));

function changeOf(label, before, after) {
  const change = { label, from: inWords(before), to: inWords(after) };
  const keepsSome = Array.isArray(before) && before.some((item) => after.includes(item));
  return keepsSome
    ? { ...change, added: notIn(before, after), removed: notIn(after, before) }
    : change;
}

/**
 * What differs between two things, as `{label, from, to}`, given a way to read each label as words or
 * as a list. A list that only partly changed also has what was `added` and `removed`.
 */
export const changesBetween = (before, after, wording) =>
  Object.entries(wording)
    .map(([label, read]) => changeOf(label, read(before), read(after)))
    .filter(({ from, to }) => from !== to);

export const planChanges = (before, after) => changesBetween(before, after, PLAN_WORDING);

/** "60 → 90", or "now with Diavola, without Funghi" */
export function describeChange({ from, to, added = [], removed = [] }) {
  const parts = [
    added.length > 0 && `with ${formatList(added)}`,
    removed.length > 0 && `without ${formatList(removed)}`,
  ].filter(Boolean);
  return parts.length > 0 ? `now ${parts.join(", ")}` : `${from} → ${to}`;
}

/** "Adults 60 → 90" */
export const formatChange = (change) => `${change.label} ${describeChange(change)}`;
