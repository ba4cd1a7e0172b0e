// What a deal needs from the caterer. A task is `{kind, dueOn, lastOn}` and what its words need. It
// is on Today from the one day to the other, so it comes and goes with nobody touching it.
import { addDays } from "../time/calendarDay.js";
import { easternDay } from "../time/easternTime.js";
import { tidyLine } from "../validation.js";
import { checklistOf } from "./checklist.js";
import { currentInquiry, currentProposal, isBooked, shownInquiry, stepOf } from "./deal.js";

/** The most urgent first. `old` is what has been left so long that Today only counts it. */
export const TASK_KINDS = {
  accepted: "Accepted proposals",
  hold: "Holds about to lapse",
  unread: "Unread messages",
  change: "Changes to bookings",
  inquiry: "Inquiries to answer",
  reply: "Messages to answer",
  expiring: "Proposals about to expire",
  checklist: "Checklists with items due",
  expired: "Expired proposals",
  quiet: "Proposals gone quiet",
  old: "Old leads",
};

export const OLD_DAYS = 30;
const QUIET_DAYS = 4;
const ANSWER_DAYS = 2;
const WARNING_DAYS = 2;
const SOON_DAYS = 7;
const FOR_GOOD = "9999-12-31";

const earliest = (...days) => days.filter(Boolean).sort()[0];
const latest = (...days) => days.filter(Boolean).sort().at(-1);

// Closing and reopening are no moves, so an undo leaves a lead as old as it was.
const isMove = ({ kind, inquiryId, proposalId }) => kind === "message" || inquiryId || proposalId;

/** A proposal with no answer since the day `since`. A nudge is a move, so it starts the wait anew. */
function followUps(since, validUntil) {
  const quietOn = addDays(since, QUIET_DAYS);
  if (!validUntil) return [{ kind: "quiet", dueOn: quietOn }];
  const warnOn = addDays(validUntil, -WARNING_DAYS);
  return [
    { kind: "quiet", dueOn: quietOn, lastOn: addDays(warnOn, -1) },
    since < warnOn && { kind: "expiring", dueOn: warnOn, lastOn: validUntil, validUntil },
    { kind: "expired", dueOn: since > validUntil ? quietOn : addDays(validUntil, 1), validUntil },
  ].filter(Boolean);
}

function nextSteps(deal, { actor, kind }, since) {
  const step = stepOf(deal);
  const writer = kind === "message" && actor;
  if (step === "accepted") return [{ kind: "accepted", dueOn: since }];
  if (step === "proposed" || step === "booked") {
    if (writer === "guest") return [{ kind: "reply", dueOn: since }];
    return followUps(since, currentProposal(deal)?.validUntil);
  }
  // Whether the caterer asked something or promised something, it is theirs again before long.
  const hasWritten = writer === "caterer";
  const dueOn = hasWritten ? addDays(since, ANSWER_DAYS) : since;
  return [{ kind: deal.booking ? "change" : "inquiry", dueOn, hasWritten }];
}

/** What takes a lead, or a booking's change, to its answer. */
function sellingTasks(deal, timeline) {
  const step = stepOf(deal);
  const proposal = currentProposal(deal);
  if (step === "closed" || (step === "booked" && !proposal)) return [];
  const move = timeline.findLast(isMove);
  const since = easternDay(move.at);
  const inquiry = currentInquiry(deal);
  const validUntil = proposal?.validUntil;
  const heldUntil = deal.reservation?.heldUntil && easternDay(deal.reservation.heldUntil);
  // A booking stands when a later proposal for it goes unanswered.
  const isSettled = isBooked(deal, inquiry);
  const lastOn = earliest(
    latest(inquiry.plan.date, shownInquiry(deal).plan.date),
    step !== "accepted" && isSettled && validUntil,
    step !== "accepted" && !deal.booking && addDays(latest(since, validUntil, heldUntil), OLD_DAYS),
  );
  return [
    ...nextSteps(deal, move, since).map((task) => ({
      ...task,
      since,
      lastOn: earliest(task.lastOn, lastOn),
    })),
    !isSettled && { kind: "old", dueOn: addDays(lastOn, 1), lastOn: FOR_GOOD },
  ];
}

function holdTask({ reservation }) {
  const lastOn = reservation?.heldUntil && easternDay(reservation.heldUntil);
  return lastOn && { kind: "hold", dueOn: addDays(lastOn, -WARNING_DAYS), lastOn };
}

function unreadTask({ unreadCount }, timeline) {
  if (unreadCount === 0) return null;
  const { at, text } = timeline
    .filter(({ actor, kind }) => actor === "guest" && kind === "message")
    .at(-unreadCount);
  const excerpt = tidyLine(text).replace(/^(.{140}).+/u, "$1…");
  return { kind: "unread", dueOn: easternDay(at), lastOn: FOR_GOOD, excerpt };
}

function checklistTask(deal, checklistItems) {
  const items = checklistOf(deal, checklistItems)
    .filter(({ dueOn, doneOn }) => dueOn && !doneOn)
    .map(({ id, name, dueOn }) => ({ id, name, dueOn }))
    .sort((one, other) => one.dueOn.localeCompare(other.dueOn));
  const lastOn = shownInquiry(deal).plan.date;
  return items.length > 0 && { kind: "checklist", dueOn: items[0].dueOn, lastOn, items };
}

/** All that a deal will need unless something happens to it, with at most one task of a kind. */
export function tasksOf(deal, timeline, checklistItems) {
  if (deal.closedReason === "junk") return [];
  return [
    ...sellingTasks(deal, timeline),
    holdTask(deal),
    unreadTask(deal, timeline),
    checklistTask(deal, checklistItems),
  ].filter((task) => task && task.dueOn <= task.lastOn);
}

const rankOf = ({ kind }) => Object.keys(TASK_KINDS).indexOf(kind);

/** Those of one day, the most urgent first. */
export const tasksOn = (tasks, today) =>
  tasks
    .filter(({ dueOn, lastOn }) => dueOn <= today && today <= lastOn)
    .sort((one, other) => rankOf(one) - rankOf(other));

/** Mail that still waits stays on Today. A refusal grows old like a lead, and stays on its deal. */
export const isMailOnToday = ({ state, createdAt }, today) =>
  state === "queued" || today <= addDays(easternDay(createdAt), OLD_DAYS);

/** An event up to this day comes before all others, whatever it needs. */
export const soonUntil = (today) => addDays(today, SOON_DAYS);

/** Orders `{date, tasks}` lines by their first task. Within a kind, the longest wait leads. */
export function byUrgency(today) {
  const isSoon = ({ date }) => today <= date && date <= soonUntil(today);
  return (one, other) =>
    isSoon(other) - isSoon(one) ||
    rankOf(one.tasks[0]) - rankOf(other.tasks[0]) ||
    one.tasks[0].dueOn.localeCompare(other.tasks[0].dueOn);
}
