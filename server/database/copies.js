import { once } from "node:events";
import { Worker } from "node:worker_threads";
import Database from "better-sqlite3";

/** Copies a database that is in use, a few pages at a time. */
export function copyDatabase(db, file) {
  let pages = 100;
  let remainedBefore = Infinity;
  return db.backup(file, {
    progress({ remainingPages }) {
      // Another process's write starts the copy over, so longer steps are needed to outrun it.
      if (remainingPages >= remainedBefore) pages *= 2;
      remainedBefore = remainingPages;
      return pages;
    },
  });
}

export async function isSound(file) {
  const worker = new Worker(new URL("integrityWorker.js", import.meta.url), { workerData: file });
  const [verdict] = await once(worker, "message");
  return verdict === "ok";
}

/** Gives what `read` finds in a copy, which stays at its own version. */
export function readCopy(file, read) {
  const db = new Database(file, { fileMustExist: true });
  try {
    return read(db);
  } finally {
    db.close();
  }
}
