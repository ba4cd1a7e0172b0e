const runEach = (db, sources) => {
  const statements = sources.map((source) => db.prepare(source));
  return (values) => statements.forEach((statement) => statement.run(values));
};

const READDRESS_MAIL = `
  UPDATE mail SET recipient = @email, state = 'queued', attempts = 0, dueAt = 0, problem = NULL
  WHERE audience = 'customer' AND state != 'sent' AND`;

const THEIR_MAIL = "FROM mail WHERE iif(audience = 'customer', recipient, replyTo) = @email";

/** Changes that reach across all of one customer's tables. */
export function customersRepository(db) {
  const selectDealIds = db.prepare("SELECT id FROM deals WHERE email = ?").pluck();
  const selectMentions = db
    .prepare(
      `SELECT id FROM deals WHERE email != @email AND (
        requestedEmail = @email OR instr(correctedEmails, json_quote(@email))
        OR id IN (SELECT dealId FROM inquiries WHERE contact ->> 'email' = @email))`,
    )
    .pluck();
  const countMail = db.prepare(`SELECT count(*) ${THEIR_MAIL}`).pluck();

  return {
    dealIds: (email) => selectDealIds.all(email),
    /** Other people's deals in which this address appears. */
    mentioningDealIds: (email) => selectMentions.all({ email }),
    mailCount: (email) => countMail.get({ email }),
    readdressDeal: runEach(db, [
      "UPDATE linkedEvents SET customerEmail = @email WHERE dealId = @dealId",
      "UPDATE documents SET customerEmail = @email WHERE dealId = @dealId",
    ]),
    readdressDealMail: runEach(db, [`${READDRESS_MAIL} dealId = @dealId`]),
    dropUnsentDealMail: runEach(db, [
      "DELETE FROM mail WHERE dealId = @dealId AND audience = 'customer' AND state != 'sent'",
    ]),
    dropUnsentDocumentMail: runEach(db, [
      "DELETE FROM mail WHERE documentId = @documentId AND state != 'sent'",
    ]),
    readdressDocument: runEach(db, [
      "UPDATE documents SET customerEmail = @email WHERE id = @documentId",
      `${READDRESS_MAIL} documentId = @documentId`,
    ]),
    eraseMailWithAddress: runEach(db, [
      "DELETE FROM mail WHERE dealId = @dealId AND instr(letter, @email)",
    ]),
    eraseMailWithName: runEach(db, [
      "DELETE FROM mail WHERE dealId = @dealId AND audience = 'caterer' AND instr(subject, @name)",
    ]),
    // A past booking's time stays in the calendar, but no longer says for whom.
    eraseDeal: runEach(db, [
      "DELETE FROM windows WHERE dealId = @dealId AND heldUntil IS NOT NULL",
      "UPDATE windows SET note = '' WHERE dealId = @dealId",
      "DELETE FROM deals WHERE id = @dealId",
    ]),
    eraseLinked: runEach(db, [
      "DELETE FROM documents WHERE customerEmail = @email",
      "DELETE FROM linkedEvents WHERE customerEmail = @email",
      `DELETE ${THEIR_MAIL}`,
    ]),
  };
}
