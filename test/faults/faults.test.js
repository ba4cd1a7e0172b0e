import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { eventually } from "../support/eventually.js";
import { CONTACT, sendInquiry, someInquiry } from "../support/examples.js";
import { START, serverFor } from "../support/realServer.js";
import { killErasures } from "./killedErasures.js";
import { playHistories } from "./outboxHistories.js";
import { killUnderLoad } from "./serverKills.js";

test("killing the server under concurrent sends loses and doubles nothing", async (t) => {
  assert.ok((await killUnderLoad(await serverFor(t), 4)).inquiries >= 10);
});

test("killing the server during an erasure leaves all of the customer, or no trace", async (t) => {
  await killErasures(await serverFor(t, { env: { BACKUPS_KEPT: "0" } }), 3);
});

test("seeded outbox histories lose and double nothing", async (t) => {
  assert.ok((await playHistories(await serverFor(t), 40)).inquiries > 100);
});

test("mail waits while the mail server is down, and goes once when it is back", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  await server.stopMail();
  const { path } = await sendInquiry(server);
  const problemCount = async () => (await admin.get(path)).mailProblems.length;
  await eventually(async () => (await problemCount()) === 2);
  await assert.rejects(server.api.post("/auth/request-code", CONTACT), {
    status: 503,
    message: /couldn't send the code/,
  });

  await server.startMail();
  await eventually(async () => (await problemCount()) === 0);
  assert.equal(server.mail.filter(({ subject }) => subject.includes("inquiry")).length, 2);
});

test("when the disk takes no more, a send is refused whole and goes later", async (t) => {
  // A limit on file size fails writes as a full disk does, and needs no privileges.
  const server = await serverFor(t, {
    command: `ulimit -f 2000; ${START}`,
  });
  const admin = await server.signIn();
  const requests = [];
  const refusal = await eventually(async () => {
    requests.push(someInquiry());
    return (await server.api.call("POST", "/inquiries", requests.at(-1))).body.error;
  });
  assert.equal(refusal.code, "storage_full");
  assert.equal((await server.api.get("/menu")).length, 35);
  await assert.rejects(
    admin.upload("/admin/documents", Buffer.alloc(3_000_000, "%PDF-1.7"), {
      customerEmail: CONTACT.email,
      title: "Large",
      kind: "other",
    }),
    { status: 507 },
  );
  assert.deepEqual(readdirSync(`${server.dataDir}/uploads`), []);

  await server.signal("SIGKILL");
  await server.start();
  const statuses = await Promise.all(
    requests.map(async (request) => (await server.api.call("POST", "/inquiries", request)).status),
  );
  assert.deepEqual(statuses, [...Array(requests.length - 1).fill(200), 201]);
});

test("a mail that can't be marked as sent doesn't go again", async (t) => {
  const server = await serverFor(t);
  server.query(
    "CREATE TRIGGER noRoom BEFORE UPDATE ON mail BEGIN SELECT raise(ABORT, 'Full'); END",
  );
  await sendInquiry(server);
  await eventually(() => server.log.match(/outcome can't be noted/g)?.length >= 4);
  server.query("DROP TRIGGER noRoom");
  await eventually(() => server.query("SELECT 1 FROM mail WHERE state = 'sent'").length === 2);
  assert.equal(server.mail.length, 2);
});
