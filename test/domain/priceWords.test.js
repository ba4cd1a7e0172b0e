import assert from "node:assert/strict";
import { test } from "node:test";
import { ruleTemplates } from "@fornovia/domain/catalog/ruleTemplates.js";
import {
  describeAddOnPrice,
  describeInclusions,
  describePackagePrice,
  describeRule,
} from "@fornovia/domain/prices/priceWords.js";
import { PACKAGES } from "../../dev/sample/menu.js";
import { somePackage, someRule } from "../support/samplePrices.js";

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

test("each template is a whole rule, and reads back as a sentence", () => {
  assert.deepEqual(
    Object.values(ruleTemplates("2027-01-07")).map((rule) => describeRule(rule)),
    [
      "Food comes to at least $1,500 for events on Fridays, Saturdays and Sundays.",
      "Adds 18% to every event.",
      "Adds $150 to events with the pizza truck.",
      "Adds 15% to events on December 31.",
      "Food comes to at least $2,500 for events from April 1 through October 31.",
      "Adds $100 to events starting at 9:00 PM or later.",
      "Takes 10% off events on Mondays, Tuesdays, Wednesdays and Thursdays.",
    ],
  );
});

test("a rule's sentence has every condition", () => {
  const rule = someRule("All", "fee", {
    ...{ amountCents: 5050, weekdays: [6], from: "2027-06-01", startsFrom: "20:00" },
    ...{ packageIds: ["festa", "classico"], setups: ["gas", "truck"] },
  });
  assert.equal(
    describeRule(rule, PACKAGES),
    "Adds $50.50 to events on Saturdays, from Tue, Jun 1, 2027, starting at 8:00 PM or later, with Classico or Festa, with the outdoor gas ovens or pizza truck.",
  );
  assert.match(describeRule(rule, []), /with a deleted package/);
});
