// A deal's needs are `{text, isTakenOut}`. A version can add one, but only the caterer removes it.
import { searchable } from "../search.js";

export const isAmong = (texts, text) =>
  texts.some((other) => searchable(other) === searchable(text));

/** The needs after a version that `lists` some, from a sender who was `shown` some. */
export function needsAfterVersion(needs, { lists, shown, source }) {
  const added = lists.filter(
    (text, at) => !isAmong(shown, text) && !isAmong(lists.slice(0, at), text),
  );
  const left = source === "guest" ? shown.filter((text) => !isAmong(lists, text)) : [];
  const known = needs.map(({ text }) => text);
  return [
    ...needs.map(({ text, isTakenOut }) => ({
      text,
      isTakenOut: isAmong(left, text) || (isTakenOut && !isAmong(lists, text)),
    })),
    ...added.filter((text) => !isAmong(known, text)).map((text) => ({ text, isTakenOut: false })),
  ];
}

/** The words of those that the guest hasn't asked to remove. */
export const keptNeeds = (needs) =>
  needs.filter(({ isTakenOut }) => !isTakenOut).map(({ text }) => text);

export const describeNeed = ({ text, isTakenOut }) =>
  isTakenOut ? `${text} (guest asked to remove)` : text;

/** A version's preferences, with these dietary needs in place of its own. */
export const preferencesWith = (needs, plan) => [
  ...needs.map((text) => ({ kind: "dietary", text })),
  ...plan.sharedPreferences.filter(({ kind }) => kind !== "dietary"),
];

/** From a deal's view: the needs that a revision starts with. */
export const standingNeeds = ({ dietaryNeeds, needsTakenOut }) =>
  dietaryNeeds.filter((text) => !needsTakenOut.includes(text));
