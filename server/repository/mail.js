const IN_TROUBLE = `
  SELECT mail.id, recipient, subject, state, problem, createdAt, deals.currentInquiryId AS inquiryId
  FROM mail LEFT JOIN deals ON deals.id = mail.dealId
  WHERE problem IS NOT NULL`;

export function mailRepository(db) {
  const insert = db.prepare(`
    INSERT INTO mail (id, dealId, documentId, attachmentName, audience, recipient, replyTo, subject, body, createdAt)
    VALUES (@id, @dealId, @documentId, @attachmentName, @audience, @recipient, @replyTo, @subject, @body, @createdAt)`);
  const selectNext = db.prepare(
    "SELECT * FROM mail WHERE state = 'queued' ORDER BY dueAt, rowid LIMIT 1",
  );
  const selectInTrouble = db.prepare(`${IN_TROUBLE} ORDER BY createdAt DESC LIMIT 100`);
  const selectInTroubleOfDeal = db.prepare(`${IN_TROUBLE} AND mail.dealId = ?`);
  // A mail that was readdressed during the attempt stays queued for its new recipient.
  const updateOutcome = db.prepare(`
    UPDATE mail SET state = @state, problem = @problem, dueAt = @dueAt, attempts = attempts + 1
    WHERE id = @id AND recipient = @recipient`);
  const flagQueued = db.prepare(
    "UPDATE mail SET problem = ? WHERE state = 'queued' AND problem IS NULL",
  );
  const hurryAll = db.prepare("UPDATE mail SET dueAt = 0 WHERE state = 'queued' AND dueAt > 0");
  const requeue = db.prepare(`
    UPDATE mail SET state = 'queued', attempts = 0, dueAt = 0, problem = NULL WHERE id = ? AND state != 'sent'`);
  const removeUnsent = db.prepare("DELETE FROM mail WHERE id = ? AND state != 'sent'");

  return {
    add: (mail) => insert.run({ dealId: null, documentId: null, attachmentName: null, ...mail }),
    next: () => selectNext.get(),
    inTrouble: () => selectInTrouble.all(),
    inTroubleOfDeal: (dealId) => selectInTroubleOfDeal.all(dealId),
    recordOutcome: ({ id, recipient }, outcome) =>
      updateOutcome.run({ id, recipient, problem: null, dueAt: 0, ...outcome }),
    flagAllQueued: (problem) => flagQueued.run(problem),
    makeAllDue: () => hurryAll.run(),
    requeue: (id) => requeue.run(id).changes === 1,
    discard: (id) => removeUnsent.run(id).changes === 1,
  };
}
