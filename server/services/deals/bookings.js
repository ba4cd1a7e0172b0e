import { randomUUID } from "node:crypto";
import { spanSchema } from "@fornovia/domain/catalog/records.js";
import { describeVenue } from "@fornovia/domain/plans/summaries.js";
import { bookingSpan } from "@fornovia/domain/time/availability.js";
import { describeWindow, windowTitle } from "@fornovia/domain/time/windows.js";
import { conflict, parse } from "../../errors.js";

/** Every change of an inquiry's status. Each is one transaction, with its mail. */
export function createBookings({ repo, calendar, inquiries, notices }) {
  function refuseClash(span, planId) {
    const [first, ...others] = calendar.clashes(span, planId);
    if (!first) return;
    const more = others.length > 0 ? `, and ${others.length} more` : "";
    throw conflict(
      "clash",
      `This clashes with "${windowTitle(first)}" (${describeWindow(first)})${more}.`,
    );
  }

  function saveEvent({ planId, plan }) {
    const id = repo.events.ofPlan(planId)?.id ?? randomUUID();
    const { title, date, startTime, endTime } = plan;
    const customerEmail = repo.plans.find(planId).email;
    repo.events.save({
      id,
      planId,
      customerEmail,
      title,
      date,
      startTime,
      endTime,
      venue: describeVenue(plan),
      status: "confirmed",
    });
    repo.documents.linkToEvent(planId, id);
  }

  function confirm(inquiry, { message, force, ...chosenSpan }) {
    if (inquiry.booked) return;
    const { id, planId, plan, contact, estimate } = inquiry;
    const span = parse(spanSchema, { ...bookingSpan(plan, repo.settings.read()), ...chosenSpan });
    if (!force) refuseClash(span, planId);

    const windowId = repo.bookings.ofPlan(planId)?.windowId ?? randomUUID();
    const valueCents = (repo.proposals.ofPlan(planId).at(-1) ?? estimate).totalCents;
    repo.windows.save({
      id: windowId,
      ...span,
      note: `${contact.name}: ${plan.title}`,
      closure: false,
    });
    repo.bookings.save({ planId, inquiryId: id, windowId, date: plan.date, valueCents });
    saveEvent(inquiry);
    repo.inquiries.setStatus(id, "confirmed", message);
    notices.statusChanged(inquiry, "confirmed", message);
  }

  function cancel({ planId }, { message }) {
    const booking = repo.bookings.ofPlan(planId);
    if (!booking) return;
    repo.bookings.remove(planId);
    repo.windows.remove(booking.windowId);
    repo.events.save({ ...repo.events.ofPlan(planId), status: "cancelled" });
    const all = repo.inquiries.ofPlan(planId);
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
    const bookingStands = status === "declined" && repo.bookings.ofPlan(inquiry.planId);
    repo.inquiries.setStatus(inquiry.id, status, message);
    notices.statusChanged(inquiry, bookingStands ? "changeDeclined" : status, message);
  }

  const atomically = (change) => (inquiry, options) =>
    repo.transaction(() => {
      change(inquiry, options);
      inquiries.settle(inquiry.planId);
    });

  return {
    confirm: atomically(confirm),
    cancel: atomically(cancel),
    setStatus: atomically(setStatus),
  };
}
