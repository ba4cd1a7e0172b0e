// What can be read from a deal: the server's own, or the view of it that a key or the caterer gets.
import { keepingWhatItHas } from "../prices/terms.js";

export const findInquiry = (deal, id) => deal.inquiries.find((inquiry) => inquiry.id === id);

export const latestInquiry = (deal) => deal.inquiries.at(-1);

export const bookedInquiry = (deal) => deal.booking && findInquiry(deal, deal.booking.inquiryId);

export const isBooked = (deal, inquiry) => deal.booking?.inquiryId === inquiry.id;

export const isAnswered = ({ status }) => status === "confirmed" || status === "declined";

/** The revision of a booking that waits for an answer, if one does. */
export const waitingChange = (deal) =>
  deal.booking && !isAnswered(latestInquiry(deal)) ? latestInquiry(deal) : null;

/** The inquiry whose date, guests and price are the deal's. */
export const shownInquiry = (deal) => bookedInquiry(deal) ?? latestInquiry(deal);

/** The inquiry whose status is the deal's, and from which a revision starts. */
export const currentInquiry = (deal) => waitingChange(deal) ?? shownInquiry(deal);

export const isReplaced = (deal, inquiry) =>
  !isBooked(deal, inquiry) &&
  (inquiry.id !== latestInquiry(deal).id || inquiry.status === "confirmed");

/** True while a deal is closed as lost or junk, and it is known how it stood before. */
export const canUndoClose = (deal) => Boolean(deal.closedReason && deal.beforeClosing);

/** Short enough to read out on the phone. */
export const referenceOf = ({ id }) => id.slice(0, 6).toUpperCase();

/** The latest name and phone that weren't erased, with the deal's one address. */
export function contactOf(deal) {
  const { name = "Erased contact", phone = "" } =
    [...deal.inquiries, currentInquiry(deal)].findLast(({ contact }) => contact.name)?.contact ??
    {};
  return { name, email: deal.email, phone };
}

export const proposalFor = (deal, inquiry) =>
  deal.proposals.findLast(({ inquiryId }) => inquiryId === inquiry.id);

/** The latest proposal, unless a booking took its place or it was turned down. */
export function standingProposal(deal) {
  const latest = deal.proposals.at(-1);
  return latest && !latest.endedAt ? latest : null;
}

/** One of open, accepted, expired, booked, replaced and closed. Only an open one takes a yes. */
export function proposalState(deal, proposal, today) {
  if (deal.booking?.proposalId === proposal.id) return "booked";
  const isLatest = proposal.id === deal.proposals.at(-1).id;
  if (!isLatest || isReplaced(deal, findInquiry(deal, proposal.inquiryId))) return "replaced";
  if (proposal.endedAt) return "closed";
  if (proposal.acceptedAt) return "accepted";
  return proposal.validUntil < today ? "expired" : "open";
}

/** The standing proposal, unless the plan has been revised since. */
export function currentProposal(deal) {
  const proposal = standingProposal(deal);
  return proposal?.inquiryId === currentInquiry(deal).id ? proposal : null;
}

/** The stage of what is being agreed now. A booking's change goes through the stages again. */
export function stepOf(deal) {
  if (deal.closedReason) return "closed";
  const { status } = currentInquiry(deal);
  if (status === "new" || status === "reviewing") return status;
  const proposal = currentProposal(deal);
  if (proposal?.acceptedAt) return "accepted";
  return status === "confirmed" ? "booked" : "proposed";
}

export const stageOf = (deal) => (deal.booking ? "booked" : stepOf(deal));

/** The `{basis, quote}` that confirming an inquiry would agree to. */
export function offerFor(deal, inquiry) {
  const proposal = proposalFor(deal, inquiry);
  return proposal
    ? { basis: "proposal", quote: proposal.quote }
    : { basis: "estimate", quote: inquiry.estimate };
}

/** An inquiry's `{basis, quote}`. With none named, it is the deal's one price. */
export const quoteOf = (deal, inquiry = shownInquiry(deal)) =>
  isBooked(deal, inquiry)
    ? { basis: "booking", quote: deal.booking.quote }
    : offerFor(deal, inquiry);

/** The same in short: `{basis, totalCents, partial}`. */
export function priceOf(deal, inquiry) {
  const { basis, quote } = quoteOf(deal, inquiry);
  return { basis, totalCents: quote.totalCents, partial: quote.partial };
}

const withPlan = (deal, given) =>
  given && { plan: findInquiry(deal, given.inquiryId).plan, quote: given.quote };

/** A price given by phone holds until its version or a later one has an answer or a proposal. */
function agreedByPhone(deal) {
  const settledAt = deal.inquiries.findLastIndex(
    (one) => isAnswered(one) || proposalFor(deal, one),
  );
  const agreed = deal.inquiries.slice(settledAt + 1).findLast(({ estimate }) => estimate.isAgreed);
  return agreed && { plan: agreed.plan, quote: agreed.estimate };
}

/** The `{plan, quote}` that a revision is priced on, or null for today's prices. */
function termsOf(deal, today) {
  const proposal = standingProposal(deal);
  return (
    agreedByPhone(deal) ?? withPlan(deal, proposal?.validUntil >= today ? proposal : deal.booking)
  );
}

/** The price list for a revision of this deal: today's, under its terms, with all that it has. */
export function priceListFor(deal, todaysList, today) {
  const { plan, estimate } = currentInquiry(deal);
  const terms = termsOf(deal, today);
  const priceList = [{ plan, quote: estimate }, withPlan(deal, deal.booking), terms]
    .filter(Boolean)
    .reduce((list, given) => keepingWhatItHas(list, given, { hold: given === terms }), todaysList);
  return { ...priceList, terms, bookedPlan: bookedInquiry(deal)?.plan };
}
