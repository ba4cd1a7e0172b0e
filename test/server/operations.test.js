import assert from "node:assert/strict";
import { cpSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { filesIn } from "../../scripts/filesIn.js";
import { databaseFile } from "../../server/database/open.js";
import { namesIn, uploadDocuments } from "../support/dataFolder.js";
import { eventually } from "../support/eventually.js";
import { CONTACT, sendInquiry } from "../support/examples.js";
import { serverFor } from "../support/realServer.js";
import { runNode } from "../support/runCommand.js";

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
  assert.deepEqual(namesIn(server.dataDir), ["backups", "fornovia.sqlite", "uploads"]);
  server.query("PRAGMA user_version = 999");
  await refusesToStart(server.env, /newer release/);
});

test("a second server on the same folder is refused until the first is killed", async (t) => {
  const server = await serverFor(t);
  await refusesToStart({ ...server.env, PORT: "0" }, /^DATA_DIR is in use.*\n$/);
  await server.signal("SIGKILL");
  await server.start();
});

test("it refuses to start without the database that it had, and touches nothing", async (t) => {
  const server = await serverFor(t);
  await uploadDocuments(await server.signIn(), CONTACT.email, 1);
  await eventually(() => server.log.includes("Backed up"));
  await server.signal("SIGKILL");

  const remains = { uploads: /has uploads/, backups: /has backups/, "fornovia.sqlite-wal": /-wal/ };
  const check = async ([name, reason]) => {
    const env = { ...server.env, DATA_DIR: path.join(server.folder, `only-${name}`) };
    cpSync(path.join(server.dataDir, name), path.join(env.DATA_DIR, name), { recursive: true });
    const before = filesIn(env.DATA_DIR);
    await refusesToStart(env, reason);
    assert.deepEqual(
      filesIn(env.DATA_DIR).filter((file) => !file.endsWith(".lock")),
      before,
    );

    writeFileSync(databaseFile(env.DATA_DIR), "");
    await refusesToStart(env, reason);
  };
  await Promise.all(Object.entries(remains).map(check));
});
