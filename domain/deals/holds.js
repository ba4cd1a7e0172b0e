import { addDays } from "../time/calendarDay.js";
import { easternDay } from "../time/easternTime.js";
import { currentProposal, findInquiry, latestInquiry } from "./deal.js";

const HOLD_DAYS = 7;

const timeOf = ({ plan: { date, startTime, endTime } }) => [date, startTime, endTime].join();

/** The version whose time is held, if one is. */
export const heldInquiry = (deal) => findInquiry(deal, deal.reservation?.heldInquiryId);

/** Null, or `{until, hasMoved}`. A hold stays where it is when the plan moves to another time. */
export function holdOf(deal) {
  const held = heldInquiry(deal);
  if (!held) return null;
  return {
    until: deal.reservation.heldUntil,
    hasMoved: timeOf(held) !== timeOf(latestInquiry(deal)),
  };
}

/** The last day to suggest: a week more, or as long as the proposal stands, up to the event. */
export function usualHoldDay(deal, today) {
  const hold = holdOf(deal);
  const from = hold && !hold.hasMoved ? easternDay(hold.until) : today;
  const wanted = [addDays(from, HOLD_DAYS), currentProposal(deal)?.validUntil ?? today].sort()[1];
  return [today, wanted, latestInquiry(deal).plan.date].sort()[1];
}
