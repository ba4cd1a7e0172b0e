import { formatAddress } from "@fornovia/domain/format.js";
import { EVENT_TYPES, SETUPS } from "@fornovia/domain/labels.js";
import { toWallTime } from "@fornovia/domain/time/easternTime.js";
import Papa from "papaparse";

const ROWS_AT_A_TIME = 200;
// Excel reads a file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = "\uFEFF";
// The library's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

const dollars = (cents) => (cents / 100).toFixed(2);

const COLUMNS = {
  Received: ({ createdAt }) => Object.values(toWallTime(createdAt)).join(" "),
  Status: ({ status }) => status,
  Booked: ({ booked }) => (booked ? "yes" : "no"),
  Name: ({ contact }) => contact.name,
  Email: ({ email }) => email,
  // Excel would show a bare run of digits as a number, without its leading zeros.
  Phone: ({ contact }) => contact.phone.replace(/^(\d{3})(\d+)$/, "($1) $2"),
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
  "Proposal total": ({ proposal }) => proposal && dollars(proposal.totalCents),
  "Inquiry id": ({ id }) => id,
  "Revision of": ({ revisionOf }) => revisionOf,
};

const csvLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

function rowOf(repo, inquiry) {
  const { email } = repo.deals.find(inquiry.dealId);
  const proposal = repo.proposals
    .ofDeal(inquiry.dealId)
    .findLast(({ inquiryId }) => inquiryId === inquiry.id);
  const facts = { ...inquiry, email, proposal };
  return Object.values(COLUMNS).map((read) => read(facts));
}

/** Every inquiry as CSV text, a few rows at a time, so that memory doesn't grow with the inbox. */
export function* exportInquiries(repo) {
  yield BYTE_ORDER_MARK + csvLines([Object.keys(COLUMNS)]);
  let batch = repo.inquiries.after(0, ROWS_AT_A_TIME);
  while (batch.length > 0) {
    yield csvLines(batch.map((inquiry) => rowOf(repo, inquiry)));
    batch = repo.inquiries.after(batch.at(-1).sequence, ROWS_AT_A_TIME);
  }
}
