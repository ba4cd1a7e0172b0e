import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MAX_KITCHEN_SHEET_EVENTS } from "@fornovia/domain/limits.js";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { DAY, SAVANNAH, needing, sendInquiry } from "../support/examples.js";
import { pdfPages, pdfText } from "../support/pdfText.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
after(server.stop);
const admin = await server.signIn();

async function book(planChanges, proposedLines) {
  const inquiry = await sendInquiry(server, planChanges);
  const { path, estimate } = inquiry;
  if (proposedLines) await admin.post(`${path}/proposal`, { lines: proposedLines(estimate.lines) });
  await admin.post(`${path}/confirm`, { force: true });
  return { ...inquiry, sheet: (type = "") => admin.get(`${path}/prep-sheet${type}`) };
}

const inShort = (items) =>
  items.map(({ qty, name, allergens }) => [qty, name, ...allergens].join(" "));

test("the crew leaves in time for the drive and the set-up", async () => {
  const departure = async (plan) => Object.values((await (await book(plan)).sheet()).departure);
  assert.deepEqual(await departure({}), ["Leave", "3:15 PM"]);
  assert.deepEqual(await departure({ address: SAVANNAH }), ["Leave", "10:30 AM"]);
  assert.deepEqual(await departure({ address: SAVANNAH, startTime: "06:00", endTime: "08:00" }), [
    "Leave the night before",
    "11:30 PM",
  ]);
  assert.deepEqual(await departure({ address: null }), ["Leave", "Not known"]);
});

test("pizzas are shared out by kind, and a package without pizza has none", async () => {
  const pizzas = async (plan) => inShort((await (await book(plan)).sheet()).sold.pizzas);
  assert.deepEqual(await pizzas({ dishIds: ["margherita", "diavola", "funghi"] }), [
    "17 Margherita",
    "17 Diavola",
    "16 Funghi",
  ]);
  assert.deepEqual(await pizzas({ dishIds: ["caesar"] }), ["50 Kitchen's choice"]);
  const { id } = await admin.post("/admin/packages", {
    name: "Dolce",
    pricePerGuestCents: 900,
    minGuests: 0,
    maxDishes: 3,
    includedCategories: ["gelato"],
  });
  assert.deepEqual(await pizzas({ packageId: id, dishIds: [] }), []);
});

test("a prep sheet has all that was sold or given, and no price or discount", async () => {
  const addOn = (name, per, dietaryTags) =>
    admin.post("/admin/add-ons", { name, per, dietaryTags, unitCents: 500 });
  const cart = await addOn("Gelato cart", "guest", ["contains nuts"]);
  const base = await addOn("Rice-flour base", "each", ["gluten-free"]);
  const cake = await addOn("Torta", "each", ["contains sesame"]);
  const { sheet } = await book(
    {
      addOns: [{ id: cart.id }, { id: base.id, qty: 4 }],
      serviceOptions: { staffHours: 10, disposables: true },
    },
    ([adults, _cart, bases, staff, plates]) => [
      adults,
      { ...bases, qty: 6 },
      { ...staff, qty: 12 },
      { ...plates, qty: 1, unitCents: 5000 },
      { label: "Generator", qty: 1, unitCents: 9000 },
      { label: "Limoncello, on us", perGuest: true, unitCents: 0 },
      { label: "Torta", kind: "own", source: `addOn:${cake.id}`, qty: 2, unitCents: 500 },
      { label: "Loyalty discount", qty: 1, unitCents: -2000 },
      { label: "Gratuity", rate: 0.15 },
    ],
  );
  await admin.delete(`/admin/add-ons/${cake.id}`);

  assert.deepEqual(inShort((await sheet()).sold.extras), [
    "1 Generator",
    "60 Limoncello, on us",
    "2 Torta contains sesame",
    "60 Gelato cart Contains nuts",
    "6 Rice-flour base",
    "60 Plates and utensils",
    "12 Staff hours",
  ]);
  const printed = await pdfText(await sheet(".pdf"));
  assert.match(printed, /Torta CONTAINS SESAME 2/);
  assert.doesNotMatch(printed, /\$|discount|Gratuity/);
});

test("a dish has the tags that it was last given, though it is retired or deleted", async () => {
  const { id } = await admin.post("/admin/menu", { name: "Pesto twists", category: "appetizer" });
  const { sheet } = await book({ dishIds: [id] });
  const dishes = async () => inShort((await sheet()).sold.dishes);
  await admin.patch(`/admin/menu/${id}`, { dietaryTags: ["contains nuts"], active: false });
  assert.deepEqual(await dishes(), ["60 Pesto twists Contains nuts"]);
  await admin.delete(`/admin/menu/${id}`);
  assert.deepEqual(await dishes(), ["60 Pesto twists Contains nuts"]);
  // The first release kept nothing of a deleted dish.
  server.query("DELETE FROM tagsOfDeleted");
  assert.deepEqual(await dishes(), ["60 Pesto twists Allergens not known"]);
});

test("the needs come first, then the guest's notes and one for the crew that no guest gets", async () => {
  const { path, sheet, deal, revise } = await book({
    notes: "Nonna is celiac",
    ...needing("No nuts"),
  });
  const saveNote = (crewNote) =>
    admin.put(`${path}/crew-note`, { crewNote, startedFrom: { crewNote: "" } });
  await saveNote("Gate code 4471");
  await assert.rejects(saveNote("Park at the back"), { conflicts: { crewNote: "Gate code 4471" } });
  assert.doesNotMatch(JSON.stringify(await deal()), /Gate code/);

  await revise({ adults: 200, ...needing("No nuts", "No shellfish") });
  const pages = await pdfPages(await sheet(".pdf"));
  assert.equal(pages.length, 1);
  assert.match(
    pages[0],
    /is waiting.*No nuts.*No shellfish.*Nonna is celiac.*Gate code 4471.*Leave 3:15 PM.*Guests 60/,
  );
});

test("a prep sheet too long for its page loses nothing", async () => {
  const needs = Array.from({ length: 100 }, (_need, at) => `Need ${at + 1}.`);
  const { sheet } = await book({ notes: `${"Mind\n".repeat(300)}the step`, ...needing(...needs) });
  const printed = await pdfText(await sheet(".pdf"));
  assert.ok([...needs, "the step", "Margherita"].every((text) => printed.includes(text)));
});

test("a kitchen sheet adds up the bookings of its days, and nothing else", async () => {
  const [from, to, later] = [30, 31, 32].map((days) => addDays(DAY, days));
  await book({
    date: to,
    adults: 100,
    dishIds: ["margherita", "diavola", "caesar"],
    ...needing("Vegan"),
  });
  await (await book({ date: from })).revise({ adults: 500 });
  await book({ date: later });
  await admin.post(`${(await book({ date: from })).path}/cancel`);
  await sendInquiry(server, { date: from });

  const { figures, events, sold } = await admin.get(`/admin/kitchen-sheet?from=${from}&to=${to}`);
  assert.deepEqual(
    figures.map(({ value }) => value),
    ["2", "160", "133"],
  );
  assert.deepEqual(
    events.map(({ date, dietaryNeeds }) => [date, ...dietaryNeeds]),
    [[from], [to, "Vegan"]],
  );
  assert.deepEqual(inShort(Object.values(sold).flat()), [
    "92 Margherita",
    "41 Diavola",
    "160 Caesar",
    "20 Staff hours",
  ]);
  assert.deepEqual(sold.pizzas[0].byDay, [
    { date: from, qty: 50 },
    { date: to, qty: 42 },
  ]);
  assert.match(
    await pdfText(await admin.get(`/admin/kitchen-sheet.pdf?from=${from}&to=${to}`)),
    /Vegan.*Margherita.* 92 /,
  );
});

test("a kitchen sheet refuses days that make no span, and too many events", async () => {
  for (const query of ["", `from=${DAY}&to=soon`, `from=${DAY}&to=2001-01-01`]) {
    await assert.rejects(admin.get(`/admin/kitchen-sheet?${query}`), { status: 400 });
  }
  const ids = JSON.stringify(
    Array.from({ length: MAX_KITCHEN_SHEET_EVENTS + 1 }, (_id, at) => `many-${at}`),
  );
  server.query(
    "INSERT INTO deals (id, email, firstMonth) SELECT value, '', '' FROM json_each(?)",
    ids,
  );
  server.query(
    "INSERT INTO bookings SELECT value, value, NULL, '2099-01-01', '', '{}' FROM json_each(?)",
    ids,
  );
  await assert.rejects(
    admin.get("/admin/kitchen-sheet?from=2099-01-01&to=2099-01-01"),
    /at most 200 events/,
  );
});
