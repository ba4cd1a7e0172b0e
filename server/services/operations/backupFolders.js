import { readdirSync } from "node:fs";
import { rename } from "node:fs/promises";
import path from "node:path";
import { takeLock } from "../../database/lock.js";
import { removeFolder } from "./disk.js";

const DATED = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-([\d.]+Z)$/;
export const UNFINISHED = ".unfinished";

function namesIn(backupDir) {
  try {
    return readdirSync(backupDir).sort();
  } catch {
    // A folder that can't be read has no backups to offer. Making one says what is wrong with it.
    return [];
  }
}

/** The finished backups, oldest first, as `{folder, at}`. */
export const listBackups = (backupDir) =>
  namesIn(backupDir)
    .filter((name) => DATED.test(name))
    .map((name) => ({ folder: path.join(backupDir, name), at: name.replace(DATED, "$1:$2:$3") }));

async function removeUnfinished(backupDir) {
  for (const name of namesIn(backupDir)) {
    if (name.endsWith(`Z${UNFINISHED}`)) await removeFolder(path.join(backupDir, name));
  }
}

/** Runs `work` while no other process backs up or restores. Whatever is unfinished then is litter. */
export async function withBackupsLocked({ dataDir, backupDir }, work) {
  const release = await takeLock(dataDir, "backup");
  try {
    await removeUnfinished(backupDir);
    return await work();
  } finally {
    await removeUnfinished(backupDir).finally(release);
  }
}

/** Renamed before they are removed, so that half of one never passes for a backup. 0 keeps all. */
export async function retireOldBackups({ backupDir, backupsKept }) {
  for (const { folder } of listBackups(backupDir).slice(0, -backupsKept)) {
    await rename(folder, folder + UNFINISHED);
  }
}
