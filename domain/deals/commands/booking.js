import { formatDay, formatGuests, formatLongDay } from "../../format.js";
import { describePrice } from "../../prices/quoteRows.js";
import { easternDay } from "../../time/easternTime.js";
import { eventSpan } from "../../time/eventTime.js";
import {
  bookedInquiry,
  findInquiry,
  isAnswered,
  isBooked,
  latestInquiry,
  offerFor,
  proposalFor,
} from "../deal.js";
import { closeAs } from "./closing.js";
import { say, sayAgain } from "./messages.js";
import { after, change, changeInquiry, record, refuse, tell } from "./outcome.js";
import { endProposal } from "./proposals.js";
import { mustCoverEvent, reservationFor, reserve } from "./reservation.js";

/** False for the booked inquiry, unless it has had a proposal since it was confirmed. */
export const canConfirm = (deal, inquiry) =>
  !isBooked(deal, inquiry) || deal.booking.proposalId !== (proposalFor(deal, inquiry)?.id ?? null);

function overruledBy(deal, inquiry) {
  const latest = latestInquiry(deal);
  return latest.id !== inquiry.id && !isAnswered(latest) && !isBooked(deal, inquiry) && latest;
}

const arrangementOf = ({ plan: { date, address, setup } }) =>
  [date, address?.street, address?.zip, setup].join();

const movesBooking = (deal, inquiry) =>
  deal.booking && arrangementOf(bookedInquiry(deal)) !== arrangementOf(inquiry);

/** What the caterer should know before confirming. None of it stops them. */
export function confirmWarnings(deal, inquiry, now) {
  const { validUntil } = proposalFor(deal, inquiry) ?? {};
  return [
    eventSpan(inquiry.plan).start < now && "This event's date and time have already passed.",
    validUntil < easternDay(now) &&
      `Its proposal has expired. It was valid until ${formatLongDay(validUntil)}.`,
    offerFor(deal, inquiry).quote.partial && "The price doesn't count travel yet.",
    overruledBy(deal, inquiry) && "A later revision is waiting. Confirming this one declines it.",
    deal.ticks.length > 0 &&
      movesBooking(deal, inquiry) &&
      "The date, place or setup changes, so look again at what is ticked on the checklist.",
  ].filter(Boolean);
}

export function confirm(outcome, command, world) {
  const { deal } = outcome;
  const { inquiryId, message = "" } = command;
  const inquiry = findInquiry(deal, inquiryId);
  if (!canConfirm(deal, inquiry)) return after(outcome, sayAgain(inquiry, message));

  const usual = reservationFor(deal, inquiry, world.settings);
  const { start = usual.start, end = usual.end } = command;
  const { quote } = offerFor(deal, inquiry);
  const booking = {
    inquiryId,
    proposalId: proposalFor(deal, inquiry)?.id ?? null,
    quote,
    bookedAt: deal.booking?.bookedAt ?? world.now,
  };
  const overruled = overruledBy(deal, inquiry);
  const entry = [
    deal.booking ? "Change confirmed" : "Booking confirmed",
    `${formatDay(inquiry.plan.date)}, ${formatGuests(inquiry.plan)}`,
    describePrice({ ...quote, basis: "booking" }),
  ];
  return after(
    outcome,
    mustCoverEvent({ start, end }, inquiry),
    reserve({ ...usual, start, end }, command, world),
    overruled && changeInquiry(overruled.id, { status: "declined", message: "" }),
    overruled && record("caterer", "stage", "Revision declined"),
    changeInquiry(inquiryId, { status: "confirmed", message }),
    endProposal(world.now),
    change({ booking, closedReason: null }),
    record("caterer", "stage", entry.join("\n"), { inquiryId }),
    say("caterer", message),
    tell("guest", deal.booking ? "changeConfirmed" : "confirmed", { message }),
  );
}

export function cancel(outcome, { message }, { now }) {
  const { booking, closedReason, inquiries } = outcome.deal;
  if (closedReason === "cancelled") return outcome;
  if (!booking) return refuse("not_booked", "There is no booking to cancel.");
  return after(
    outcome,
    ...inquiries
      .filter(({ status }) => status === "confirmed")
      .map(({ id }) => changeInquiry(id, { status: "declined", message })),
    closeAs("cancelled", message, now),
    change({ booking: null }),
    record("caterer", "stage", "Booking cancelled"),
    say("caterer", message),
    tell("guest", "cancelled", { inquiryId: booking.inquiryId, message }),
  );
}
