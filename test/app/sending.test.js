import assert from "node:assert/strict";
import { cpSync, rmSync } from "node:fs";
import { test } from "node:test";
import { Refusal } from "../../utils/refusal.js";
import { createPlan, dossierOf, overviewOf, send } from "../support/deviceActions.js";
import { eventually } from "../support/eventually.js";
import { CONTACT, DAY, YEAR, changeByPhone, needing } from "../support/examples.js";
import { runningDevice } from "../support/fakeDevice.js";
import { serverFor } from "../support/realServer.js";

async function setUp(t) {
  const server = await serverFor(t, { env: { BACKUPS_KEPT: "0" } });
  const device = await runningDevice(t, server);
  const planId = createPlan(device);
  const chipReads = (label, id = planId) =>
    eventually(() => overviewOf(device, id).label === label);
  const inquiries = () =>
    server.query("SELECT id, revisionOf, isStale, plan ->> 'adults' AS adults FROM inquiries");
  return { server, device, planId, chipReads, inquiries };
}

async function withSentPlan(t) {
  const world = await setUp(t);
  await send(world.device, world.planId);
  await world.chipReads("Submitted");
  const [inquiry] = world.inquiries();
  return {
    ...world,
    inquiry,
    path: `/admin/inquiries/${inquiry.id}`,
    admin: await world.server.signIn(),
  };
}

test("a revision waits behind its pending parent, and a timer sends both once the server is back", async (t) => {
  const { server, device, planId, chipReads, inquiries } = await setUp(t);
  await server.signal("SIGKILL");
  await send(device, planId);
  await send(device, planId, { adults: 90 });
  await server.start();
  await chipReads("Revised");
  const [original, revision, ...others] = inquiries();
  assert.deepEqual(
    [original.adults, revision.adults, revision.revisionOf, revision.isStale, others],
    [60, 90, original.id, 0, []],
  );
});

test("a refused plan holds up no other, and its edit takes its place", async (t) => {
  const { device, planId, chipReads, inquiries } = await setUp(t);
  const otherId = createPlan(device);
  await send(device, planId, { adults: 5 });
  await send(device, otherId);
  await Promise.all([chipReads("Not sent"), chipReads("Submitted", otherId)]);
  await send(device, planId, { adults: 45 });
  await chipReads("Submitted");
  assert.deepEqual(
    [inquiries().map(({ adults }) => adults), device.saved.getState().commands],
    [[60, 45], {}],
  );
});

test("a failed revision that is edited back isn't sent at the next start", async (t) => {
  const { server, device, planId, chipReads, inquiries } = await withSentPlan(t);
  server.query(
    "CREATE TRIGGER broken BEFORE INSERT ON inquiries BEGIN SELECT raise(ABORT, 'No'); END",
  );
  await send(device, planId, { adults: 200 });
  await chipReads("Not sent");
  server.query("DROP TRIGGER broken");
  await device.plans.update(planId, {
    adults: 60,
    serviceOptions: { staffHours: null, disposables: false },
  });

  const restarted = await runningDevice(t, server, { disk: device.disk });
  await restarted.sending.resume();
  const { label, hasUnsentEdits } = overviewOf(restarted, planId);
  assert.deepEqual([label, hasUnsentEdits, inquiries().length], ["Submitted", false, 1]);
});

test("an inquiry that arrived behind a failure is found, though it was edited since", async (t) => {
  const server = await serverFor(t);
  async function sendInquiry(request) {
    await server.api.post("/inquiries", request);
    throw new Refusal("Bad gateway", { status: 502 });
  }
  const device = await runningDevice(t, server, { guestApi: { sendInquiry } });
  const planId = createPlan(device);
  await send(device, planId);
  await eventually(() => overviewOf(device, planId).label === "Not sent");
  await device.plans.update(planId, { adults: 70 });

  const restarted = await runningDevice(t, server, { disk: device.disk });
  await restarted.following.refresh();
  const { label, hasUnsentEdits } = overviewOf(restarted, planId);
  assert.deepEqual([label, hasUnsentEdits], ["Submitted", true]);
});

test("an unsent edit and a change taken by phone both hold", async (t) => {
  const { admin, device, planId, inquiry, chipReads } = await withSentPlan(t);
  device.plans.update(planId, ({ dishIds }) => ({
    notes: "Side gate",
    dishIds: [...dishIds, "funghi"],
  }));
  await changeByPhone(admin, inquiry, {
    adults: 68,
    dishIds: ["margherita", "diavola"],
    ...needing("Celiac"),
  });
  device.events.emit("foreground");
  await eventually(() => overviewOf(device, planId).guests === 68);

  await send(device, planId);
  await chipReads("Revised");
  const { adults, notes, dishIds, sharedPreferences } = dossierOf(device, planId).deal.inquiries[2]
    .plan;
  assert.deepEqual(
    [adults, notes, dishIds, sharedPreferences.length, overviewOf(device, planId).hasUnsentEdits],
    [68, "Side gate", ["margherita", "diavola", "funghi"], 1, false],
  );
});

test("a new guest count neither sends nor loses the other unsent edits", async (t) => {
  const { device, planId, chipReads } = await withSentPlan(t);
  device.plans.update(planId, { notes: "Side gate", adults: 99 });
  const { contact, inquiries } = dossierOf(device, planId).deal;
  const [{ plan: sent, estimate }] = inquiries;
  await device.sending.submitCount(planId, { contact, plan: { ...sent, adults: 64 }, estimate });
  await chipReads("Revised");
  const { deal, plan } = dossierOf(device, planId);
  const { adults, notes } = deal.inquiries[1].plan;
  assert.deepEqual([adults, notes, plan.adults, plan.notes], [64, "", 64, "Side gate"]);
});

test("a revision that was written before a change by phone arrives as written, and is marked", async (t) => {
  const { admin, device, planId, inquiry, chipReads, inquiries } = await withSentPlan(t);
  await changeByPhone(admin, inquiry, { adults: 68, ...needing("Celiac") });
  await send(device, planId, { notes: "Side gate" });
  await chipReads("Revised");
  const { adults, isStale } = inquiries().at(-1);
  const { dietaryNeeds, needsTakenOut } = dossierOf(device, planId).deal;
  assert.deepEqual([adults, isStale, dietaryNeeds, needsTakenOut], [60, 1, ["Celiac"], []]);
});

test("a booked plan shows the booked date, and a declined change doesn't come back", async (t) => {
  const { admin, device, planId, path, chipReads, inquiries } = await withSentPlan(t);
  await admin.post(`${path}/confirm`);
  await admin.put(`${path}/email`, { email: "right@example.test" });
  await send(device, planId, { date: `${YEAR}-10-02` });
  await chipReads("Revised");
  const { date, hasWaitingChange } = overviewOf(device, planId);
  assert.deepEqual([date, hasWaitingChange], [DAY, true]);

  await admin.patch(`/admin/inquiries/${inquiries().at(-1).id}`, { status: "declined" });
  await device.following.refresh();
  const plan = device.plans.find(planId);
  assert.deepEqual([plan.date, plan.contact.email], [DAY, "right@example.test"]);
});

test("a yes to the proposal for a booking's change reads Accepted, and the booking stands", async (t) => {
  const { admin, device, planId, path, chipReads, inquiries } = await withSentPlan(t);
  await admin.post(`${path}/confirm`);
  await send(device, planId, { adults: 80 });
  await chipReads("Revised");
  const { id } = await admin.post(`/admin/inquiries/${inquiries().at(-1).id}/proposal`);
  await device.sending.accept(planId, { proposalId: id });
  await chipReads("Accepted");
  assert.equal(overviewOf(device, planId).guests, 60);
});

test("after an erasure the plan says so, and only the guest sends it again", async (t) => {
  const { admin, device, planId, chipReads, inquiries } = await withSentPlan(t);
  await admin.post("/admin/customers/erase", CONTACT);
  await send(device, planId, { adults: 70 });
  await chipReads("No longer on file");
  await device.sending.resume();
  assert.deepEqual(inquiries(), []);

  await send(device, planId);
  await chipReads("Submitted");
  assert.deepEqual(
    inquiries().map(({ adults, revisionOf }) => [adults, revisionOf]),
    [[70, null]],
  );
});

test("after a restore the plan no longer says booked, and keeps the lost version to send again", async (t) => {
  const { server, admin, device, planId, chipReads, inquiries } = await withSentPlan(t);
  async function copyWhileStopped(from, to) {
    await server.signal("SIGTERM");
    rmSync(to, { recursive: true, force: true });
    cpSync(from, to, { recursive: true });
    await server.start();
  }
  await copyWhileStopped(server.dataDir, `${server.folder}/older`);
  await send(device, planId, { adults: 70 });
  await chipReads("Revised");
  await admin.post(`/admin/inquiries/${inquiries().at(-1).id}/confirm`);
  await device.following.refresh();
  await chipReads("Confirmed");

  await copyWhileStopped(`${server.folder}/older`, server.dataDir);
  await device.following.refresh();
  const { status, deal, plan } = dossierOf(device, planId);
  assert.deepEqual(
    [status, deal.setback, plan.adults, inquiries().length],
    ["submitted", "older", 70, 1],
  );
  await send(device, planId);
  await chipReads("Revised");
  assert.equal(dossierOf(device, planId).deal.setback, undefined);
});

test("a dietary need that is erased isn't sent from the outbox", async (t) => {
  const { server, device, planId, chipReads } = await setUp(t);
  await server.signal("SIGKILL");
  const { id } = device.celebrations.savePreference({ kind: "dietary", text: "Celiac" });
  await send(device, planId, { sharedPrefIds: [id] });
  assert.match(JSON.stringify(dossierOf(device, planId).send), /Celiac/);
  await device.personal.erasePreferences();
  await server.start();
  await device.sending.flush();
  await chipReads("Submitted");
  assert.doesNotMatch(
    JSON.stringify([device.disk, server.query("SELECT plan FROM inquiries")]),
    /Celiac/,
  );
});

test("deleting a sent plan leaves only the fact that it was sent", async (t) => {
  const { device, planId } = await withSentPlan(t);
  await device.plans.remove(planId);
  assert.equal(Object.keys(device.saved.getState().sendings).length, 1);
  assert.doesNotMatch(JSON.stringify(device.disk), /Maria|Quince/);
});
