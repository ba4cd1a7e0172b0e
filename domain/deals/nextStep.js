import { easternDay } from "../time/easternTime.js";
import { messagesOf } from "./conversation.js";
import { currentInquiry, proposalState, waitingChange } from "./deal.js";

/** Whether the caterer has asked something since the guest last acted, with no news after it. */
function awaitsAnswer({ timeline }) {
  const isTalk = ({ actor, kind }) => actor === "caterer" && kind === "message";
  return timeline
    .slice(timeline.findLastIndex((entry) => !isTalk(entry)) + 1)
    .some(({ text }) => /\?(?!\w)/.test(text));
}

function hasAskedAgain(deal) {
  const last = messagesOf(deal).at(-1);
  return last?.actor === "guest" && easternDay(last.at) > deal.proposal.validUntil;
}

/**
 * What a guest's view of a deal waits for, as one word. It is the guest's turn for `proposed`,
 * `proposedElsewhere`, `expired` and `asked`, and the caterer's for `sent`, `askedAgain` and
 * `accepted`. Nothing waits when it is `booked`, `past` or `closed`.
 */
export function nextStepOf(deal, today) {
  if (deal.closedReason) return "closed";
  const { id, plan, status } = currentInquiry(deal);
  const state = deal.proposal && proposalState(deal, deal.proposal, today);
  if (state === "open") return "proposed";
  if (plan.date < today && !waitingChange(deal)) return "past";
  if (awaitsAnswer(deal) && state !== "expired") return "asked";
  if (state === "accepted") return "accepted";
  if (status === "confirmed") return "booked";
  if (status !== "proposal_sent") return "sent";
  if (state !== "expired" || deal.proposal.inquiryId !== id) return "proposedElsewhere";
  return hasAskedAgain(deal) ? "askedAgain" : "expired";
}
