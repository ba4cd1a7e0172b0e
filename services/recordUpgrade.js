// Format 1 kept a submission for each version of a plan, sent or not. Format 2 keeps a view of the
// deal, and an outbox of commands.
import { versionName } from "@fornovia/domain/deals/changes.js";
import { sharedTexts } from "@fornovia/domain/plans/facts.js";
import { choicesOfVersion } from "@fornovia/domain/plans/unsentEdits.js";

const STAGES = { proposal_sent: "proposed", confirmed: "booked", declined: "closed" };
const PLAIN_PRICES = {
  maxGuests: null,
  baseCents: 0,
  includedGuests: 0,
  includedHours: null,
  extraHourCents: 0,
  extraHourCentsPerGuest: 0,
  staffIncluded: false,
};

const isSent = ({ outboxState }) => outboxState === "sent";
const arrival = (submission) => (isSent(submission) ? Date.parse(submission.sentAt) : Infinity);
const inSendingOrder = (one, other) =>
  arrival(one) - arrival(other) || one.position - other.position;

const planOf = ({ snapshot }) => ({ ...snapshot.plan, addOns: [], chosenAddOns: [] });

// The server's own entries take the place of these at the next connection, so they have no ids.
function entriesOf({ kind, source, sentAt, message }) {
  const text = versionName({ revisionOf: kind === "revision", source });
  return [
    { at: sentAt, actor: source, kind: "inquiry", text },
    ...(message ? [{ at: sentAt, actor: "caterer", kind: "message", text: message }] : []),
  ];
}

function viewOf(sent) {
  const booked = sent.find((submission) => submission.booked);
  const { status, estimate, proposalTotalCents = null } = booked ?? sent.at(-1);
  const { contact } = sent.at(-1).snapshot;
  const basis = proposalTotalCents === null ? "estimate" : "proposal";
  return {
    // It has a proposal's total, but not its lines or the prices behind them.
    isFromFormat1: true,
    stage: STAGES[status] ?? status,
    closedReason: status === "declined" ? status : null,
    wasRefused: true,
    canAct: true,
    email: contact.email,
    contact,
    price: {
      basis: booked ? "booking" : basis,
      totalCents: proposalTotalCents ?? estimate.totalCents,
      partial: estimate.partial,
    },
    proposal: null,
    proposals: [],
    booking: booked ? { inquiryId: booked.remoteInquiryId, quote: booked.estimate } : null,
    dietaryNeeds: [
      ...new Set(sent.flatMap(({ snapshot }) => sharedTexts(snapshot.plan, "dietary"))),
    ],
    needsTakenOut: [],
    timeline: sent.flatMap(entriesOf),
    inquiries: sent.map((submission, at) => ({
      id: submission.remoteInquiryId,
      submissionId: submission.id,
      revisionOf: sent[at - 1]?.remoteInquiryId ?? null,
      status: submission.status,
      plan: planOf(submission),
      estimate: submission.estimate,
      seenTotalCents: submission.seenTotalCents,
    })),
  };
}

// It keeps its id, so one that did reach the server isn't filed twice.
function commandOf(submission, sent) {
  const { id, planId, planKey, position, createdAt, failure, mayHaveArrived, estimate } =
    submission;
  const seen = sent.findLast(({ sentAt }) => sentAt < createdAt) ?? sent[0];
  return {
    ...{ id, planId, planKey, position, createdAt, failure, mayHaveArrived },
    type: "send",
    state: submission.outboxState,
    body: {
      contact: submission.snapshot.contact,
      plan: planOf(submission),
      estimate,
      seen: {
        inquiryId: seen?.remoteInquiryId ?? null,
        dietaryNeeds: seen ? sharedTexts(seen.snapshot.plan, "dietary") : [],
      },
    },
  };
}

const sendingOf = ({ id, planId, sentAt, snapshot: { plan, contact } }) => ({
  id,
  planId,
  sentAt,
  what: { title: plan.title, contact, preferences: plan.sharedPreferences },
});

function draftOf(plan, latest, itemsById) {
  const draft = {
    ...plan,
    addOns: [],
    sharedPreferences: [],
    names: {},
    base: null,
    contact: null,
  };
  if (!latest) return draft;
  const base = choicesOfVersion({ plan: planOf(latest), contact: latest.snapshot.contact });
  const unticked = latest.sharedPrefIds
    .filter((id) => !plan.sharedPrefIds.includes(id))
    .map((id) => itemsById.get(id)?.text);
  return {
    ...draft,
    base,
    contact: base.contact,
    sharedPreferences: base.sharedPreferences.filter(({ text }) => !unticked.includes(text)),
    sharedPrefIds: plan.sharedPrefIds.filter((id) => !latest.sharedPrefIds.includes(id)),
  };
}

const record = (kind, value, id = value.id) => ({ kind, id, value });

/** A plan comes last, so that it is still in format 1 if writing the others is cut short. */
function upgradePlan({ value: plan }, { submissions, itemsById }) {
  const all = submissions.filter(({ planId }) => planId === plan.id).sort(inSendingOrder);
  const sent = all.filter(isSent);
  return [
    ...(sent.length > 0 ? [record("deals", viewOf(sent), plan.id)] : []),
    ...all.filter((one) => !isSent(one)).map((one) => record("commands", commandOf(one, sent))),
    ...sent
      .filter((one) => one.source === "guest")
      .map((one) => record("sendings", sendingOf(one))),
    record("plans", draftOf(plan, all.at(-1), itemsById)),
  ];
}

const upgradePackages = ({ value: { data, updatedAt } }) => [
  record("cache", { data: [], updatedAt }, "add-ons"),
  record("cache", { data: [], updatedAt }, "price-rules"),
  record(
    "cache",
    { data: data.map((one) => ({ ...one, ...PLAIN_PRICES })), updatedAt },
    "packages",
  ),
];

/** The format 2 records that take the place of a format 1 record. Submissions go with their plan. */
export function upgradeRecord(old, others) {
  if (old.kind === "plans") return upgradePlan(old, others);
  return old.kind === "cache" && old.id === "packages" ? upgradePackages(old) : [old];
}
