import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { CONTACT, DAY, sendInquiry } from "../support/examples.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
const admin = await server.signIn();
after(server.stop);

const until = `${addDays(DAY, -30)}T23:59`;
let days = 0;

async function heldLead(changes) {
  const date = addDays(DAY, (days += 7));
  const lead = await sendInquiry(server, { date }, changes);
  await admin.post(`${lead.path}/hold`, { until });
  const windows = () => admin.get(`/admin/windows?start=${date}T00:00&end=${date}T23:00`);
  return { ...lead, date, windows };
}

const lapse = () => server.query("UPDATE windows SET heldUntil = '2020' WHERE heldUntil NOT NULL");

test("a hold is in the way of others but not of its own deal, and becomes the booking as edited", async () => {
  const lead = await heldLead();
  const other = await sendInquiry(server, { date: lead.date });
  assert.deepEqual((await admin.get(lead.path)).clashes, []);
  await assert.rejects(admin.post(`${other.path}/hold`, { until }), /Hold: Maria Rossi/);

  const [{ id }] = await lead.windows();
  const edit = (changes) => admin.patch(`/admin/windows/${id}`, changes);
  await assert.rejects(edit({ start: `${lead.date}T18:00` }), /must cover its event/);
  const { start } = await edit({ start: `${lead.date}T09:00`, note: "Early load-in" });
  await admin.post(`${lead.path}/hold`, { until: `${DAY}T12:00` });
  await admin.post(`${lead.path}/confirm`);
  assert.deepEqual(
    (await lead.windows()).map((window) => [
      window.id,
      window.start,
      window.note,
      window.heldUntil,
    ]),
    [[id, start, "Early load-in", null]],
  );
});

test("a booking that was forced over a hold is put to the caterer before the hold is booked", async () => {
  const lead = await heldLead();
  const other = await sendInquiry(server, { date: lead.date });
  await admin.post(`${other.path}/confirm`, { force: true });
  await assert.rejects(admin.post(`${lead.path}/confirm`), { code: "clash" });
});

test("a hold ends when it lapses, is released, or its deal closes", async () => {
  for (const end of [
    lapse,
    ({ path }) => admin.delete(`${path}/hold`),
    ({ path }) => admin.patch(path, { status: "declined" }),
    ({ path }) => admin.post(`${path}/close`, { reason: "lost" }),
    ({ act }) => act("withdraw"),
  ]) {
    const lead = await heldLead();
    const isFree = async () =>
      (await server.api.get(`/availability?start=${lead.date}T17:00&end=${lead.date}T21:00`))
        .available;
    assert.equal(await isFree(), false);
    await end(lead);
    assert.deepEqual([await isFree(), await lead.windows()], [true, []]);
  }
});

test("a hold stays put and says so when the plan moves, until it is moved too", async () => {
  const lead = await heldLead();
  const { url } = await admin.post("/admin/calendar-feed");
  const feed = async () =>
    String(await server.api.get(url.split("/api")[1])).replaceAll("\r\n ", "");
  await lead.revise({ adults: 80 });
  assert.equal((await lead.windows())[0].hasMoved, false);

  await lead.revise({ date: addDays(lead.date, 1) });
  assert.equal((await lead.windows())[0].hasMoved, true);
  assert.match(await feed(), /SUMMARY:Hold: Maria.*\s+STATUS:TENTATIVE[^]*Held until.*since moved/);
  await assert.rejects(admin.post(`${lead.path}/hold`, { until, latestInquiryId: lead.id }), {
    code: "superseded",
  });
  await admin.post(`${lead.path}/hold`, { until });
  assert.deepEqual(await lead.windows(), []);
  assert.doesNotMatch(await feed(), /since moved/);
});

test("a lapsed hold doesn't keep the name of a planner who is erased", async () => {
  const planner = { ...CONTACT, name: "Petra Planner", email: "petra@example.test" };
  const lead = await heldLead({ contact: planner });
  await admin.put(`${lead.path}/email`, { email: "couple@example.test" });
  lapse();
  await admin.post("/admin/customers/erase", { email: planner.email });
  assert.deepEqual(server.query("SELECT id FROM windows WHERE note LIKE '%Petra%'"), []);
});
