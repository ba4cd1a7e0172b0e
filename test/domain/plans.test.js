import assert from "node:assert/strict";
import { test } from "node:test";
import { PLAN_STATUSES, planStatus } from "@fornovia/domain/deals/planStatus.js";
import { addressSchema } from "@fornovia/domain/people/address.js";
import { emailSchema, phoneSchema } from "@fornovia/domain/people/contact.js";
import { duplicatePlan, planDetails, suggestStaff } from "@fornovia/domain/plans/plan.js";
import { changesBetween, formatChange } from "@fornovia/domain/plans/planChanges.js";
import { checkPlan, staffWarnings, venueWarnings } from "@fornovia/domain/plans/planChecks.js";
import { choicesOfVersion, hasUnsentEdits, rebased } from "@fornovia/domain/plans/unsentEdits.js";
import { validate } from "@fornovia/domain/validation.js";
import * as fc from "fast-check";
import { MENU } from "../../dev/sample/menu.js";
import { somePlan } from "../support/deviceDump.js";
import { someDetails } from "../support/examples.js";
import { between, holds } from "../support/properties.js";
import { somePriceList } from "../support/samplePrices.js";

const check = (changes) =>
  checkPlan(someDetails(changes), somePriceList({ now: "2027-01-07T22:00:00Z" }));

test("a list that partly changed names only what came and went", () => {
  const words = (before, after) =>
    changesBetween(before, after, { Dishes: (names) => names }).map(formatChange);
  assert.deepEqual(
    [
      words(["Caesar", "Funghi"], ["Funghi", "Caesar"]),
      words(["Caesar", "Funghi"], ["Caesar", "Diavola", "Cannoli"]),
      words(["Caesar", "Funghi"], ["Caesar"]),
      words([], ["Funghi", "Caesar"]),
    ],
    [
      [],
      ["Dishes now with Diavola and Cannoli, without Funghi"],
      ["Dishes now without Funghi"],
      ["Dishes None → Caesar, Funghi"],
    ],
  );
});

test("a plan at each rule's edge passes", () => {
  const edges = [
    {},
    { date: "2027-01-07" },
    { endTime: "18:00" },
    { endTime: "01:00" },
    { adults: 30, children: 10 },
    { adults: 990, children: 10 },
    { indoor: true, setup: "electric" },
    { address: null, venueName: "" },
    { dishIds: [] },
  ];
  for (const changes of edges) assert.deepEqual(check(changes), {});
});

const FAULTS = [
  [{ eventType: null }, "eventType", /kind of event/],
  [{ date: "" }, "date", /Choose a date/],
  [{ date: "2027-01-06" }, "date", /today or a later/],
  [{ date: "2027-03-14", startTime: "02:30", endTime: "05:00" }, "startTime", /clocks skip/],
  [{ date: "2027-01-07", startTime: "16:30" }, "startTime", /has passed/],
  [{ addOns: [{ id: "gone", qty: 1 }] }, "addOns", /no longer offered/],
  [{ endTime: "17:00" }, "endTime", /1 to 8 hours/],
  [{ endTime: "17:59" }, "endTime", /1 to 8 hours/],
  [{ endTime: "01:01" }, "endTime", /1 to 8 hours/],
  [{ adults: 39 }, "adults", /Festa has a minimum of 40 guests/],
  [{ adults: 991, children: 10 }, "adults", /up to 1,000/],
  [{ children: -1 }, "children", /whole number/],
  [{ packageId: "gone" }, "packageId", /no longer offered/],
  [{ dishIds: ["lasagna"] }, "dishIds", /Lasagna Bolognese isn't part of Festa/],
  [{ dishIds: ["gone"] }, "dishIds", /no longer on the menu/],
  [{ dishIds: ["caesar", "caesar"] }, "dishIds", /each dish once/],
  [{ dishIds: MENU.slice(0, 8).map(({ id }) => id) }, "dishIds", /up to 7 dishes. Remove 1/],
  [{ indoor: true }, "setup", /outdoor events only/],
  [{ indoor: true, setup: "truck" }, "setup", /outdoor events only/],
  [{ address: { ...someDetails().address, zip: "3030" } }, "address.zip", /5-digit/],
  [{ notes: "x".repeat(2001) }, "notes", /2,000 characters/],
];

test("each broken rule is reported on its own field, and only there", () => {
  for (const [changes, field, message] of FAULTS) {
    assert.deepEqual(Object.keys(check(changes)), [field]);
    assert.match(check(changes)[field], message);
  }
});

test("before a package is chosen, the lowest minimum applies", () => {
  assert.equal(
    check({ adults: 30, packageId: null }).adults,
    "Our packages have a minimum of 40 guests.",
  );
});

test("typed input is forgiven", () => {
  for (const [state, zip] of [
    ["Georgia", "30308-1234"],
    [" ga ", " 30308 "],
    ["Ga.", "303081234"],
  ]) {
    assert.deepEqual(
      validate(addressSchema, { street: " 7  Quince Street", city: "Atlanta ", state, zip }).value,
      someDetails().address,
    );
  }
  for (const phone of [
    "404.555.0188",
    "+39 06 5555 0188",
    "(404) 555-0188 ext. 12",
    "\u202a+1 404‑555‑0188\u202c",
  ]) {
    assert.equal(validate(phoneSchema, phone).fields, undefined);
  }
  assert.equal(
    validate(emailSchema, " Maria+Pizza@Example.TEST ").value,
    "maria+pizza@example.test",
  );
});

test("an email is one plain ASCII address, and a phone has digits", () => {
  for (const email of [
    "a@x.test, b@y.test",
    "Maria <a@x.test>",
    "zoë@x.test",
    "a@x.test\nBcc: b@y.test",
    "a@x",
    "\u212a@x.test",
  ]) {
    assert.equal(validate(emailSchema, email).value, undefined, email);
  }
  for (const phone of ["", "call me", "12345"]) {
    assert.equal(validate(phoneSchema, phone).value, undefined);
  }
});

test("the title and staff hours follow the plan until they are edited", () => {
  const plan = somePlan("a", { title: "", adults: 100 });
  assert.equal(planDetails(plan).title, "Wedding at Quince Hall");
  assert.equal(planDetails({ ...plan, venuePending: true }).title, "Wedding");
  assert.deepEqual(suggestStaff(plan), { staff: 3, hours: 5, staffHours: 15 });
  assert.equal(planDetails(plan).serviceOptions.staffHours, 15);
  assert.equal(
    planDetails({ ...plan, serviceOptions: { staffHours: 0 } }).serviceOptions.staffHours,
    0,
  );
});

test("a plan rebuilt from what was sent has no unsent edits", () => {
  holds(
    fc.string(),
    fc.string(),
    fc.boolean(),
    fc.option(between(0, 30)),
    (title, venueName, venuePending, staffHours) => {
      const serviceOptions = { staffHours, disposables: true };
      const plan = somePlan("a", { title, venueName, venuePending, serviceOptions });
      return !hasUnsentEdits({ ...plan, base: choicesOfVersion({ plan: planDetails(plan) }) });
    },
  );
});

test("a duplicate keeps everything but its date and identity", () => {
  const plan = somePlan("a", { step: 6, sharedPrefIds: ["x"] });
  const copy = duplicatePlan(plan, { id: "b", planKey: "other", now: "now" });
  assert.deepEqual(copy, {
    ...plan,
    id: "b",
    planKey: "other",
    date: "",
    step: 0,
    createdAt: "now",
    updatedAt: "now",
  });
});

test("a partner venue warns of too many guests and a setup it doesn't allow", () => {
  const venue = { name: "The Glass Fig", capacity: 59, setupsAllowed: ["electric"] };
  assert.deepEqual(Object.keys(venueWarnings(someDetails(), venue)), ["guests", "setup"]);
  assert.deepEqual(venueWarnings(someDetails({ adults: 59, setup: "electric" }), venue), {});
});

test("unsent edits move onto a newer version, field by field", () => {
  const fields = {
    adults: between(0, 2),
    notes: fc.constantFrom("", "a"),
    dishIds: fc.subarray(["a", "b", "c"]),
  };
  const version = fc
    .record(fields)
    .map((changes) => choicesOfVersion({ plan: someDetails(changes) }));
  holds(version, version, version, (base, mine, theirs) => {
    const merged = rebased({ ...mine, base }, theirs);
    const dishes = ["a", "b", "c"].map(
      (id) =>
        ({ dishIds }) =>
          dishIds.includes(id),
    );
    for (const read of [({ adults }) => adults, ({ notes }) => notes, ...dishes]) {
      assert.equal(read(merged), read(read(mine) === read(base) ? theirs : mine));
    }
  });
});

test("the chip reads from a plan's outbox, and else from its deal", () => {
  const dealOf = (statuses, more) => ({
    deal: {
      inquiries: statuses.map((status, at) => ({ id: at, revisionOf: at > 0, status })),
      proposals: [],
      ...more,
    },
  });
  const booking = { inquiryId: 0 };
  const cases = [
    [{}, "Draft"],
    [{ hasEnded: true }, "Link ended"],
    [{ send: { state: "pending" } }, "Pending"],
    [{ ...dealOf(["new"]), send: { state: "failed" } }, "Not sent"],
    [dealOf(["reviewing"]), "Submitted"],
    [dealOf(["proposal_sent"]), "Proposal sent"],
    [dealOf(["declined"], { closedReason: "declined", wasRefused: true }), "Declined"],
    [dealOf(["declined"], { closedReason: "declined" }), "Closed"],
    [dealOf(["proposal_sent", "new"]), "Revised"],
    [dealOf(["confirmed", "reviewing"], { booking }), "Revised"],
    [dealOf(["confirmed", "declined"], { booking }), "Confirmed"],
  ];
  for (const [dossier, label] of cases) assert.equal(PLAN_STATUSES[planStatus(dossier)], label);
});

test("fewer staff hours than suggested are warned of, unless the package includes staff", () => {
  const warning = (staffHours, staffIncluded) =>
    staffWarnings(someDetails({ serviceOptions: { staffHours }, staffIncluded })).staff;
  assert.match(warning(9), /^With 9 of the 10 staff hours/);
  assert.deepEqual([warning(10), warning(0, true)], [undefined, undefined]);
});
