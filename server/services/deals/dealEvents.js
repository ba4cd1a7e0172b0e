import { randomUUID } from "node:crypto";
import { bookedInquiry, canUndoClose } from "@fornovia/domain/deals/deal.js";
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

  function setStatus({ id }, status) {
    const event = status && repo.events.ofDeal(id);
    if (event) repo.events.save({ ...event, status });
  }

  function follow(deal, before, { type }) {
    if (deal.booking && deal.booking !== before.booking) confirm(deal, before);
    if (deal.closedReason && !before.closedReason) setStatus(deal, "cancelled");
    if (type === "undoClose" && canUndoClose(before)) {
      setStatus(deal, before.beforeClosing.eventStatus);
    }
  }

  return { follow };
}
