import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { seededRandom } from "../../dev/seededRandom.js";
import { filesIn } from "../../scripts/filesIn.js";
import { assertWhole, untilChanged, uploadDocuments } from "../support/dataFolder.js";
import { CONTACT, sendInquiry } from "../support/examples.js";

const DOCUMENTS = 30;

const tracesOf = ({ dataDir }, text) =>
  filesIn(dataDir).filter((file) => readFileSync(file).includes(text));

/** Kills the server while it erases a customer, who must then be wholly there or wholly gone. */
export async function killErasures(server, kills) {
  const random = seededRandom("erasures");
  const admin = await server.signIn();
  const uploads = `${server.dataDir}/uploads`;
  const others = await uploadDocuments(admin, CONTACT.email, 3);
  const outcomes = { erasuresKilled: kills, undone: 0, finishedOnStart: 0 };

  for (let round = 0; round < kills; round++) {
    const contact = { ...CONTACT, email: `erased-${round}@example.test` };
    await sendInquiry(server, {}, { contact });
    await uploadDocuments(admin, contact.email, DOCUMENTS, 100);
    const count = () => admin.post("/admin/customers/count", contact);
    const before = await count();

    // Every other kill lands among the files, and the rest about the transaction.
    const moment = round % 2 ? sleep(random(8)) : untilChanged(uploads);
    const erasing = admin.post("/admin/customers/erase", contact).catch(() => null);
    await moment;
    await server.signal("SIGKILL");
    const wasAnswered = Boolean(await erasing);
    const hadFilesLeft = readdirSync(uploads).length > others.size;
    await server.start();

    if (!wasAnswered && (await count()).documents > 0) {
      assert.deepEqual(await count(), before);
      assert.equal(readdirSync(uploads).length, others.size + DOCUMENTS);
      outcomes.undone += 1;
      await admin.post("/admin/customers/erase", contact);
    } else if (hadFilesLeft) {
      outcomes.finishedOnStart += 1;
    }
    assert.deepEqual(tracesOf(server, contact.email), []);
    assert.deepEqual(assertWhole(server.dataDir, others), [...others.keys()]);
  }
  return outcomes;
}
