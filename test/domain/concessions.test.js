import assert from "node:assert/strict";
import { test } from "node:test";
import { withConcessions } from "@fornovia/domain/prices/concessions.js";
import { applyRate, sumLines } from "@fornovia/domain/prices/money.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { quoteRows } from "@fornovia/domain/prices/quoteRows.js";
import * as fc from "fast-check";
import { someDetails } from "../support/examples.js";
import { between, holds } from "../support/properties.js";
import { somePriceList, someRule } from "../support/samplePrices.js";

const ATHENS = { distanceMiles: 65, taxRate: 0.08, taxJurisdiction: "Athens" };

test("any agreed price comes out to the cent with one line, and changes no other", () => {
  holds(
    between(1, 300),
    fc.array(between(1, 300), { maxLength: 3 }),
    fc.array(between(0, 2_000_000), { minLength: 1, maxLength: 2 }),
    (adults, thousandths, prices) => {
      const priceRules = [
        someRule("Minimum", "minimum", { amountCents: 150_000 }),
        ...thousandths.map((rate, at) =>
          someRule(`Charge ${at}`, "percent", { rate: rate / 1000 }),
        ),
      ];
      const plan = someDetails({ adults });
      const listed = estimatePlan(plan, {
        priceList: somePriceList({ priceRules }),
        place: ATHENS,
      });
      const agreed = prices.reduce(
        (quote, agreedCents) => withConcessions(quote, plan, { agreedCents }),
        listed,
      );

      const [cents, count] = [prices.at(-1), listed.lines.length];
      assert.equal(sumLines(agreed.lines), cents);
      assert.equal(agreed.totalCents, cents + listed.travelCents + applyRate(cents, 0.08));
      assert.equal(agreed.lines.length, count + Number(cents !== sumLines(listed.lines)));
      assert.deepEqual(quoteRows(agreed).slice(0, count), quoteRows(listed).slice(0, count));
    },
  );
});
