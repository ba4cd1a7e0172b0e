import { selectedForSharing } from "@fornovia/domain/celebrations/celebrations.js";
import { choicesFrom, planDetails, snapshotPlan } from "@fornovia/domain/plans/plan.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { selectDossier } from "../../stores/selectors.js";
import { CONTACT, someDetails } from "./examples.js";
import { somePriceList } from "./samplePrices.js";

export const createPlan = (device) => device.plans.create(choicesFrom(someDetails()));

/** Edits a plan and sends it, as the Estimate screen does. */
export function send(device, planId, changes = {}) {
  device.plans.update(planId, changes);
  const plan = device.plans.find(planId);
  const saved = Object.values(device.saved.getState().preferences);
  const details = { ...planDetails(plan), sharedPreferences: selectedForSharing(saved, plan) };
  const priceList = somePriceList();
  return device.sending.submit(planId, {
    contact: plan.contact ?? CONTACT,
    plan: snapshotPlan(details, priceList),
    estimate: estimatePlan(details, { priceList }),
  });
}

export const dossierOf = (device, planId) => selectDossier(device.saved.getState(), planId);

export const overviewOf = (device, planId) => dossierOf(device, planId).overview;
