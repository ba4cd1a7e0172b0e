import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlan, overviewOf, send } from "../support/deviceActions.js";
import { eventually } from "../support/eventually.js";
import { CONTACT, someInquiry } from "../support/examples.js";
import { runningDevice } from "../support/fakeDevice.js";
import { serverFor } from "../support/realServer.js";

async function setUp(t) {
  const server = await serverFor(t);
  const device = await runningDevice(t, server);
  const chipReads = (planId, label) => eventually(() => overviewOf(device, planId).label === label);
  const inquiries = () =>
    server.query("SELECT id, revisionOf, plan ->> 'adults' AS adults FROM inquiries");
  return { server, device, planId: createPlan(device), chipReads, inquiries };
}

test("a revision waits behind its pending parent, and a timer sends both once the server is back", async (t) => {
  const { server, device, planId, chipReads, inquiries } = await setUp(t);
  await server.signal("SIGKILL");
  await send(device, planId);
  await send(device, planId, { adults: 90 });
  await server.start();
  await chipReads(planId, "Revised");
  const [original, revision, ...others] = inquiries();
  assert.deepEqual(
    [original.adults, revision.adults, revision.revisionOf, others],
    [60, 90, original.id, []],
  );
});

test("a refused plan holds up no other, and its edit takes its place", async (t) => {
  const { device, planId, chipReads, inquiries } = await setUp(t);
  const otherId = createPlan(device);
  await send(device, planId, { adults: 5 });
  await send(device, otherId);
  await Promise.all([chipReads(planId, "Not sent"), chipReads(otherId, "Submitted")]);
  await send(device, planId, { adults: 45 });
  await chipReads(planId, "Submitted");
  assert.deepEqual(
    [
      inquiries().map(({ adults }) => adults),
      Object.keys(device.saved.getState().submissions).length,
    ],
    [[60, 45], 2],
  );
});

test("when the server has lost the parent, a revision goes as an original", async (t) => {
  const { server, device, planId, chipReads, inquiries } = await setUp(t);
  await send(device, planId);
  await chipReads(planId, "Submitted");
  await (await server.signIn()).post("/admin/customers/erase", CONTACT);
  await send(device, planId, { adults: 90 });
  await chipReads(planId, "Submitted");
  assert.deepEqual(
    inquiries().map(({ adults, revisionOf }) => [adults, revisionOf]),
    [[90, null]],
  );
});

test("on foreground a plan takes on a change made by phone, but never over the guest's own edits", async (t) => {
  const { server, device, planId, chipReads, inquiries } = await setUp(t);
  const admin = await server.signIn();
  await send(device, planId);
  await chipReads(planId, "Submitted");

  async function changeByPhone(adults) {
    await admin.post(
      "/admin/inquiries",
      someInquiry({ adults }, { revisionOf: inquiries().at(-1).id }),
    );
    device.events.emit("foreground");
    await eventually(() => overviewOf(device, planId).guests === adults);
    return [device.plans.find(planId).adults, overviewOf(device, planId).hasUnsentEdits];
  }
  assert.deepEqual(await changeByPhone(75), [75, false]);
  device.plans.update(planId, { adults: 99 });
  assert.deepEqual(await changeByPhone(80), [99, true]);
});
