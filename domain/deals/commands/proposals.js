import { formatLongDay } from "../../format.js";
import { MAX_PROPOSALS } from "../../limits.js";
import { describePrice } from "../../prices/quoteRows.js";
import { easternDay } from "../../time/easternTime.js";
import { findInquiry, isBooked, isReplaced, proposalState, standingProposal } from "../deal.js";
import { say } from "./messages.js";
import {
  SUPERSEDED,
  after,
  change,
  changeInquiry,
  changeProposal,
  record,
  refuse,
  tell,
} from "./outcome.js";

/** From here on, revisions are no longer priced on the latest proposal. */
export const endProposal = (now) => (outcome) => {
  const proposal = standingProposal(outcome.deal);
  return after(outcome, proposal && changeProposal(proposal.id, { endedAt: now }));
};

export function propose(outcome, { proposal }) {
  const { deal } = outcome;
  const { id: proposalId, inquiryId, version, quote, note } = proposal;
  const inquiry = findInquiry(deal, inquiryId);
  if (isReplaced(deal, inquiry)) return SUPERSEDED;
  if (version > MAX_PROPOSALS) {
    return refuse("too_many", `An inquiry can have up to ${MAX_PROPOSALS} proposals.`);
  }
  if (version !== deal.proposals.length + 1) {
    return refuse(
      "newer_proposal",
      "Another proposal was sent just now. Look at it before you send this one.",
    );
  }
  const price = describePrice({ ...quote, basis: "proposal" });
  return after(
    outcome,
    change({
      proposals: [...deal.proposals, { ...proposal, acceptedAt: null, endedAt: null }],
      closedReason: null,
    }),
    !isBooked(deal, inquiry) &&
      changeInquiry(inquiryId, { status: "proposal_sent", message: note }),
    record("caterer", "proposal", `Proposal ${version}\n${price}`, { proposalId }),
    say("caterer", note),
    tell("guest", "proposal", { inquiryId }),
  );
}

export function accept(outcome, { proposalId }, { now }) {
  const { deal } = outcome;
  const proposal = deal.proposals.find(({ id }) => id === proposalId);
  const state = proposal ? proposalState(deal, proposal, easternDay(now)) : "closed";
  if (state === "accepted" || state === "booked") return outcome;
  if (state === "closed") return refuse("closed", "That proposal is no longer open.");
  if (state === "replaced") {
    return refuse("superseded", "That proposal was replaced before your yes reached us.");
  }
  if (state === "expired") {
    const lastDay = formatLongDay(proposal.validUntil);
    return refuse("expired", `That proposal has expired. It was valid until ${lastDay}.`);
  }

  const inquiry = findInquiry(deal, proposal.inquiryId);
  return after(
    outcome,
    changeProposal(proposalId, { acceptedAt: now }),
    !isBooked(deal, inquiry) && changeInquiry(inquiry.id, { status: "proposal_sent" }),
    record("guest", "stage", `Proposal ${proposal.version} accepted`, { proposalId }),
    tell("caterer", "accepted", { inquiryId: inquiry.id }),
  );
}
