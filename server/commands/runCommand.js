import { existsSync } from "node:fs";
import { loadStorageConfig } from "../config.js";
import { databaseFile, openDatabase } from "../database/open.js";
import { ApiError, SetupError } from "../errors.js";

/** Runs an operator's command, and prints its one-line result or refusal. */
export async function runCommand(command) {
  try {
    console.log(await command(loadStorageConfig(process.env), process.argv.slice(2)));
  } catch (error) {
    if (!(error instanceof SetupError || error instanceof ApiError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** A mistyped DATA_DIR must not quietly become a new, empty database. */
export function openExisting(dataDir) {
  if (!existsSync(databaseFile(dataDir))) {
    throw new SetupError(`DATA_DIR has no database: ${dataDir}`);
  }
  return openDatabase(dataDir);
}
