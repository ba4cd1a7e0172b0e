import { currentInquiry, standingProposal } from "./deal.js";

export const PLAN_STATUSES = {
  draft: "Draft",
  pending: "Pending",
  not_sent: "Not sent",
  submitted: "Submitted",
  revised: "Revised",
  proposal_sent: "Proposal sent",
  accepted: "Accepted",
  confirmed: "Confirmed",
  declined: "Declined",
  cancelled: "Cancelled",
  withdrawn: "Withdrawn",
  closed: "Closed",
  gone: "No longer on file",
  ended: "Link ended",
};

function dealStatus(deal) {
  if (deal.closedReason === "declined" && !deal.wasRefused) return "closed";
  if (deal.closedReason) return deal.closedReason;
  const { id, status, revisionOf } = currentInquiry(deal);
  const { acceptedAt, inquiryId } = standingProposal(deal) ?? {};
  if (status === "proposal_sent" && acceptedAt && inquiryId === id) return "accepted";
  if (status in PLAN_STATUSES) return status;
  return revisionOf ? "revised" : "submitted";
}

/** What a plan's chip says, from its view of the deal and the version in its outbox, if any. */
export function planStatus({ deal, isGone, hasEnded, send }) {
  if (hasEnded) return "ended";
  if (send?.state === "pending") return "pending";
  if (isGone) return "gone";
  if (send) return "not_sent";
  return deal ? dealStatus(deal) : "draft";
}
