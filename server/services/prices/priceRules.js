import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { badInput } from "../../errors.js";

/** Saves a rule, unless today's date or packages mean that it could never apply. */
export const priceRuleSaver = (repo) => (rule, before) => {
  if (!rule.yearly && rule.to !== before?.to && rule.to && rule.to < easternDay(Date.now())) {
    throw badInput({ to: "This could never apply: its last day has passed." });
  }
  if (rule.packageIds.some((id) => !before?.packageIds.includes(id) && !repo.packages.find(id))) {
    throw badInput({ packageIds: "This could never apply: that package doesn't exist." });
  }
  repo.priceRules.save(rule);
};
