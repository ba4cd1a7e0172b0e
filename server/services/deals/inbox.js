import { INBOX_STAGES, MAX_DEALS_AT_ONCE } from "@fornovia/domain/deals/inbox.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { searchWordsOf } from "./search.js";

const PAGE_SIZE = 30;

const queryOf = ({ q, cursor, ...filter }, limit) => ({
  ...filter,
  words: searchWordsOf(q),
  after: cursor,
  today: easternDay(Date.now()),
  limit,
});

/** The list of deals. Junk shows only under its own stage, and to a search. */
export function createInbox({ repo }) {
  /** A booking whose change waits counts under both stages, and under the change's status. */
  function counts() {
    const rows = repo.inbox.counts();
    const countBy = (labels, belongs) =>
      Object.fromEntries(
        Object.keys(labels).map((key) => [
          key,
          rows.reduce((sum, row) => sum + (belongs(row, key) ? row.count : 0), 0),
        ]),
      );
    return {
      counts: countBy(INQUIRY_STATUSES, (row, key) => row.status === key && row.stage !== "junk"),
      stageCounts: countBy(INBOX_STAGES, (row, key) => row.stage === key || row.step === key),
    };
  }

  function page(filter) {
    const { items, next } = repo.inbox.page(queryOf(filter, PAGE_SIZE));
    const nextCursor = next && Buffer.from(JSON.stringify(next)).toString("base64url");
    return { items, nextCursor, ...counts() };
  }

  /** As many of a filter's deals as can be acted on at once. */
  function ids(filter) {
    const found = repo.inbox.inquiryIds(queryOf(filter, MAX_DEALS_AT_ONCE + 1));
    return { ids: found.slice(0, MAX_DEALS_AT_ONCE), hasMore: found.length > MAX_DEALS_AT_ONCE };
  }

  return { counts, page, ids };
}
