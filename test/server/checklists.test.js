import assert from "node:assert/strict";
import { after, test } from "node:test";
import { dayIn } from "../support/deskInProcess.js";
import { sendInquiry } from "../support/examples.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
const admin = await server.signIn();
after(server.stop);

async function book(daysAhead) {
  const inquiry = await sendInquiry(server, { date: dayIn(daysAhead) });
  const { checklist } = await admin.post(`${inquiry.path}/confirm`);
  const tick = async (itemId, details) =>
    (await admin.put(`${inquiry.path}/checklist/${itemId}`, details)).checklist.find(
      ({ id }) => id === itemId,
    );
  return { ...inquiry, checklist, tick };
}

test("a booking starts with four items, each due between the booking and its event", async () => {
  assert.deepEqual(
    (await book(100)).checklist.map(({ name, dueOn }) => [name, dueOn]),
    [
      ["Contract back", dayIn(7)],
      ["Deposit in", dayIn(7)],
      ["Venue approved the setup", dayIn(70)],
      ["Final count", dayIn(90)],
    ],
  );
  assert.deepEqual(
    (await book(4)).checklist.map(({ dueOn }) => dueOn),
    [4, 4, 0, 0].map(dayIn),
  );
});

test("a tick keeps its day and note through a second tick and a change, and the guest sees neither", async () => {
  const booking = await book(110);
  const ticked = await booking.tick("deposit", { doneOn: dayIn(-2), note: "Check 1042" });
  assert.deepEqual([ticked.doneOn, await booking.tick("deposit", {})], [dayIn(-2), ticked]);
  await assert.rejects(booking.tick("deposit", { note: "Cash", startedFrom: { note: "" } }), {
    conflicts: { note: "Check 1042" },
  });
  await assert.rejects(booking.tick("deposit", { doneOn: dayIn(1) }), { status: 400 });
  assert.doesNotMatch(JSON.stringify(await booking.deal()), /Deposit|Check 1042/);

  const change = await booking.revise({ date: dayIn(120) });
  assert.match((await admin.get(change.path)).warnings.join(), /ticked on the checklist/);
  const { checklist } = await admin.post(`${change.path}/confirm`);
  assert.deepEqual([checklist[1], checklist[3].dueOn], [ticked, dayIn(110)]);
  const unticked = await admin.delete(`${booking.path}/checklist/deposit`);
  assert.deepEqual(unticked.checklist[1], { ...ticked, doneOn: null, note: "" });
});

test("the list can be edited, and what was ticked outlives its item", async () => {
  const booking = await book(130);
  const tasting = { name: "Tasting", days: 60, countedFrom: "event" };
  await assert.rejects(admin.post("/admin/checklist-items", { ...tasting, days: -1 }), /0 to 365/);
  const { id } = await admin.post("/admin/checklist-items", tasting);
  assert.equal((await booking.tick(id, { note: "Loved it" })).dueOn, dayIn(70));
  await admin.delete(`/admin/checklist-items/${id}`);
  const { name, note } = (await admin.get(booking.path)).checklist.at(-1);
  assert.deepEqual([name, note], ["Tasting", "Loved it"]);
  await assert.rejects((await book(140)).tick(id, {}), { status: 404 });
});

test("a lead has no checklist", async () => {
  const { path } = await sendInquiry(server);
  assert.deepEqual((await admin.get(path)).checklist, []);
  await assert.rejects(admin.put(`${path}/checklist/deposit`, {}), { code: "not_booked" });
});
