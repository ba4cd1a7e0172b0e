const ITEMS = `
  SELECT item, latestSequence,
    EXISTS (SELECT 1 FROM mail WHERE dealId = inbox.dealId AND problem IS NOT NULL) AS hasMailProblem
  FROM inbox`;

const HAS_EVERY_WORD = `
  NOT EXISTS (SELECT 1 FROM json_each(@words) WHERE instr(searchText, value) = 0)`;

const fromRow = ({ item, latestSequence, hasMailProblem }) => ({
  ...JSON.parse(item),
  latestSequence,
  hasMailProblem: Boolean(hasMailProblem),
});

/** Each deal's line in the inbox, and the counts behind the overview. */
export function inboxRepository(db) {
  const upsert = db.prepare(`
    INSERT OR REPLACE INTO inbox VALUES (@dealId, @inquiryId,
      (SELECT max(sequence) FROM inquiries WHERE dealId = @dealId),
      @stage, @status, @searchText, @item)`);
  const selectMissing = db
    .prepare("SELECT id FROM deals WHERE id NOT IN (SELECT dealId FROM inbox)")
    .pluck();
  const page = (condition) =>
    db.prepare(`
      ${ITEMS} WHERE ${condition} AND latestSequence < @before AND ${HAS_EVERY_WORD}
      ORDER BY latestSequence DESC LIMIT @limit`);
  const pageOfAll = page("true");
  const pageOfStatus = page("status = @status");
  const selectOldest = db.prepare(`${ITEMS} WHERE status = ? ORDER BY latestSequence LIMIT ?`);
  const selectUpcoming = db.prepare(`
    ${ITEMS} JOIN bookings USING (dealId) WHERE bookings.date >= ? ORDER BY bookings.date LIMIT ?`);

  function totals(sql) {
    const statement = db.prepare(sql).raw();
    return (...values) => Object.fromEntries(statement.all(...values));
  }

  return {
    save: (line) => upsert.run({ ...line, item: JSON.stringify(line.item) }),
    missingDealIds: () => selectMissing.all(),
    page: ({ words, ...filter }) =>
      (filter.status ? pageOfStatus : pageOfAll)
        .all({ ...filter, words: JSON.stringify(words) })
        .map(fromRow),
    oldest: (status, limit) => selectOldest.all(status, limit).map(fromRow),
    upcoming: (today, limit) => selectUpcoming.all(today, limit).map(fromRow),
    dealsByStatus: totals("SELECT status, count(*) FROM inbox GROUP BY status"),
    dealsByMonth: totals(`
      SELECT firstMonth, count(*) FROM deals
      WHERE firstMonth >= ? AND closedReason IS NOT 'junk' GROUP BY firstMonth`),
    bookedCentsByMonth: totals(`
      SELECT substr(date, 1, 7) AS month, sum(quote ->> 'totalCents') FROM bookings
      WHERE date BETWEEN ? AND ? || '-31' GROUP BY month`),
  };
}
