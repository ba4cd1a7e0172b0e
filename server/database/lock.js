import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";

const POLL_MS = 50;

/**
 * Takes a named lock in a folder and returns its release, or null once `patienceMs` has passed.
 * It is SQLite's lock on an empty file, so the system releases it however the process ends.
 */
export async function takeLock(folder, name, patienceMs = Infinity) {
  const file = new Database(path.join(folder, `${name}.lock`), { timeout: 0 });
  for (let waitedMs = 0; waitedMs <= patienceMs; waitedMs += POLL_MS) {
    try {
      file.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
      return () => void file.close();
    } catch (error) {
      if (error.code !== "SQLITE_BUSY") throw error;
      await sleep(POLL_MS);
    }
  }
  file.close();
  return null;
}
