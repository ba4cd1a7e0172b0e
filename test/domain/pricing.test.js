import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import { formatMoney } from "@fornovia/domain/format.js";
import { pizzasNeeded } from "@fornovia/domain/kitchen/soldItems.js";
import { roadMiles } from "@fornovia/domain/prices/distance.js";
import { applyRate, sumLines } from "@fornovia/domain/prices/money.js";
import { estimatePlan, travelFee } from "@fornovia/domain/prices/pricing.js";
import { checkProposal, draftProposal, priceProposal } from "@fornovia/domain/prices/proposal.js";
import { quoteRows } from "@fornovia/domain/prices/quoteRows.js";
import { someDetails } from "../support/examples.js";
import { between, holds } from "../support/properties.js";
import { somePackage, somePriceList } from "../support/samplePrices.js";

const TODAY = "2027-01-07";
const PLACE = {
  distanceMiles: 65,
  taxRate: 0.08,
  taxJurisdiction: "Athens",
  taxEstimated: false,
  outsideArea: false,
};

const price = (changes, { pricePerGuestCents = 2800, place = PLACE, ...settings } = {}) =>
  estimatePlan(someDetails(changes), {
    priceList: somePriceList({
      packages: [somePackage({ pricePerGuestCents })],
      settings: { ...DEFAULT_SETTINGS, ...settings },
    }),
    place,
  });

test("an estimate itemizes food, staff, disposables, travel and tax", () => {
  const estimate = price({ children: 9, serviceOptions: { staffHours: 10, disposables: true } });
  assert.deepEqual(quoteRows(estimate).map(Object.values), [
    ["Festa, adults", "60 × $28.00", "$1,680.00"],
    ["Children, half price", "9 × $14.00", "$126.00"],
    ["Staff hours", "10 × $40.00", "$400.00"],
    ["Plates and utensils", "69 × $1.50", "$103.50"],
    ["Travel", "about 65 miles", "$100.00"],
    ["Sales tax", "8%, Athens", "$184.76"],
  ]);
  assert.equal(formatMoney(estimate.totalCents), "$2,594.26");
});

test("half a cent rounds up, where floats would round down", () => {
  assert.equal(applyRate(163_880, 0.0875), 14_340);
  assert.equal(price({ children: 3 }, { pricePerGuestCents: 2205 }).lines[1].totalCents, 3308);
  assert.equal(travelFee(45.3, { freeMiles: 25, centsPerMile: 255, minTravelCents: 0 }), 5177);
});

test("travel is free up to the free miles, and then at least the minimum", () => {
  const settings = { freeMiles: 20, centsPerMile: 50, minTravelCents: 2500 };
  assert.deepEqual(
    [20, 20.1, 60, 100].map((miles) => travelFee(miles, settings)),
    [0, 2500, 2500, 4000],
  );
});

test("travel is taxed only when the caterer says so, and then once", () => {
  assert.equal(price().taxCents, 16_640);
  assert.equal(price({}, { taxTravel: true }).taxCents, 17_440);
  assert.equal(price({}, { taxTravel: true }).totalCents, 208_000 + 10_000 + 17_440);
});

test("without a checked address the total is partial, at the state rate", () => {
  const estimate = price({}, { place: null });
  assert.deepEqual(
    [estimate.partial, estimate.taxEstimated, estimate.totalCents],
    [true, true, 216_320],
  );
  assert.equal(quoteRows(estimate).at(-2).amount, "To be confirmed");
});

test("the printed rows add up to the total, and follow the formula to the cent", () => {
  holds(
    between(1, 900),
    between(0, 100),
    between(1, 9999),
    between(0, 12_000),
    between(0, 4000),
    (adults, children, pricePerGuestCents, rate, tenths) => {
      const estimate = price(
        { adults, children },
        {
          pricePerGuestCents,
          place: { ...PLACE, taxRate: rate / 100_000, distanceMiles: tenths / 10 },
        },
      );
      const subtotal = Math.ceil(((2 * adults + children) * pricePerGuestCents) / 2) + 40_000;
      assert.equal(sumLines(estimate.lines), subtotal);
      assert.equal(estimate.taxCents, Math.floor((subtotal * rate + 50_000) / 100_000));
      const printed = quoteRows(estimate).map(({ amount }) => Number(amount.replace(/\D/g, "")));
      assert.equal(
        printed.reduce((sum, cents) => sum + cents),
        estimate.totalCents,
      );
    },
  );
});

test("an untouched proposal costs what its estimate does", () => {
  for (const estimate of [
    price({ children: 3 }, { pricePerGuestCents: 2205 }),
    price({}, { place: null }),
  ]) {
    const inquiry = { plan: someDetails(), estimate };
    const { value } = checkProposal(
      draftProposal(inquiry, DEFAULT_SETTINGS, TODAY),
      inquiry,
      TODAY,
    );
    assert.deepEqual(priceProposal(value, inquiry), estimate);
  }
});

test("a discount lowers the tax, and can't take the total below zero", () => {
  const inquiry = { plan: someDetails(), estimate: price() };
  const draft = draftProposal(inquiry, DEFAULT_SETTINGS, TODAY);
  const less = (cents) =>
    checkProposal(
      { ...draft, lines: [...draft.lines, { label: "Off", qty: 1, unitCents: -cents }] },
      inquiry,
      TODAY,
    );
  assert.equal(priceProposal(less(8000).value, inquiry).totalCents, 226_000);
  assert.equal(priceProposal(less(208_000).value, inquiry).totalCents, 10_000);
  assert.match(less(208_001).fields.lines, /discount can't be more/);
});

test("a degree of latitude is 69.1 miles, before the road factor", () => {
  const [from, to] = [
    { lat: 33, lng: -84 },
    { lat: 34, lng: -84 },
  ];
  assert.deepEqual(
    [roadMiles(from, to, 1), roadMiles(from, to, 1.15), roadMiles(from, from, 1.15)],
    [69.1, 79.5, 0],
  );
});

test("pizzas are rounded up, and never by a float's error", () => {
  assert.equal(pizzasNeeded({ adults: 120, children: 14 }, DEFAULT_SETTINGS), 106);
  assert.equal(pizzasNeeded({ adults: 120, children: 25 }, DEFAULT_SETTINGS), 110);
});
