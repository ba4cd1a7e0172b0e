import { readFileSync, readdirSync } from "node:fs";
import { SetupError } from "../errors.js";

const FOLDER = new URL("migrations/", import.meta.url);

/** A migration is an SQL file, or a module that exports `migrate(db)`. */
async function load(name) {
  const file = new URL(name, FOLDER);
  if (name.endsWith(".js")) return (await import(file)).migrate;
  return (db) => db.exec(readFileSync(file, "utf8"));
}

const MIGRATIONS = await Promise.all(
  readdirSync(FOLDER)
    .filter((name) => /^\d{3}-.*\.(sql|js)$/.test(name))
    .sort()
    .map(load),
);

export const DATABASE_VERSION = MIGRATIONS.length;

/** Runs all that the database lacks, or none: after a failure the old release can still open it. */
export function migrate(db, applied) {
  if (applied === DATABASE_VERSION) return;
  try {
    db.transaction(() => {
      for (const migration of MIGRATIONS.slice(applied)) migration(db);
      db.pragma(`user_version = ${DATABASE_VERSION}`);
    })();
  } catch (error) {
    db.close();
    throw new SetupError(`The database couldn't be upgraded, and is as it was: ${error.message}`);
  }
}
