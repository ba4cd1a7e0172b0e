// Works out each deal's quotes, needs and timeline from what the first release stored.
// It imports no rules: they will change, and what this makes of old data must not.
import { randomUUID } from "node:crypto";
import { entriesOf } from "./009/entries.js";
import { quoteOfProposal, withSources } from "./009/quotes.js";

const parsed = (row, ...columns) => ({
  ...row,
  ...Object.fromEntries(columns.map((column) => [column, JSON.parse(row[column])])),
});

function dealReader(db) {
  const ofDeal = (sql) => {
    const statement = db.prepare(sql);
    return ({ id }) => statement.all(id);
  };
  const inquiriesOf = ofDeal("SELECT * FROM inquiries WHERE dealId = ? ORDER BY sequence");
  const proposalsOf = ofDeal("SELECT * FROM proposals WHERE dealId = ? ORDER BY version");
  const bookingsOf = ofDeal("SELECT * FROM bookings WHERE dealId = ?");
  const eventsOf = ofDeal("SELECT * FROM linkedEvents WHERE dealId = ?");
  const changesOf = ofDeal(`
    SELECT statusChanges.* FROM inquiries JOIN statusChanges ON inquiryId = id
    WHERE dealId = ? ORDER BY statusChanges.rowid`);
  const today = {
    packages: db.prepare("SELECT * FROM packages").all(),
    settings: JSON.parse(
      db.prepare("SELECT json_group_object(name, json(value)) FROM settings").pluck().get(),
    ),
  };

  return (row) => {
    const inquiries = inquiriesOf(row)
      .map((inquiry) => parsed(inquiry, "contact", "plan", "estimate"))
      .map((inquiry) => ({ ...inquiry, estimate: withSources(inquiry, today) }));
    const proposals = proposalsOf(row).map((proposal) => {
      const { estimate } = inquiries.find(({ id }) => id === proposal.inquiryId);
      const whole = parsed(proposal, "draft");
      return { ...whole, quote: quoteOfProposal(whole, estimate) };
    });
    const [[booking], [event], changes] = [bookingsOf(row), eventsOf(row), changesOf(row)];
    return { ...row, inquiries, proposals, booking, event, changes };
  };
}

/** Any version's need is kept: the first release couldn't tell a removal from an oversight. */
function needsOf({ inquiries }) {
  const texts = inquiries
    .flatMap(({ plan }) => plan.sharedPreferences)
    .filter(({ kind }) => kind === "dietary")
    .map(({ text }) => text);
  return [...new Set(texts)].map((text) => ({ text, isTakenOut: false }));
}

function addressesOf({ email, emailCorrected, inquiries }) {
  const [first, last] = [inquiries[0], inquiries.at(-1)].map(({ contact }) => contact.email);
  return {
    correctedEmails: JSON.stringify(emailCorrected && first !== email ? [first] : []),
    requestedEmail: [email, first].includes(last) ? null : last,
  };
}

function closedReasonOf({ booking, inquiries }, entries) {
  if (booking || inquiries.at(-1).status !== "declined") return null;
  return entries.findLast(({ ends }) => ends)?.ends === "cancelled" ? "cancelled" : "declined";
}

/** When a confirmation or a refusal followed the proposal, if one did. */
function endOf(proposal, { booking }, entries) {
  const later = entries.slice(entries.findIndex(({ proposalId }) => proposalId === proposal.id));
  // One that was made for the booked inquiry becomes the booking now.
  if (proposal.inquiryId === booking?.inquiryId) return later.at(-1).at;
  return later.find(({ ends }) => ends)?.at ?? null;
}

export function migrate(db) {
  db.exec("DROP TRIGGER snapshotsNeverChange");
  const updateDeal = db.prepare(`
    UPDATE deals SET closedReason = @closedReason, dietaryNeeds = @dietaryNeeds,
      correctedEmails = @correctedEmails, requestedEmail = @requestedEmail
    WHERE id = @id`);
  const updateInquiry = db.prepare("UPDATE inquiries SET plan = ?, estimate = ? WHERE id = ?");
  const updateProposal = db.prepare("UPDATE proposals SET quote = ?, endedAt = ? WHERE id = ?");
  const updateBooking = db.prepare(
    "UPDATE bookings SET proposalId = ?, quote = ?, bookedAt = ? WHERE dealId = ?",
  );
  const insertEntry = db.prepare(`
    INSERT INTO timeline (id, dealId, at, actor, kind, text, isPrivate, inquiryId, proposalId)
    VALUES (@id, @dealId, @at, @actor, @kind, @text, @isPrivate, @inquiryId, @proposalId)`);
  const read = dealReader(db);

  for (const row of db.prepare("SELECT id, email, emailCorrected FROM deals").all()) {
    const deal = read(row);
    const { id, inquiries, proposals, booking } = deal;
    const entries = entriesOf(deal);
    for (const entry of entries) insertEntry.run({ ...entry, id: randomUUID(), dealId: id });
    updateDeal.run({
      id,
      closedReason: closedReasonOf(deal, entries),
      dietaryNeeds: JSON.stringify(needsOf(deal)),
      ...addressesOf(deal),
    });
    for (const inquiry of inquiries) {
      const plan = { ...inquiry.plan, addOns: [], chosenAddOns: [], staffIncluded: false };
      updateInquiry.run(JSON.stringify(plan), JSON.stringify(inquiry.estimate), inquiry.id);
    }
    for (const proposal of proposals) {
      updateProposal.run(
        JSON.stringify(proposal.quote),
        endOf(proposal, deal, entries),
        proposal.id,
      );
    }
    if (booking) {
      const proposal = proposals.findLast(({ inquiryId }) => inquiryId === booking.inquiryId);
      const { estimate } = inquiries.find((inquiry) => inquiry.id === booking.inquiryId);
      const { at } = entries.findLast(({ ends }) => ends === "booked");
      updateBooking.run(proposal?.id ?? null, JSON.stringify(proposal?.quote ?? estimate), at, id);
    }
  }

  // A contact may be blanked when that person asks to be erased.
  db.exec(`
    ALTER TABLE deals DROP emailCorrected;
    ALTER TABLE proposals DROP totalCents;
    CREATE TRIGGER snapshotsNeverChange BEFORE UPDATE OF plan, estimate ON inquiries
    BEGIN
      SELECT raise(ABORT, 'An inquiry''s snapshot never changes');
    END`);
}
