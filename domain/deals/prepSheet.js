import { formatTime } from "../format.js";
import { guestCount } from "../plans/plan.js";
import { dishRows, planRows } from "../plans/summaries.js";
import { reservedSpan } from "../time/availability.js";
import { toWallTime } from "../time/easternTime.js";
import { eventSpan } from "../time/eventTime.js";
import { bookedInquiry, contactOf } from "./deal.js";
import { describeNeed } from "./dietaryNeeds.js";

const hundredths = (number) => Math.round(number * 100);

/** Rounded up to whole pizzas. In floats, 100 plus 10% would round up to 111. */
export function pizzasNeeded(
  { adults, children },
  { pizzasPerAdult, pizzasPerChild, sparePizzaRate },
) {
  const eaten = adults * hundredths(pizzasPerAdult) + children * hundredths(pizzasPerChild);
  return Math.ceil((eaten * hundredths(100 + sparePizzaRate * 100)) / 1_000_000);
}

/** What the crew needs on the day of a deal's booking. */
export function prepSheet(deal, settings) {
  const { plan } = bookedInquiry(deal);
  const contact = contactOf(deal);
  const arrival = toWallTime(reservedSpan(eventSpan(plan), 0, settings).start);
  return {
    title: plan.title,
    date: plan.date,
    figures: [
      {
        label: arrival.date < plan.date ? "Arrive the night before" : "Arrive",
        value: formatTime(arrival.time),
      },
      { label: "Serve", value: formatTime(plan.startTime) },
      { label: "Guests", value: String(guestCount(plan)) },
      { label: "Pizzas", value: String(pizzasNeeded(plan, settings)) },
    ],
    dietaryNeeds: deal.dietaryNeeds.map(describeNeed),
    details: [
      { label: "Contact", value: `${contact.name}, ${contact.phone}` },
      ...planRows(plan, { without: ["Date", "Dishes", "Payment"] }),
    ],
    dishes: dishRows(plan),
    phone: contact.phone,
  };
}
