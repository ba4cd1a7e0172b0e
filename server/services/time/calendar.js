import { contactOf, shownInquiry } from "@fornovia/domain/deals/deal.js";
import { heldInquiry } from "@fornovia/domain/deals/holds.js";
import { formatGuests, formatTimeRange } from "@fornovia/domain/format.js";
import { describeVenue } from "@fornovia/domain/plans/facts.js";
import {
  freeAlternatives,
  reservedSpan,
  windowsInTheWay,
} from "@fornovia/domain/time/availability.js";
import { calendarText } from "@fornovia/domain/time/calendarText.js";
import { DAY_MS } from "@fornovia/domain/time/durations.js";
import { describeHold, windowTitle } from "@fornovia/domain/time/windows.js";
import { mustExist } from "../../errors.js";
import { hashSecret, newSecret } from "../secrets.js";

const FEED_HISTORY_MS = 366 * DAY_MS;

export function createCalendar({ config, repo }) {
  /** The windows in the way of a span and its `setup`. A deal never clashes with its own time. */
  function clashes(span, dealId) {
    const windows = repo.windows
      .overlapping(span)
      .filter((window) => !dealId || window.dealId !== dealId);
    return windows.length > 0 ? windowsInTheWay(span, windows, repo.settings.read()) : [];
  }

  /** Any other time that it offers could be booked, with its set-up, pack-down and drive. */
  function availability(span, { dealId, distanceMiles, setup, asReserved }) {
    const now = new Date().toISOString();
    const settings = repo.settings.read();
    const inTheWayOf = (event) =>
      clashes({ ...reservedSpan(event, distanceMiles, settings), setup }, dealId);
    const isFree = (event) => inTheWayOf(event).length === 0;
    if (span.start < now) return { available: false, hasPassed: true, alternatives: [] };
    const found = asReserved ? inTheWayOf(span) : clashes({ ...span, setup }, dealId);
    const available = found.length === 0;
    const alternatives = available ? [] : freeAlternatives(span, { isFree, now });
    // Only the caterer asks about the reserved time, and only they may know what is in the way.
    return { available, alternatives, ...(asReserved && { clashes: found }) };
  }

  function feedEvent(window) {
    const { id, start, end, dealId, inquiryId } = window;
    const event = { id, span: { start, end }, title: windowTitle(window) };
    if (!dealId) return event;
    const deal = repo.deals.find(dealId);
    const [{ plan }, contact] = [heldInquiry(deal) ?? shownInquiry(deal), contactOf(deal)];
    const description = [
      describeHold(window),
      `Service ${formatTimeRange(plan)} Eastern`,
      formatGuests(plan),
      `${contact.name}, ${contact.phone}`,
      `${config.publicUrl}/admin/inquiries/${inquiryId}`,
    ]
      .filter(Boolean)
      .join("\n");
    const isTentative = Boolean(window.heldUntil);
    return { ...event, location: describeVenue(plan), description, isTentative };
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
