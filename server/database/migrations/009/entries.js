const STAGE_TEXTS = {
  new: "Marked as new",
  reviewing: "Under review",
  proposal_sent: "Marked as proposal sent",
};

const dollars = (cents) =>
  (cents / 100).toLocaleString("en-US", { style: "currency", currency: "USD" });

const entry = (at, kind, text, more) => ({
  at,
  actor: "caterer",
  kind,
  text,
  isPrivate: 0,
  inquiryId: null,
  proposalId: null,
  ...more,
});

const said = (at, text) => (text ? [entry(at, "message", text)] : []);

const areTogether = (one, other) => Math.abs(Date.parse(one) - Date.parse(other)) < 2000;

function versionEntry({ id, revisionOf, source, plan, estimate, createdAt }) {
  const name = revisionOf ? "Revision" : "Original inquiry";
  const details = `${plan.adults + plan.children} guests, ${dollars(estimate.totalCents)}`;
  const text = `${name}${source === "caterer" ? ", by phone" : ""}\n${details}`;
  return entry(createdAt, "inquiry", text, { actor: source, inquiryId: id });
}

const proposalEntries = ({ id, version, draft, totalCents, createdAt }) => [
  entry(createdAt, "proposal", `Proposal ${version}\n${dollars(totalCents)}`, { proposalId: id }),
  ...said(createdAt, draft.note),
];

/** `ends` marks the entries that settled something: booked, changed, declined or cancelled. */
function stageEntries({ changes, proposals }) {
  const statuses = new Map();
  let bookedId = null;
  let cancelledAt = null;

  function stageOf({ inquiryId, status, changedAt }) {
    const wasBookedId = bookedId;
    if (status === "confirmed") {
      bookedId = inquiryId;
      return wasBookedId ? ["Change confirmed", "changed"] : ["Booking confirmed", "booked"];
    }
    if (status !== "declined") return [STAGE_TEXTS[status]];
    if (inquiryId !== bookedId) {
      return [bookedId ? "Change declined" : "Inquiry declined", "declined"];
    }
    [bookedId, cancelledAt] = [null, changedAt];
    return ["Booking cancelled", "cancelled"];
  }

  return changes.flatMap((change) => {
    const { inquiryId, status, message, changedAt } = change;
    const before = statuses.get(inquiryId) ?? "new";
    statuses.set(inquiryId, status);
    // A proposal, and a cancellation for each version that it declined, left a row of their own.
    const isEcho =
      status === "proposal_sent"
        ? proposals.some(
            (one) => one.draft.note === message && areTogether(one.createdAt, changedAt),
          )
        : status === "declined" &&
          inquiryId !== bookedId &&
          changes.some(
            (other) =>
              other !== change &&
              other.status === status &&
              other.message === message &&
              areTogether(other.changedAt, changedAt) &&
              (other.inquiryId === bookedId || other.changedAt === cancelledAt),
          );
    if (isEcho) return [];
    if (status === before && status !== "confirmed") return said(changedAt, message);
    const [text, ends] = stageOf(change);
    return [entry(changedAt, "stage", text, { ends, inquiryId }), ...said(changedAt, message)];
  });
}

/** A booking's event is now read from the booking, so words that were typed over it move here. */
function editedEventEntries({ booking, event, inquiries, changes }) {
  const plan = inquiries.find(({ id }) => id === booking?.inquiryId)?.plan;
  if (!plan) return [];
  const { street, city, state, zip } = plan.address ?? {};
  const venue = [plan.venueName, street && `${street}, ${city}, ${state} ${zip}`].filter(Boolean);
  if (event.title === plan.title && event.venue === (venue.join(", ") || "Venue not chosen yet")) {
    return [];
  }
  const text = `The event was listed as\n${event.title}\n${event.venue}`;
  return [entry(changes.at(-1).changedAt, "note", text, { isPrivate: 1 })];
}

/** A deal's timeline, oldest first. */
export const entriesOf = (deal) =>
  [
    ...deal.inquiries.map(versionEntry),
    ...deal.proposals.flatMap(proposalEntries),
    ...stageEntries(deal),
    ...editedEventEntries(deal),
  ].sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
