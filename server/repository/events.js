import { describeVenue } from "@fornovia/domain/plans/facts.js";
import { recordTable } from "./table.js";

/** What an event says about a plan. */
export const eventFactsOf = (plan) => ({
  title: plan.title,
  date: plan.date,
  startTime: plan.startTime,
  endTime: plan.endTime,
  venue: describeVenue(plan),
});

// A booking's event is read from the booking, so that the two can't drift apart.
const fromBooking = ({ plan, ...event }) => ({ ...event, ...(plan && eventFactsOf(plan)) });

export function eventsRepository(db) {
  const table = recordTable(db, "linkedEvents", {
    select: `
      SELECT linkedEvents.*, bookings.inquiryId, plan FROM linkedEvents
      LEFT JOIN bookings USING (dealId) LEFT JOIN inquiries ON inquiries.id = bookings.inquiryId`,
    order: "coalesce(bookings.date, linkedEvents.date) DESC",
    json: ["plan"],
    finish: fromBooking,
  });
  const ofDeal = table.where("linkedEvents.dealId = ?");
  return {
    ...table,
    ofCustomer: table.where("customerEmail = ?"),
    ofDeal: (dealId) => ofDeal(dealId)[0],
  };
}
