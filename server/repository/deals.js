import { randomUUID } from "node:crypto";
import { bookedInquiry } from "@fornovia/domain/deals/deal.js";
import { rowCodec } from "./table.js";
import { NOT_LAPSED } from "./windows.js";

const { toRow, fromRow } = rowCodec({
  json: [
    ...["beforeClosing", "correctedEmails", "dietaryNeeds", "ticks"],
    ...["contact", "plan", "estimate", "draft", "quote"],
  ],
  flags: ["hasPaperwork", "isStale"],
});

function dealReader(db) {
  const selectDeal = db.prepare(`
    SELECT *, EXISTS (SELECT 1 FROM documents WHERE dealId = deals.id)
      OR EXISTS (SELECT 1 FROM linkedEvents WHERE dealId = deals.id) AS hasPaperwork,
      (SELECT status FROM linkedEvents WHERE dealId = deals.id) AS eventStatus
    FROM deals WHERE id = ?`);
  const selectInquiries = db.prepare(`
    SELECT *, coalesce(
      (SELECT message FROM statusChanges WHERE inquiryId = id ORDER BY rowid DESC LIMIT 1),
      '') AS message
    FROM inquiries WHERE dealId = ? ORDER BY sequence`);
  const selectProposals = db.prepare(`
    SELECT *, draft ->> 'note' AS note, draft ->> 'terms' AS terms,
      draft ->> 'validUntil' AS validUntil, quote ->> 'totalCents' AS totalCents,
      '/api/documents/' || documentId || '/file' AS fileUrl
    FROM proposals WHERE dealId = ? ORDER BY version`);
  const selectBooking = db.prepare("SELECT * FROM bookings WHERE dealId = ?");
  const selectReservation = db.prepare(`
    SELECT start, "end", note, setup, heldUntil, heldInquiryId
    FROM windows WHERE dealId = ? AND ${NOT_LAPSED}`);

  return (id) => {
    const deal = fromRow(selectDeal.get(id));
    return (
      deal && {
        ...deal,
        inquiries: selectInquiries.all(id).map(fromRow),
        proposals: selectProposals.all(id).map(fromRow),
        booking: fromRow(selectBooking.get(id)) ?? null,
        reservation: selectReservation.get(id) ?? null,
      }
    );
  };
}

function dealWriter(db) {
  const updateDeal = db.prepare(`
    UPDATE deals SET email = @email, requestedEmail = @requestedEmail,
      correctedEmails = @correctedEmails, closedReason = @closedReason,
      beforeClosing = @beforeClosing, dietaryNeeds = @dietaryNeeds, notes = @notes,
      crewNote = @crewNote, unreadCount = @unreadCount, ticks = @ticks
    WHERE id = @id`);
  const insertInquiry = db.prepare(`
    INSERT INTO inquiries VALUES (NULL, @id, @submissionId, @dealId, @revisionOf, @source, @status,
      @contact, @plan, @estimate, @seenTotalCents, @createdAt, @sender, @isStale)`);
  const updateInquiry = db.prepare(
    "UPDATE inquiries SET status = @status, contact = @contact WHERE id = @id",
  );
  const insertStatusChange = db.prepare(
    "INSERT INTO statusChanges VALUES (@id, @status, @message, @now)",
  );
  const upsertProposal = db.prepare(`
    INSERT INTO proposals VALUES (@id, @dealId, @inquiryId, @documentId, @version, @draft,
      @createdAt, @quote, @acceptedAt, @endedAt)
    ON CONFLICT (dealId, version) DO UPDATE SET acceptedAt = @acceptedAt, endedAt = @endedAt`);
  const upsertBooking = db.prepare(`
    INSERT OR REPLACE INTO bookings VALUES (@dealId, @inquiryId, @proposalId, @date, @bookedAt, @quote)`);
  const deleteBooking = db.prepare("DELETE FROM bookings WHERE dealId = @dealId");
  const upsertWindow = db.prepare(`
    INSERT INTO windows (id, start, "end", note, closure, dealId, heldUntil, heldInquiryId, setup)
    VALUES (@id, @start, @end, @note, 0, @dealId, @heldUntil, @heldInquiryId, @setup)
    ON CONFLICT DO UPDATE
    SET start = @start, "end" = @end, note = @note, heldUntil = @heldUntil,
      heldInquiryId = @heldInquiryId, setup = @setup`);
  const deleteWindow = db.prepare("DELETE FROM windows WHERE dealId = @dealId");

  return (deal, before, now) => {
    const run = (statement, values) => statement.run(toRow({ ...values, dealId: deal.id, now }));
    const { inquiries, proposals, booking, reservation } = deal;

    run(updateDeal, deal);
    inquiries.forEach((inquiry, at) => {
      const was = before.inquiries[at];
      if (inquiry !== was) run(was ? updateInquiry : insertInquiry, inquiry);
      if (was && (was.status !== inquiry.status || was.message !== inquiry.message)) {
        run(insertStatusChange, inquiry);
      }
    });
    proposals.forEach((proposal, at) => {
      if (proposal !== before.proposals[at]) run(upsertProposal, proposal);
    });
    if (booking !== before.booking) {
      if (booking) run(upsertBooking, { ...booking, date: bookedInquiry(deal).plan.date });
      else run(deleteBooking);
    }
    // A lapsed hold reads as none, but its row still names the guest.
    if (!reservation) run(deleteWindow);
    if (reservation && reservation !== before.reservation) {
      run(upsertWindow, { ...reservation, id: randomUUID() });
    }
  };
}

/** A deal is read and written whole, in the shape that `decide` takes. */
export function dealsRepository(db) {
  const insert = db.prepare(`
    INSERT INTO deals (id, keyHash, email, firstMonth) VALUES (@id, @keyHash, '', @firstMonth)`);
  const selectInquiry = db.prepare("SELECT * FROM inquiries WHERE id = ?");
  const selectBySubmission = db.prepare("SELECT * FROM inquiries WHERE submissionId = ?");
  const selectLastAttempt = db.prepare(`
    SELECT *, CAST(substr(submissionId, length(@id) + 2) AS INTEGER) AS attempt FROM inquiries
    WHERE submissionId = @id OR submissionId BETWEEN @id || '.' AND @id || '/'
    ORDER BY attempt DESC LIMIT 1`);
  const selectChanges = db.prepare(
    "SELECT status, message, changedAt FROM statusChanges WHERE inquiryId = ? ORDER BY rowid",
  );
  const selectIds = db.prepare("SELECT id FROM deals ORDER BY rowid").pluck();
  const selectBookedIds = db
    .prepare("SELECT dealId FROM bookings WHERE date BETWEEN @from AND @to LIMIT @limit")
    .pluck();

  return {
    find: dealReader(db),
    /** Writes what differs from `before`. A part that is the same object hasn't changed. */
    save: dealWriter(db),
    addEmpty: (deal) => insert.run(deal),
    ids: () => selectIds.all(),
    bookedIds: (days, limit) => selectBookedIds.all({ ...days, limit }),
    statusChangesOf: (inquiryId) => selectChanges.all(inquiryId),
    findInquiry: (id) => fromRow(selectInquiry.get(id)),
    /** A call's further attempts are kept as "<submissionId>.<attempt>". */
    findLastAttempt: (submissionId) => fromRow(selectLastAttempt.get({ id: submissionId })),
    findSubmission: (submissionId) => fromRow(selectBySubmission.get(submissionId)),
  };
}
