import { rowCodec } from "./table.js";

const COLUMNS = `
  inquiries.id, plans.status, plans.email, plans.latestSequence, inquiries.revisionOf,
  inquiries.createdAt, contact ->> 'name' AS name, plan ->> 'title' AS title,
  plan ->> 'date' AS date, (plan ->> 'adults') + (plan ->> 'children') AS guests,
  coalesce(
    (SELECT totalCents FROM proposals
     WHERE planId = plans.id AND inquiryId = inquiries.id ORDER BY version DESC LIMIT 1),
    estimate ->> 'totalCents') AS totalCents,
  EXISTS (SELECT 1 FROM bookings WHERE planId = plans.id) AS hasBooking,
  EXISTS (SELECT 1 FROM mail WHERE planId = plans.id AND problem IS NOT NULL) AS hasMailProblem`;

const CURRENT = "plans JOIN inquiries ON inquiries.id = plans.currentInquiryId";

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
  const pageOfStatus = page("plans.status = @status");
  const selectOldest = db.prepare(`
    SELECT ${COLUMNS} FROM ${CURRENT} WHERE plans.status = ? ORDER BY latestSequence LIMIT ?`);
  const selectUpcoming = db.prepare(`
    SELECT ${COLUMNS} FROM bookings
    JOIN plans ON plans.id = bookings.planId JOIN inquiries ON inquiries.id = bookings.inquiryId
    WHERE bookings.date >= ? ORDER BY bookings.date LIMIT ?`);
  const selectTally = db
    .prepare("SELECT amount FROM tallies WHERE subject = ? AND bucket = ?")
    .pluck();

  return {
    page: ({ words, ...filter }) =>
      (filter.status ? pageOfStatus : pageOfAll)
        .all({ ...filter, words: JSON.stringify(words) })
        .map(fromRow),
    oldest: (status, limit) => selectOldest.all(status, limit).map(fromRow),
    upcoming: (today, limit) => selectUpcoming.all(today, limit).map(fromRow),
    tally: (subject, bucket) => selectTally.get(subject, bucket) ?? 0,
  };
}
