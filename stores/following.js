import { MAX_FOLLOWED_PLANS } from "@fornovia/domain/limits.js";
import { arrival } from "../services/outbox.js";
import { oneAtATime } from "../utils/oneAtATime.js";
import { unlessRefused } from "../utils/refusal.js";
import { hasUnsentEdits, selectFollowedKeys, selectSubmissions } from "./selectors.js";

/** Keeps each sent plan in step with the server's inquiries, with only its key to go by. */
export function createFollowing({ guestApi }, saved, plans) {
  const submissionsOf = (planId) => selectSubmissions(saved.getState(), planId);

  function takeIn(inquiry, latest) {
    const { submissionId: id, source, booked, message, proposalTotalCents } = inquiry;
    const known = saved.getState().submissions[id];
    // One the device doesn't know was taken by phone, or arrived although it seemed to fail.
    const base = known ?? {
      ...latest,
      id,
      createdAt: inquiry.createdAt,
      snapshot: { ...latest.snapshot, plan: inquiry.plan },
    };
    const submission = {
      ...base,
      ...arrival(inquiry),
      source,
      booked,
      message,
      proposalTotalCents,
    };
    if (JSON.stringify(submission) !== JSON.stringify(known)) {
      saved.put("submissions", id, submission);
    }
  }

  function takeInHistory(planKey, history) {
    const plan = Object.values(saved.getState().plans).find(
      (candidate) => candidate.planKey === planKey,
    );
    const before = submissionsOf(plan?.id);
    if (before.length === 0) return;
    for (const inquiry of history) takeIn(inquiry, before.at(-1));
    // The plan takes on a change made by phone, unless that would lose the guest's own edits.
    if (!hasUnsentEdits(plan, before) && hasUnsentEdits(plan, submissionsOf(plan.id))) {
      plans.discardEdits(plan.id);
    }
  }

  async function refresh() {
    const planKeys = selectFollowedKeys(saved.getState());
    for (let start = 0; start < planKeys.length; start += MAX_FOLLOWED_PLANS) {
      const batch = planKeys.slice(start, start + MAX_FOLLOWED_PLANS);
      // Offline, each plan keeps the status it last heard.
      const histories = await unlessRefused(guestApi.histories(batch));
      histories?.forEach((history, at) => takeInHistory(batch[at], history));
    }
  }

  return { refresh: oneAtATime(refresh) };
}
