import { LINE, lineFrom } from "./inboxLines.js";
import { IS_ON_TODAY } from "./tasks.js";

const by = (index, column, direction, where) => ({ index, column, direction, where });

// A sort reads its parts one after the other. A cursor in the past is in the second part of `event`.
const SORTS = {
  newest: [by("inboxByArrival", "latestSequence", "DESC")],
  oldest: [by("inboxByArrival", "latestSequence", "ASC")],
  event: [
    by("inboxByDate", "date", "ASC", "date >= @today AND ifnull(@key, @today) >= @today"),
    by("inboxByDate", "date", "DESC", "date < @today"),
  ],
  price: [by("inboxByPrice", "totalCents", "DESC")],
  name: [by("inboxByName", "sortName", "ASC")],
};

const conditionsOf = ({ stage, status, task, words }) => [
  stage ? "@stage IN (stage, step)" : words.length === 0 && "stage != 'junk'",
  status && "status = @status",
  ...words.map(() => "instr(searchText, ?)"),
  task && `latestSequence IN (SELECT latestSequence FROM tasks WHERE ${IS_ON_TODAY})`,
];

/** Reads the inbox by `{stage, status, task, words, sort, after, limit, today}`. */
export function inboxPages(db) {
  function select(columns, { sort, after, limit, ...filter }) {
    const [key = null, sequence] = after ?? [];
    const rows = [];
    for (const { index, column, direction, where } of SORTS[sort]) {
      const isPastCursor = `(${column}, latestSequence) ${direction === "ASC" ? ">" : "<"} (@key, @sequence)`;
      const conditions = [...conditionsOf(filter), where, after && isPastCursor].filter(Boolean);
      const statement = db.prepare(`
        SELECT ${columns}, ${column} AS key FROM inbox INDEXED BY ${index}
        WHERE ${conditions.join(" AND ")}
        ORDER BY ${column} ${direction}, latestSequence ${direction} LIMIT @limit`);
      rows.push(
        ...statement.all(filter.words, { ...filter, key, sequence, limit: limit - rows.length }),
      );
    }
    return rows;
  }

  return {
    /** Gives the `items`, and the `next` page's `after` if there is one. */
    page({ limit, ...query }) {
      const rows = select(LINE, { ...query, limit: limit + 1 });
      const last = rows.length > limit && rows[limit - 1];
      return {
        items: rows.slice(0, limit).map(lineFrom),
        next: last ? [last.key, last.latestSequence] : null,
      };
    },
    inquiryIds: (query) => select("inquiryId", query).map(({ inquiryId }) => inquiryId),
  };
}
