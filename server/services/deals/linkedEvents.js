import { conflict } from "../../errors.js";
import { partOfBooking } from "./reservations.js";

const BOOKED_FACTS = ["title", "date", "venue"];

/** The caterer's own edits to the events in customers' accounts. */
export function createLinkedEvents({ repo, deals, documents }) {
  /** A new event joins the deal of the inquiry that it names, which can have only one. */
  function dealIdFor({ inquiryId, customerEmail }) {
    const deal = inquiryId && repo.deals.find(repo.deals.findInquiry(inquiryId)?.dealId ?? null);
    if (deal?.email !== customerEmail) return null;
    if (repo.events.ofDeal(deal.id)) throw conflict("booked", "This inquiry already has an event.");
    return deal.id;
  }

  function refuseDisagreement(event, before) {
    const differs = (field) => event[field] !== before[field];
    if (before.inquiryId && (BOOKED_FACTS.some(differs) || event.status === "cancelled")) {
      throw partOfBooking("event");
    }
    if (before.dealId && before.status === "cancelled" && differs("status")) {
      throw conflict("booked", "This event was cancelled. Confirm its inquiry to book it again.");
    }
  }

  function save(event, before) {
    if (!before) return repo.events.save({ ...event, dealId: dealIdFor(event) });
    refuseDisagreement(event, before);
    repo.events.save(event);
    const { id, dealId, customerEmail: email } = event;
    if (email === before.customerEmail) return;
    if (dealId) deals.apply(dealId, { type: "moveAddress", email });
    for (const document of repo.documents.ofEvent(id)) documents.readdress(document.id, email);
  }

  function remove(event) {
    if (event.inquiryId) throw partOfBooking("event");
    repo.events.remove(event.id);
  }

  return { save, remove };
}
