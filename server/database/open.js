import { mkdirSync, statSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { SetupError } from "../errors.js";
import { isDiskFull } from "../fullDisk.js";
import { DATABASE_VERSION, migrate } from "./migrate.js";

export const databaseFile = (folder) => path.join(folder, "fornovia.sqlite");

const isFilled = (file) => statSync(file, { throwIfNoEntry: false })?.size > 0;
export const hasDatabase = (folder) => isFilled(databaseFile(folder));
export const hasLog = (folder) => isFilled(`${databaseFile(folder)}-wal`);

export const versionOf = (db) => db.pragma("user_version", { simple: true });

export const dataDirProblem = (error) => new SetupError(`DATA_DIR can't be used: ${error.message}`);

function connect(dataDir, lockingMode = "NORMAL") {
  let db;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    db = new Database(databaseFile(dataDir));
    db.pragma(`locking_mode = ${lockingMode}`);
    return { db, applied: versionOf(db) };
  } catch (error) {
    db?.close();
    // Sharing the database with other processes takes a file, even to read.
    if (isDiskFull(error) && lockingMode === "NORMAL") return connect(dataDir, "EXCLUSIVE");
    throw dataDirProblem(error);
  }
}

/** Opens the database in `dataDir`, making it if need be, and runs the migrations it lacks. */
export function openDatabase(dataDir) {
  const { db, applied } = connect(dataDir);
  if (applied > DATABASE_VERSION) {
    db.close();
    throw new SetupError(
      "The database in DATA_DIR is from a newer release. Run that release, or restore a backup.",
    );
  }

  db.pragma("journal_mode = WAL");
  // WAL mode falls back to NORMAL, which can lose an acknowledged write in a power cut.
  db.pragma("synchronous = FULL");
  db.pragma("foreign_keys = ON");
  // An erased customer must not linger in free pages.
  db.pragma("secure_delete = ON");
  // 4 MB. The system caches the file too, so more here would add little but memory.
  db.pragma("cache_size = -4000");

  migrate(db, applied);
  return db;
}
