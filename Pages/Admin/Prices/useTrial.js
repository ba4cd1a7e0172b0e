import { changedPlan, newPlan, packageOf } from "@fornovia/domain/plans/plan.js";
import { suitableFirst } from "@fornovia/domain/plans/planChecks.js";
import { addDays, weekdayOf } from "@fornovia/domain/time/calendarDay.js";
import { useEffect, useReducer } from "react";
import { usePriceList } from "../../../hooks/useCatalog.js";
import { useReviewOn } from "../../../hooks/usePlanReview.js";
import { useToday } from "../../../hooks/useToday.js";
import { remember, screenMemory } from "../../../utils/screenMemory.js";

// All the price screens share it, so one event can be tried against each change.
const MEMORY_KEY = "trial";

const saturdayInAMonth = (today) => addDays(today, 28 + 6 - weekdayOf(today));

function firstPlan(today, edit) {
  const plan =
    screenMemory[MEMORY_KEY]?.plan ??
    newPlan({}, { date: saturdayInAMonth(today), adults: 60, setup: "gas" });
  return changedPlan(plan, edit?.choose?.(plan, edit.id));
}

/** A package or add-on can be tried before guests see it. A rule that is off doesn't count. */
function withEdit(priceList, { list, choose, record } = {}) {
  if (!priceList || !record) return priceList;
  const records = new Map([...priceList[list], record].map((one) => [one.id, one]));
  return { ...priceList, [list]: [...records.values()].filter(({ active }) => active || choose) };
}

/** What was tried earlier may have been deleted since, or never saved. */
const withinOffer = (plan, { packages, addOns }) => ({
  ...plan,
  packageId: (packageOf(plan, packages) ?? suitableFirst(plan, packages)[0])?.id,
  addOns: plan.addOns.filter((chosen) => addOns.some(({ id }) => id === chosen.id)),
});

/** A made-up event, reviewed as a guest's would be, on today's prices with any unsaved `edit`. */
export function useTrial(edit) {
  const today = useToday();
  const [tried, onChange] = useReducer(changedPlan, null, () => firstPlan(today, edit));
  useEffect(() => void remember(MEMORY_KEY, { plan: tried }), [tried]);

  const todays = usePriceList();
  const data = withEdit(todays.data, edit);
  const plan = data ? withinOffer(tried, data) : tried;
  return { plan, onChange, review: useReviewOn({ ...todays, data }, plan) };
}
