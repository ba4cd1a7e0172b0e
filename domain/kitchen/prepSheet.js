import { bookedInquiry, contactOf, referenceOf, waitingChange } from "../deals/deal.js";
import { describeNeed } from "../deals/dietaryNeeds.js";
import { formatCount, formatDay, formatTime } from "../format.js";
import { describeVenue } from "../plans/facts.js";
import { guestCount } from "../plans/plan.js";
import { dishRows, planRows } from "../plans/summaries.js";
import { driveMinutes, later } from "../time/availability.js";
import { addDays } from "../time/calendarDay.js";
import { toWallTime } from "../time/easternTime.js";
import { eventSpan } from "../time/eventTime.js";
import { paragraphs, shape } from "../validation.js";
import { soldItems, sumOf } from "./soldItems.js";

export const crewNoteSchema = shape({ crewNote: paragraphs() });

export const CHANGE_IS_WAITING =
  "A change to this booking is waiting for an answer. Only its dietary needs are counted here.";

// The calendar reserves nothing for a short drive, but the crew still has to make it.
const SHORTEST_DRIVE_MINUTES = 15;

const SAID_ELSEWHERE = ["Date", "Venue", "Dishes", "Add-ons", "Service", "Payment", "Notes"];

function timeFigure(label, instant, eventDay) {
  const { date, time } = toWallTime(instant);
  const day = date === addDays(eventDay, -1) ? "the night before" : formatDay(date);
  return { label: date === eventDay ? label : `${label} ${day}`, value: formatTime(time) };
}

const describeDrive = (miles) =>
  miles === null
    ? "Not known, so work out when to leave."
    : `About ${formatCount(Math.max(1, Math.round(miles)), "mile")} each way. Leave earlier in traffic.`;

/** What the crew needs on the day of a deal's booking. `kitchen` is as `soldItems` takes it. */
export function prepSheet(deal, kitchen) {
  const { id, plan } = bookedInquiry(deal);
  const { quote } = deal.booking;
  const { name, phone } = contactOf(deal);
  const sold = soldItems(plan, quote, kitchen);
  const service = eventSpan(plan).start;
  const arrival = later(service, -kitchen.settings.setupMinutes);
  const drive = Math.max(SHORTEST_DRIVE_MINUTES, driveMinutes(quote.distanceMiles));
  return {
    inquiryId: id,
    reference: referenceOf(deal),
    title: plan.title,
    date: plan.date,
    hasWaitingChange: Boolean(waitingChange(deal)),
    dietaryNeeds: deal.dietaryNeeds.map(describeNeed),
    guestNotes: plan.notes,
    crewNote: deal.crewNote,
    departure:
      quote.distanceMiles === null
        ? { label: "Leave", value: "Not known" }
        : timeFigure("Leave", later(arrival, -drive), plan.date),
    figures: [
      timeFigure("Arrive", arrival, plan.date),
      timeFigure("Serve", service, plan.date),
      { label: "Guests", value: String(guestCount(plan)) },
      { label: "Pizzas", value: String(sumOf(sold.pizzas)) },
    ],
    details: [
      { label: "Contact", value: [name, phone].filter(Boolean).join(", ") },
      ...planRows(plan, { without: SAID_ELSEWHERE }),
      { label: "Venue", value: describeVenue(plan) },
      { label: "Drive", value: describeDrive(quote.distanceMiles) },
    ],
    sold,
    dishes: dishRows(plan),
    phone,
  };
}
