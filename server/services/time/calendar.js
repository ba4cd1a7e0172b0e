import { contactOf, shownInquiry } from "@fornovia/domain/deals/deal.js";
import { formatGuests, formatTimeRange } from "@fornovia/domain/format.js";
import { describeVenue } from "@fornovia/domain/plans/facts.js";
import { freeAlternatives, isBusy, reservedSpan } from "@fornovia/domain/time/availability.js";
import { calendarText } from "@fornovia/domain/time/calendarText.js";
import { windowTitle } from "@fornovia/domain/time/windows.js";
import { mustExist } from "../../errors.js";
import { hashSecret, newSecret } from "../secrets.js";

const FEED_HISTORY_MS = 366 * 86_400_000;

export function createCalendar({ config, repo }) {
  /** The windows that make a span busy, or none. A deal never clashes with its own time. */
  function clashes(span, dealId) {
    const windows = repo.windows
      .overlapping(span)
      .filter((window) => !dealId || window.dealId !== dealId);
    return windows.length > 0 && isBusy(span, windows, repo.settings.read().concurrentEvents)
      ? windows
      : [];
  }

  /** Any other time that it offers could be booked, with its set-up, pack-down and drive. */
  function availability(span, { dealId, distanceMiles, asReserved }) {
    const now = new Date().toISOString();
    const settings = repo.settings.read();
    const canBeBooked = (event) =>
      clashes(reservedSpan(event, distanceMiles, settings), dealId).length === 0;
    if (span.start < now) return { available: false, hasPassed: true, alternatives: [] };
    const available = asReserved ? canBeBooked(span) : clashes(span, dealId).length === 0;
    const alternatives = available ? [] : freeAlternatives(span, { isFree: canBeBooked, now });
    return { available, alternatives };
  }

  function feedEvent(window) {
    const { id, start, end, dealId, inquiryId } = window;
    const event = { id, span: { start, end }, title: windowTitle(window) };
    if (!dealId) return event;
    const deal = repo.deals.find(dealId);
    const [{ plan }, contact] = [shownInquiry(deal), contactOf(deal)];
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

  return { clashes, availability, feedText, feedUrl, replaceFeed };
}
