// A sent plan's draft keeps its `base`: the choices that its edits began from. What differs from
// the base is the guest's own, and is laid over the deal as it stands, whatever has changed there.
import { currentInquiry } from "../deals/deal.js";
import { preferencesWith, standingNeeds } from "../deals/dietaryNeeds.js";
import { choicesFrom, newPlan, planDetails } from "./plan.js";

const asText = (value) => JSON.stringify(value);
const keyOf = (item) => item.id ?? asText(item);
const byKey = (list) => new Map(list.map((item) => [keyOf(item), item]));

function mergeValue(base, mine, theirs) {
  return asText(mine) === asText(base) ? theirs : mine;
}

function mergeList(base, mine, theirs) {
  const lists = [base, mine, theirs].map(byKey);
  const keys = new Set([...theirs, ...mine].map(keyOf));
  return [...keys].flatMap((key) => mergeValue(...lists.map((list) => list.get(key))) ?? []);
}

const IN_PARTS = ["serviceOptions", "contact"];

function mergeFields(base, mine, theirs) {
  function mergeField(name) {
    const values = [base[name], mine[name], theirs[name]];
    if (values.every(Array.isArray)) return mergeList(...values);
    const hasParts = IN_PARTS.includes(name) && values.every(Boolean);
    return hasParts ? mergeFields(...values) : mergeValue(...values);
  }
  return Object.fromEntries(Object.keys(theirs).map((name) => [name, mergeField(name)]));
}

/** The choices that read like a version which was sent with this contact. */
export const choicesOfVersion = ({ plan, contact = null }) => ({
  ...choicesFrom(plan),
  sharedPrefIds: [],
  contact,
});

/** The base of a plan from a link, before it has a view of its deal and once it has none. */
export const blankChoices = () => choicesOfVersion({ plan: newPlan({}) });

/** Where a revision starts: the deal as it stands, with its one address and its dietary needs. */
export function choicesOfDeal(deal, { plan } = currentInquiry(deal)) {
  const sharedPreferences = preferencesWith(standingNeeds(deal), plan);
  return choicesOfVersion({ plan: { ...plan, sharedPreferences }, contact: deal.contact });
}

/** The draft with its edits moved onto newer choices, which become its base. */
export const rebased = (draft, choices) => ({
  ...draft,
  ...mergeFields(draft.base ?? { ...choices, contact: draft.contact }, draft, choices),
  base: choices,
});

const inAnyOrder = (_name, value) => (Array.isArray(value) ? value.map(asText).sort() : value);

const fingerprint = (plan) =>
  JSON.stringify(
    { ...planDetails(plan), sharedPrefIds: plan.sharedPrefIds, contact: plan.contact },
    inAnyOrder,
  );

export const hasUnsentEdits = (plan) =>
  Boolean(plan.base) && fingerprint(plan) !== fingerprint(plan.base);
