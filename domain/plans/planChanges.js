import { FACTS } from "./facts.js";

const PLAN_WORDING = Object.assign(
  {},
  ...Object.values(FACTS).map(({ rows, changes = rows }) => changes),
);

/** What differs between two things, as `{label, from, to}`, given a way to word each label. */
export const changesBetween = (before, after, wording) =>
  Object.entries(wording)
    .map(([label, read]) => ({ label, from: read(before) || "None", to: read(after) || "None" }))
    .filter(({ from, to }) => from !== to);

export const planChanges = (before, after) => changesBetween(before, after, PLAN_WORDING);

/** "Adults 60 → 90" */
export const formatChange = ({ label, from, to }) => `${label} ${from} → ${to}`;
