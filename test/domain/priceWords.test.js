import assert from "node:assert/strict";
import { test } from "node:test";
import {
  describeAddOnPrice,
  describeInclusions,
  describePackagePrice,
} from "@fornovia/domain/prices/priceWords.js";
import { somePackage } from "../support/samplePrices.js";

test("a package's price reads as a person would say it", () => {
  const flat = { baseCents: 140_000, includedGuests: 50, pricePerGuestCents: 0 };
  for (const [prices, words] of [
    [{ pricePerGuestCents: 2850 }, "$28.50 a guest"],
    [{ baseCents: 175_000, includedGuests: 50 }, "$1,750 for 50 guests, then $28 each"],
    [{ baseCents: 30_000 }, "$300 plus $28 a guest"],
    [{ ...flat, maxGuests: 50 }, "$1,400 for up to 50 guests"],
    [flat, "$1,400 for any party"],
  ]) {
    assert.equal(describePackagePrice(somePackage(prices)), words);
  }
});

test("a package says what it includes, and what more time costs", () => {
  for (const [prices, words] of [
    [{}, ""],
    [{ maxGuests: 80 }, "For up to 80 guests."],
    [{ staffIncluded: true, includedHours: 1 }, "Includes staff and 1 hour."],
    [
      { includedHours: 2.5, extraHourCents: 20_000 },
      "Includes 2.5 hours. Each extra hour is $200.",
    ],
    [{ includedHours: 0, extraHourCentsPerGuest: 400 }, "Each hour is $4 a guest."],
    [
      { includedHours: 2, extraHourCents: 20_000, extraHourCentsPerGuest: 400 },
      "Includes 2 hours. Each extra hour is $4 a guest, and at least $200.",
    ],
  ]) {
    assert.equal(describeInclusions(somePackage(prices)), words);
  }
});

test("an add-on's price says how it is counted", () => {
  assert.equal(describeAddOnPrice({ unitCents: 450, per: "guest" }), "$4.50 a guest");
  assert.equal(describeAddOnPrice({ unitCents: 8500, per: "each" }), "$85 each");
  assert.equal(describeAddOnPrice({ unitCents: 0, per: "each" }), "No charge");
});
