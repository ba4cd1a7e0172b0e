import { hasEnded } from "@fornovia/domain/prices/rules.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { badInput } from "../../errors.js";

/** Saves a rule, unless today's date or packages mean that it could never apply. */
export const priceRuleSaver = (repo) => (rule, before) => {
  const today = easternDay(Date.now());
  // One that ended by itself can still be renamed or turned off.
  if (hasEnded(rule, today) && !(before && hasEnded(before, today) && before.to === rule.to)) {
    throw badInput({ to: "This could never apply: its last day has passed." });
  }
  if (rule.packageIds.some((id) => !before?.packageIds.includes(id) && !repo.packages.find(id))) {
    throw badInput({ packageIds: "This could never apply: that package doesn't exist." });
  }
  repo.priceRules.save(rule);
};
