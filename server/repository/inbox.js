import { rowCodec } from "./table.js";

const COLUMNS = `
  inquiries.id, deals.status, deals.email, deals.latestSequence, inquiries.revisionOf,
  inquiries.createdAt, contact ->> 'name' AS name, plan ->> 'title' AS title,
  plan ->> 'date' AS date, (plan ->> 'adults') + (plan ->> 'children') AS guests,
  coalesce(
    (SELECT totalCents FROM proposals
     WHERE dealId = deals.id AND inquiryId = inquiries.id ORDER BY version DESC LIMIT 1),
    estimate ->> 'totalCents') AS totalCents,
  EXISTS (SELECT 1 FROM bookings WHERE dealId = deals.id) AS hasBooking,
  EXISTS (SELECT 1 FROM mail WHERE dealId = deals.id AND problem IS NOT NULL) AS hasMailProblem`;

const CURRENT = "deals JOIN inquiries ON inquiries.id = deals.currentInquiryId";

const HAS_EVERY_WORD = `
  NOT EXISTS (SELECT 1 FROM json_each(@words) WHERE instr(searchText, value) = 0)`;

/** The summaries and counts behind the inbox and the overview. */
export function inboxRepository(db) {
  const { fromRow } = rowCodec({ flags: ["hasBooking", "hasMailProblem"] });
  const page = (condition) =>
    db.prepare(`
      SELECT ${COLUMNS} FROM ${CURRENT}
      WHERE ${condition} AND latestSequence < @before AND ${HAS_EVERY_WORD}
      ORDER BY latestSequence DESC LIMIT @limit`);
  const pageOfAll = page("true");
  const pageOfStatus = page("deals.status = @status");
  const selectOldest = db.prepare(`
    SELECT ${COLUMNS} FROM ${CURRENT} WHERE deals.status = ? ORDER BY latestSequence LIMIT ?`);
  const selectUpcoming = db.prepare(`
    SELECT ${COLUMNS} FROM bookings
    JOIN deals ON deals.id = bookings.dealId JOIN inquiries ON inquiries.id = bookings.inquiryId
    WHERE bookings.date >= ? ORDER BY bookings.date LIMIT ?`);
  function totals(sql) {
    const statement = db.prepare(sql).raw();
    return (...values) => Object.fromEntries(statement.all(...values));
  }

  return {
    page: ({ words, ...filter }) =>
      (filter.status ? pageOfStatus : pageOfAll)
        .all({ ...filter, words: JSON.stringify(words) })
        .map(fromRow),
    oldest: (status, limit) => selectOldest.all(status, limit).map(fromRow),
    upcoming: (today, limit) => selectUpcoming.all(today, limit).map(fromRow),
    dealsByStatus: totals("SELECT status, count(*) FROM deals GROUP BY status"),
    dealsByMonth: totals(`
      SELECT firstMonth, count(*) FROM deals WHERE firstMonth >= ? GROUP BY firstMonth`),
    bookedCentsByMonth: totals(`
      SELECT substr(date, 1, 7) AS month, sum(valueCents) FROM bookings
      WHERE date BETWEEN ? AND ? || '-31' GROUP BY month`),
  };
}
