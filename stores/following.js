import { oneAtATime } from "../utils/oneAtATime.js";
import { unlessRefused } from "../utils/refusal.js";
import { selectDossier, selectFollowedPlans } from "./selectors.js";

const PLANS_AT_A_TIME = 25;

const idsIn = ({ inquiries, timeline }) =>
  [...inquiries, ...timeline].flatMap(({ id }) => id ?? []);

/** A deal only grows, unless the server went back to an older backup. */
function hasAllOf(view, earlier) {
  const ids = new Set(view ? idsIn(view) : []);
  return idsIn(earlier).every((id) => ids.has(id));
}

/** Keeps each sent plan's view of its deal fresh, with only its key to go by. */
export function createFollowing({ guestApi }, { saved, plans, conversations }) {
  const viewOf = (planId) => saved.getState().deals[planId];

  /** A command can arrive although it seemed to fail. */
  function dropArrived({ plan, commands }, { inquiries, timeline }) {
    for (const { id, body } of commands) {
      const inquiry = inquiries.find(({ submissionId }) => submissionId === id);
      if (inquiry) {
        const { title, sharedPreferences: preferences } = inquiry.plan;
        const what = { title, contact: body.contact, preferences };
        saved.put("sendings", id, { id, planId: plan.id, sentAt: inquiry.createdAt, what });
      }
      if (inquiry || timeline.some(({ requestId }) => requestId === id)) saved.drop("commands", id);
    }
  }

  /** A `setback` says that the server has lost the deal ("gone") or its latest part ("older"). */
  function takeIn({ id: planId, planKey }, fresh, knownWhenAsked) {
    const dossier = selectDossier(saved.getState(), planId);
    if (dossier?.plan.planKey !== planKey) return;
    const known = viewOf(planId);
    const hasLost = dossier.deal && !hasAllOf(fresh, dossier.deal);
    // A reply that was overtaken by a newer one has lost nothing.
    if ((hasLost && known !== knownWhenAsked) || !(fresh || hasLost)) return;
    if (!fresh && dossier.plan.isLinked) return void plans.forgetDeal(planId);

    const lastingSetback = hasLost ? "older" : dossier.deal?.setback;
    const view = fresh ? { ...fresh, setback: lastingSetback } : { ...known, setback: "gone" };
    if (JSON.stringify(view) !== JSON.stringify(known)) saved.put("deals", planId, view);
    if (hasLost && !dossier.isReadOnly) plans.keepAsEdits(dossier.plan);
    if (fresh) dropArrived(dossier, fresh);
    if (fresh?.canAct) conversations.begin(planId, fresh, known);
    // An edit that the deal has caught up with is no longer an edit.
    if (dossier.overview.hasUnsentEdits && viewOf(planId) !== known) {
      plans.keepAsEdits(plans.find(planId));
    }
  }

  /** Rejects when the server doesn't answer. */
  async function fetchViews(followed) {
    const known = followed.map(({ id }) => viewOf(id));
    try {
      const views = await guestApi.deals(followed.map(({ planKey }) => planKey));
      followed.forEach((plan, at) => takeIn(plan, views[at], known[at]));
    } catch (error) {
      if (error.code !== "too_large" || followed.length === 1) throw error;
      for (const plan of followed) await fetchViews([plan]);
    }
  }

  const wantedIds = new Set();
  const fetchWanted = oneAtATime(async () => {
    const wanted = selectFollowedPlans(saved.getState()).filter(({ id }) => wantedIds.has(id));
    wantedIds.clear();
    // Offline, each plan keeps the view it last had.
    while (wanted.length > 0) await unlessRefused(fetchViews(wanted.splice(0, PLANS_AT_A_TIME)));
  });

  /** Fetches one deal again, or every deal when none is named. */
  function refresh(dealId) {
    for (const { id } of selectFollowedPlans(saved.getState())) {
      if (!dealId || (viewOf(id)?.id ?? dealId) === dealId) wantedIds.add(id);
    }
    return fetchWanted();
  }

  function dismissSetback(planId) {
    const { setback, ...view } = viewOf(planId) ?? {};
    if (setback === "older") saved.put("deals", planId, view);
  }

  return { refresh, fetchViews, takeIn, dismissSetback };
}
