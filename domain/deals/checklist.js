// What each booking needs done, from the one list that the caterer keeps.
import * as v from "valibot";
import { formatCount } from "../format.js";
import { addDays } from "../time/calendarDay.js";
import { easternDay } from "../time/easternTime.js";
import { day, integerBetween, oneOf, optionalLine, requiredLine, shape } from "../validation.js";
import { bookedInquiry } from "./deal.js";

export const MAX_CHECKLIST_ITEMS = 30;

export const COUNTED_FROM = { booking: "After booking", event: "Before the event" };

export const checklistItemSchema = shape({
  name: requiredLine("Say what needs doing."),
  days: integerBetween(0, 365, "Enter from 0 to 365 days."),
  countedFrom: oneOf(COUNTED_FROM, "Choose what the days are counted from."),
});

export const tickSchema = shape({
  doneOn: v.optional(day("Choose the day it was done.")),
  note: v.optional(optionalLine(200)),
});

/** "7 days after booking" */
export const describeTiming = ({ days, countedFrom }) =>
  `${formatCount(days, "day")} ${COUNTED_FROM[countedFrom].toLowerCase()}`;

/**
 * The day an item is due, between the booking and its event. It is null when that day came before
 * the item was on the list, since the caterer kept track of it some other way then.
 */
function dueDayOf({ days, countedFrom, addedOn }, bookedOn, eventOn) {
  const counted = countedFrom === "booking" ? addDays(bookedOn, days) : addDays(eventOn, -days);
  const [, dueOn] = [bookedOn, counted, eventOn].sort();
  return dueOn < addedOn ? null : dueOn;
}

/** A booking's `{id, name, dueOn, doneOn, note}[]`. What was ticked stays when its item is deleted. */
export function checklistOf(deal, items) {
  if (!deal.booking) return [];
  const [bookedOn, eventOn] = [easternDay(deal.booking.bookedAt), bookedInquiry(deal).plan.date];
  const listed = items.map((item) => ({
    doneOn: null,
    note: "",
    ...deal.ticks.find(({ id }) => id === item.id),
    id: item.id,
    name: item.name,
    dueOn: dueDayOf(item, bookedOn, eventOn),
  }));
  const unlisted = deal.ticks.filter((tick) => !items.some(({ id }) => id === tick.id));
  return [...listed, ...unlisted.map((tick) => ({ ...tick, dueOn: null }))];
}
