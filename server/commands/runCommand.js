import { loadStorageConfig } from "../config.js";
import { hasDatabase, openDatabase } from "../database/open.js";
import { SetupError } from "../errors.js";
import { createRepository } from "../repository/index.js";

/** Runs an operator's command, and prints its result or refusal. */
export async function runCommand(command) {
  try {
    console.log(await command(loadStorageConfig(process.env), process.argv.slice(2)));
  } catch (error) {
    // An error with a code is a refusal by us, SQLite or the system. Any other is a bug.
    if (!(error instanceof SetupError || error.code)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** A mistyped DATA_DIR must not quietly become a new, empty database. */
export function openExisting(dataDir) {
  if (!hasDatabase(dataDir)) throw new SetupError(`DATA_DIR has no database: ${dataDir}`);
  return createRepository(openDatabase(dataDir));
}
