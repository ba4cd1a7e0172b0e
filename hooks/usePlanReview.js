import { priceListFor } from "@fornovia/domain/deals/deal.js";
import { noticeWarnings } from "@fornovia/domain/plans/notice.js";
import { packageOf, planDetails, snapshotPlan } from "@fornovia/domain/plans/plan.js";
import { checkPlan, staffWarnings, venueWarnings } from "@fornovia/domain/plans/planChecks.js";
import { useMemo } from "react";
import { selectDossier } from "../stores/selectors.js";
import { useCatalog, usePlace, usePriceList } from "./useCatalog.js";
import { useSharedPreferences } from "./useCelebrations.js";
import { useLowestPrice } from "./useLowestPrice.js";
import { useSaved } from "./useSaved.js";
import { useToday } from "./useToday.js";

const NOTHING_OFFERED = { menu: [], packages: [], addOns: [] };

function usePriceListFor(deal, today) {
  const todays = usePriceList();
  const data = useMemo(
    () => (todays.data && deal ? priceListFor(deal, todays.data, today) : todays.data),
    [todays.data, deal, today],
  );
  return { ...todays, data };
}

/**
 * A plan as it stands: its snapshot, what is wrong with it, and its estimate once it has one.
 * While its date or setup is open, that is the lowest, and has `isFrom` if they could raise it.
 * `source` has the price list as its `data`.
 */
export function useReviewOn(source, plan) {
  const partners = useCatalog("partners");
  const details = planDetails(plan);
  const place = usePlace(details.address).data;

  const now = new Date().toISOString();
  const today = useToday();
  const priceList = source.data;
  const offered = priceList ?? NOTHING_OFFERED;
  const chosenPackage = packageOf(plan, offered.packages);
  const partner = partners.data?.find(
    ({ kind, name }) => kind === "venue" && name === details.venueName,
  );
  const lowestPrice = useLowestPrice(priceList);
  const priceWith = (changes) => lowestPrice({ ...details, ...changes }, { place, now });
  const snapshot = snapshotPlan(details, offered);

  return {
    priceList: source,
    place,
    chosenPackage,
    priceWith,
    snapshot,
    problems: checkPlan(details, { ...offered, now, nameOf: (id) => plan.names[id] }),
    warnings: {
      ...noticeWarnings(plan, offered, today),
      ...venueWarnings(plan, partner),
      ...staffWarnings(snapshot),
    },
    estimate: chosenPackage ? priceWith({}) : null,
  };
}

/** The same at today's prices. A revision of a `deal` is checked and priced on that deal's terms. */
export const usePlanReview = (plan, deal) => useReviewOn(usePriceListFor(deal, useToday()), plan);

/** The same for one of this device's plans. */
export function useOwnPlanReview(plan) {
  const deal = useSaved((state) => selectDossier(state, plan.id)?.deal);
  const sharedPreferences = useSharedPreferences(plan);
  return usePlanReview({ ...plan, sharedPreferences }, deal?.isFromFormat1 ? null : deal);
}
