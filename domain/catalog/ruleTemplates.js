import * as v from "valibot";
import { splitDay } from "../time/calendarDay.js";
import { priceRuleSchema } from "./priceRules.js";

const rule = (name, kind, fields) => v.parse(priceRuleSchema, { name, kind, ...fields });

/** The usual rules, each with figures to start from. */
export function ruleTemplates(today) {
  const { year } = splitDay(today);
  const yearly = (first, last) => ({
    from: `${year}-${first}`,
    to: `${year}-${last}`,
    yearly: true,
  });
  return {
    weekend: rule("Weekend minimum", "minimum", { amountCents: 150_000, weekdays: [0, 5, 6] }),
    service: rule("Service charge", "percent", { rate: 0.18 }),
    truck: rule("Truck fee", "fee", { amountCents: 15_000, setups: ["truck"] }),
    holiday: rule("Holiday", "percent", { rate: 0.15, ...yearly("12-31", "12-31") }),
    season: rule("High season minimum", "minimum", {
      amountCents: 250_000,
      ...yearly("04-01", "10-31"),
    }),
    late: rule("Late start", "fee", { amountCents: 10_000, startsFrom: "21:00" }),
    weekday: rule("Weekday discount", "percent", { rate: -0.1, weekdays: [1, 2, 3, 4] }),
  };
}
