import { newPlan, planDetails, snapshotPlan } from "./plan.js";
import { planRows } from "./summaries.js";

const UNTOUCHED = snapshotPlan(planDetails(newPlan({})), { menu: [], packages: [], addOns: [] });

/** Until there is a street, the venue's row leaves out the rest of the address. */
function placeRows({ address }) {
  const value = address && !address.street && `${address.city} ${address.zip}`.trim();
  return value ? [{ label: "Place", value }] : [];
}

/** As much of a plan's snapshot as has been entered, as `{label, value}` rows. */
export function enteredRows(plan) {
  const usual = planRows(UNTOUCHED).map(({ value }) => value);
  return [...planRows(plan), ...placeRows(plan)].filter(({ value }) => !usual.includes(value));
}

/** A mail's `{subject, body}`: the question, and what has been entered. */
export function planAsQuestion(details, question) {
  const plan = { ...UNTOUCHED, ...details };
  const entered = enteredRows(plan).map(({ label, value }) => `${label}: ${value}\n`);
  return {
    subject: `Catering question: ${plan.title}`,
    body: `Hello,\n\n${question}\n\n${entered.join("")}`,
  };
}
