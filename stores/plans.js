import { changedPlan, duplicatePlan, newPlan } from "@fornovia/domain/plans/plan.js";
import { blankChoices, rebased } from "@fornovia/domain/plans/unsentEdits.js";
import { selectDossier, sentChoices } from "./selectors.js";

const LINK_ENDED = { code: "link_ended", message: "The link had ended.", isTemporary: false };

export function createPlansStore({ device }, saved) {
  const dossierOf = (id) => selectDossier(saved.getState(), id);
  const find = (id) => dossierOf(id)?.plan;
  const put = (plan) => saved.put("plans", plan.id, plan);
  const identity = () => ({
    id: device.newId(),
    planKey: device.newSecret(),
    now: new Date().toISOString(),
  });

  function add(plan) {
    put(plan);
    return plan.id;
  }

  /** Keeps a plan as it reads now. Whatever the caterer doesn't have of it becomes unsent edits. */
  const keepAsEdits = (plan, { deal, commands } = dossierOf(plan.id)) =>
    put({ ...plan, base: sentChoices({ deal, commands }) });

  /** A version can arrive although it seemed to fail, so its plan is still followed. */
  function takeBack({ id, planId, mayHaveArrived }) {
    const { plan, deal, commands } = dossierOf(planId);
    const draft = mayHaveArrived ? { ...plan, mayHaveArrived } : plan;
    keepAsEdits(draft, { deal, commands: commands.filter((other) => other.id !== id) });
    return saved.drop("commands", id);
  }

  function takeBackFailed(planId) {
    const { send } = dossierOf(planId);
    if (send?.state === "failed") takeBack(send);
  }

  /** Editing a version that failed abandons it, so that it can't go by itself later. */
  function update(id, changes) {
    if (!find(id)) return undefined;
    const isOnlyAStep = String(Object.keys(changes)) === "step";
    if (!isOnlyAStep) takeBackFailed(id);
    return put({ ...changedPlan(find(id), changes), updatedAt: new Date().toISOString() });
  }

  /** Leaves nothing of the deal in a plan whose link has ended, only the guest's own unsent edits. */
  function forgetDeal(planId) {
    for (const command of dossierOf(planId).commands) {
      if (command.type === "send") takeBack(command);
      else saved.put("commands", command.id, { ...command, state: "failed", failure: LINK_ENDED });
    }
    put(rebased(find(planId), blankChoices()));
    return saved.drop("deals", planId);
  }

  /** Moves a visit from the tab's storage to the device's. */
  function keep(planId) {
    put({ ...find(planId), isVisit: false });
    return saved.refile(planId);
  }

  // Commands go first, so that an interruption can't leave one to send for a deleted plan.
  function remove(planId) {
    for (const { id } of dossierOf(planId)?.commands ?? []) saved.drop("commands", id);
    for (const { id, sentAt, ...sending } of Object.values(saved.getState().sendings)) {
      if (sending.planId !== planId) continue;
      if (find(planId)?.isVisit) saved.drop("sendings", id);
      else saved.put("sendings", id, { id, sentAt });
    }
    saved.drop("conversations", planId);
    saved.drop("deals", planId);
    return saved.drop("plans", planId);
  }

  return {
    find,
    update,
    remove,
    keep,
    forgetDeal,
    keepAsEdits,
    takeBack,
    takeBackFailed,
    create: (choices) => add(newPlan(identity(), choices)),
    duplicate: (id) => add(duplicatePlan(find(id), identity())),
    discardEdits: (id) => put({ ...find(id), ...find(id).base }),
  };
}
