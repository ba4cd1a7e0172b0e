// What each of a deal's next steps tells the guest.
import { isMessage } from "@fornovia/domain/deals/conversation.js";
import { currentInquiry, latestInquiry } from "@fornovia/domain/deals/deal.js";
import { formatGuests, formatLongDay, formatMoney } from "@fornovia/domain/format.js";
import { BOOKINGS_ARE_UNAFFECTED, NOTHING_IS_RESERVED } from "@fornovia/domain/plans/summaries.js";

const ENDINGS = {
  declined: "This event isn't going ahead with us",
  cancelled: "This booking is cancelled",
  withdrawn: "This inquiry was withdrawn",
};

const proposedPrice = ({ proposal }) => ({ ...proposal.quote, basis: "proposal" });
const whereWeReply = ({ email }) => `We will reply here${email ? `, and to ${email}` : ""}.`;

function sent(deal) {
  const { revisionOf, seenTotalCents = null } = currentInquiry(deal);
  const isRevision = Boolean(revisionOf);
  return {
    turn: "caterer",
    stop: 0,
    title: isRevision ? "We have your revision" : "We have your inquiry",
    toViewer: `We have ${deal.booking ? "a change to this booking" : "this inquiry"}`,
    lines: [
      `${deal.stage === "reviewing" ? "We are looking at it. " : ""}${whereWeReply(deal)}`,
      isRevision ? BOOKINGS_ARE_UNAFFECTED : NOTHING_IS_RESERVED,
      seenTotalCents !== null &&
        `The total is no longer the ${formatMoney(seenTotalCents)} that the app showed.`,
    ],
    price: !deal.booking && deal.price,
    action: "write",
  };
}

function newsOfBooking(deal) {
  const last = deal.timeline.at(-1);
  // It may be a request to cancel.
  if (last?.actor === "guest" && isMessage(last) && deal.timeline.at(-2)?.at !== last.at) {
    return "We have your message. Until we say otherwise, the booking is as shown here.";
  }
  return latestInquiry(deal).status === "declined"
    ? "The latest change wasn't made, so the booking is as shown here."
    : "There is nothing to do now, unless your numbers change.";
}

/**
 * Each takes the deal. `turn` is whose it is, `stop` how far the deal has come, and `action` the
 * natural thing to do. Someone who can only view gets `toViewer` for a title, and no `lines`.
 */
export const NEXT_STEPS = {
  sent,
  asked: (deal) => ({
    turn: "guest",
    stop: { proposed: 1, accepted: 2 }[deal.stage] ?? 0,
    isGoodNews: Boolean(deal.booking),
    title: deal.booking ? "Your event is booked" : "We have a question for you",
    lines: ["Our question is in Messages, where you can answer it."],
    price: deal.booking && deal.price,
    action: "reply",
  }),
  proposed: (deal) => ({
    turn: "guest",
    stop: 1,
    title: "Your proposal is ready",
    toViewer: "We have sent a proposal",
    lines: [
      `Tell us by ${formatLongDay(deal.proposal.validUntil)} if you would like to go ahead.`,
      deal.booking && "Your booking stays as it is until we confirm this.",
    ],
    price: proposedPrice(deal),
    action: "readProposal",
  }),
  proposedElsewhere: (deal) => ({
    turn: "guest",
    stop: 1,
    title: "You have our proposal",
    toViewer: "We have sent a proposal",
    lines: [
      deal.isFromFormat1
        ? "Connect to see the latest on it here."
        : "We sent it outside the app. Tell us here if you would like to go ahead, or if it hasn't reached you.",
    ],
    price: deal.price.basis === "proposal" && deal.price,
    action: "reply",
  }),
  expired: ({ proposal }) => ({
    turn: "guest",
    stop: 1,
    title: "Your proposal has expired",
    toViewer: "The proposal has expired",
    lines: [
      `It was valid until ${formatLongDay(proposal.validUntil)}. If you are still planning this, ask us for a new one.`,
    ],
    action: "renew",
  }),
  askedAgain: (deal) => ({
    turn: "caterer",
    stop: 1,
    title: "We have your message",
    lines: [`Your proposal has expired. ${whereWeReply(deal)}`],
    action: "write",
  }),
  accepted: (deal) => ({
    turn: "caterer",
    stop: 2,
    title: "We have your yes",
    toViewer: "The proposal is accepted",
    lines: [
      deal.booking
        ? "Your booking stays as it is until we confirm this."
        : "The date is yours once we confirm the booking. Nothing is signed, paid or reserved yet.",
      whereWeReply(deal),
    ],
    price: proposedPrice(deal),
    action: "write",
  }),
  booked(deal) {
    const { plan } = currentInquiry(deal);
    return {
      isGoodNews: true,
      title: "Your event is booked",
      toViewer: "This event is booked",
      lines: [`${formatLongDay(plan.date)}\n${formatGuests(plan)}`, newsOfBooking(deal)],
      price: deal.price,
      action: "count",
    };
  },
  past: (deal) => ({
    title: "This date has passed",
    lines: [
      deal.booking
        ? "Thank you for choosing us. The same plan is a quick start for your next celebration."
        : "To go ahead on another day, revise the plan.",
    ],
    price: deal.booking && deal.price,
    action: deal.booking && "planAgain",
  }),
  closed: ({ closedReason, wasRefused }) => ({
    title:
      closedReason === "declined" && !wasRefused ? "This inquiry is closed" : ENDINGS[closedReason],
    lines: ["You can revise the plan and ask again."],
  }),
};
