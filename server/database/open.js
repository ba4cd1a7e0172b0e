import { mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { SetupError } from "../errors.js";
import { DATABASE_VERSION, migrate } from "./migrate.js";

export const databaseFile = (folder) => path.join(folder, "fornovia.sqlite");

function connect(dataDir) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const db = new Database(databaseFile(dataDir));
    return { db, applied: db.pragma("user_version", { simple: true }) };
  } catch (error) {
    throw new SetupError(`DATA_DIR can't be used: ${error.message}`);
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

  migrate(db, applied);
  return db;
}
