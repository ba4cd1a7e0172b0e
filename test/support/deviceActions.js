import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import { choicesFrom, planDetails } from "@fornovia/domain/plans/plan.js";
import { snapshotPlan } from "@fornovia/domain/plans/summaries.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { MENU, PACKAGES } from "../../dev/sample/menu.js";
import { selectPlanOverviews } from "../../stores/selectors.js";
import { CONTACT, someDetails } from "./examples.js";

export const createPlan = (device) => device.plans.create(choicesFrom(someDetails()));

/** Edits a plan and sends it, as the Estimate screen does. */
export function send(device, planId, changes = {}) {
  device.plans.update(planId, changes);
  const plan = device.plans.find(planId);
  const details = { ...planDetails(plan), sharedPreferences: [] };
  const estimate = estimatePlan(details, { menuPackage: PACKAGES[1], settings: DEFAULT_SETTINGS });
  return device.sending.submit(
    plan,
    { contact: CONTACT, plan: snapshotPlan(details, { menu: MENU, packages: PACKAGES }) },
    estimate,
  );
}

export const overviewOf = (device, planId) =>
  selectPlanOverviews(device.saved.getState()).find(({ id }) => id === planId);
