import assert from "node:assert/strict";
import { test } from "node:test";
import { ruleTemplates } from "@fornovia/domain/catalog/ruleTemplates.js";
import { choicesUnder } from "@fornovia/domain/prices/ruleExample.js";

const offer = { today: "2027-01-08", packages: [{ id: "classico" }, { id: "festa" }] };
const plan = {
  date: "2027-02-06",
  startTime: "17:00",
  endTime: "21:00",
  packageId: "classico",
  setup: "gas",
};
const { holiday, late, truck, weekday, weekend } = ruleTemplates(offer.today);

test("an event to try a rule on changes only what the rule needs", () => {
  for (const [rule, changes] of [
    [weekend, {}],
    [weekday, { date: "2027-01-11" }],
    [holiday, { date: "2027-12-31" }],
    [late, { startTime: "21:00", endTime: "01:00" }],
    [
      { ...truck, packageIds: ["festa"] },
      { setup: "truck", packageId: "festa" },
    ],
  ]) {
    assert.deepEqual(choicesUnder(rule, plan, offer), { ...plan, ...changes }, rule.name);
  }
});

test("there is none for a rule that has ended, or whose package is gone", () => {
  assert.equal(choicesUnder({ ...truck, to: "2026-12-31" }, plan, offer), null);
  assert.equal(choicesUnder({ ...truck, packageIds: ["retired"] }, plan, offer), null);
});
