import { setImmediate as nextTurn } from "node:timers/promises";
import {
  isBooked,
  isReplaced,
  priceOf,
  proposalFor,
  referenceOf,
  shownInquiry,
  stageOf,
} from "@fornovia/domain/deals/deal.js";
import { describeNeed } from "@fornovia/domain/deals/dietaryNeeds.js";
import { formatAddress } from "@fornovia/domain/format.js";
import {
  CLOSED_REASONS,
  EVENT_TYPES,
  INQUIRY_STATUSES,
  SETUPS,
  STAGES,
} from "@fornovia/domain/labels.js";
import { FACTS } from "@fornovia/domain/plans/facts.js";
import { toWallTime } from "@fornovia/domain/time/easternTime.js";
import Papa from "papaparse";
import { formatPhone } from "../people/phones.js";

const DEALS_AT_A_TIME = 50;
// Excel reads a file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = "\uFEFF";
// The library's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
const BASES = { estimate: "Estimate", proposal: "Proposal", booking: "Booking" };

const dollars = (cents) => (cents / 100).toFixed(2);
const yesOrNo = (isSo) => (isSo ? "yes" : "no");

const COLUMNS = {
  Received: ({ createdAt }) => Object.values(toWallTime(createdAt)).join(" "),
  Status: (inquiry, deal) =>
    isReplaced(deal, inquiry) ? "Replaced" : INQUIRY_STATUSES[inquiry.status],
  Booked: (inquiry, deal) => yesOrNo(isBooked(deal, inquiry)),
  Name: ({ contact }) => contact.name,
  Email: (_inquiry, deal) => deal.email,
  Phone: ({ contact }) => formatPhone(contact.phone),
  Title: ({ plan }) => plan.title,
  "Event type": ({ plan }) => EVENT_TYPES[plan.eventType],
  "Event date": ({ plan }) => plan.date,
  Start: ({ plan }) => plan.startTime,
  End: ({ plan }) => plan.endTime,
  "Venue name": ({ plan }) => plan.venueName,
  Address: ({ plan }) => plan.address && formatAddress(plan.address),
  Adults: ({ plan }) => plan.adults,
  Children: ({ plan }) => plan.children,
  Package: ({ plan }) => plan.packageName,
  Setup: ({ plan }) => SETUPS[plan.setup],
  Notes: ({ plan }) => plan.notes,
  "Estimate total": ({ estimate }) => dollars(estimate.totalCents),
  "Proposal total"(inquiry, deal) {
    const proposal = proposalFor(deal, inquiry);
    return proposal && dollars(proposal.quote.totalCents);
  },
  "Inquiry id": ({ id }) => id,
  "Revision of": ({ revisionOf }) => revisionOf,
  Reference: (_inquiry, deal) => `#${referenceOf(deal)}`,
  Stage: (_inquiry, deal) => CLOSED_REASONS[deal.closedReason] ?? STAGES[stageOf(deal)],
  // A deal's price stands on each of its rows, so a sum of prices needs this filter.
  "Sets the price": (inquiry, deal) => yesOrNo(inquiry === shownInquiry(deal)),
  Price: (_inquiry, deal) => dollars(priceOf(deal).totalCents),
  "Price basis"(_inquiry, deal) {
    const { basis, partial } = priceOf(deal);
    return BASES[basis] + (partial ? ", before travel" : "");
  },
  Dishes: ({ plan }) => FACTS.dishIds.rows.Dishes(plan),
  "Add-ons": ({ plan }) => FACTS.addOns.rows["Add-ons"](plan),
  "Dietary needs": (_inquiry, deal) => deal.dietaryNeeds.map(describeNeed).join("; "),
};

const csvLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

const rowsOf = (deal) =>
  deal.inquiries.map((inquiry) => Object.values(COLUMNS).map((read) => read(inquiry, deal)));

/** Every inquiry as CSV text, a few deals at a time, so that other requests get their turns. */
export async function* exportInquiries(repo) {
  yield BYTE_ORDER_MARK + csvLines([Object.keys(COLUMNS)]);
  const ids = repo.deals.ids();
  while (ids.length > 0) {
    // A deal may be erased meanwhile.
    const deals = ids.splice(0, DEALS_AT_A_TIME).map(repo.deals.find).filter(Boolean);
    if (deals.length > 0) yield csvLines(deals.flatMap(rowsOf));
    await nextTurn();
  }
}
