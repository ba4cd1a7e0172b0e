// The words of each mail that a deal sends to its guest.
import { bookedInquiry, priceOf, proposalFor } from "@fornovia/domain/deals/deal.js";
import { formatLongDay, formatMoney } from "@fornovia/domain/format.js";
import {
  BOOKINGS_ARE_UNAFFECTED,
  NOTHING_IS_RESERVED,
  planRows,
} from "@fornovia/domain/plans/summaries.js";
import { NOT_A_QUOTE, describePrice } from "@fornovia/domain/prices/quoteRows.js";

export const asList = (rows) => rows.map(({ label, value }) => `${label}: ${value}`).join("\n");

// The address is unverified, so whatever the sender could have typed is left out.
const chosenFacts = ({ plan }) => asList(planRows(plan, { without: ["Venue", "Notes"] }));

const bookingFacts = (deal) => [chosenFacts(bookedInquiry(deal)), describePrice(priceOf(deal))];

/** A new version's estimate. A booking's price stands beside it. */
export function estimatedTotals(deal, { estimate, seenTotalCents }) {
  const seen = seenTotalCents === null ? "" : ` (the app showed ${formatMoney(seenTotalCents)})`;
  const total = describePrice(estimate) + seen;
  return deal.booking ? `${describePrice(priceOf(deal))}\n${total}, with this change` : total;
}

// Each takes `{deal, inquiry, message}`, and gives a subject and paragraphs.
export const GUEST_NEWS = {
  received({ deal, inquiry }) {
    const kind = inquiry.revisionOf ? "revision" : "inquiry";
    return {
      subject: `We have your ${kind}`,
      paragraphs: [
        `Thank you. We have your ${kind} and will reply soon.`,
        chosenFacts(inquiry),
        estimatedTotals(deal, inquiry),
        NOT_A_QUOTE,
        inquiry.revisionOf ? BOOKINGS_ARE_UNAFFECTED : NOTHING_IS_RESERVED,
      ],
    };
  },
  message: ({ message }) => ({ subject: "A message about your event", paragraphs: [message] }),
  reviewing: ({ inquiry, message }) => ({
    subject: "We are reviewing your inquiry",
    paragraphs: [
      "We are looking at your plan and will be in touch.",
      message,
      chosenFacts(inquiry),
    ],
  }),
  reopened: ({ inquiry, message }) => ({
    subject: "Your inquiry is open again",
    paragraphs: ["We have reopened your inquiry.", message, chosenFacts(inquiry)],
  }),
  proposal({ deal, inquiry }) {
    const { documentId, version, note, quote, validUntil } = proposalFor(deal, inquiry);
    return {
      subject: "Your proposal",
      documentId,
      attachmentName: `Proposal ${version}.pdf`,
      paragraphs: [
        "Your written proposal is attached.",
        note,
        `${describePrice({ ...quote, basis: "proposal" })}\nValid until ${formatLongDay(validUntil)}`,
        deal.booking && "Your booking stands as it is until we confirm this.",
      ],
    };
  },
  confirmed: ({ deal, message }) => ({
    subject: "Your booking is confirmed",
    paragraphs: [
      "Your event is booked. We look forward to cooking for you.",
      message,
      ...bookingFacts(deal),
    ],
  }),
  changeConfirmed: ({ deal, message }) => ({
    subject: "Your change is confirmed",
    paragraphs: [
      "We have changed your booking. This is how it stands now.",
      message,
      ...bookingFacts(deal),
    ],
  }),
  finalCount: ({ deal }) => ({
    subject: "We have your final count",
    paragraphs: [
      "Thank you for your final count. This is how your booking stands.",
      ...bookingFacts(deal),
    ],
  }),
  declined: ({ inquiry, message }) => ({
    subject: "About your inquiry",
    paragraphs: [
      "We are sorry: we can't take this on, and have declined your inquiry.",
      message,
      chosenFacts(inquiry),
    ],
  }),
  changeDeclined: ({ deal, message }) => ({
    subject: "About your change",
    paragraphs: [
      "We have declined this change. Your booking stands as it was.",
      message,
      ...bookingFacts(deal),
    ],
  }),
  cancelled: ({ inquiry, message }) => ({
    subject: "Your booking is cancelled",
    paragraphs: [
      "Your booking has been cancelled, and the date is no longer held.",
      message,
      chosenFacts(inquiry),
    ],
  }),
};
