import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { LOGINS } from "../../dev/logins.js";
import { eventually } from "../support/eventually.js";
import { CONTACT, sendInquiry, someInquiry } from "../support/examples.js";
import { START, serverFor } from "../support/realServer.js";
import { killBackups, killRestores } from "./killedBackups.js";
import { killErasures } from "./killedErasures.js";
import { playHistories } from "./outboxHistories.js";
import { killUnderLoad } from "./serverKills.js";

test("killing the server under concurrent sends loses and doubles nothing", async (t) => {
  assert.ok((await killUnderLoad(await serverFor(t), 4)).inquiries >= 10);
});

test("killing the server during an erasure leaves all of the customer, or no trace", async (t) => {
  await killErasures(await serverFor(t, { env: { BACKUPS_KEPT: "0" } }), 3);
});

test("a killed backup leaves only whole backups, and nothing else", async (t) => {
  await killBackups(await serverFor(t, { env: { BACKUPS_KEPT: "2" } }), 4);
});

test("a killed restore leaves all of the old data, or all of the backup", async (t) => {
  await killRestores(await serverFor(t, { env: { BACKUPS_KEPT: "0" } }), 4);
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

test("on a disk with no room at all, it starts, answers reads, and mails that backups fail", async (t) => {
  const server = await serverFor(t, { env: { BACKUPS_KEPT: "0" } });
  const admin = await server.signIn();
  const { path, history } = await sendInquiry(server);
  await eventually(() => server.query("SELECT 1 FROM mail WHERE state != 'sent'").length === 0);
  await server.signal("SIGTERM");
  // Each of these makes a start or a read want to write.
  server.query("UPDATE sessions SET expiresAt = expiresAt - 2 * 86400000");
  server.query("UPDATE mail SET state = 'queued', dueAt = ?", Date.now() + 3_600_000);

  server.env.BACKUPS_KEPT = "2";
  await server.start(`ulimit -f 0; ${START}`);
  assert.equal((await admin.get(path)).contact.email, CONTACT.email);
  assert.equal((await history()).length, 1);
  await assert.rejects(sendInquiry(server), { status: 507 });
  assert.match((await server.mailTo(LOGINS.caterer, /Backups are failing/)).text, /disk is full/);
  assert.match((await admin.get("/admin/backups")).failure.problem, /disk is full/);
});

test("a log that takes no more doesn't stop the server", async (t) => {
  const server = await serverFor(t, {
    command: `echo "Fornovia is listening"; ulimit -f 2000; head -c 3000000 /dev/zero > "$DATA_DIR.log"; ${START} >> "$DATA_DIR.log"`,
  });
  await eventually(() => server.api.get("/health").catch(() => null));
  assert.equal((await (await sendInquiry(server)).history()).length, 1);
  assert.equal(await server.signal("SIGTERM"), 0);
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
