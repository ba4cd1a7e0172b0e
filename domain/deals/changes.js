import { formatMoney } from "../format.js";
import { changesBetween, planChanges } from "../plans/planChanges.js";
import { findInquiry, quoteOf } from "./deal.js";

const CONTACT_WORDING = {
  Name: ({ name }) => name,
  Email: ({ email }) => email,
  Phone: ({ phone }) => phone,
};

export const versionName = ({ revisionOf, source }) =>
  (revisionOf ? "Revision" : "Original inquiry") + (source === "caterer" ? ", by phone" : "");

export const isContactChange = ({ label }) => label in CONTACT_WORDING;

/** What the caterer last agreed to: the booking, else the proposed version, else the one before. */
export function baselineFor(deal, inquiry) {
  const earlier = deal.inquiries.slice(0, deal.inquiries.indexOf(inquiry)).map(({ id }) => id);
  const proposed = deal.proposals.findLast(({ inquiryId }) => earlier.includes(inquiryId));
  const candidates = [deal.booking?.inquiryId, proposed?.inquiryId, earlier.at(-1)];
  return findInquiry(
    deal,
    candidates.find((id) => id && id !== inquiry.id),
  );
}

/** What an inquiry changes, as `{label, from, to}`: in the plan, the contact and the total. */
export function whatChanged(deal, inquiry, baseline = baselineFor(deal, inquiry)) {
  if (!baseline) return [];
  const totalOf = (version) => formatMoney(quoteOf(deal, version).quote.totalCents);
  return [
    ...planChanges(baseline.plan, inquiry.plan),
    ...changesBetween(baseline.contact, inquiry.contact, CONTACT_WORDING),
    ...changesBetween(baseline, inquiry, { Total: totalOf }),
  ];
}
