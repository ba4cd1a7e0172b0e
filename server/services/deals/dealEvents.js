import { randomUUID } from "node:crypto";
import { bookedInquiry } from "@fornovia/domain/deals/deal.js";
import { eventFactsOf } from "../../repository/events.js";

/** Keeps a deal's one event in the customer's account in step with its booking. */
export function createDealEvents({ repo }) {
  function confirm(deal, before) {
    const facts = eventFactsOf(bookedInquiry(deal).plan);
    // One that the caterer linked by hand for that day is this very event.
    const event =
      repo.events.ofDeal(deal.id) ??
      repo.events.ofCustomer(deal.email).find(({ dealId, date }) => !dealId && date === facts.date);
    const staysCompleted =
      event?.status === "completed" && bookedInquiry(before)?.plan.date === facts.date;
    const id = event?.id ?? randomUUID();
    repo.events.save({
      ...facts,
      id,
      dealId: deal.id,
      customerEmail: deal.email,
      status: staysCompleted ? "completed" : "confirmed",
    });
    repo.documents.join(deal.id, id);
  }

  function follow(deal, before) {
    if (deal.booking && deal.booking !== before.booking) confirm(deal, before);
    const event = deal.closedReason && !before.closedReason && repo.events.ofDeal(deal.id);
    if (event) repo.events.save({ ...event, status: "cancelled" });
  }

  return { follow };
}
