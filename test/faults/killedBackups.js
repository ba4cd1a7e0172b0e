import assert from "node:assert/strict";
import { readdirSync, renameSync, rmSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { seededRandom } from "../../dev/seededRandom.js";
import { assertWhole, namesIn, untilChanged, uploadDocuments } from "../support/dataFolder.js";
import { CONTACT } from "../support/examples.js";
import { backUp, killCommand } from "../support/runCommand.js";

const DOCUMENTS = 30;
// About as long as it takes to copy and check them.
const WORK_MS = 300;

/** Kills the server's daily backup and the operator's by turns. The next start must put all right. */
export async function killBackups(server, kills) {
  const random = seededRandom("backups");
  const backups = `${server.dataDir}/backups`;
  const contents = await uploadDocuments(await server.signIn(), CONTACT.email, DOCUMENTS);
  await server.signal("SIGTERM");
  const outcomes = { backupsKilled: kills, cutShort: 0 };

  for (let round = 0; round < kills; round++) {
    // Dated years back, they make the day's backup due again.
    for (const [at, name] of readdirSync(backups).entries()) {
      renameSync(`${backups}/${name}`, `${backups}/${2000 + at}${name.slice(4)}`);
    }
    const moment = untilChanged(backups).then(() => sleep(random(WORK_MS)));
    if (round % 2) await killCommand(server, moment, "backup");
    else await Promise.all([server.start(), moment]).then(() => server.signal("SIGKILL"));

    for (const name of readdirSync(backups)) {
      if (name.endsWith("Z")) assertWhole(`${backups}/${name}`, contents);
      else outcomes.cutShort += 1;
    }
    await server.start();
    await server.signal("SIGTERM");
    const [older, newest, ...litter] = readdirSync(backups);
    assert.deepEqual([older.at(-1), litter], ["Z", []]);
    assert.deepEqual(assertWhole(`${backups}/${newest}`, contents), [...contents.keys()]);
  }
  return outcomes;
}

/** Kills a restore over newer data. The server must then start on one or the other, with both whole. */
export async function killRestores(server, kills) {
  const random = seededRandom("restores");
  const { dataDir } = server;
  const admin = await server.signIn();
  const backedUp = await uploadDocuments(admin, CONTACT.email, DOCUMENTS);
  const backup = await backUp(server);
  const outcomes = { restoresKilled: kills, undone: 0, finishedOnStart: 0 };
  let present = backedUp;

  function assertHolds(folder, contents) {
    assert.deepEqual(assertWhole(folder, contents), [...contents.keys()]);
    assert.equal(readdirSync(`${folder}/uploads`).length, contents.size);
  }

  for (let round = 0; round < kills; round++) {
    present = new Map([...present, ...(await uploadDocuments(admin, CONTACT.email, 1))]);
    await server.signal("SIGKILL");
    // Every other kill lands in the instant when the old and the new change places.
    const moment =
      round % 2
        ? untilChanged(dataDir, /^restored-/).then(() => sleep(random(8)))
        : untilChanged(dataDir, /^restore\./).then(() => sleep(random(WORK_MS)));
    await killCommand(server, moment, "restore", backup, "--replace");
    if (namesIn(dataDir).some((name) => /^restored-/.test(name))) outcomes.finishedOnStart += 1;
    await server.start();

    const setAside = namesIn(dataDir).find((name) => name.startsWith("replaced-"));
    if (setAside) {
      assertHolds(`${dataDir}/${setAside}`, present);
      rmSync(`${dataDir}/${setAside}`, { recursive: true });
      present = backedUp;
    } else {
      outcomes.undone += 1;
    }
    assertHolds(dataDir, present);
    assert.deepEqual(
      namesIn(dataDir).filter((name) => !name.startsWith("fornovia.sqlite")),
      ["backups", "uploads"],
    );
  }
  return outcomes;
}
