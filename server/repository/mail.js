import { rowCodec } from "./table.js";

const { toRow, fromRow } = rowCodec({ json: ["letter"] });

const FIRST_IN_LINE = `(
  SELECT min(rowid) FROM mail AS queued WHERE recipient = mail.recipient AND state = 'queued')`;

// Mail with a problem of its own, and the mail that waits behind it. CROSS fixes the order of
// the join, which would otherwise start by reading all the mail that ever went.
const inTroubleWhere = (condition) => `
  SELECT mail.id, mail.recipient, subject, state, stuck.problem, createdAt, inquiryId
  FROM (
    SELECT id, problem FROM mail WHERE problem IS NOT NULL
    UNION ALL
    SELECT behind.id, 'It waits for an earlier mail to this address.'
    FROM mail JOIN mail AS behind USING (recipient)
    WHERE mail.problem IS NOT NULL AND mail.rowid = ${FIRST_IN_LINE}
      AND behind.state = 'queued' AND behind.problem IS NULL
  ) AS stuck
  CROSS JOIN mail USING (id) LEFT JOIN inbox USING (dealId)
  WHERE ${condition} ORDER BY createdAt DESC, mail.rowid DESC LIMIT 100`;

export function mailRepository(db) {
  const insert = db.prepare(`
    INSERT INTO mail (id, dealId, documentId, attachmentName, audience, recipient, replyTo, subject, letter, createdAt)
    VALUES (@id, @dealId, @documentId, @attachmentName, @audience, @recipient, @replyTo, @subject, @letter, @createdAt)`);
  const selectLatestToGuest = db.prepare(
    "SELECT * FROM mail WHERE dealId = ? AND audience = 'customer' ORDER BY rowid DESC LIMIT 1",
  );
  // Fewest attempts first, so that an outage isn't probed with the same mail each time.
  const selectNext = db.prepare(`
    SELECT * FROM mail
    WHERE state = 'queued' AND recipient NOT IN (SELECT value FROM json_each(?)) AND rowid = ${FIRST_IN_LINE}
    ORDER BY dueAt, attempts, rowid LIMIT 1`);
  const selectInTrouble = db.prepare(inTroubleWhere("stage IS NOT 'junk'"));
  const selectInTroubleOfDeal = db.prepare(inTroubleWhere("mail.dealId = ?"));
  // A mail that was readdressed during the attempt stays queued for its new recipient.
  const updateAttempted = db.prepare(`
    UPDATE mail SET state = @state, problem = @problem, dueAt = @dueAt, attempts = attempts + 1
    WHERE id = @id AND recipient = @recipient`);
  const postponeAll = db.prepare(
    "UPDATE mail SET problem = @problem, dueAt = max(dueAt, @dueAt) WHERE state = 'queued'",
  );
  const hurryAll = db.prepare("UPDATE mail SET dueAt = 0 WHERE state = 'queued' AND dueAt > 0");
  // The mail ahead of it has to go first.
  const requeue = db.prepare(`
    UPDATE mail SET state = 'queued', attempts = 0, dueAt = 0, problem = NULL
    WHERE (id = @id OR state = 'queued')
      AND recipient = (SELECT recipient FROM mail WHERE id = @id AND state != 'sent')`);
  const removeUnsent = db.prepare("DELETE FROM mail WHERE id = ? AND state != 'sent'");
  const removeUnsentToCaterer = db.prepare(
    "DELETE FROM mail WHERE recipient = ? AND audience = 'caterer' AND state != 'sent'",
  );

  return {
    add: (mail) =>
      insert.run({ dealId: null, documentId: null, attachmentName: null, ...toRow(mail) }),
    latestToGuest: (dealId) => fromRow(selectLatestToGuest.get(dealId)),
    /** The soonest due of each recipient's oldest mail, leaving out `busyRecipients`. */
    next: (busyRecipients) => fromRow(selectNext.get(JSON.stringify(busyRecipients))),
    inTrouble: () => selectInTrouble.all(),
    inTroubleOfDeal: (dealId) => selectInTroubleOfDeal.all(dealId),
    recordAttempt: ({ id, recipient }, outcome) =>
      updateAttempted.run({ id, recipient, problem: null, dueAt: 0, ...outcome }),
    postponeAll: (until) => postponeAll.run(until),
    makeAllDue: () => hurryAll.run(),
    requeue: (id) => requeue.run({ id }).changes > 0,
    discard: (id) => removeUnsent.run(id).changes === 1,
    discardForCaterer: (email) => removeUnsentToCaterer.run(email),
  };
}
