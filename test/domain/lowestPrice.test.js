import assert from "node:assert/strict";
import { test } from "node:test";
import { packageChoices } from "@fornovia/domain/plans/plan.js";
import { createLowestPrice } from "@fornovia/domain/prices/lowestPrice.js";
import { sumLines } from "@fornovia/domain/prices/money.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { ruleApplies } from "@fornovia/domain/prices/rules.js";
import { addDays, daysBetween } from "@fornovia/domain/time/calendarDay.js";
import { addMinutes } from "@fornovia/domain/time/eventTime.js";
import * as fc from "fast-check";
import { someDetails } from "../support/examples.js";
import { between } from "../support/properties.js";
import { somePriceList, someRule } from "../support/samplePrices.js";

const TODAY = "2027-01-07";
const [WEEKDAYS, WEEKEND] = [
  [1, 2, 3, 4],
  [0, 5, 6],
];

const fee = (dollars, when) => someRule("Fee", "fee", { amountCents: dollars * 100, ...when });
const minimum = (dollars, when) => ({ ...fee(dollars, when), kind: "minimum" });
const percent = (rate, when) => someRule("Percent", "percent", { rate, ...when });

/** Without rules, the plan is $1,680 of food and $400 of staff. */
function lowest(priceRules, changes, options = {}) {
  const priceOf = createLowestPrice(somePriceList({ priceRules }), TODAY);
  const { lines, isFrom } = priceOf(someDetails({ date: "", ...changes }), options);
  return `${isFrom ? "from " : ""}${sumLines(lines) / 100}`;
}

test("a price says from only when something still open could raise it", () => {
  assert.equal(lowest([]), "2080");
  assert.equal(lowest([fee(100)]), "2180");
  assert.equal(lowest([fee(100, { weekdays: WEEKEND })]), "from 2080");
  assert.equal(lowest([minimum(1000, { weekdays: WEEKEND })]), "2080");
  assert.equal(lowest([fee(100, { to: "2027-01-06" })]), "2080");
  assert.equal(lowest([fee(100, { weekdays: WEEKEND, packageIds: ["classico"] })]), "2080");
});

test("rules that cover every day between them leave no price without one", () => {
  const minimums = [minimum(2000, { weekdays: WEEKDAYS }), minimum(3000, { weekdays: WEEKEND })];
  assert.equal(lowest(minimums), "from 2400");
  const summer = { from: "2027-04-01", to: "2027-10-31", yearly: true };
  const winter = { from: "2027-11-01", to: "2028-03-31", yearly: true };
  assert.equal(lowest([fee(300, summer), fee(100, winter)]), "from 2180");
  assert.equal(lowest([fee(100, summer), fee(100, winter)]), "2180");
});

test("a discount lowers it, unless its days cost more in another way", () => {
  const discount = percent(-0.1, { weekdays: WEEKDAYS });
  assert.equal(lowest([discount]), "from 1872");
  assert.equal(lowest([discount, fee(500, { weekdays: WEEKDAYS })]), "from 2080");
  assert.equal(lowest([discount, fee(500, { weekdays: WEEKDAYS })], { adults: 200 }), "from 5850");
});

test("only the setups that the venue can have count, and a start only when it is open", () => {
  const power = [fee(75, { setups: ["electric"] })];
  assert.equal(lowest(power, { setup: null }), "from 2080");
  assert.equal(lowest(power, { setup: null, indoor: true }), "2155");
  const evening = [fee(50, { startsFrom: "16:00" })];
  assert.equal(lowest(evening), "2130");
  assert.equal(lowest(evening, {}, { isStartOpen: true }), "from 2080");
});

test("a plan that starts from a package has no extra hours", () => {
  assert.deepEqual(
    [null, 6, 2.5, 1.75, 0].map((includedHours) => packageChoices({ includedHours }).endTime),
    ["21:00", "21:00", "19:30", "18:30", "18:00"],
  );
});

const sometimes = (values) => fc.option(values, { nil: undefined, freq: 2 });
const someSpan = fc
  .tuple(between(-30, 500), fc.oneof(between(0, 8), between(0, 360)), fc.boolean())
  .map(([start, days, yearly]) => {
    const from = addDays(TODAY, start);
    return { from, to: addDays(from, days), yearly };
  });
const anyRule = fc
  .record({
    figure: fc.oneof(
      between(1, 600).map(fee),
      between(500, 6000).map(minimum),
      between(-25, 25).map((whole) => percent((whole || 1) / 100)),
    ),
    span: sometimes(someSpan),
    weekdays: fc.subarray([...WEEKDAYS, ...WEEKEND]),
    startsFrom: fc.constantFrom(null, null, "12:00", "20:00"),
    setups: fc.constantFrom([], [], ["truck"], ["electric", "gas"]),
  })
  .map(({ figure, span, ...conditions }) => ({ ...figure, ...span, ...conditions }));

test("it is the lowest that trying every day, start and setup finds", () => {
  const occasions = Array.from({ length: daysBetween(TODAY, "2031-01-01") }).flatMap((_day, at) =>
    ["09:00", "12:00", "20:00"].flatMap((startTime) =>
      ["gas", "truck"].map((setup) => {
        return { date: addDays(TODAY, at), startTime, endTime: addMinutes(startTime, 240), setup };
      }),
    ),
  );
  const cases = fc.tuple(fc.array(anyRule, { minLength: 2, maxLength: 7 }), between(40, 250));
  for (const [priceRules, adults] of fc.sample(cases, { seed: 13, numRuns: 40 })) {
    const priceList = somePriceList({ priceRules });
    const plan = someDetails({ date: "", setup: null, adults });
    const unlike = new Map(
      occasions.map((one) => [String(priceRules.map((rule) => ruleApplies(rule, one))), one]),
    );
    const priceOf = createLowestPrice(priceList, TODAY);
    const totals = [...unlike.values()].map((occasion) => {
      const estimate = estimatePlan({ ...plan, ...occasion }, { priceList });
      assert.deepEqual(priceOf({ ...plan, ...occasion }, {}), estimate);
      return estimate.totalCents;
    });
    const { totalCents, isFrom = false } = priceOf(plan, { isStartOpen: true });
    assert.deepEqual([totalCents, isFrom], [Math.min(...totals), new Set(totals).size > 1]);
  }
});
