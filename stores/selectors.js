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

/** The choices that the caterer has, or will have once the outbox is empty. */
export function sentChoices({ deal, commands }) {
  const send = commands.findLast(({ type }) => type === "send");
  return send ? choicesOfVersion(send.body) : deal && choicesOfDeal(deal);
}

function overviewOf({ plan, deal, send, status }) {
  const isAsSent = deal && (deal.booking || !send);
  const shown = isAsSent ? shownInquiry(deal).plan : (send?.body.plan ?? planDetails(plan));
  const { title, eventType, date } = shown;
  return {
    id: plan.id,
    title,
    eventType,
    date,
    guests: guestCount(shown),
    status,
    label: PLAN_STATUSES[status],
    hasWaitingChange: Boolean(deal?.booking && (send || currentInquiry(deal).plan !== shown)),
    hasUnsentEdits: hasUnsentEdits(plan),
  };
}

function dossierOf(draft, view, commands) {
  const isGone = view?.setback === "gone";
  const deal = view && !isGone ? view : null;
  const send = commands.findLast(({ type }) => type === "send");
  const choices = sentChoices({ deal, commands });
  const plan = choices ? rebased(draft, choices) : draft;
  const dossier = {
    plan,
    deal,
    isGone,
    commands,
    send,
    status: planStatus({ deal, isGone, send }),
  };
  return { ...dossier, overview: overviewOf(dossier) };
}

// Each plan's dossier stays the same object while another plan is being edited.
const dossierByDraft = new WeakMap();

/**
 * All that the device has about one plan: the `plan` to edit, its view of the `deal`, its outbox of
 * `commands` with the latest `send` among them, its `status`, and an `overview` for lists.
 */
export function selectDossier(state, planId) {
  const draft = Object.hasOwn(state.plans, planId) && state.plans[planId];
  if (!draft) return undefined;
  if (!dossierByDraft.has(draft)) dossierByDraft.set(draft, derived(dossierOf));
  return dossierByDraft.get(draft)(draft, state.deals[planId], selectCommands(state, planId));
}

const overviews = derived((plans, deals, commands) =>
  Object.values(plans)
    .sort((one, other) => (one.updatedAt < other.updatedAt ? 1 : -1))
    .map(({ id }) => selectDossier({ plans, deals, commands }, id).overview),
);

/** One line of facts for each plan, the most recent first. */
export const selectPlanOverviews = ({ plans, deals, commands }) =>
  overviews(plans, deals, commands);

/** The plans that the server has, or may have. */
export const selectFollowedPlans = (state) =>
  Object.values(state.plans).filter(
    ({ id }) => state.deals[id] || selectCommands(state, id).some((one) => one.mayHaveArrived),
  );
