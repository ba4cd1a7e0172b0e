import { rowCodec } from "./table.js";

export function dealsRepository(db) {
  const selectOne = db.prepare("SELECT * FROM deals WHERE id = ?");
  const selectByKey = db.prepare("SELECT * FROM deals WHERE keyHash = ?");
  const insert = db.prepare(`
    INSERT INTO deals (id, keyHash, email, firstMonth) VALUES (@id, @keyHash, @email, @firstMonth)
    RETURNING *`);
  const updateNotes = db.prepare("UPDATE deals SET notes = ? WHERE id = ?");
  const updateSummary = db.prepare(`
    UPDATE deals SET status = @status, currentInquiryId = @currentInquiryId,
      latestSequence = @latestSequence, searchText = @searchText
    WHERE id = @id`);

  return {
    find: (id) => selectOne.get(id),
    findByKeyHash: (keyHash) => selectByKey.get(keyHash),
    add: (plan) => insert.get(plan),
    setNotes: (id, notes) => updateNotes.run(notes, id),
    setSummary: (summary) => updateSummary.run(summary),
  };
}

export function inquiriesRepository(db) {
  const { toRow, fromRow } = rowCodec({ json: ["contact", "plan", "estimate"], flags: ["booked"] });
  const select = (rest) =>
    db.prepare(`
      SELECT *, EXISTS (SELECT 1 FROM bookings WHERE inquiryId = inquiries.id) AS booked
      FROM inquiries ${rest}`);
  const selectOne = select("WHERE id = ?");
  const selectBySubmission = select("WHERE submissionId = ?");
  const selectOfDeal = select("WHERE dealId = ? ORDER BY sequence");
  const selectAfter = select("WHERE sequence > ? ORDER BY sequence LIMIT ?");
  const insert = db.prepare(`
    INSERT INTO inquiries VALUES (NULL, @id, @submissionId, @dealId, @revisionOf, @source, 'new',
      @contact, @plan, @estimate, @seenTotalCents, @createdAt)`);
  const updateStatus = db.prepare("UPDATE inquiries SET status = @status WHERE id = @inquiryId");
  const insertChange = db.prepare(
    "INSERT INTO statusChanges VALUES (@inquiryId, @status, @message, @changedAt)",
  );
  const selectChanges = db.prepare(
    "SELECT status, message, changedAt FROM statusChanges WHERE inquiryId = ? ORDER BY rowid",
  );

  return {
    find: (id) => fromRow(selectOne.get(id)),
    findBySubmission: (submissionId) => fromRow(selectBySubmission.get(submissionId)),
    ofDeal: (dealId) => selectOfDeal.all(dealId).map(fromRow),
    after: (sequence, limit) => selectAfter.all(sequence, limit).map(fromRow),
    add: (inquiry) => insert.run(toRow(inquiry)),
    statusChanges: (inquiryId) => selectChanges.all(inquiryId),
    setStatus(inquiryId, status, message = "") {
      const change = { inquiryId, status, message, changedAt: new Date().toISOString() };
      updateStatus.run(change);
      insertChange.run(change);
    },
  };
}
