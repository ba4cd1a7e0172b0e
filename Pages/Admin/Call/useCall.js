import { footingOf } from "@fornovia/domain/deals/calls.js";
import { latestInquiry } from "@fornovia/domain/deals/deal.js";
import { changedPlan } from "@fornovia/domain/plans/plan.js";
import { useReducer, useState } from "react";
import { useAction } from "../../../hooks/useAction.js";
import { usePlanReview } from "../../../hooks/usePlanReview.js";
import { useTypedCounts } from "../../../hooks/useTypedCounts.js";
import { conceded } from "../../../utils/conceded.js";
import { asPlan, readCall, sendsMail } from "./callDraft.js";
import { useCallSender } from "./useCallSender.js";

/**
 * The state of the phone page. It lives only there, apart from the caterer's own saved plans.
 * `deal` is the one that is being changed, as it stands now.
 */
export function useCall(startingDraft, { deal, onSaved }) {
  const [untouched] = useState(startingDraft);
  const [draft, onChange] = useReducer(changedPlan, untouched);
  const [tries, countTry] = useReducer((count) => count + 1, 0);
  const [failure, setFailure] = useState(null);
  const counts = useTypedCounts();
  const sender = useCallSender();

  const plan = asPlan(draft);
  const { contact, concessions, problems: typingProblems } = readCall(draft);
  const review = conceded(usePlanReview(plan, deal), concessions);
  const problems = { ...typingProblems, ...review.problems, ...counts.problems };
  const [firstProblem] = Object.values(problems);

  async function save({ force }) {
    countTry();
    setFailure(null);
    if (firstProblem) return;
    const saved = await sender.send({
      ...concessions,
      seen: draft.seen,
      contact,
      plan: review.snapshot,
      estimate: review.estimate,
      book: draft.book,
      force,
      isSilent: !sendsMail(draft),
    });
    onSaved(saved);
  }

  // A refusal is about the page as it was sent, so an edit puts it away.
  const refusal = failure?.draft === draft ? failure.refusal : null;
  return {
    // These four are what a Builder step takes.
    plan,
    review,
    counts,
    onChange,
    // What is merely still missing isn't marked before the first Save.
    errors: tries > 0 ? problems : {},
    problem: refusal?.message ?? (tries > 0 && firstProblem),
    tries,
    isClash: refusal?.code === "clash",
    isEdited: draft !== untouched,
    hasMovedOn:
      deal && footingOf(deal) !== draft.seen.footing && !sender.hasSent(latestInquiry(deal)),
    save: useAction(save, (refused) => setFailure({ draft, refusal: refused })).run,
  };
}
