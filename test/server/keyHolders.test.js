import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import { LOGINS } from "../../dev/logins.js";
import { filesIn } from "../../scripts/filesIn.js";
import { CONTACT, fromNewClient, needing, sendInquiry, someInquiry } from "../support/examples.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
const { api } = server;
const admin = await server.signIn();
after(server.stop);

const from = (email) => ({ contact: { ...CONTACT, email } });
const keyIn = (text) => /\/open#(\S+)/.exec(text)?.[1];
const holding = (planKey) => ({ "X-Plan-Key": planKey });
const follow = async (...planKeys) => (await api.post("/inquiries/follow", { planKeys })).deals;
const areLive = async (...planKeys) => (await follow(...planKeys)).map(Boolean);
const share = async ({ id }, planKey, canAct) =>
  keyIn((await api.post(`/inquiries/${id}/links`, { canAct }, holding(planKey))).url);
const write = ({ path }, text) => admin.post(`${path}/messages`, { requestId: randomUUID(), text });

test("messages go both ways once, and the first reply starts the review", async () => {
  const inquiry = await sendInquiry(server, {}, from("talk@example.test"));
  const question = { requestId: "1", text: "<b>Vegan</b> cheese?" };
  await Promise.all([inquiry.act("messages", question), inquiry.act("messages", question)]);
  // Each side has its own ids.
  await admin.post(`${inquiry.path}/messages`, { requestId: "1", text: "Yes." });

  const { stage, timeline } = await inquiry.deal();
  assert.deepEqual(
    [stage, ...timeline.slice(1).map(({ text }) => text)],
    ["reviewing", question.text, "Yes."],
  );
  assert.match((await server.mailTo(LOGINS.caterer, /^Message from/)).text, /<b>Vegan<\/b>/);
  assert.match((await server.mailTo("talk@example.test", /^A message/)).text, /^Yes\./);
});

test("a message stays unread until the caterer has been shown it", async () => {
  const inquiry = await sendInquiry(server);
  const read = async (body) => (await admin.post(`${inquiry.path}/read`, body)).deal.unreadCount;
  await inquiry.act("messages", { text: "Shown" });
  const shown = { through: (await admin.get(inquiry.path)).deal.timeline.at(-1).id };
  await inquiry.act("messages", { text: "Came meanwhile" });
  await write(inquiry, "An answer to the first");
  await admin.post(`${inquiry.path}/close`, { reason: "lost" });
  assert.deepEqual([await read(shown), await read({}), await read(shown)], [1, 0, 0]);
  await assert.rejects(read({ through: "another deal's" }), { status: 404 });
});

test("a yes is never applied to a proposal that was replaced or has expired", async () => {
  const inquiry = await sendInquiry(server);
  const propose = async ({ path }) => ({ proposalId: (await admin.post(`${path}/proposal`)).id });
  const [first, second] = [await propose(inquiry), await propose(inquiry)];
  await assert.rejects(inquiry.act("accept", first), { status: 409, code: "superseded" });
  const revision = await inquiry.revise({ adults: 70 });
  await assert.rejects(inquiry.act("accept", second), { status: 409, code: "superseded" });
  const third = await propose(revision);
  server.query(
    "UPDATE proposals SET draft = json_set(draft, '$.validUntil', '2020-01-01') WHERE id = ?",
    third.proposalId,
  );
  await assert.rejects(inquiry.act("accept", third), { status: 409, code: "expired" });

  const yes = { ...(await propose(revision)), requestId: randomUUID() };
  const { deal } = await inquiry.act("accept", yes);
  assert.deepEqual([deal.stage, deal.booking], ["accepted", null]);
  await propose(revision);
  assert.equal((await inquiry.act("accept", yes)).deal.stage, "proposed");
});

test("a guest withdraws an inquiry or a waiting change, but not a booking", async () => {
  const inquiry = await sendInquiry(server);
  assert.equal((await inquiry.act("withdraw")).deal.closedReason, "withdrawn");
  await admin.post(`${(await inquiry.revise()).path}/confirm`, { force: true });
  await assert.rejects(inquiry.act("withdraw"), { status: 409, code: "booked" });
  const change = await inquiry.revise({ adults: 200 });
  const { deal, status } = await change.act("withdraw", { text: "Never mind" });
  assert.deepEqual(
    [deal.stage, status, deal.timeline.at(-1).text],
    ["booked", "declined", "Never mind"],
  );
});

test("a viewing link sees the event and its price, and nothing personal", async () => {
  const inquiry = await sendInquiry(server, { notes: "Secret note", ...needing("Secret allergy") });
  const { id: proposalId, fileUrl } = await admin.post(`${inquiry.path}/proposal`, {
    note: "Secret word",
  });
  const planKey = await share(inquiry, inquiry.request.planKey, false);
  const seen = await api.get(`/inquiries/${inquiry.id}`, holding(planKey));
  assert.deepEqual(
    [seen.plan.adults, seen.deal.stage, seen.deal.price.basis],
    [60, "proposed", "proposal"],
  );
  assert.doesNotMatch(JSON.stringify(seen), /Secret|Rossi|example\.test|555-0188|documents/);

  const body = { requestId: randomUUID(), text: "Hello", proposalId, canAct: true };
  const file = fileUrl.replace("/api", "");
  for (const [method, path, sent] of [
    ...["messages", "accept", "withdraw", "links"].map((action) => [
      "POST",
      `/inquiries/${inquiry.id}/${action}`,
      body,
    ]),
    ["DELETE", `/inquiries/${inquiry.id}/links`],
    ["POST", "/inquiries", someInquiry({}, { planKey })],
    ["GET", file],
  ]) {
    assert.equal((await api.call(method, path, sent, holding(planKey))).status, 403, path);
  }
  assert.match(String(await api.get(file, inquiry.key)), /^%PDF/);
  await assert.rejects(api.get(file, (await sendInquiry(server)).key), { status: 401 });
});

test("the caterer's mail opens the deal, until the address moves", async () => {
  const inquiry = await sendInquiry(server, {}, from("linked@example.test"));
  await write(inquiry, "Hello");
  const mailed = keyIn((await server.mailTo("linked@example.test", /^A message/)).text);
  assert.equal(keyIn((await server.mailTo("linked@example.test", /We have your/)).text), undefined);
  const { planKey } = inquiry.request;
  const keys = [
    planKey,
    await share(inquiry, planKey, true),
    mailed,
    await share(inquiry, mailed, true),
  ];
  assert.deepEqual(await areLive(...keys), [true, true, true, true]);
  const kept = server.log + filesIn(server.dataDir).map((file) => readFileSync(file, "latin1"));
  assert.deepEqual(
    keys.filter((key) => kept.includes(key)),
    [],
  );

  await admin.put(`${inquiry.path}/email`, { email: "moved@example.test" });
  assert.deepEqual(await areLive(...keys), [true, true, false, false]);
  await assert.rejects(sendInquiry(server, {}, { planKey: mailed }), { code: "link_ended" });
});

test("ending the links spares the caller's and the first device's", async () => {
  const inquiry = await sendInquiry(server);
  const { planKey } = inquiry.request;
  const [caller, other] = [
    await share(inquiry, planKey, true),
    await share(inquiry, planKey, false),
  ];
  await api.delete(`/inquiries/${inquiry.id}/links`, undefined, holding(caller));
  assert.deepEqual(await areLive(planKey, caller, other, randomUUID()), [true, true, false, false]);
});

test("a lead closed as junk stays closed, mails nobody, and reads only as declined", async () => {
  const inquiry = await sendInquiry(server, {}, from("quiet@example.test"));
  const mailBefore = server.query("SELECT id FROM mail");
  await admin.post(`${inquiry.path}/close`, { reason: "junk" });
  await inquiry.revise({}, from("quiet@example.test"));
  await inquiry.act("messages", { text: "Buy pills" });
  const deal = await inquiry.deal();
  assert.deepEqual(
    [deal.stage, deal.closedReason, server.query("SELECT id FROM mail")],
    ["closed", "declined", mailBefore],
  );
  assert.doesNotMatch(JSON.stringify(deal), /junk/i);
});

test("a client gets 30 new deals an hour, and an address 5 receipts", async () => {
  const client = fromNewClient();
  const send = (request) => api.call("POST", "/inquiries", request, client);
  const requests = Array.from({ length: 31 }, () => someInquiry({}, from("stranger@example.test")));
  const statuses = [];
  for (const request of [
    ...requests,
    requests[0],
    { ...requests[0], submissionId: randomUUID() },
  ]) {
    statuses.push((await send(request)).status);
  }
  assert.deepEqual(statuses, [...Array(30).fill(201), 429, 200, 201]);
  assert.equal(
    server.query("SELECT 1 FROM mail WHERE recipient = 'stranger@example.test'").length,
    5,
  );
});

test("a deal takes 100 versions and 30 messages an hour, and following it is bounded", async () => {
  const inquiry = await sendInquiry(server, { notes: "x".repeat(2000) });
  for (let version = 2; version <= 100; version++) await inquiry.revise();
  await assert.rejects(inquiry.revise(), { status: 409, message: /up to 100 times/ });
  for (let count = 0; count < 30; count++) await inquiry.act("messages", { text: "Hello" });
  await assert.rejects(inquiry.act("messages", { text: "Hello" }), { status: 429 });

  const { planKey } = inquiry.request;
  await assert.rejects(follow(planKey, planKey), { status: 400 });
  const links = await Promise.all(Array.from({ length: 30 }, () => share(inquiry, planKey, true)));
  await assert.rejects(follow(...links), { status: 413 });
});
