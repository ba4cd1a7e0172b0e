import {
  contactOf,
  currentInquiry,
  priceOf,
  referenceOf,
  shownInquiry,
  stageOf,
  stepOf,
  waitingChange,
} from "@fornovia/domain/deals/deal.js";
import { holdOf } from "@fornovia/domain/deals/holds.js";
import { tasksOf } from "@fornovia/domain/deals/tasks.js";
import { guestCount } from "@fornovia/domain/plans/plan.js";
import { phoneDigits } from "../people/phones.js";
import { folded, searchTextOf } from "./search.js";

const figuresOf = (deal, inquiry) => ({
  date: inquiry.plan.date,
  guests: guestCount(inquiry.plan),
  ...priceOf(deal, inquiry),
});

/** A deal as lists show it. Its status follows a waiting change, and its figures the booking. */
export function inboxLineOf(deal, timeline, checklistItems) {
  const { id, status, revisionOf, createdAt } = currentInquiry(deal);
  const { name, email, phone } = contactOf(deal);
  const isJunk = deal.closedReason === "junk";
  const change = waitingChange(deal);
  const item = {
    id,
    dealId: deal.id,
    reference: referenceOf(deal),
    status,
    stage: stageOf(deal),
    step: stepOf(deal),
    closedReason: deal.closedReason,
    revisionOf,
    createdAt,
    email,
    name,
    title: shownInquiry(deal).plan.title,
    ...figuresOf(deal, shownInquiry(deal)),
    change: change && figuresOf(deal, change),
    hasBooking: Boolean(deal.booking),
    unreadCount: isJunk ? 0 : deal.unreadCount,
    hold: holdOf(deal),
    tasks: tasksOf(deal, timeline, checklistItems),
  };
  return {
    ...item,
    ...(isJunk && { stage: "junk", step: "junk" }),
    inquiryId: id,
    firstMonth: deal.firstMonth,
    sortName: folded(name),
    phone: phoneDigits(phone) || null,
    searchText: searchTextOf(deal),
    item,
  };
}
