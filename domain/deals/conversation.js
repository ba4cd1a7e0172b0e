// What a guest's view of a deal holds for them to read.
import { standingProposal } from "./deal.js";

export const isMessage = ({ kind }) => kind === "message";

// A proposal's note is filed right behind it, and is read with it.
const isProposalNote = (entry, before) => before?.kind === "proposal" && before.at === entry.at;

/** The messages of both sides, without the notes of proposals. */
export const messagesOf = ({ timeline }) =>
  timeline.filter((entry, at) => isMessage(entry) && !isProposalNote(entry, timeline[at - 1]));

/** The entries that can be unread: the caterer's messages, and a proposal that has no answer. */
export function newsOf(deal) {
  const proposal = standingProposal(deal);
  const isUnanswered = ({ kind, proposalId }) =>
    kind === "proposal" && proposalId === proposal?.id && !proposal.acceptedAt;
  return [
    ...messagesOf(deal).filter(({ actor }) => actor === "caterer"),
    ...deal.timeline.filter(isUnanswered),
  ];
}

/**
 * Where a device's read marks start: with the news that a guest has acted on since, and whatever
 * an `earlier` view already showed.
 */
export function oldNewsOf(deal, earlier) {
  const { timeline } = deal;
  const lastAct = timeline.findLastIndex(({ actor }) => actor === "guest");
  const wasShown = ({ text }) => earlier?.timeline.some((entry) => entry.text === text);
  return newsOf(deal).filter((entry) => timeline.indexOf(entry) < lastAct || wasShown(entry));
}
