import assert from "node:assert/strict";
import * as fs from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import Database from "better-sqlite3";
import { LOGINS } from "../../dev/logins.js";
import { openExisting } from "../../server/commands/runCommand.js";
import { loadStorageConfig } from "../../server/config.js";
import { databaseFile } from "../../server/database/open.js";
import { makeBackup } from "../../server/services/operations/makeBackup.js";
import { RELEASES, readEverything } from "../formats/releases.js";
import { assertWhole, namesIn, uploadDocuments } from "../support/dataFolder.js";
import { eventually } from "../support/eventually.js";
import { CONTACT } from "../support/examples.js";
import { serverFor } from "../support/realServer.js";
import { backUp, runCommand } from "../support/runCommand.js";

// The first release's backups were plain copies of these two.
const FIRST_RELEASE = `${RELEASES}/1.0.0/data`;

async function serverWithDocuments(t, env) {
  const server = await serverFor(t, { env });
  const admin = await server.signIn();
  const contents = await uploadDocuments(admin, CONTACT.email, 2);
  const [id] = contents.keys();
  return { server, admin, contents, pdfIn: (folder) => `${folder}/uploads/${id}.pdf` };
}

const restart = (server) => server.signal("SIGTERM").then(() => server.start());
const halve = (file) => fs.truncateSync(file, Math.floor(fs.statSync(file).size / 2));
const swapText = (file, text, other) =>
  fs.writeFileSync(file, fs.readFileSync(file, "latin1").replace(text, other), "latin1");

/** Spoils a copy of the backup in each way, and checks that nothing of it is restored. */
const assertEachRefused = (server, backup, faults) =>
  Promise.all(
    faults.map(async ([spoil, stderr], at) => {
      const [copy, DATA_DIR] = ["copy", "target"].map((name) => `${server.folder}/${name}${at}`);
      fs.cpSync(backup, copy, { recursive: true });
      spoil(copy);
      const restoring = runCommand({ env: { ...server.env, DATA_DIR } }, "restore", copy);
      await assert.rejects(restoring, { code: 1, stdout: "", stderr }, String(spoil));
      assert.deepEqual(namesIn(DATA_DIR), []);
    }),
  );

describe("backups", { concurrency: 3 }, () => {
  test("it backs up once a day by itself, says when, and keeps the stated number", async (t) => {
    const server = await serverFor(t, { env: { BACKUPS_KEPT: "2" } });
    const backups = () => fs.readdirSync(path.join(server.dataDir, "backups"));
    await restart(server);
    const { lastBackupAt, ...status } = await (await server.signIn()).get("/admin/backups");
    await server.signal("SIGTERM");
    assert.deepEqual(backups(), [lastBackupAt.replaceAll(":", "-")]);
    assert.deepEqual(status, { isDaily: true, failure: null });

    const together = await Promise.all([backUp(server), backUp(server)]);
    assert.deepEqual(backups(), together.map((folder) => path.basename(folder)).sort());

    // As after a kill between making a backup and retiring the oldest.
    fs.cpSync(together[0], together[0].replace(/\d{4}(?=-\d\d-\d\dT)/, "2000"), {
      recursive: true,
    });
    await server.start();
    await server.signal("SIGTERM");
    assert.equal(backups().length, 2);
  });

  test("an unchanged upload is stored once, and a damaged copy of it isn't shared", async (t) => {
    const { server, contents, pdfIn } = await serverWithDocuments(t);
    const inodeIn = (folder) => fs.statSync(pdfIn(folder)).ino;
    const [first, second] = [await backUp(server), await backUp(server)];
    assert.equal(inodeIn(first), inodeIn(second));
    assert.notEqual(inodeIn(first), inodeIn(server.dataDir));

    swapText(pdfIn(second), "PDF", "FDP");
    assert.equal(assertWhole(await backUp(server), contents).length, 2);
  });

  test("an erasure in the middle of a backup leaves it whole, and without them", async (t) => {
    const { server, admin, contents } = await serverWithDocuments(t, { BACKUPS_KEPT: "0" });
    await uploadDocuments(admin, "erased@example.test", 2);
    const { storage } = openExisting(server.dataDir);
    const copyDatabaseTo = (file) =>
      storage
        .copyDatabaseTo(file)
        .then(() => admin.post("/admin/customers/erase", { email: "erased@example.test" }));

    const { folder, lost } = await makeBackup({
      config: loadStorageConfig(server.env),
      repo: { storage: { ...storage, copyDatabaseTo } },
    });
    assert.deepEqual([assertWhole(folder, contents), lost], [[...contents.keys()], []]);
    assert.equal(namesIn(`${folder}/uploads`).length, 2);
  });

  test("a failure shows in Admin and is mailed once, until a backup succeeds", async (t) => {
    const { server, admin } = await serverWithDocuments(t);
    await server.signal("SIGTERM");
    server.env.BACKUP_DIR = `${server.folder}/in-the-way`;
    fs.writeFileSync(server.env.BACKUP_DIR, "");
    await server.start();
    const { text } = await server.mailTo(LOGINS.caterer, /Backups are failing/);
    const { failure } = await admin.get("/admin/backups");
    assert.ok(text.startsWith(`${failure.problem}\n\nThere is no backup yet.`));

    await restart(server);
    await restart(server);
    await eventually(() => server.log.match(/A backup failed/g).length === 3);
    assert.deepEqual((await admin.get("/admin/backups")).failure, failure);
    assert.equal(server.query("SELECT 1 FROM mail WHERE subject LIKE 'Backups%'").length, 1);

    fs.rmSync(server.env.BACKUP_DIR);
    await backUp(server);
    assert.equal((await admin.get("/admin/backups")).failure, null);
  });

  test("a damaged database makes no backup, and pushes out no good one", async (t) => {
    const server = await serverFor(t, { env: { BACKUPS_KEPT: "1" } });
    await server.signal("SIGTERM");
    const good = namesIn(`${server.dataDir}/backups`);
    // The table and its index then disagree.
    swapText(databaseFile(server.dataDir), LOGINS.caterer, LOGINS.caterer.toUpperCase());
    await assert.rejects(backUp(server), { code: 1, stderr: /database is damaged/ });
    assert.deepEqual(namesIn(`${server.dataDir}/backups`), good);
  });

  test("an upload that the server has lost is reported, and the rest is backed up", async (t) => {
    const { server, admin, pdfIn } = await serverWithDocuments(t, { BACKUPS_KEPT: "0" });
    fs.rmSync(pdfIn(server.dataDir));
    await assert.rejects(backUp(server), {
      stderr: new RegExp(`^Backed up to .*\n.*lost 1 uploaded file.*\n${pdfIn("").slice(1)}\n$`),
    });
    assert.match((await admin.get("/admin/backups")).failure.problem, /lost 1 uploaded file/);
  });

  test("a restore waits for the server to stop, and sets the present data aside", async (t) => {
    const { server, admin, contents } = await serverWithDocuments(t);
    const backup = await backUp(server);
    const later = await uploadDocuments(admin, CONTACT.email, 1);
    await assert.rejects(runCommand(server, "restore", backup, "--replace"), /in use/);
    await server.signal("SIGKILL");
    await assert.rejects(runCommand(server, "restore", backup), /already has a database/);

    const said = await runCommand(server, "restore", backup, "--replace");
    await server.start();
    assert.equal((await admin.get("/admin/documents")).length, 2);
    for (const [id, bytes] of contents) {
      assert.deepEqual(await admin.get(`/documents/${id}/file`), bytes);
    }
    const [setAside] = said.match(/\S+replaced-\S+Z/);
    assert.equal(assertWhole(setAside, new Map([...contents, ...later])).length, 3);
  });

  test("no part of a damaged backup is restored, unless the operator asks", async (t) => {
    const { server, pdfIn } = await serverWithDocuments(t);
    const backup = await backUp(server);
    const setVersion = (file) => new Database(file).exec("PRAGMA user_version = 999").close();
    await assertEachRefused(server, backup, [
      [(copy) => halve(databaseFile(copy)), /database is damaged/],
      [(copy) => fs.truncateSync(databaseFile(copy)), /database is damaged/],
      [(copy) => swapText(databaseFile(copy), "Margherita", "Margarita!"), /database is damaged/],
      [(copy) => setVersion(databaseFile(copy)), /newer release/],
      [(copy) => fs.rmSync(databaseFile(copy)), /isn't a backup/],
      [(copy) => fs.rmSync(`${copy}/SHA256SUMS`), /SHA256SUMS is missing/],
      [(copy) => halve(`${copy}/SHA256SUMS`), /damaged/],
      [(copy) => halve(pdfIn(copy)), /1 damaged or missing file/],
      [(copy) => fs.rmSync(`${copy}/uploads`, { recursive: true }), /2 damaged or missing files/],
    ]);

    halve(pdfIn(backup));
    const env = { ...server.env, DATA_DIR: `${server.folder}/salvaged` };
    assert.match(await runCommand({ env }, "restore", backup, "--skip-damaged"), /Left out upl/);
    assert.equal(namesIn(`${env.DATA_DIR}/uploads`).length, 1);
  });

  test("a backup of the first release restores whole, or is refused when it isn't", async (t) => {
    const server = await serverFor(t, { copyOf: FIRST_RELEASE });
    const everything = await readEverything(await server.signIn());
    await server.signal("SIGTERM");
    fs.rmSync(server.dataDir, { recursive: true });
    await runCommand(server, "restore", FIRST_RELEASE);
    await server.start();
    const restored = await readEverything(await server.signIn());
    assert.deepEqual(Object.keys(restored), Object.keys(everything));
    for (const file of Object.keys(everything).filter((key) => !key.startsWith("/admin"))) {
      assert.equal(restored[file], everything[file]);
    }

    const upload = (copy, ending) =>
      `${copy}/uploads/${namesIn(`${copy}/uploads`).find((name) => name.endsWith(ending))}`;
    await assertEachRefused(server, FIRST_RELEASE, [
      [(copy) => halve(databaseFile(copy)), /database is damaged/],
      [(copy) => halve(upload(copy, ".pdf")), /1 damaged/],
      [(copy) => halve(upload(copy, ".webp")), /1 damaged/],
      [(copy) => fs.rmSync(upload(copy, ".pdf")), /1 damaged/],
    ]);
  });
});
