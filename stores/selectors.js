import { inSendingOrder, isSent, planStanding } from "@fornovia/domain/deals/planStatus.js";
import { guestCount, planDetails, sameDetails } from "@fornovia/domain/plans/plan.js";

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

const submissionsByPlan = derived((submissions) => {
  const byPlan = {};
  for (const submission of inSendingOrder(Object.values(submissions))) {
    (byPlan[submission.planId] ??= []).push(submission);
  }
  return byPlan;
});

export const selectSubmissions = (state, planId) =>
  submissionsByPlan(state.submissions)[planId] ?? NONE;

const idList = ({ sharedPrefIds }) => [...sharedPrefIds].sort().join();

export function hasUnsentEdits(plan, submissions) {
  const latest = submissions.at(-1);
  return (
    Boolean(latest) && !(sameDetails(plan, latest.snapshot.plan) && idList(plan) === idList(latest))
  );
}

function overviewOf(plan, submissions) {
  const { status, label, current, bookingStands } = planStanding(submissions);
  const shown = current?.snapshot.plan ?? planDetails(plan);
  const { title, eventType, date } = shown;
  return {
    id: plan.id,
    title,
    eventType,
    date,
    guests: guestCount(shown),
    status,
    label,
    bookingStands,
    hasUnsentEdits: hasUnsentEdits(plan, submissions),
  };
}

// Each plan's overview stays the same object while another plan is being edited.
const overviewByPlan = new WeakMap();

function keptOverviewOf(plan, submissions) {
  if (!overviewByPlan.has(plan)) overviewByPlan.set(plan, derived(overviewOf));
  return overviewByPlan.get(plan)(plan, submissions);
}

const overviews = derived((plans, submissions) =>
  Object.values(plans)
    .sort((one, other) => (one.updatedAt < other.updatedAt ? 1 : -1))
    .map((plan) => keptOverviewOf(plan, selectSubmissions({ submissions }, plan.id))),
);

/** One line of facts for each plan, the most recent first. */
export const selectPlanOverviews = (state) => overviews(state.plans, state.submissions);

const followedKeys = derived((submissions) => {
  const known = Object.values(submissions).filter(
    (submission) => isSent(submission) || submission.mayHaveArrived,
  );
  return [...new Set(known.map(({ planKey }) => planKey))].sort();
});

/** The keys of the plans that the server has, or may have. */
export const selectFollowedKeys = (state) => followedKeys(state.submissions);
