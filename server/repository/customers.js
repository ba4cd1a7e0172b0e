import { recordTable } from "./table.js";

export function eventsRepository(db) {
  const table = recordTable(db, "linkedEvents", {
    select:
      "SELECT linkedEvents.*, bookings.inquiryId FROM linkedEvents LEFT JOIN bookings USING (planId)",
    order: "linkedEvents.date DESC",
  });
  const ofPlan = table.where("linkedEvents.planId = ?");
  return {
    ...table,
    ofCustomer: table.where("customerEmail = ?"),
    ofPlan: (planId) => ofPlan(planId)[0],
  };
}

export function documentsRepository(db) {
  const table = recordTable(db, "documents", {
    select: "SELECT *, '/api/documents/' || id || '/file' AS fileUrl FROM documents",
    order: "rowid DESC",
  });
  const link = db.prepare(
    "UPDATE documents SET linkedEventId = ? WHERE planId = ? AND linkedEventId IS NULL",
  );
  return {
    ...table,
    ofCustomer: table.where("customerEmail = ?"),
    ofPlan: table.where("planId = ?"),
    ofEvent: table.where("linkedEventId = ?"),
    linkToEvent: (planId, eventId) => link.run(eventId, planId),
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
  const selectPlanIds = db
    .prepare(
      `
      SELECT id FROM plans WHERE email = @email
      UNION SELECT planId FROM inquiries JOIN plans ON plans.id = planId
      WHERE contact ->> 'email' = @email AND NOT emailCorrected`,
    )
    .pluck();

  return {
    planIds: (email) => selectPlanIds.all({ email }),
    readdressPlan: runEach(db, [
      "UPDATE plans SET email = @email, emailCorrected = 1 WHERE id = @planId",
      "UPDATE linkedEvents SET customerEmail = @email WHERE planId = @planId",
      "UPDATE documents SET customerEmail = @email WHERE planId = @planId",
      `${READDRESS_MAIL} planId = @planId`,
    ]),
    readdressDocument: runEach(db, [
      "UPDATE documents SET customerEmail = @email WHERE id = @documentId",
      `${READDRESS_MAIL} documentId = @documentId`,
    ]),
    // A booked time stays blocked, but no longer says for whom.
    erasePlan: runEach(db, [
      "UPDATE windows SET note = '' WHERE id = (SELECT windowId FROM bookings WHERE planId = @planId)",
      "DELETE FROM plans WHERE id = @planId",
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
