import { formatLongDay } from "../format.js";
import { currentInquiry, currentProposal } from "./deal.js";

function standingOf(proposal, today) {
  if (!proposal) return "";
  return proposal.validUntil < today
    ? " It has expired, but we would gladly send a new one."
    : ` It is valid until ${formatLongDay(proposal.validUntil)}.`;
}

/** A first draft of the message that follows up a proposal. */
export const nudgeFor = (deal, today) =>
  [
    `We wanted to check in about our proposal for ${formatLongDay(currentInquiry(deal).plan.date)}.` +
      standingOf(currentProposal(deal), today),
    "Do you have any questions, or is there anything you would like to change? We would love to cook for you.",
  ].join("\n\n");
