// What the phone page holds: a plan as the Builder keeps one, its contact, and what the caterer decides.
import { callSchema, seenOf } from "@fornovia/domain/deals/calls.js";
import { currentInquiry, shownInquiry, waitingChange } from "@fornovia/domain/deals/deal.js";
import { preferencesWith } from "@fornovia/domain/deals/dietaryNeeds.js";
import { sharedTexts } from "@fornovia/domain/plans/facts.js";
import { newPlan } from "@fornovia/domain/plans/plan.js";
import { choicesOfDeal, rebased } from "@fornovia/domain/plans/unsentEdits.js";
import { tidyLine, validate } from "@fornovia/domain/validation.js";
import * as v from "valibot";
import { readMoney } from "../../../utils/typedNumbers.js";

const NOTHING_DECIDED = {
  contact: { name: "", email: "", phone: "" },
  agreedText: "",
  waivesMinimum: false,
  book: false,
  // Null until it is touched. See `sendsMail`.
  wantsMail: null,
};

const typedPartsSchema = v.pick(callSchema, ["contact", "agreedCents"]);

const withNeedsAsText = (draft) => ({
  ...draft,
  dietaryText: sharedTexts(draft, "dietary").join("\n"),
});

export const newCall = (choices) =>
  withNeedsAsText(newPlan({}, { ...NOTHING_DECIDED, ...choices }));

const startOf = (deal) => ({ seen: seenOf(deal), from: currentInquiry(deal) });

export function changeCall(deal) {
  const base = choicesOfDeal(deal);
  return newCall({ ...base, base, ...startOf(deal) });
}

/** The same edits, laid over the deal as it has come to stand. A change that now waits isn't booked unasked. */
export const followDeal = (draft, deal) =>
  withNeedsAsText({
    ...rebased(draft, choicesOfDeal(deal)),
    ...startOf(deal),
    book: draft.book && !waitingChange(deal) && !deal.closedReason,
  });

/** A new deal like this one, on a date that is still to be chosen. */
export function repeatCall(deal) {
  const inquiry = shownInquiry(deal);
  const chosen = [...inquiry.plan.dishes, ...inquiry.plan.chosenAddOns];
  const names = Object.fromEntries(chosen.map(({ id, name }) => [id, name]));
  return newCall({ ...choicesOfDeal(deal, inquiry), names, date: "" });
}

export const typedNeeds = (dietaryText) => (draft) => ({
  dietaryText,
  sharedPreferences: preferencesWith(dietaryText.split("\n").map(tidyLine).filter(Boolean), draft),
});

/** Here a venue that is left empty isn't chosen yet, with no switch to say so. */
export function asPlan(draft) {
  const { street, city, zip } = draft.address;
  return { ...draft, venuePending: tidyLine(draft.venueName + street + city + zip) === "" };
}

export const hasEmail = ({ contact }) => tidyLine(contact.email) !== "";

/** A booking that is only being moved in is no news to its guest, so it starts without mail. */
export const sendsMail = (draft) =>
  hasEmail(draft) && (draft.wantsMail ?? (!draft.book || Boolean(draft.seen)));

export const describeMail = (draft) =>
  sendsMail(draft) ? `One mail goes to ${tidyLine(draft.contact.email)}.` : "No mail goes.";

/** What the caterer gives on the price, and a message for each typed part that can't be read. */
export function readCall({ contact, agreedText, waivesMinimum }) {
  const { value: agreedCents = null, problem } = readMoney(agreedText);
  const typed = { contact: { ...contact, email: tidyLine(contact.email) }, agreedCents };
  const problems = {
    ...validate(typedPartsSchema, typed).fields,
    ...(problem && { agreedCents: problem }),
  };
  const concessions = { waivesMinimum, agreedCents: problems.agreedCents ? null : agreedCents };
  return { contact: typed.contact, concessions, problems };
}
