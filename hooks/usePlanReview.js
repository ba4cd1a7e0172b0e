import { planDetails } from "@fornovia/domain/plans/plan.js";
import { checkPlan, packageOf, venueWarnings } from "@fornovia/domain/plans/planChecks.js";
import { snapshotPlan } from "@fornovia/domain/plans/summaries.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { useCatalog, usePlace, usePriceList } from "./useCatalog.js";

const NO_CATALOG = { menu: [], packages: [] };

/** A plan as it stands: its snapshot, what is wrong with it, and its estimate once it has one. */
export function usePlanReview(plan, sharedPreferences) {
  const priceList = usePriceList();
  const partners = useCatalog("partners");
  const details = { ...planDetails(plan), sharedPreferences };
  const place = usePlace(details.address).data;

  const now = new Date().toISOString();
  const catalog = priceList.data ?? NO_CATALOG;
  const chosenPackage = packageOf(plan, catalog.packages);
  const partner = partners.data?.find(
    ({ kind, name }) => kind === "venue" && name === details.venueName,
  );
  const priceWith = (menuPackage) =>
    estimatePlan(details, { menuPackage, settings: catalog.settings, place, now });

  return {
    priceList,
    place,
    chosenPackage,
    priceWith,
    snapshot: snapshotPlan(details, catalog),
    problems: checkPlan(details, { ...catalog, today: easternDay(now) }),
    warnings: venueWarnings(plan, partner),
    estimate: chosenPackage ? priceWith(chosenPackage) : null,
  };
}
