import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { keyInDealLink } from "@fornovia/domain/deals/links.js";
import { selectUnreadCount } from "../../stores/selectors.js";
import { createPlan, dossierOf, overviewOf, send } from "../support/deviceActions.js";
import { eventually } from "../support/eventually.js";
import { CONTACT, sendInquiry, someInquiry } from "../support/examples.js";
import { memoryStorage, runningDevice } from "../support/fakeDevice.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
const admin = await server.signIn();
after(server.stop);

const linkTo = async (inquiry, canAct) =>
  keyInDealLink((await inquiry.act("links", { canAct })).url);
const endLinks = ({ id, key }) => server.api.delete(`/inquiries/${id}/links`, undefined, key);
const write = ({ path }, text) => admin.post(`${path}/messages`, { requestId: randomUUID(), text });
const plansOn = (device) => Object.values(device.saved.getState().plans);
const isSettled = (device) =>
  eventually(() => JSON.stringify(device.saved.getState().commands) === "{}");

const browserTab = (t, disk, tab = {}) =>
  runningDevice(t, server, {
    disk,
    tabStorage: { ...memoryStorage(tab), guardClosing: () => () => {} },
  });

test("a link's key is found behind a tracking query, and without the full stop after it", () => {
  assert.deepEqual(
    [
      "/open#a-B_1",
      "fornovia://open#abc",
      "See https://a.test/open?utm=1#abc.",
      "/account#abc",
    ].map(keyInDealLink),
    ["a-B_1", "abc", "abc", undefined],
  );
});

test("a link that is cut off, mistyped or ended says so, and leaves no plan", async (t) => {
  const [device, inquiry] = [await runningDevice(t, server), await sendInquiry(server)];
  const key = await linkTo(inquiry, true);
  await assert.rejects(device.links.open(key.slice(0, 9)), { code: "link_cut" });
  await assert.rejects(device.links.open(key.slice(0, -1)), { code: "link_cut" });
  await assert.rejects(device.links.open(key.repeat(4)), { code: "link_ended" });
  await endLinks(inquiry);
  await assert.rejects(device.links.open(key), { code: "link_ended" });
  assert.deepEqual(plansOn(device), []);
});

test("a link to the device's own plan opens that plan, with its key and its unsent edits", async (t) => {
  const device = await runningDevice(t, server);
  const planId = createPlan(device);
  await send(device, planId);
  await isSettled(device);
  await device.plans.update(planId, { notes: "Side gate" });
  const before = plansOn(device);
  for (const canAct of [true, false]) {
    const key = keyInDealLink(await device.links.make(planId, canAct));
    assert.equal(await device.links.open(key), planId);
  }
  assert.deepEqual(plansOn(device), before);
});

test("of several links to one deal, the plan keeps the strongest", async (t) => {
  const [device, inquiry] = [await runningDevice(t, server), await sendInquiry(server)];
  const [viewing, acting] = [await linkTo(inquiry, false), await linkTo(inquiry, true)];
  const [planId] = await Promise.all([viewing, viewing].map(device.links.open));
  assert.equal(dossierOf(device, planId).isReadOnly, true);
  await device.links.open(acting);
  await device.links.open(viewing);
  const { plan, isReadOnly, overview } = dossierOf(device, planId);
  assert.deepEqual(
    [plansOn(device).length, plan.planKey, plan.contact, isReadOnly, overview.hasUnsentEdits],
    [1, acting, CONTACT, false, false],
  );
});

test("an ended link leaves only what the guest hadn't sent, which a new link takes up", async (t) => {
  const [device, inquiry] = [await runningDevice(t, server), await sendInquiry(server)];
  const planId = await device.links.open(await linkTo(inquiry, true));
  await endLinks(inquiry);
  await Promise.all([
    device.sending.message(planId, { text: "Still on?" }),
    send(device, planId, { notes: "Side gate" }),
  ]);
  await eventually(() => overviewOf(device, planId).label === "Link ended");
  await device.sending.flush();
  await device.saved.tryAgain();
  assert.doesNotMatch(JSON.stringify(device.disk), /Maria|Quince|2265/);
  assert.deepEqual(device.services.watchLink.record.getState().cards, []);

  assert.equal(await device.links.open(await linkTo(inquiry, true)), planId);
  const { plan, commands } = dossierOf(device, planId);
  assert.deepEqual(
    [plan.notes, plan.adults, commands.map(({ failure }) => failure.code)],
    ["Side gate", 60, ["link_ended"]],
  );
  await device.sending.retry(commands[0].id);
  assert.deepEqual(
    (await inquiry.deal()).timeline.slice(1).map(({ text }) => text),
    ["Still on?"],
  );
});

test("a visit outlasts a reload, and reaches the browser's own storage only once it is kept", async (t) => {
  const [disk, tab, inquiry] = [{}, {}, await sendInquiry(server)];
  const first = await browserTab(t, disk, tab);
  const planId = await first.links.open(await linkTo(inquiry, true));
  await first.catalog.placeQuery({ zip: "30308", state: "GA" }).queryFn();
  await send(first, planId, { adults: 70 });
  await isSettled(first);
  await first.conversations.type(planId, "Half a thought");
  const isPublic = (key) => key.startsWith("fornovia:cache:") && !key.endsWith("places");
  const ownKeys = () => Object.keys(disk).filter((key) => !isPublic(key));
  assert.deepEqual(ownKeys(), []);

  const reloaded = await browserTab(t, disk, tab);
  assert.equal(overviewOf(reloaded, planId).guests, 70);
  await reloaded.plans.keep(planId);
  const nextDay = await browserTab(t, disk);
  assert.deepEqual(
    [tab, overviewOf(nextDay, planId).label, nextDay.saved.getState().conversations[planId].typed],
    [{}, "Revised", "Half a thought"],
  );
});

test("a visit that is removed leaves not even the fact that it sent something", async (t) => {
  const [disk, tab] = [{}, {}];
  const device = await browserTab(t, disk, tab);
  const planId = await device.links.open(await linkTo(await sendInquiry(server), true));
  await send(device, planId, { adults: 70 });
  await isSettled(device);
  await device.plans.remove(planId);
  assert.deepEqual([tab, Object.keys(disk).filter((key) => !key.includes(":cache:"))], [{}, []]);
});

test("an account's event opens its deal to its owner alone, until they sign out of the tab", async (t) => {
  const email = "owner@example.test";
  const { id } = await admin.post(
    "/admin/inquiries",
    someInquiry({}, { contact: { ...CONTACT, email } }),
  );
  for (const step of ["proposal", "proposal"]) await admin.post(`/admin/inquiries/${id}/${step}`);
  await admin.post(`/admin/inquiries/${id}/confirm`, { force: true });
  await admin.post("/admin/events", { customerEmail: email, title: "Tasting", date: "2020-01-01" });
  const owner = await server.signIn(email);
  const [booked, tasting] = await owner.get("/me/events");
  assert.deepEqual([booked.hasPlan, tasting.hasPlan], [true, false]);
  assert.deepEqual(
    (await owner.get("/me/documents")).map(({ proposalState }) => proposalState),
    ["booked", "replaced"],
  );
  await assert.rejects(owner.post(`/me/events/${tasting.id}/link`), { status: 404 });
  await assert.rejects(admin.post(`/me/events/${booked.id}/link`), { status: 404 });

  const device = await browserTab(t, {});
  await device.session.begin(owner.user);
  assert.equal(overviewOf(device, await device.links.openEvent(booked.id)).label, "Confirmed");
  await device.session.signOut();
  assert.deepEqual(plansOn(device), []);
});

test("each device has its own unread marks, which start after the guest's last word", async (t) => {
  const inquiry = await sendInquiry(server);
  await write(inquiry, "Indoors?");
  await inquiry.act("messages", { text: "Outdoors." });
  await write(inquiry, "Is there power?");
  await admin.post(`${inquiry.path}/proposal`, { note: "Here it is." });
  const devices = [await runningDevice(t, server), await runningDevice(t, server)];
  const key = await linkTo(inquiry, true);
  const [planId] = await Promise.all(devices.map(({ links }) => links.open(key)));
  const { unread } = dossierOf(devices[0], planId);
  assert.deepEqual(
    unread.map(({ kind }) => kind),
    ["message", "proposal"],
  );

  await devices[0].conversations.markRead(planId, unread);
  await write(inquiry, "And water?");
  await Promise.all(devices.map(({ following }) => following.refresh()));
  assert.deepEqual(
    devices.map(({ saved }) => selectUnreadCount(saved.getState())),
    [1, 3],
  );
});

test("the same words can be said twice behind a refused yes, and dropped words return", async (t) => {
  const [device, inquiry] = [await runningDevice(t, server), await sendInquiry(server)];
  const planId = await device.links.open(await linkTo(inquiry, true));
  await admin.post(`${inquiry.path}/confirm`, { force: true });
  await device.sending.accept(planId, { proposalId: "none" });
  for (const text of ["Thanks", "Thanks"]) {
    await device.sending.message(planId, { text });
    await device.sending.flush();
  }
  assert.equal((await inquiry.deal()).timeline.filter(({ text }) => text === "Thanks").length, 2);

  await device.sending.withdraw(planId, { text: "We eloped." });
  await device.sending.flush();
  await device.sending.drop(dossierOf(device, planId).commands.at(-1));
  assert.equal(device.saved.getState().conversations[planId].typed, "We eloped.");
});
