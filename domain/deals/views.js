// What each reader gets of a deal. A guest gets only the fields that are named here.
import { pick } from "../pick.js";
import {
  canUndoClose,
  contactOf,
  isBooked,
  priceOf,
  proposalFor,
  referenceOf,
  stageOf,
} from "./deal.js";

const ENTRY = ["id", "at", "actor", "kind", "text", "inquiryId", "proposalId", "requestId"];
const INQUIRY = ["id", "revisionOf", "source", "status", "estimate", "createdAt"];
const PROPOSAL = ["id", "version", "inquiryId", "quote", "validUntil", "acceptedAt", "endedAt"];
const EVENT = [
  ...["title", "eventType", "date", "startTime", "endTime", "venueName", "address", "indoor"],
  ...["adults", "children", "packageId", "packageName", "dishIds", "dishes"],
  ...["addOns", "chosenAddOns", "setup", "serviceOptions", "staffIncluded"],
];

const UNSEEN = { paymentPref: "", notes: "", sharedPreferences: [] };

const textsOf = (needs) => needs.map(({ text }) => text);

function viewWith(deal, proposals) {
  const isSilentlyClosed = ["lost", "junk"].includes(deal.closedReason);
  return {
    id: deal.id,
    reference: referenceOf(deal),
    stage: stageOf(deal),
    closedReason: isSilentlyClosed ? "declined" : deal.closedReason,
    wasRefused: deal.closedReason === "declined",
    price: priceOf(deal),
    proposal: proposals.at(-1) ?? null,
    proposals,
    booking: deal.booking && pick(deal.booking, ["inquiryId", "proposalId", "quote"]),
  };
}

const versionOf = (deal, inquiry) => ({
  ...pick(inquiry, INQUIRY),
  booked: isBooked(deal, inquiry),
  proposalTotalCents: proposalFor(deal, inquiry)?.quote.totalCents ?? null,
});

/** For a key that can only view: the event, the stage and the price. */
export const viewingView = (deal) => ({
  ...viewWith(
    deal,
    deal.proposals.map((proposal) => ({ ...pick(proposal, PROPOSAL), fileUrl: null })),
  ),
  canAct: false,
  email: null,
  dietaryNeeds: [],
  needsTakenOut: [],
  timeline: [],
  inquiries: deal.inquiries.map((inquiry) => ({
    ...versionOf(deal, inquiry),
    plan: { ...pick(inquiry.plan, EVENT), ...UNSEEN },
  })),
});

export const actingView = (deal, timeline) => ({
  ...viewWith(
    deal,
    deal.proposals.map((proposal) =>
      pick(proposal, [...PROPOSAL, "note", "terms", "createdAt", "fileUrl"]),
    ),
  ),
  canAct: true,
  email: deal.email,
  requestedEmail: deal.requestedEmail,
  contact: contactOf(deal),
  dietaryNeeds: textsOf(deal.dietaryNeeds),
  needsTakenOut: textsOf(deal.dietaryNeeds.filter(({ isTakenOut }) => isTakenOut)),
  timeline: timeline.filter(({ isPrivate }) => !isPrivate).map((entry) => pick(entry, ENTRY)),
  inquiries: deal.inquiries.map((inquiry) => ({
    ...versionOf(deal, inquiry),
    ...pick(inquiry, ["submissionId", "plan", "seenTotalCents", "message"]),
  })),
});

export function catererView(deal, timeline) {
  const view = actingView(deal, []);
  return {
    ...view,
    ...pick(deal, ["closedReason", "reservation", "notes", "unreadCount"]),
    canUndoClose: canUndoClose(deal),
    timeline: timeline.map((entry) => pick(entry, [...ENTRY, "isPrivate"])),
    inquiries: view.inquiries.map((version, at) => ({
      ...version,
      ...pick(deal.inquiries[at], ["contact", "isStale"]),
    })),
  };
}
