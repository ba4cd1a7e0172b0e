import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, afterEach, test } from "node:test";
import { priceListFor } from "@fornovia/domain/deals/deal.js";
import { sumLines } from "@fornovia/domain/prices/money.js";
import { estimatePlan } from "@fornovia/domain/prices/pricing.js";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { addMinutes } from "@fornovia/domain/time/eventTime.js";
import * as fc from "fast-check";
import { DAY, YEAR, sendInquiry, someDetails } from "../support/examples.js";
import { between } from "../support/properties.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer({ fill: null });
const { api } = server;
const admin = await server.signIn();
after(server.stop);

async function clearRules() {
  for (const { id } of await admin.get("/admin/price-rules")) {
    await admin.delete(`/admin/price-rules/${id}`);
  }
}
afterEach(clearRules);

const PLAIN = {
  name: "Plain",
  pricePerGuestCents: 2000,
  minGuests: 1,
  maxDishes: 5,
  includedCategories: ["pizza"],
};
const add = async (list, record) => (await admin.post(`/admin/${list}`, record)).id;

async function idsByName(list, records, defaults) {
  const ids = {};
  for (const [name, fields] of Object.entries(records)) {
    ids[name] = await add(list, { ...defaults, ...fields, name });
  }
  return ids;
}

const { lists } = JSON.parse(readFileSync(new URL("publishedPrices.json", import.meta.url)));

for (const [at, list] of lists.entries()) {
  test(`published price list ${at + 1} comes out to the cent`, async () => {
    const packageIds = await idsByName("packages", list.packages, PLAIN);
    const addOnIds = await idsByName("add-ons", list.addOns);
    for (const { packages, ...rule } of list.rules) {
      await add("price-rules", { ...rule, packageIds: packages?.map((name) => packageIds[name]) });
    }
    for (const { day, hours, adults, children, addOns = {}, ...event } of list.events) {
      const { estimate } = await sendInquiry(server, {
        ...{ date: `${YEAR}-${day}`, endTime: addMinutes("17:00", hours * 60), adults, children },
        packageId: packageIds[event.package],
        dishIds: [],
        addOns: Object.entries(addOns).map(([name, qty]) => ({ id: addOnIds[name], qty })),
        serviceOptions: { staffHours: 0, disposables: false },
      });
      assert.equal(sumLines(estimate.lines), event.linesCents);
    }
  });
}

test("a package that nobody could order, or a rule that could never apply, is refused", async () => {
  const fee = { name: "Fee", kind: "fee", amountCents: 100 };
  for (const [list, record, message] of [
    ["packages", { ...PLAIN, minGuests: 50, maxGuests: 49 }, /No party could order/],
    ["packages", { ...PLAIN, extraHourCents: 100 }, /how many hours are included/],
    ["price-rules", { ...fee, from: DAY, to: addDays(DAY, -1) }, /last day is before the first/],
    ["price-rules", { ...fee, to: "2020-01-01" }, /last day has passed/],
    [
      "price-rules",
      { ...fee, from: "2060-06-07", to: "2060-06-11", weekdays: [0, 6] },
      /none of those weekdays/,
    ],
    ["price-rules", { ...fee, packageIds: ["gone"] }, /package doesn't exist/],
    ["price-rules", { ...fee, kind: "percent" }, /Enter a percentage/],
  ]) {
    await assert.rejects(add(list, record), { status: 400, message });
  }
});

const sometimes = (values) => fc.option(values, { nil: undefined, freq: 2 });
const someDay = between(0, 364).map((days) => addDays(DAY, days));
const somePackage = fc.record({
  pricePerGuestCents: between(0, 5000),
  baseCents: sometimes(between(0, 200_000)),
  includedGuests: sometimes(between(0, 100)),
  includedHours: between(1, 5),
  extraHourCents: between(0, 30_000),
  extraHourCentsPerGuest: between(0, 500),
  staffIncluded: fc.boolean(),
});
const someRule = fc
  .record({
    kind: fc.constantFrom("minimum", "fee", "percent"),
    amountCents: between(1, 400_000),
    rate: between(-90, 30).map((percent) => (percent || 1) / 100),
    weekdays: sometimes(fc.subarray([0, 1, 2, 3, 4, 5, 6])),
    span: sometimes(fc.record({ from: someDay, to: someDay, yearly: fc.constant(true) })),
    startsFrom: sometimes(fc.constant("17:00")),
    setups: sometimes(fc.subarray(["gas", "truck"])),
  })
  .map(({ span, ...rule }) => ({ ...rule, ...span, name: rule.kind }));
const someEvent = fc.record({
  date: someDay,
  startTime: fc.constantFrom("15:00", "17:00", "19:30"),
  adults: between(1, 300),
  children: between(0, 15),
  setup: fc.constantFrom("gas", "truck"),
  addOns: fc.subarray([0, 1]),
});

test("a device and the server agree on any prices, for an inquiry and for a revision on its terms", async () => {
  const addOnIds = [
    await add("add-ons", { name: "Gelato", unitCents: 455, per: "guest" }),
    await add("add-ons", { name: "Wings", unitCents: 8500, per: "each" }),
  ];
  const cases = fc.tuple(somePackage, fc.array(someRule, { maxLength: 5 }), someEvent, someEvent);
  for (const [prices, rules, ...events] of fc.sample(cases, { seed: 13, numRuns: 40 })) {
    const packageId = await add("packages", { ...PLAIN, ...prices });
    for (const rule of rules) await add("price-rules", rule);
    const [first, second] = events.map((event) => ({
      ...{ ...event, packageId, dishIds: [] },
      addOns: event.addOns.map((place) => ({ id: addOnIds[place], qty: 3 })),
    }));

    async function assertAgreed({ estimate, request, deal, history }, isRevision) {
      const [menu, packages, addOns, priceRules, settings] = await Promise.all(
        ["/menu", "/packages", "/add-ons", "/price-rules", "/settings"].map((path) =>
          api.get(path),
        ),
      );
      const todays = { menu, packages, addOns, priceRules, settings };
      const view = { ...(await deal()), inquiries: (await history()).slice(0, 1) };
      const onDevice = estimatePlan(request.plan, {
        priceList: isRevision ? priceListFor(view, todays, easternDay(Date.now())) : todays,
        place: await api.post("/address-check", someDetails()),
        now: estimate.computedAt,
      });
      assert.deepEqual(
        [onDevice.lines, onDevice.totalCents],
        [estimate.lines, estimate.totalCents],
      );
      assert.equal(
        sumLines(estimate.lines) + estimate.travelCents + estimate.taxCents,
        estimate.totalCents,
      );
      assert.ok(
        estimate.totalCents >= 0 && estimate.lines.every(({ unitCents }) => unitCents !== 0),
      );
    }

    const inquiry = await sendInquiry(server, first);
    await assertAgreed(inquiry);
    await admin.post(`${inquiry.path}/confirm`, { force: true });
    await admin.delete(`/admin/packages/${packageId}`);
    await assertAgreed(await inquiry.revise(second), true);
    await clearRules();
  }
});
