import { recordTable } from "./table.js";

export function eventsRepository(db) {
  const table = recordTable(db, "linkedEvents", {
    select:
      "SELECT linkedEvents.*, bookings.inquiryId FROM linkedEvents LEFT JOIN bookings USING (dealId)",
    order: "linkedEvents.date DESC",
  });
  const ofDeal = table.where("linkedEvents.dealId = ?");
  return {
    ...table,
    ofCustomer: table.where("customerEmail = ?"),
    ofDeal: (dealId) => ofDeal(dealId)[0],
  };
}

export function documentsRepository(db) {
  const table = recordTable(db, "documents", {
    select: "SELECT *, '/api/documents/' || id || '/file' AS fileUrl FROM documents",
    order: "rowid DESC",
  });
  const link = db.prepare(
    "UPDATE documents SET linkedEventId = ? WHERE dealId = ? AND linkedEventId IS NULL",
  );
  return {
    ...table,
    ofCustomer: table.where("customerEmail = ?"),
    ofDeal: table.where("dealId = ?"),
    ofEvent: table.where("linkedEventId = ?"),
    linkToEvent: (dealId, eventId) => link.run(eventId, dealId),
  };
}

const runEach = (db, sources) => {
  const statements = sources.map((source) => db.prepare(source));
  return (values) => statements.forEach((statement) => statement.run(values));
};

const READDRESS_MAIL = `
  UPDATE mail SET recipient = @email, state = 'queued', attempts = 0, dueAt = 0, problem = NULL
  WHERE audience = 'customer' AND state != 'sent' AND`;

/** Changes that reach across all of one customer's tables. */
export function customersRepository(db) {
  const selectDealIds = db
    .prepare(
      `
      SELECT id FROM deals WHERE email = @email
      UNION SELECT dealId FROM inquiries JOIN deals ON deals.id = dealId
      WHERE contact ->> 'email' = @email AND NOT emailCorrected`,
    )
    .pluck();

  return {
    dealIds: (email) => selectDealIds.all({ email }),
    readdressDeal: runEach(db, [
      "UPDATE deals SET email = @email, emailCorrected = 1 WHERE id = @dealId",
      "UPDATE linkedEvents SET customerEmail = @email WHERE dealId = @dealId",
      "UPDATE documents SET customerEmail = @email WHERE dealId = @dealId",
      `${READDRESS_MAIL} dealId = @dealId`,
    ]),
    readdressDocument: runEach(db, [
      "UPDATE documents SET customerEmail = @email WHERE id = @documentId",
      `${READDRESS_MAIL} documentId = @documentId`,
    ]),
    // A booked time stays blocked, but no longer says for whom.
    eraseDeal: runEach(db, [
      "UPDATE windows SET note = '' WHERE id = (SELECT windowId FROM bookings WHERE dealId = @dealId)",
      "DELETE FROM deals WHERE id = @dealId",
    ]),
    eraseLinked: runEach(db, [
      "DELETE FROM documents WHERE customerEmail = @email",
      "DELETE FROM linkedEvents WHERE customerEmail = @email",
      "DELETE FROM mail WHERE iif(audience = 'customer', recipient, replyTo) = @email",
    ]),
    /** Erased rows stay readable in the write-ahead log until it is emptied. */
    emptyLog: () => db.pragma("wal_checkpoint(TRUNCATE)"),
  };
}
