import { formatCount } from "../format.js";
import { daysBetween } from "../time/calendarDay.js";

/** Warns of a date inside the caterer's notice period, unless it is booked. It never stops an inquiry. */
export function noticeWarnings({ date }, { settings, bookedPlan }, today) {
  const isShort = date >= today && daysBetween(today, date) < settings?.noticeDays;
  if (!isShort || date === bookedPlan?.date) return {};
  return {
    date: `That is short notice: we usually need ${formatCount(settings.noticeDays, "day")}. You can still send it, and we will tell you if we can do it.`,
  };
}
