import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import { snapshotPlan } from "@fornovia/domain/plans/plan.js";
import { sumLines } from "@fornovia/domain/prices/money.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import {
  carryOver,
  checkProposal,
  draftProposal,
  priceProposal,
} from "@fornovia/domain/prices/proposal.js";
import { ownLineFor } from "@fornovia/domain/prices/proposalLines.js";
import { keepingWhatItHas } from "@fornovia/domain/prices/terms.js";
import { someDetails } from "../support/examples.js";
import { between, holds } from "../support/properties.js";
import { somePackage, somePriceList, someRule } from "../support/samplePrices.js";

const TODAY = "2027-01-07";
const [FRIDAY, SATURDAY, NEXT_SATURDAY] = ["2027-06-11", "2027-06-12", "2027-06-19"];
const ATHENS = { distanceMiles: 65, taxRate: 0.08, taxJurisdiction: "Athens" };
const GELATO = { id: "gelato", name: "Gelato", per: "guest", unitCents: 500 };
const DEARER = {
  packages: [
    somePackage({ pricePerGuestCents: 4200 }),
    somePackage({ id: "other", pricePerGuestCents: 5000 }),
  ],
  settings: {
    ...DEFAULT_SETTINGS,
    staffHourlyCents: 9000,
    disposablesCentsPerGuest: 900,
    centsPerMile: 900,
    taxTravel: true,
  },
};

function inquiryFor(changes, priceList) {
  const plan = snapshotPlan(someDetails({ date: SATURDAY, ...changes }), priceList);
  return { plan, estimate: estimatePlan(plan, { priceList, place: ATHENS }) };
}

function draftFor(inquiry, edit) {
  const draft = draftProposal(inquiry, DEFAULT_SETTINGS, TODAY);
  return checkProposal({ ...draft, lines: edit(draft.lines) }, inquiry, TODAY).value;
}

const termsFrom = (inquiry, edit = (lines) => lines) => ({
  plan: inquiry.plan,
  quote: priceProposal(draftFor(inquiry, edit), inquiry),
});

const revisionOn = (terms, changes, later = DEARER) =>
  inquiryFor(changes, { ...keepingWhatItHas(somePriceList(later), terms, { hold: true }), terms });

/** Proposes edited lines, and gives the quote with a way to revise on it under later prices. */
function agree(edit, { plan: first, prices } = {}) {
  const inquiry = inquiryFor(first, somePriceList(prices));
  const terms = termsFrom(inquiry, edit);
  const revise = (changes, later) => revisionOn(terms, { ...first, ...changes }, later).estimate;
  return { inquiry, terms, quote: terms.quote, revise };
}

const rowsOf = ({ lines }) => lines.map(({ label, totalCents }) => `${label} ${totalCents / 100}`);
const adding =
  (...own) =>
  (lines) => [...lines, ...own];
const editing = (kind, changes) => (lines) =>
  lines.map((line) => (line.kind === kind ? { ...line, ...changes } : line));
const leavingOut = (kind) => (lines) => lines.filter((line) => line.kind !== kind);

const EXTRAS = [
  { label: "Cart", qty: 1, unitCents: 45_000 },
  { label: "Cannoli", unitCents: 300, perGuest: true },
  { label: "Gratuity", rate: 0.18 },
  { label: "Friends", rate: -0.1 },
];

test("the caterer's lines are flat, for each guest, or percentages that don't compound", () => {
  const { quote, revise } = agree(adding(...EXTRAS));
  assert.deepEqual(rowsOf(quote).slice(2), [
    "Cart 450",
    "Cannoli 180",
    "Gratuity 487.8",
    "Friends -271",
  ]);
  assert.deepEqual(rowsOf(revise({ adults: 62, children: 2 })), [
    ...["Festa, adults 1736", "Children, half price 28", "Staff hours 400"],
    ...["Cart 450", "Cannoli 192", "Gratuity 505.08", "Friends -280.6"],
  ]);
});

test("the same plan on any terms costs the same, whatever today's prices are", () => {
  holds(between(1, 9999), between(0, 20), between(1, 40), (unitCents, children, qty) => {
    const edit = (lines) =>
      adding(...EXTRAS)(editing("package", { unitCents })(editing("staff", { qty })(lines)));
    const { quote, revise } = agree(edit, { plan: { children } });
    assert.deepEqual(revise({ notes: "Same" }), quote);
  });
});

test("an edited quantity stays until the fact behind it changes, and an edited price stays", () => {
  const { revise } = agree(editing("staff", { qty: 14, unitCents: 3000 }));
  assert.equal(rowsOf(revise({ adults: 64 }))[1], "Staff hours 420");
  const service = { serviceOptions: { staffHours: 20, disposables: true } };
  assert.deepEqual(rowsOf(revise(service)).slice(1), ["Staff hours 600", "Plates and utensils 90"]);
});

test("a line that is left out stays waived, and one without a kind is known by its label", () => {
  const { revise } = agree(() => [{ label: "Festa, adults", qty: 60, unitCents: 2500 }]);
  assert.deepEqual(
    rowsOf(revise({ adults: 70, children: 2, serviceOptions: { staffHours: 15 } })),
    ["Festa, adults 1750", "Children, half price 25"],
  );
});

test("a renamed line without a source is known by its kind", () => {
  const renamed = ({ source, ...line }) => ({ ...line, label: `Our ${line.kind}` });
  const { revise } = agree((lines) => lines.map(renamed));
  assert.deepEqual(rowsOf(revise({ adults: 70 })), ["Our package 1960", "Our staff 400"]);
});

test("an edited price outlasts agreed revisions that have no use for it", () => {
  const edit = (lines) => lines.map((line, at) => (at > 0 ? { ...line, unitCents: 100 } : line));
  const plan = { children: 4, serviceOptions: { staffHours: 10, disposables: true } };
  const bare = { children: 0, serviceOptions: { staffHours: 0, disposables: false } };
  const second = termsFrom(revisionOn(agree(edit, { plan }).terms, bare));
  const third = termsFrom(revisionOn(second, { ...bare, adults: 61 }));
  assert.deepEqual(rowsOf(revisionOn(third, { ...plan, children: 6 }).estimate).slice(1), [
    "Children, half price 6",
    "Staff hours 10",
    "Plates and utensils 66",
  ]);
});

test("a proposal made from the last one's lines doesn't charge its top-up twice", () => {
  const prices = { priceRules: [someRule("Minimum", "minimum", { amountCents: 160_000 })] };
  const { inquiry, quote } = agree(editing("package", { unitCents: 2000 }), { prices });
  for (const lines of [quote.lines, quote.lines.map(({ kind, source, ...line }) => line)]) {
    assert.deepEqual(rowsOf(termsFrom(inquiry, () => lines).quote), [
      "Festa, adults 1200",
      "Minimum 400",
      "Staff hours 400",
    ]);
  }
});

test("a waived line that a later proposal brings back follows the plan again", () => {
  const { inquiry, terms } = agree(leavingOut("staff"));
  const bringBack = adding(inquiry.estimate.lines[1]);
  const longer = { serviceOptions: { staffHours: 12 } };
  const [second, third] = [{}, longer].map((changes) => revisionOn(terms, changes));
  const carried = carryOver(draftFor(second, bringBack), second, third, TODAY);
  for (const quote of [
    revisionOn(termsFrom(second, bringBack), longer).estimate,
    priceProposal(carried, third),
  ]) {
    assert.equal(rowsOf(quote)[1], "Staff hours 480");
  }
});

test("a percentage that the caterer set to nothing stays off a revision", () => {
  const prices = { priceRules: [someRule("Gratuity", "percent", { rate: 0.18 })] };
  const { quote, revise } = agree(editing("percent", { rate: 0 }), { prices });
  assert.deepEqual(rowsOf(revise({ notes: "Same" })), rowsOf(quote));
});

test("only what is newly chosen takes today's price", () => {
  const { quote, revise } = agree(adding(EXTRAS[0]));
  assert.deepEqual(rowsOf(revise({ packageId: "other" })), [
    "Festa, adults 3000",
    "Staff hours 400",
    "Cart 450",
  ]);
  const { address } = someDetails();
  assert.deepEqual(
    [
      quote,
      revise({ address: { ...address, street: "9 Fig Lane" } }),
      revise({ address: { ...address, zip: "30601" } }),
    ].map(({ travelCents }) => travelCents),
    [10_000, 10_000, 36_000],
  );
});

test("an add-on that the caterer put in isn't charged twice when the guest then picks it", () => {
  const { revise } = agree(adding(ownLineFor({ ...GELATO, unitCents: 400 })));
  for (const addOns of [[], [{ id: "gelato", qty: 1 }]]) {
    assert.equal(sumLines(revise({ adults: 70, addOns }, { addOns: [GELATO] }).lines), 264_000);
  }
});

test("an add-on that the caterer put in counts toward the minimum", () => {
  const prices = { priceRules: [someRule("Minimum", "minimum", { amountCents: 200_000 })] };
  assert.deepEqual(rowsOf(agree(adding(ownLineFor(GELATO), EXTRAS[0]), { prices }).quote), [
    ...["Festa, adults 1680", "Minimum 20", "Staff hours 400"],
    ...["Gelato 300", "Cart 450"],
  ]);
});

test("a discount never takes a smaller party below zero", () => {
  const { revise } = agree(adding({ label: "Gift", qty: 1, unitCents: -200_000 }));
  assert.deepEqual(rowsOf(revise({ adults: 40 })), [
    "Festa, adults 1120",
    "Staff hours 400",
    "Gift -1520",
  ]);
});

test("a minimum that made no line still holds, unless it was waived", () => {
  const prices = { priceRules: [someRule("Minimum", "minimum", { amountCents: 150_000 })] };
  assert.equal(rowsOf(agree(undefined, { prices }).revise({ adults: 50 }))[1], "Minimum 100");

  const small = { prices, plan: { adults: 45 } };
  assert.equal(
    rowsOf(agree(editing("package", { unitCents: 2000 }), small).quote)[1],
    "Minimum 600",
  );
  assert.deepEqual(rowsOf(agree(leavingOut("minimum"), small).revise({ adults: 40 })), [
    "Festa, adults 1120",
    "Staff hours 400",
  ]);
  assert.deepEqual(rowsOf(agree(() => [EXTRAS[0]], { prices }).quote), ["Cart 450"]);
});

test("another date tests again only the rules about dates", () => {
  const weekend = (amountCents) => someRule("Weekend", "fee", { amountCents, weekdays: [6] });
  const { revise } = agree(undefined, { prices: { priceRules: [weekend(10_000)] } });
  const priceRules = [
    weekend(99_000),
    someRule("Friday", "fee", { amountCents: 5000, weekdays: [5] }),
    someRule("Gas", "fee", { amountCents: 7000, setups: ["gas"] }),
    someRule("Service", "percent", { rate: 0.2 }),
  ];
  assert.deepEqual(
    [SATURDAY, NEXT_SATURDAY, FRIDAY].map((date) =>
      rowsOf(revise({ date }, { priceRules })).slice(2),
    ),
    [["Weekend 100"], ["Weekend 100"], ["Friday 50"]],
  );
});

test("a draft carries its edits over to the revision that replaced its inquiry", () => {
  const plates = { serviceOptions: { staffHours: 10, disposables: true } };
  const [from, to] = [60, 80].map((adults) => inquiryFor({ ...plates, adults }, somePriceList()));
  const edit = (lines) =>
    adding(EXTRAS[1])(editing("package", { unitCents: 2500 })(leavingOut("plates")(lines)));
  const { value } = checkProposal(carryOver(draftFor(from, edit), from, to, TODAY), to, TODAY);
  assert.deepEqual(rowsOf(priceProposal(value, to)), [
    "Festa, adults 2000",
    "Staff hours 400",
    "Cannoli 240",
  ]);
});

test("a dish that has left the menu is still offered to its deal, in the shape of any other", () => {
  const { plan, estimate: quote } = inquiryFor({ dishIds: ["margherita"] }, somePriceList());
  const { menu } = keepingWhatItHas(somePriceList({ menu: [] }), { plan, quote }, { hold: true });
  assert.deepEqual(
    menu.map(({ name, dietaryTags }) => [name, dietaryTags]),
    [["Margherita", []]],
  );
});
