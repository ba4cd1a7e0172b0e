import assert from "node:assert/strict";
import { test } from "node:test";
import { readValues, showValues } from "../../utils/fieldValues.js";
import { readNumber } from "../../utils/typedNumbers.js";
import { between, holds } from "../support/properties.js";

const FIELDS = [
  { name: "cents", kind: "money" },
  { name: "rate", kind: "percent" },
];

test("numbers are read as people type them", () => {
  assert.deepEqual(
    ["$1,200.50", " 8.9 % ", "2,5", "0,125", ".5", "", "1e3", "two"].map(readNumber),
    [1200.5, 8.9, 2.5, 0.125, 0.5, null, NaN, NaN],
  );
});

test("an amount or a rate comes out of a form as it went in", () => {
  assert.deepEqual(showValues(FIELDS, { cents: 1999, rate: 0.089 }), {
    cents: "19.99",
    rate: "8.9",
  });
  holds(between(0, 10_000_000), between(0, 25_000), (cents, rate) => {
    const values = { cents, rate: rate / 100_000 };
    assert.deepEqual(readValues(FIELDS, showValues(FIELDS, values)), values);
  });
});
