import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { takeLock } from "../../database/lock.js";
import { dataDirProblem, hasDatabase, hasLog } from "../../database/open.js";
import { SetupError } from "../../errors.js";
import { listUploads } from "../files/uploads.js";
import { listBackups } from "./backupFolders.js";
import { removeFolder } from "./disk.js";
import { finishRestore, unfinishedRestore } from "./restore.js";

// Two that ask in the same instant can each turn the other away once.
const PATIENCE_MS = 300;

/** Keeps other servers and restores out of DATA_DIR, and settles a killed restore. Returns the release. */
export async function claimDataDir(dataDir) {
  const release = await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => takeLock(dataDir, "server", PATIENCE_MS))
    .catch((error) => Promise.reject(dataDirProblem(error)));
  if (!release) {
    throw new SetupError("DATA_DIR is in use by a running server or restore. Stop that first.");
  }
  await finishRestore(dataDir);
  if (hasDatabase(dataDir)) await removeFolder(unfinishedRestore(dataDir));
  return release;
}

/** A new, empty database would disown every upload, and its backups would push out the real ones. */
export async function refuseLostDatabase({ dataDir, backupDir }) {
  if (hasDatabase(dataDir)) return;
  const signs = {
    "a restore was cut short": existsSync(unfinishedRestore(dataDir)),
    "it has uploads": (await listUploads(dataDir)).length > 0,
    "it has a database's -wal file": hasLog(dataDir),
    [`${backupDir} has backups`]: listBackups(backupDir).some(({ folder }) => hasDatabase(folder)),
  };
  const sign = Object.keys(signs).find((text) => signs[text]);
  if (sign) {
    throw new SetupError(
      `DATA_DIR has no database, but ${sign}. Put fornovia.sqlite back, or restore a backup. To begin anew, use empty folders.`,
    );
  }
}
