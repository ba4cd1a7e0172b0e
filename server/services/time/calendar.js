import { formatGuests, formatTimeRange } from "@fornovia/domain/format.js";
import { describeVenue } from "@fornovia/domain/plans/summaries.js";
import { freeAlternatives, isBusy } from "@fornovia/domain/time/availability.js";
import { calendarText } from "@fornovia/domain/time/calendarText.js";
import { windowTitle } from "@fornovia/domain/time/windows.js";
import { conflict, mustExist } from "../../errors.js";
import { hashSecret, newSecret } from "../secrets.js";

const FEED_HISTORY_MS = 366 * 86_400_000;

export const partOfBooking = (what) =>
  conflict(
    "booked",
    `This ${what} belongs to a booking. Cancel the booking, or confirm a revision to move it.`,
  );

export function createCalendar({ config, repo }) {
  /** The windows that make a span busy, or none. A plan never clashes with its own booking. */
  function clashes(span, dealId) {
    const windows = repo.windows
      .overlapping(span)
      .filter((window) => !dealId || window.dealId !== dealId);
    return windows.length > 0 && isBusy(span, windows, repo.settings.read().concurrentEvents)
      ? windows
      : [];
  }

  function availability(span, dealId) {
    const isFree = (candidate) => clashes(candidate, dealId).length === 0;
    if (isFree(span)) return { available: true, alternatives: [] };
    return {
      available: false,
      alternatives: freeAlternatives(span, { isFree, now: new Date().toISOString() }),
    };
  }

  function removeWindow(window) {
    if (window.inquiryId) throw partOfBooking("time");
    repo.windows.remove(window.id);
  }

  function feedEvent({ id, start, end, note, closure, inquiryId }) {
    const event = { id, span: { start, end }, title: windowTitle({ note, closure }) };
    if (!inquiryId) return event;
    const { plan, contact } = repo.inquiries.find(inquiryId);
    const description = [
      `Service ${formatTimeRange(plan)} Eastern`,
      formatGuests(plan),
      `${contact.name}, ${contact.phone}`,
      `${config.publicUrl}/admin/inquiries/${inquiryId}`,
    ].join("\n");
    return { ...event, location: describeVenue(plan), description };
  }

  function feedText(secret) {
    const current = repo.windows.feedSecret();
    mustExist(current && hashSecret(secret) === hashSecret(current), "calendar");
    const windows = repo.windows.endingAfter(new Date(Date.now() - FEED_HISTORY_MS).toISOString());
    const feedName = `${repo.settings.read().businessName} bookings`;
    return calendarText(windows.map(feedEvent), { feedName, now: new Date().toISOString() });
  }

  function feedUrl() {
    const secret = repo.windows.feedSecret();
    return secret ? `${config.publicUrl}/api/calendar/${secret}.ics` : null;
  }

  const replaceFeed = () => repo.windows.setFeedSecret(newSecret());

  return { clashes, availability, removeWindow, feedText, feedUrl, replaceFeed };
}
