// The words of each mail that a deal sends to its guest.
import { bookedInquiry, latestInquiry, priceOf, proposalFor } from "@fornovia/domain/deals/deal.js";
import { keptNeeds } from "@fornovia/domain/deals/dietaryNeeds.js";
import { formatLongDay } from "@fornovia/domain/format.js";
import { SHARED_KINDS } from "@fornovia/domain/labels.js";
import {
  BOOKINGS_ARE_UNAFFECTED,
  NOTHING_IS_RESERVED,
  planRows,
} from "@fornovia/domain/plans/summaries.js";
import { NOT_A_QUOTE } from "@fornovia/domain/prices/quoteRows.js";
import { button, facts, link, quoted, smallPrint } from "./blocks.js";
import { estimatedTotal, total } from "./totals.js";

const BOOKING_STANDS = "Your booking stands as it is until we confirm this.";

const kindOf = ({ revisionOf }) => (revisionOf ? "revision" : "inquiry");
const matterOf = ({ booking }) => (booking ? "change" : "inquiry");

function planFacts({ dietaryNeeds }, { plan }, title) {
  const needs = keptNeeds(dietaryNeeds);
  const needRows =
    needs.length > 0 ? [{ label: SHARED_KINDS.dietary, value: needs.join("\n") }] : [];
  return facts([...planRows(plan, { without: ["Payment", "Notes"] }), ...needRows], title);
}

const bookingBlocks = (deal, open) => [
  total(priceOf(deal)),
  open("See your booking"),
  planFacts(deal, bookedInquiry(deal), "Your booking"),
];

// Confirming an earlier version declines the one that waits.
const leftOut = (deal) =>
  latestInquiry(deal).status === "declined" &&
  "Your latest revision is no part of it, so please check the details below.";

/** Its address is unverified, so it holds no link to the deal, and nothing that the sender typed. */
export const receipt = ({ deal, inquiry, urlOf }) => ({
  heading: `We have your ${kindOf(inquiry)}`,
  blocks: [
    inquiry.revisionOf
      ? "Thank you for the update. We will look it over and reply to this address."
      : "Thank you for thinking of us. We will look over your plan and reply to this address.",
    estimatedTotal(deal, inquiry),
    facts(planRows(inquiry.plan, { without: ["Venue", "Payment", "Notes"] }), "What you asked for"),
    button("Browse our menu", urlOf("/menu")),
    smallPrint(`${NOT_A_QUOTE} ${deal.booking ? BOOKINGS_ARE_UNAFFECTED : NOTHING_IS_RESERVED}`),
  ],
});

// Each takes `{deal, inquiry, message, urlOf}`, and `open`, which labels the button to the deal.
export const GUEST_NEWS = {
  // Of a version that the caterer wrote down.
  received: ({ deal, inquiry, open }) => ({
    heading: `We have your ${kindOf(inquiry)}`,
    blocks: [
      "This is what we have noted for you. Please tell us if anything isn't right.",
      estimatedTotal(deal, inquiry),
      open("See your plan"),
      planFacts(deal, inquiry, "Your plan"),
      smallPrint(`${NOT_A_QUOTE} ${deal.booking ? BOOKING_STANDS : "Nothing is booked yet."}`),
    ],
  }),
  message: ({ message, open }) => ({
    heading: "A message about your event",
    blocks: [quoted(message), open("Write back")],
  }),
  reviewing: ({ deal, message, open }) => ({
    heading: `We are reviewing your ${matterOf(deal)}`,
    blocks: [
      "We are looking at it now, and will be in touch.",
      quoted(message),
      deal.booking && BOOKING_STANDS,
      open("See your plan"),
    ],
  }),
  reopened: ({ deal, message, open }) => ({
    heading: `Your ${matterOf(deal)} is open again`,
    blocks: [
      `We have reopened your ${matterOf(deal)}.`,
      quoted(message),
      deal.booking && BOOKING_STANDS,
      open("See your plan"),
    ],
  }),
  proposal({ deal, inquiry, open }) {
    const { documentId, version, note, quote, validUntil } = proposalFor(deal, inquiry);
    const opening =
      version === 1 ? "We would love to cook for you." : "We have a new proposal for you.";
    return {
      heading: "Your proposal",
      documentId,
      attachmentName: `Proposal ${version}.pdf`,
      blocks: [
        `${opening} Open the proposal to say yes, ask a question or make a change. A copy is attached.`,
        quoted(note),
        total({ ...quote, basis: "proposal" }, `Valid until ${formatLongDay(validUntil)}`),
        open("Read your proposal"),
        smallPrint(
          deal.booking ? BOOKING_STANDS : "The date is yours once we confirm the booking.",
        ),
        smallPrint(
          "Anyone with this email can answer for you, so to show others, send only the PDF.",
        ),
      ],
    };
  },
  confirmed: ({ deal, message, open, urlOf }) => ({
    heading: "Your booking is confirmed",
    blocks: [
      "The date is yours. We look forward to cooking for you.",
      leftOut(deal),
      quoted(message),
      ...bookingBlocks(deal, open),
      link("Sign in to see your events and documents", urlOf("/account")),
    ],
  }),
  changeConfirmed: ({ deal, message, open }) => ({
    heading: "Your change is confirmed",
    blocks: [
      "We have changed your booking. This is how it stands now.",
      leftOut(deal),
      quoted(message),
      ...bookingBlocks(deal, open),
    ],
  }),
  finalCount: ({ deal, open }) => ({
    heading: "We have your final count",
    blocks: ["Thank you. This is how your booking stands.", ...bookingBlocks(deal, open)],
  }),
  declined: ({ message, open }) => ({
    heading: "About your inquiry",
    blocks: [
      "Thank you for asking us. We are sorry that we can't take this event on.",
      quoted(message),
      "If your plans change, you can revise the inquiry and ask again.",
      open("See your plan"),
    ],
  }),
  changeDeclined: ({ deal, message, open }) => ({
    heading: "About your change",
    blocks: [
      "We are sorry that we can't make this change. Your booking stands as it was.",
      quoted(message),
      ...bookingBlocks(deal, open),
    ],
  }),
  cancelled: ({ message, open }) => ({
    heading: "Your booking is cancelled",
    blocks: [
      "We have cancelled your booking, and the date is no longer held for you.",
      quoted(message),
      open("See your plan"),
    ],
  }),
};
