import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { seenOf } from "@fornovia/domain/deals/calls.js";
import { sumLines } from "@fornovia/domain/prices/money.js";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { CONTACT, DAY, needing, sendInquiry, someDetails } from "../support/examples.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
after(server.stop);
const admin = await server.signIn();

const NO_EMAIL = { ...CONTACT, email: "" };

let daysTaken = 0;
const freeDay = () => addDays(DAY, ++daysTaken);
const dealCount = () => server.query("SELECT 1 FROM deals").length;

async function opened(id) {
  const path = `/admin/inquiries/${id}`;
  const { deal, plan, estimate } = await admin.get(path);
  const subjects = () =>
    server
      .query("SELECT subject FROM mail WHERE dealId = ? AND audience = 'customer'", deal.id)
      .map(({ subject }) => subject.split(":")[0]);
  // From the deal as it was when it was opened, as a page that is being typed on has it.
  const change = (planChanges, more) =>
    take(
      { ...plan, ...planChanges },
      { contact: deal.contact, revisionOf: id, seen: seenOf(deal), ...more },
    );
  return { id, path, deal, estimate, subjects, change };
}

async function take(planChanges, more) {
  const plan = someDetails({ date: freeDay(), ...planChanges });
  const call = { submissionId: randomUUID(), contact: CONTACT, plan, ...more };
  return opened((await admin.post("/admin/inquiries", call)).id);
}

async function guestsBooking() {
  const inquiry = await sendInquiry(server, { date: freeDay() });
  await admin.post(`${inquiry.path}/confirm`);
  return inquiry;
}

test("a call books at once with one mail, or with none", async () => {
  const [asked, mailed, silent] = [
    await take(),
    await take({}, { book: true }),
    await take({}, { book: true, isSilent: true }),
  ];
  assert.deepEqual(
    [asked, mailed, silent].map(({ deal, subjects }) => [deal.stage, ...subjects()]),
    [["new", "We have your inquiry"], ["booked", "Your booking is confirmed"], ["booked"]],
  );
});

test("a clash, or a total that the caterer hasn't seen, saves nothing", async () => {
  const date = freeDay();
  await take({ date }, { book: true });
  const [before, call] = [dealCount(), { book: true, submissionId: randomUUID() }];
  await assert.rejects(take({ date }, call), { status: 409, code: "clash" });
  await assert.rejects(take({ estimate: { totalCents: 100 } }, call), { code: "price_changed" });
  assert.equal(dealCount(), before);
  assert.equal((await take({ date }, { ...call, force: true })).deal.stage, "booked");
});

test("an edit after a lost reply corrects the deal that had arrived, in whichever order they come", async () => {
  const [before, date, submissionId] = [dealCount(), freeDay(), randomUUID()];
  const typo = {
    submissionId,
    book: true,
    agreedCents: 100_000,
    contact: { ...CONTACT, email: "mraia@example.test" },
  };
  const first = () => take({ date, ...needing("No nots") }, typo);
  const second = () =>
    take({ date, adults: 70, ...needing("No nuts") }, { submissionId, book: true, attempt: 1 });
  await first();
  await second();
  await second();
  const { deal } = await first();

  assert.deepEqual(
    [
      dealCount() - before,
      deal.inquiries.length,
      deal.email,
      deal.dietaryNeeds,
      sumLines(deal.booking.quote.lines),
    ],
    [1, 2, CONTACT.email, ["No nuts"], 70 * 2800 + 40_000],
  );
});

test("a waiver covers the fewest guests and the least spend, and holds for the guest's next revision", async () => {
  await admin.post("/admin/price-rules", {
    name: "Truck minimum",
    kind: "minimum",
    amountCents: 300_000,
    setups: ["truck"],
  });
  const inquiry = await sendInquiry(server, { date: freeDay(), setup: "truck" });
  const { change } = await opened(inquiry.id);
  await assert.rejects(change({ adults: 12 }), /minimum of 40/);
  await assert.rejects(inquiry.revise({ adults: 12 }, { waivesMinimum: true }), /minimum of 40/);

  const foodCents = ({ estimate }) => sumLines(estimate.lines) - 40_000;
  assert.equal(foodCents(await change({ adults: 12 }, { waivesMinimum: true })), 12 * 2800);
  assert.equal(foodCents(await inquiry.revise({ adults: 14 })), 14 * 2800);
});

test("an agreed price holds through a revision and a proposal, until its deal is declined", async () => {
  const inquiry = await sendInquiry(server, { date: freeDay() }, { agreedCents: 1 });
  const linesCents = ({ estimate, quote = estimate }) => sumLines(quote.lines);
  assert.equal(linesCents(inquiry), 208_000);
  assert.equal(
    linesCents(await (await opened(inquiry.id)).change({}, { agreedCents: 190_001 })),
    190_001,
  );

  const revision = await inquiry.revise({ adults: 61 });
  assert.equal(linesCents(revision), 192_801);
  assert.equal(linesCents(await admin.post(`${revision.path}/proposal`)), 192_801);
  await admin.patch(revision.path, { status: "declined" });
  assert.equal(linesCents(await inquiry.revise({})), 208_000);
});

test("the adjustment to an agreed price isn't something for the crew to bring", async () => {
  const { path } = await take({}, { agreedCents: 250_000, book: true });
  assert.doesNotMatch(JSON.stringify(await admin.get(`${path}/prep-sheet`)), /agreed/i);
});

test("deleting a need's line removes that need, and another email moves the deal", async () => {
  const { change } = await take(needing("No nuts", "Vegan"), { book: true });
  const { deal } = await change(needing("vegan", "Halal"), {
    contact: { ...CONTACT, email: "rossi@example.test" },
  });
  assert.deepEqual(
    [deal.dietaryNeeds, deal.email, deal.requestedEmail],
    [["Vegan", "Halal"], "rossi@example.test", null],
  );
  assert.ok(deal.timeline.some(({ text }) => text === "Dietary need removed\nNo nuts"));
});

test("a change by phone undoes nothing that happened while it was typed", async () => {
  const meanwhile = [
    (inquiry) => inquiry.revise({ adults: 90 }),
    (inquiry) => inquiry.act("withdraw"),
    (inquiry) => admin.post(`${inquiry.path}/cancel`),
  ];
  for (const happen of meanwhile) {
    const waiting = await (await guestsBooking()).revise({ adults: 80 });
    const { change } = await opened(waiting.id);
    await happen(waiting);
    await assert.rejects(change({ children: 5 }, { book: true }), { code: "superseded" });
  }

  const { path, change } = await take(needing("No nuts"));
  await admin.put(`${path}/email`, { email: "right@example.test" });
  await admin.post(`${path}/dietary-needs/remove`, { text: "No nuts" });
  const { deal } = await change({ children: 5 });
  assert.deepEqual(
    [deal.email, deal.requestedEmail, deal.dietaryNeeds],
    ["right@example.test", null, []],
  );
});

test("a final count changes the booking on its terms, with one mail", async () => {
  const booking = await take({}, { book: true, isSilent: true, agreedCents: 200_000 });
  const count = { isFinalCount: true, submissionId: randomUUID() };
  await booking.change({ adults: 66 }, count);
  const { deal, subjects } = await booking.change({ adults: 66 }, count);
  assert.deepEqual(
    [sumLines(deal.booking.quote.lines), ...subjects()],
    [216_800, "We have your final count"],
  );
  assert.equal(deal.timeline.at(-1).text, "Ticked: Final count");
  assert.match(
    (await server.mailTo(CONTACT.email, /final count/)).text,
    /Agreed total: \$2,360\.95.*66 adults/s,
  );
});

test("a final count needs a booking with no change waiting", async () => {
  const count = ({ change }) => change({ adults: 66 }, { isFinalCount: true });
  await assert.rejects(count(await take()), { code: "not_booked" });

  const inquiry = await guestsBooking();
  const before = await opened(inquiry.id);
  await inquiry.revise({ date: freeDay() });
  await assert.rejects(count(before), { code: "superseded" });
  await assert.rejects(count(await opened(inquiry.id)), { code: "change_waiting" });
});

test("a deal with no email gets no mail, until it is given one", async () => {
  const { path, subjects, change } = await take(
    { title: "Unlisted" },
    { contact: NO_EMAIL, book: true },
  );
  const { path: counted } = await change({ adults: 66 }, { isFinalCount: true });
  await admin.post(`${counted}/proposal`);
  assert.deepEqual(subjects(), []);

  await admin.put(`${path}/email`, { email: "found@example.test" });
  const customer = await server.signIn("found@example.test");
  assert.deepEqual(
    [...(await customer.get("/me/events")), ...(await customer.get("/me/documents"))].map(
      ({ title }) => title,
    ),
    ["Unlisted", "Proposal 1: Unlisted"],
  );
  await admin.post(`${path}/cancel`);
  assert.deepEqual(subjects(), ["Your booking is cancelled"]);
});

test("a deal with no email is erased by itself, once no booking is still to come", async () => {
  const [erased, other] = [
    await take({ title: "Forget me" }, { contact: NO_EMAIL, book: true }),
    await take({}, { contact: NO_EMAIL, book: true }),
  ];
  await admin.post(`${erased.path}/proposal`);
  await assert.rejects(admin.post(`${erased.path}/erase`), { code: "booked" });
  await assert.rejects(admin.post(`${(await take()).path}/erase`), { code: "has_email" });

  await admin.post(`${erased.path}/cancel`);
  await admin.post(`${erased.path}/erase`);
  const lists = ["inquiries", "events", "documents"].map((name) => admin.get(`/admin/${name}`));
  assert.doesNotMatch(JSON.stringify(await Promise.all(lists)), /Forget me/);
  assert.ok((await admin.get(other.path)).eventId);
});
