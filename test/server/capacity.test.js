import assert from "node:assert/strict";
import { test } from "node:test";
import { eventTimesOf } from "@fornovia/domain/time/eventTime.js";
import { DAY, SAVANNAH, sendInquiry } from "../support/examples.js";
import { serverFor } from "../support/realServer.js";

const CLASH = { status: 409, code: "clash" };
const HOLD = { until: `${DAY}T08:00` };
const EVENING = `availability?start=${DAY}T17:00&end=${DAY}T21:00`;

test("lunch in Savannah leaves no time for dinner in Atlanta", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const lunch = await sendInquiry(server, {
    address: SAVANNAH,
    startTime: "11:00",
    endTime: "14:00",
  });
  const dinner = await sendInquiry(server);
  const { window } = await admin.post(`${lunch.path}/confirm`);
  assert.deepEqual(eventTimesOf(window), { date: DAY, startTime: "04:30", endTime: "19:30" });

  await assert.rejects(admin.post(`${dinner.path}/confirm`), CLASH);
  await assert.rejects(admin.post(`${dinner.path}/hold`, HOLD), CLASH);
  assert.equal((await admin.get(`${dinner.path}/${EVENING}`)).available, false);

  const inAtlanta = await lunch.revise({ address: dinner.request.plan.address });
  await admin.post(`${inAtlanta.path}/confirm`);
  assert.equal((await admin.post(`${dinner.path}/confirm`)).booked, true);
});

async function withOneTruck(t) {
  const server = await serverFor(t);
  const admin = await server.signIn();
  await admin.patch("/admin/settings", { concurrentEvents: 3, truckSetups: 1 });
  return { server, admin };
}

test("one truck can't be held or booked for two events at once", async (t) => {
  const { server, admin } = await withOneTruck(t);
  const [first, second, gas] = await Promise.all(
    ["truck", "truck", "gas"].map((setup) => sendInquiry(server, { setup })),
  );
  await admin.post(`${gas.path}/confirm`);
  await admin.post(`${first.path}/hold`, HOLD);
  await assert.rejects(admin.post(`${second.path}/hold`, HOLD), CLASH);
  await admin.post(`${first.path}/confirm`);
  await assert.rejects(admin.post(`${second.path}/confirm`), /which has the pizza truck/);
  assert.deepEqual(
    (await admin.get(second.path)).clashes.map(({ inquiryId }) => inquiryId),
    [first.id],
  );
  await assert.rejects(admin.post(`${(await gas.revise({ setup: "truck" })).path}/confirm`), CLASH);

  await admin.patch("/admin/settings", { truckSetups: 2 });
  assert.equal((await admin.post(`${second.path}/confirm`)).booked, true);
});

test("a suggested time has the setup free, and a reserved time can take one", async (t) => {
  const { server, admin } = await withOneTruck(t);
  await admin.post("/admin/windows", {
    start: `${DAY}T16:00`,
    end: `${DAY}T19:00`,
    setup: "truck",
  });
  const check = (setup) => server.api.get(`/${EVENING}&setup=${setup}`);
  assert.equal((await check("gas")).available, true);
  await assert.rejects(check("barge"), { status: 400 });

  const { available, alternatives } = await check("truck");
  assert.deepEqual([available, alternatives.length], [false, 4]);
  for (const times of alternatives.map(eventTimesOf)) {
    await admin.post(`${(await sendInquiry(server, { ...times, setup: "truck" })).path}/confirm`);
  }

  const [booked] = await admin.get("/admin/windows");
  await assert.rejects(admin.patch(`/admin/windows/${booked.id}`, { setup: null }), {
    code: "booked",
  });
});
