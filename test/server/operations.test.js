import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { eventually } from "../support/eventually.js";
import { CONTACT, sendInquiry } from "../support/examples.js";
import { pdfText } from "../support/pdfText.js";
import { serverFor } from "../support/realServer.js";
import { runCommand, runNode } from "../support/runCommand.js";

const refusesToStart = (env, stderr) =>
  assert.rejects(runNode(["server/index.js"], env), { code: 1, stderr });

test("a production database starts empty", async (t) => {
  const { api } = await serverFor(t, { fill: null });
  assert.deepEqual(
    await Promise.all(
      ["/health", "/menu", "/packages", "/partners"].map((route) => api.get(route)),
    ),
    [{ ok: true }, [], [], []],
  );
});

test("a missing or malformed setting stops the start with one line that names it", async (t) => {
  const { env, folder } = await serverFor(t, { fill: null });
  const settings = [
    ["DATA_DIR", ""],
    ["SMTP_URL", "mail.example"],
    ["MAIL_FROM", "nobody"],
    ["PUBLIC_URL", ""],
    ["PORT", "eighty"],
    ["PORT", env.PORT],
    ["TRUST_PROXY", "yes"],
    ["CATERER_EMAIL", ""],
  ];
  await Promise.all(
    settings.map(([name, value], at) =>
      refusesToStart(
        { ...env, DATA_DIR: path.join(folder, String(at)), [name]: value },
        new RegExp(`^.*${name}.*\n$`),
      ),
    ),
  );
});

test("it stops cleanly on SIGTERM, and refuses a database from a newer release", async (t) => {
  const server = await serverFor(t);
  await sendInquiry(server);
  assert.equal(await server.signal("SIGTERM"), 0);
  assert.deepEqual(readdirSync(server.dataDir).sort(), ["backups", "fornovia.sqlite", "uploads"]);
  server.query("PRAGMA user_version = 999");
  await refusesToStart(server.env, /newer release/);
});

test("it backs up once a day by itself, and keeps the stated number", async (t) => {
  const server = await serverFor(t, { env: { BACKUPS_KEPT: "2" } });
  const backups = () => readdirSync(path.join(server.dataDir, "backups"));
  await eventually(() => server.log.includes("Backed up"));
  await server.signal("SIGTERM");
  await server.start();
  await server.signal("SIGTERM");
  const [daily, ...others] = backups();
  assert.deepEqual(others, []);

  await runCommand(server, "backup");
  await runCommand(server, "backup");
  assert.deepEqual([backups().length, backups().includes(daily)], [2, false]);
});

test("a backup restores into an empty folder, where its document opens", async (t) => {
  const server = await serverFor(t);
  await (await server.signIn()).post(`${(await sendInquiry(server)).path}/proposal`, {});
  const backup = (await runCommand(server, "backup")).replace("Backed up to ", "");
  await assert.rejects(runCommand(server, "restore", backup), /already has a database/);

  await server.signal("SIGKILL");
  server.env.DATA_DIR = path.join(server.folder, "restored");
  await runCommand(server, "restore", backup);
  await server.start();
  const customer = await server.signIn(CONTACT.email);
  const [{ id }] = await customer.get("/me/documents");
  assert.match(await pdfText(await customer.get(`/documents/${id}/file`)), /Total \$2,265\.12/);
});
