import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { formatMoney } from "@fornovia/domain/format.js";
import { topUpOf } from "@fornovia/domain/prices/lines.js";
import { createLowestPrice } from "@fornovia/domain/prices/lowestPrice.js";
import { sumLines } from "@fornovia/domain/prices/money.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { priceProposal } from "@fornovia/domain/prices/proposal.js";
import { quoteRows } from "@fornovia/domain/prices/quoteRows.js";
import { keepingWhatItHas } from "@fornovia/domain/prices/terms.js";
import { someDetails } from "../support/examples.js";
import { between, holds } from "../support/properties.js";
import { somePackage, somePriceList, someRule } from "../support/samplePrices.js";

const SATURDAY = "2027-06-12";
const PLACE = { distanceMiles: 65, taxRate: 0.08 };
const SIMPLE = { children: 9, serviceOptions: { staffHours: 10, disposables: true } };
const CANNOLI = { id: "cannoli", name: "Cannoli", per: "guest", unitCents: 500 };

const price = (changes, prices) =>
  estimatePlan(someDetails(changes), { priceList: somePriceList(prices), place: PLACE });

/** The first and last cell of each row in the table under this heading of the pricing page. */
function documented(heading) {
  const section = readFileSync("docs/pricing.md", "utf8")
    .split(`# ${heading}\n`)[1]
    .split("\n#")[0];
  return section
    .match(/^\|.*\|$/gm)
    .slice(2)
    .map((row) => row.split("|").map((cell) => cell.replaceAll("*", "").trim()))
    .map((cells) => [cells[1], cells.at(-2)]);
}

const rowsOf = (quote) => quoteRows(quote).map(({ label, amount }) => [label, amount]);
const withTotal = (quote) => [...rowsOf(quote), ["Total", formatMoney(quote.totalCents)]];

test("the pricing page's simple price is what the pipeline gives", () => {
  assert.deepEqual(documented("A simple price"), withTotal(price(SIMPLE)));
});

test("the pricing page's fuller price list is what the pipeline gives", () => {
  const quote = price(
    {
      ...{ date: SATURDAY, endTime: "20:00", adults: 56, children: 4, setup: "truck" },
      addOns: [{ id: "cannoli", qty: 1 }],
    },
    {
      packages: [
        somePackage({
          ...{ name: "Piazza", baseCents: 175_000, includedGuests: 50, pricePerGuestCents: 1800 },
          ...{ staffIncluded: true, includedHours: 2, extraHourCents: 20_000 },
        }),
      ],
      addOns: [CANNOLI],
      priceRules: [
        someRule("Service charge", "percent", { rate: 0.18 }),
        someRule("Truck fee", "fee", { amountCents: 15_000, setups: ["truck"] }),
        someRule("Saturday minimum", "minimum", { amountCents: 250_000, weekdays: [6] }),
      ],
    },
  );
  assert.deepEqual(documented("A fuller price list"), [
    ...rowsOf(quote).slice(0, -2),
    ["Before travel and tax", formatMoney(sumLines(quote.lines))],
  ]);
  assert.deepEqual(
    quoteRows(quote)
      .slice(1, -2)
      .map(({ detail }) => detail),
    [
      "8 × $18.00. A child counts as half.",
      "Piazza includes 2 hours.",
      "60 × $5.00. An add-on for each guest.",
      "Food comes to at least $2,500 for events on Saturdays. $106 more food, or 4 more guests, would take its place.",
      "For events with the pizza truck.",
      "18% of $2,650.00. For every event.",
    ],
  );
});

test("the pricing page's price with no date is what the search gives", () => {
  const priceRules = [
    someRule("Weekend", "minimum", { amountCents: 250_000, weekdays: [5, 6, 0] }),
    someRule("Weekday", "minimum", { amountCents: 180_000, weekdays: [1, 2, 3, 4] }),
    someRule("Tuesday", "percent", { rate: -0.1, weekdays: [2] }),
  ];
  const lowestPrice = createLowestPrice(somePriceList({ priceRules }), "2027-01-07");
  const days = {
    Saturday: SATURDAY,
    Monday: "2027-06-14",
    Tuesday: "2027-06-15",
    "No date yet": "",
  };
  assert.deepEqual(
    documented("A price with no date"),
    Object.entries(days).map(([day, date]) => {
      const { lines, isFrom } = lowestPrice(someDetails({ date }), {});
      return [day, `${isFrom ? "from " : ""}${formatMoney(sumLines(lines))}`];
    }),
  );
});

test("the pricing page's revised booking is what its terms give", () => {
  const inquiry = { plan: someDetails({ ...SIMPLE, dishes: [] }), estimate: price(SIMPLE) };
  const lines = [...inquiry.estimate.lines, { label: "Tent", qty: 1, unitCents: 45_000 }];
  const terms = {
    plan: inquiry.plan,
    quote: priceProposal({ ...inquiry.estimate, lines }, inquiry),
  };
  const risen = somePriceList({ packages: [somePackage({ pricePerGuestCents: 3400 })], terms });
  const revised = price({ ...SIMPLE, adults: 64 }, keepingWhatItHas(risen, terms, { hold: true }));
  assert.deepEqual(documented("A revised booking"), withTotal(revised));
});

test("the guests that a top-up would feed fit within the minimum, and one more wouldn't", () => {
  const MINIMUM = 400_000;
  holds(
    ...[between(1, 90), between(0, 120), between(1000, 4000), between(0, 900), between(0, 400)],
    (adults, includedGuests, pricePerGuestCents, unitCents, extraHourCentsPerGuest) => {
      const prices = {
        packages: [
          somePackage({
            baseCents: 90_000,
            includedGuests,
            pricePerGuestCents,
            includedHours: 2,
            extraHourCentsPerGuest,
          }),
        ],
        addOns: [{ ...CANNOLI, unitCents }],
        priceRules: [someRule("Minimum", "minimum", { amountCents: MINIMUM })],
      };
      const plan = { addOns: [{ id: "cannoli", qty: 1 }], serviceOptions: { staffHours: 0 } };
      const withMore = (more) => price({ ...plan, adults: adults + more }, prices);
      const topUp = topUpOf(withMore(0));
      if (!topUp) return;
      const more = Number(topUp.reason.match(/(\d+) more guest/)?.[1] ?? 0);
      assert.equal(sumLines(withMore(more).lines), MINIMUM);
      assert.ok(sumLines(withMore(more + 1).lines) > MINIMUM);
    },
  );
});

test("a top-up offers no more guests than the package is for", () => {
  const priceRules = [someRule("Minimum", "minimum", { amountCents: 400_000 })];
  const { reason } = topUpOf(price({}, { packages: [somePackage({ maxGuests: 65 })], priceRules }));
  assert.match(reason, /or 5 more guests/);
});

test("discounts that add up to more than everything stop at zero, with no line for nothing", () => {
  const priceRules = ["A", "B", "C"].map((name) => someRule(name, "percent", { rate: -0.6 }));
  assert.deepEqual(rowsOf(price({}, { priceRules })).slice(2), [
    ["A", "-$1,248.00"],
    ["B", "-$832.00"],
    ["Travel", "$100.00"],
    ["Sales tax", "$0.00"],
  ]);
});
