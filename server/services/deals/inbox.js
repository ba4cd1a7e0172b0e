import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";

import { addMonths, monthOf } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { searchWordsOf } from "./search.js";

const PAGE_SIZE = 30;
const OVERVIEW_ROWS = 5;
const CHART_MONTHS = 12;
const CHART_MONTHS_BACK = 5;

/** What the caterer reads: the inbox and the overview. */
export function createInbox({ repo, settings }) {
  function counts() {
    const found = repo.inbox.dealsByStatus();
    return Object.fromEntries(
      Object.keys(INQUIRY_STATUSES).map((status) => [status, found[status] ?? 0]),
    );
  }

  function page({ status, q, cursor }) {
    const before = Number(cursor || Number.MAX_SAFE_INTEGER);
    const rows = repo.inbox.page({ status, words: searchWordsOf(q), before, limit: PAGE_SIZE + 1 });
    const items = rows.slice(0, PAGE_SIZE);
    return {
      items,
      nextCursor: rows.length > PAGE_SIZE ? String(items.at(-1).latestSequence) : null,
      counts: counts(),
    };
  }

  function overview() {
    const today = easternDay(Date.now());
    const months = Array.from({ length: CHART_MONTHS }, (_month, at) =>
      addMonths(monthOf(today), at - CHART_MONTHS_BACK),
    );
    const arrived = repo.inbox.dealsByMonth(months[0]);
    const booked = repo.inbox.bookedCentsByMonth(months[0], months.at(-1));
    return {
      checklist: settings.checklist(),
      counts: counts(),
      waiting: ["new", "reviewing"]
        .flatMap((status) => repo.inbox.oldest(status, OVERVIEW_ROWS))
        .sort((one, other) => one.latestSequence - other.latestSequence)
        .slice(0, OVERVIEW_ROWS),
      upcoming: repo.inbox.upcoming(today, OVERVIEW_ROWS),
      months: months.map((month) => ({
        month,
        inquiries: arrived[month] ?? 0,
        bookedCents: booked[month] ?? 0,
      })),
      mailProblems: repo.mail.inTrouble(),
    };
  }

  return { page, overview };
}
