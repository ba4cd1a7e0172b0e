import { changedPlan, choicesFrom, duplicatePlan, newPlan } from "@fornovia/domain/plans/plan.js";
import { selectSubmissions } from "./selectors.js";

export function createPlansStore({ device }, saved) {
  const find = (id) => saved.getState().plans[id];
  const identity = () => ({
    id: device.newId(),
    planKey: device.newSecret(),
    now: new Date().toISOString(),
  });

  function add(plan) {
    saved.put("plans", plan.id, plan);
    return plan.id;
  }

  const update = (id, changes) =>
    find(id) &&
    saved.put("plans", id, {
      ...changedPlan(find(id), changes),
      updatedAt: new Date().toISOString(),
    });

  return {
    find,
    update,
    create: (choices) => add(newPlan(identity(), choices)),
    duplicate: (id) => add(duplicatePlan(find(id), identity())),

    /** Makes the plan read like its latest submission again. */
    discardEdits(id) {
      const { snapshot, sharedPrefIds } = selectSubmissions(saved.getState(), id).at(-1);
      return update(id, { ...choicesFrom(snapshot.plan), sharedPrefIds });
    },

    // Submissions go first, so that an interruption can't leave one to send for a deleted plan.
    remove: (id) =>
      Promise.all([
        ...selectSubmissions(saved.getState(), id).map((submission) =>
          saved.drop("submissions", submission.id),
        ),
        saved.drop("plans", id),
      ]),
  };
}
