import { linesFrom } from "./inboxLines.js";
import { inboxPages } from "./inboxPages.js";

/** Each deal's line in lists, and the figures that are read from the lines. */
export function inboxRepository(db) {
  const remove = db.prepare("DELETE FROM inbox WHERE dealId = @dealId");
  const insert = db.prepare(`
    INSERT INTO inbox VALUES ((SELECT max(sequence) FROM inquiries WHERE dealId = @dealId),
      @dealId, @inquiryId, @stage, @step, @status, @firstMonth, @date, @totalCents, @sortName,
      @email, @phone, @searchText, @item)`);
  const insertTask = db.prepare(
    "INSERT INTO tasks VALUES (@kind, @lastOn, @latestSequence, @dueOn, @date)",
  );
  const selectMissing = db
    .prepare("SELECT id FROM deals WHERE id NOT IN (SELECT dealId FROM inbox)")
    .pluck();
  const selectBookedIds = db.prepare("SELECT dealId FROM bookings WHERE date >= ?").pluck();
  const selectCounts = db.prepare(`
    SELECT stage, step, status, sum(count) AS count FROM inboxCounts GROUP BY stage, step, status`);
  const selectLeads = db.prepare(`
    SELECT date, count, json_group_array(json_object('id', inquiryId, 'date', date, 'stage', stage,
      'name', item ->> 'name', 'title', item ->> 'title') ORDER BY place) AS leads
    FROM inbox JOIN (
      SELECT latestSequence, count(*) OVER days AS count,
        row_number() OVER (days ORDER BY stage = 'new', latestSequence) AS place
      FROM inbox
      WHERE date BETWEEN @month AND @month || '-31' AND stage NOT IN ('booked', 'closed', 'junk')
      WINDOW days AS (PARTITION BY date)
    ) USING (latestSequence)
    WHERE place <= @limit GROUP BY date`);

  function totals(sql) {
    const statement = db.prepare(sql).raw();
    return (...values) => Object.fromEntries(statement.all(...values));
  }

  // Removing a line takes its tasks and its part in the counts along.
  function save(line) {
    remove.run(line);
    const { lastInsertRowid } = insert.run({ ...line, item: JSON.stringify(line.item) });
    for (const task of line.item.tasks) {
      insertTask.run({ ...task, date: line.date, latestSequence: lastInsertRowid });
    }
  }

  return {
    ...inboxPages(db),
    save,
    missingDealIds: () => selectMissing.all(),
    bookedDealIds: (fromDay) => selectBookedIds.all(fromDay),
    counts: () => selectCounts.all(),
    /** Each day of a `month` that has open leads: their `count`, and up to `limit` of them. */
    leadsByDay: (values) =>
      selectLeads.all(values).map((day) => ({ ...day, leads: JSON.parse(day.leads) })),
    upcoming: linesFrom(
      db,
      "inbox INDEXED BY inboxBooked WHERE stage = 'booked' AND date >= @today ORDER BY date LIMIT @limit",
    ),
    // A phone number may be shared, so it names a customer only where there is no address.
    ofSameCustomer: linesFrom(
      db,
      `inbox WHERE latestSequence IN (
        SELECT other.latestSequence FROM inbox AS own JOIN inbox AS other USING (email)
        WHERE own.dealId = @dealId AND email != ''
        UNION ALL
        SELECT other.latestSequence FROM inbox AS own JOIN inbox AS other USING (phone)
        WHERE own.dealId = @dealId AND own.email = ''
        UNION ALL
        SELECT other.latestSequence FROM inbox AS own JOIN inbox AS other USING (phone)
        WHERE own.dealId = @dealId AND other.email = ''
      ) AND dealId != @dealId AND stage != 'junk' ORDER BY date DESC LIMIT @limit`,
    ),
    dealsByMonth: totals(`
      SELECT firstMonth, sum(count) FROM inboxCounts WHERE stage != 'junk' GROUP BY firstMonth`),
    bookedCentsByMonth: totals(`
      SELECT substr(date, 1, 7) AS month, sum(totalCents) FROM inbox
      WHERE stage = 'booked' AND date BETWEEN ? AND ? || '-31' GROUP BY month`),
  };
}
