import { priceRuleSchema } from "@fornovia/domain/catalog/priceRules.js";
import { ruleTemplates } from "@fornovia/domain/catalog/ruleTemplates.js";
import { WEEKDAY_NAMES } from "@fornovia/domain/format.js";
import { RULE_KINDS, SETUPS } from "@fornovia/domain/labels.js";
import { describeRule } from "@fornovia/domain/prices/priceWords.js";
import { hasEnded } from "@fornovia/domain/prices/rules.js";
import { name } from "../Manage/commonFields.js";
import {
  DayField,
  FirstDayField,
  PackagesField,
  PackagesValue,
  StartField,
  StartValue,
  WeekdaysField,
} from "./conditionFields.js";
import { AmountField, KindField, RateField } from "./figureFields.js";

const CONDITIONS = {
  title: "Only for some events",
  detail: "It applies when all that you set here is true",
  fields: [
    {
      name: "weekdays",
      label: "Days of the week",
      kind: "choices",
      options: WEEKDAY_NAMES,
      Control: WeekdaysField,
    },
    { name: "from", label: "First day", kind: "day", Control: FirstDayField },
    { name: "to", label: "Last day", kind: "day", Control: DayField },
    { name: "yearly", label: "Every year", kind: "toggle", hint: "For a season or a holiday." },
    {
      name: "startsFrom",
      label: "Starting at or after",
      kind: "select",
      Control: StartField,
      Value: StartValue,
    },
    {
      name: "packageIds",
      label: "Packages",
      kind: "choices",
      Control: PackagesField,
      Value: PackagesValue,
    },
    { name: "setups", label: "Setups", kind: "choices", options: SETUPS },
  ],
};

export const RULE_EDITOR = {
  title: "Price rules",
  detail: "Minimums, fees and percentages",
  icon: "sale-outline",
  tone: "crust",
  noun: "rule",
  schema: priceRuleSchema,
  describe: describeRule,
  mentions: "packages",
  badge: (rule, today) => (rule.active ? hasEnded(rule, today) && "Ended" : "Off"),
  templates: ruleTemplates,
  whenEmpty: "Prices work without any. Add one for a minimum spend, a fee or a service charge.",
  onDelete: "Prices that you have already given don't change.",
  pricing: { list: "priceRules", untilTyped: { name: "New rule" }, readBack: describeRule },
  fields: [
    { ...name, hint: "Guests see it as a line of their price." },
    { name: "kind", label: "Kind", kind: "choice", options: RULE_KINDS, Control: KindField },
    { name: "amountCents", label: "Amount", kind: "money", Control: AmountField },
    { name: "rate", label: "Percentage", kind: "percent", Control: RateField },
    CONDITIONS,
    {
      name: "active",
      label: "In use",
      kind: "toggle",
      hint: "Turn off to keep it without charging it.",
    },
  ],
};
