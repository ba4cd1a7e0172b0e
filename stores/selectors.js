import { newsOf } from "@fornovia/domain/deals/conversation.js";
import { currentInquiry, shownInquiry } from "@fornovia/domain/deals/deal.js";
import { PLAN_STATUSES, planStatus } from "@fornovia/domain/deals/planStatus.js";
import { guestCount, planDetails } from "@fornovia/domain/plans/plan.js";
import {
  choicesOfDeal,
  choicesOfVersion,
  hasUnsentEdits,
  rebased,
} from "@fornovia/domain/plans/unsentEdits.js";

const NONE = [];

const OPTION_DEFAULTS = { appearance: "system", reminders: false, crashReports: true };

export const selectOption = (state, name) => state.options[name] ?? OPTION_DEFAULTS[name];

/** Keeps the last result while the inputs are the same objects, which React's stores rely on. */
function derived(compute) {
  let last;
  return (...inputs) => {
    if (!last?.inputs.every((input, at) => input === inputs[at])) {
      last = { inputs, result: compute(...inputs) };
    }
    return last.result;
  };
}

const inOrder = (one, other) => one.position - other.position || (one.id < other.id ? -1 : 1);

const commandsByPlan = derived((commands) => {
  const byPlan = {};
  for (const command of Object.values(commands).sort(inOrder)) {
    (byPlan[command.planId] ??= []).push(command);
  }
  return byPlan;
});

export const selectCommands = (state, planId) => commandsByPlan(state.commands)[planId] ?? NONE;

/** False for a command that was refused for good. */
export const mayStillGo = ({ state, failure }) => state === "pending" || failure.isTemporary;

/** The choices that the caterer has, or will have once the outbox is empty. */
export function sentChoices({ deal, commands }) {
  const send = commands.findLast(({ type }) => type === "send");
  return send ? choicesOfVersion(send.body) : deal && choicesOfDeal(deal);
}

/** A view that has no read marks yet has nothing unread. */
function unreadIn(view, readIds) {
  if (!view || !readIds || view.setback === "gone") return NONE;
  const read = new Set(readIds);
  return newsOf(view).filter(({ id }) => !read.has(id));
}

/** "failed" or "pending", if a message, a yes or a withdrawal is in the outbox. */
function replyStateOf(commands) {
  const states = commands.filter(({ type }) => type !== "send").map(({ state }) => state);
  return states.includes("failed") ? "failed" : states[0];
}

function overviewOf({ plan, deal, commands, send, status, unread }) {
  const isAsSent = deal && (deal.booking || !send);
  const shown = isAsSent ? shownInquiry(deal).plan : (send?.body.plan ?? planDetails(plan));
  const { title, eventType, date } = shown;
  return {
    id: plan.id,
    title: status === "ended" ? "A plan from a link" : title,
    eventType,
    date,
    guests: guestCount(shown),
    status,
    label: PLAN_STATUSES[status],
    hasWaitingChange: Boolean(deal?.booking && (send || currentInquiry(deal).plan !== shown)),
    hasUnsentEdits: hasUnsentEdits(plan),
    unreadCount: unread.length,
    replyState: replyStateOf(commands),
    isViewOnly: deal?.canAct === false,
    isVisit: Boolean(plan.isVisit),
  };
}

function dossierOf(draft, view, commands, readIds) {
  const hasEnded = Boolean(draft.isLinked) && !view;
  const isGone = view?.setback === "gone";
  const deal = view && !isGone ? view : null;
  const send = commands.findLast(({ type }) => type === "send");
  const choices = sentChoices({ deal, commands });
  const plan = choices ? rebased(draft, choices) : draft;
  const dossier = {
    plan,
    deal,
    isGone,
    hasEnded,
    isReadOnly: hasEnded || deal?.canAct === false,
    commands,
    send,
    decision: send ?? commands.findLast((one) => one.type !== "message" && mayStillGo(one)),
    unread: unreadIn(view, readIds),
    status: planStatus({ deal, isGone, hasEnded, send }),
  };
  return { ...dossier, overview: overviewOf(dossier) };
}

// Each plan's dossier stays the same object while another plan is being edited.
const dossierByDraft = new WeakMap();

/**
 * All that the device has about one plan: the `plan` to edit, its view of the `deal`, its outbox of
 * `commands` with the latest `send` among them, its `unread` entries, its `status`, and an `overview`
 * for lists. A `decision` is a version, a yes or a withdrawal that the caterer doesn't have yet.
 * A plan from a link `isReadOnly` when that link can only view, or `hasEnded`.
 */
export function selectDossier(state, planId) {
  const draft = Object.hasOwn(state.plans, planId) && state.plans[planId];
  if (!draft) return undefined;
  if (!dossierByDraft.has(draft)) dossierByDraft.set(draft, derived(dossierOf));
  return dossierByDraft.get(draft)(
    draft,
    state.deals[planId],
    selectCommands(state, planId),
    state.conversations[planId]?.readIds,
  );
}

const overviews = derived((plans, deals, commands, conversations) => {
  function activeAt({ id, updatedAt }) {
    const newsAt = deals[id]?.timeline.at(-1)?.at;
    return newsAt > updatedAt ? newsAt : updatedAt;
  }
  return Object.values(plans)
    .sort((one, other) => (activeAt(one) < activeAt(other) ? 1 : -1))
    .map(({ id }) => selectDossier({ plans, deals, commands, conversations }, id).overview)
    .sort((one, other) => Math.sign(other.unreadCount) - Math.sign(one.unreadCount));
});

/** One line of facts for each plan: those with something unread first, then the most recent. */
export const selectPlanOverviews = ({ plans, deals, commands, conversations }) =>
  overviews(plans, deals, commands, conversations);

const unreadCount = derived((deals, conversations) =>
  Object.entries(deals).reduce(
    (count, [id, view]) => count + unreadIn(view, conversations[id]?.readIds).length,
    0,
  ),
);

export const selectUnreadCount = ({ deals, conversations }) => unreadCount(deals, conversations);

/** The plans that the server has, or may have. */
export const selectFollowedPlans = (state) =>
  Object.values(state.plans).filter(
    (plan) =>
      plan.isLinked ||
      state.deals[plan.id] ||
      [plan, ...selectCommands(state, plan.id)].some((one) => one.mayHaveArrived),
  );
