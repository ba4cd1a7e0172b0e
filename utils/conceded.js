import { checkPlan } from "@fornovia/domain/plans/planChecks.js";
import { withConcessions } from "@fornovia/domain/prices/concessions.js";
import { topUpOf } from "@fornovia/domain/prices/lines.js";

/** A plan's review after the caterer's `concessions`. It also says which minimums there are to waive. */
export function conceded(review, concessions) {
  const { snapshot, estimate, priceList } = review;
  if (!priceList.data) return review;
  const { adults, ...otherProblems } = review.problems;
  const waiving = { ...priceList.data, now: Date.now(), waivesMinimum: true };
  const isBelowFewestGuests = Boolean(adults) && !checkPlan(snapshot, waiving).adults;
  return {
    ...review,
    isBelowFewestGuests,
    isBelowLeastSpend: Boolean(estimate && topUpOf(estimate)),
    problems: isBelowFewestGuests && concessions.waivesMinimum ? otherProblems : review.problems,
    estimate: estimate && withConcessions(estimate, snapshot, concessions),
  };
}
