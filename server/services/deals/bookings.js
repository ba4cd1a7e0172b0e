import { randomUUID } from "node:crypto";
import { spanSchema } from "@fornovia/domain/catalog/records.js";
import { describeVenue } from "@fornovia/domain/plans/summaries.js";
import { bookingSpan } from "@fornovia/domain/time/availability.js";
import { describeWindow, windowTitle } from "@fornovia/domain/time/windows.js";
import { conflict, parse } from "../../errors.js";

/** Every change of an inquiry's status. Each is one transaction, with its mail. */
export function createBookings({ repo, calendar, inquiries, notices }) {
  function refuseClash(span, dealId) {
    const [first, ...others] = calendar.clashes(span, dealId);
    if (!first) return;
    const more = others.length > 0 ? `, and ${others.length} more` : "";
    throw conflict(
      "clash",
      `This clashes with "${windowTitle(first)}" (${describeWindow(first)})${more}.`,
    );
  }

  function saveEvent({ dealId, plan }) {
    const id = repo.events.ofDeal(dealId)?.id ?? randomUUID();
    const { title, date, startTime, endTime } = plan;
    const customerEmail = repo.deals.find(dealId).email;
    repo.events.save({
      id,
      dealId,
      customerEmail,
      title,
      date,
      startTime,
      endTime,
      venue: describeVenue(plan),
      status: "confirmed",
    });
    repo.documents.linkToEvent(dealId, id);
  }

  function confirm(inquiry, { message, force, ...chosenSpan }) {
    if (inquiry.booked) return;
    const { id, dealId, plan, contact, estimate } = inquiry;
    const span = parse(spanSchema, { ...bookingSpan(plan, repo.settings.read()), ...chosenSpan });
    if (!force) refuseClash(span, dealId);

    const windowId = repo.bookings.ofDeal(dealId)?.windowId ?? randomUUID();
    const valueCents = (repo.proposals.ofDeal(dealId).at(-1) ?? estimate).totalCents;
    repo.windows.save({
      id: windowId,
      ...span,
      note: `${contact.name}: ${plan.title}`,
      closure: false,
    });
    repo.bookings.save({ dealId, inquiryId: id, windowId, date: plan.date, valueCents });
    saveEvent(inquiry);
    repo.inquiries.setStatus(id, "confirmed", message);
    notices.statusChanged(inquiry, "confirmed", message);
  }

  function cancel({ dealId }, { message }) {
    const booking = repo.bookings.ofDeal(dealId);
    if (!booking) return;
    repo.bookings.remove(dealId);
    repo.windows.remove(booking.windowId);
    repo.events.save({ ...repo.events.ofDeal(dealId), status: "cancelled" });
    const all = repo.inquiries.ofDeal(dealId);
    for (const inquiry of all) {
      if (inquiry.status === "confirmed" || inquiry === all.at(-1)) {
        repo.inquiries.setStatus(inquiry.id, "declined", message);
      }
    }
    notices.statusChanged(repo.inquiries.find(booking.inquiryId), "cancelled", message);
  }

  function setStatus(inquiry, { status, message }) {
    if (status === "confirmed") return confirm(inquiry, { message });
    if (inquiry.booked) {
      throw conflict("booked", "This inquiry is booked. Cancel the booking first.");
    }
    if (status === inquiry.status && !message) return;
    const bookingStands = status === "declined" && repo.bookings.ofDeal(inquiry.dealId);
    repo.inquiries.setStatus(inquiry.id, status, message);
    notices.statusChanged(inquiry, bookingStands ? "changeDeclined" : status, message);
  }

  const atomically = (change) => (inquiry, options) =>
    repo.transaction(() => {
      change(inquiry, options);
      inquiries.settle(inquiry.dealId);
    });

  return {
    confirm: atomically(confirm),
    cancel: atomically(cancel),
    setStatus: atomically(setStatus),
  };
}
