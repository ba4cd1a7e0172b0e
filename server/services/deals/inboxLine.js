import {
  contactOf,
  currentInquiry,
  priceOf,
  referenceOf,
  shownInquiry,
  stageOf,
  waitingChange,
} from "@fornovia/domain/deals/deal.js";
import { guestCount } from "@fornovia/domain/plans/plan.js";
import { searchTextOf } from "./search.js";

const figuresOf = (deal, inquiry) => ({
  date: inquiry.plan.date,
  guests: guestCount(inquiry.plan),
  ...priceOf(deal, inquiry),
});

/** A deal as lists show it. Its status follows a waiting change, and its figures the booking. */
export function inboxLineOf(deal) {
  const { id, status, revisionOf, createdAt } = currentInquiry(deal);
  const stage = stageOf(deal);
  const change = waitingChange(deal);
  const item = {
    id,
    reference: referenceOf(deal),
    status,
    stage,
    closedReason: deal.closedReason,
    revisionOf,
    createdAt,
    email: deal.email,
    name: contactOf(deal).name,
    title: shownInquiry(deal).plan.title,
    ...figuresOf(deal, shownInquiry(deal)),
    change: change && figuresOf(deal, change),
    hasBooking: Boolean(deal.booking),
    unreadCount: deal.closedReason === "junk" ? 0 : deal.unreadCount,
  };
  return { dealId: deal.id, inquiryId: id, stage, status, searchText: searchTextOf(deal), item };
}
