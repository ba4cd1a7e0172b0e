// The check reads the whole file, so it runs beside the thread that answers requests.
import { parentPort, workerData } from "node:worker_threads";
import Database from "better-sqlite3";

function verdictOn(file) {
  const db = new Database(file, { fileMustExist: true });
  try {
    db.pragma("cache_size = -2000");
    return db.pragma("integrity_check(1)", { simple: true });
  } catch ({ code, message }) {
    if (/^SQLITE_(CORRUPT|NOTADB)/.test(code)) return message;
    // SQLite's own errors lose their message on the way out of a thread.
    throw Object.assign(new Error(message), { code });
  } finally {
    db.close();
  }
}

parentPort.postMessage(verdictOn(workerData));
