import { after, change, record } from "./outcome.js";

export const saveNotes = (outcome, { notes }) => after(outcome, change({ notes }));

export const saveCrewNote = (outcome, { crewNote }) => after(outcome, change({ crewNote }));

export function removeNeed(outcome, { text }) {
  const dietaryNeeds = outcome.deal.dietaryNeeds.filter((need) => need.text !== text);
  if (dietaryNeeds.length === outcome.deal.dietaryNeeds.length) return outcome;
  return after(
    outcome,
    change({ dietaryNeeds }),
    record("caterer", "dietary", `Dietary need removed\n${text}`),
  );
}
