import { recordTable } from "./table.js";

export const NOT_LAPSED = "(heldUntil IS NULL OR heldUntil > now())";

export function windowsRepository(db) {
  const table = recordTable(db, "windows", {
    select: `
      SELECT windows.*, coalesce(bookings.inquiryId, inbox.inquiryId) AS inquiryId,
        item ->> 'name' AS customerName, item ->> '$.hold.hasMoved' AS hasMoved
      FROM (SELECT * FROM windows WHERE ${NOT_LAPSED}) AS windows
      LEFT JOIN bookings USING (dealId) LEFT JOIN inbox USING (dealId)`,
    flags: ["closure", "hasMoved"],
    order: "start",
  });
  const selectSecret = db.prepare("SELECT secret FROM calendarFeed").pluck();
  const upsertSecret = db.prepare(
    "INSERT OR REPLACE INTO calendarFeed (rowid, secret) VALUES (1, ?)",
  );

  return {
    ...table,
    feedSecret: () => selectSecret.get(),
    setFeedSecret: (secret) => upsertSecret.run(secret),
    endingAfter: table.where('"end" > ?'),
    // No window is longer than the longest, which bounds how far back the index is read.
    overlapping: table.where(`
      start < @end AND "end" > @start AND start >= (
        SELECT strftime('%Y-%m-%dT%H:%M', unixepoch(@start) - max(unixepoch("end") - unixepoch(start)), 'unixepoch')
        FROM windows)`),
  };
}
