import { existsSync } from "node:fs";
import { mkdir, readdir, rm, rmdir } from "node:fs/promises";
import path from "node:path";
import { formatCount } from "@fornovia/domain/format.js";
import { databaseFile, hasDatabase, hasLog } from "../../database/open.js";
import { SetupError } from "../../errors.js";
import { listUploads, uploadsDir } from "../files/uploads.js";
import { checkBackup, unusable } from "./checkBackup.js";
import { readChecksums } from "./checksums.js";
import { copyDurably, datedName, flush, moveDurably, nullIfMissing, removeFolder } from "./disk.js";

// A backup is copied into the first, and checked. Renaming that to the second decides the restore.
export const unfinishedRestore = (dataDir) => path.join(dataDir, "restore.unfinished");
const DECIDED = "restored-";
const SET_ASIDE = "replaced-";

const partsOf = (folder) => [
  ...["", "-wal", "-shm"].map((suffix) => databaseFile(folder) + suffix),
  uploadsDir(folder),
];

async function moveInto(folder, places) {
  for (const place of places.filter((part) => existsSync(part))) {
    await mkdir(folder, { recursive: true });
    await moveDurably(place, path.join(folder, path.basename(place)));
  }
}

/** Puts a decided restore in place, from wherever an earlier try was cut short. Gives what it set aside. */
export async function finishRestore(dataDir) {
  const name = (await readdir(dataDir)).find((entry) => entry.startsWith(DECIDED));
  if (!name) return null;
  const decided = path.join(dataDir, name);
  const aside = path.join(dataDir, name.replace(DECIDED, SET_ASIDE));
  // The uploads move in first, so until then all that is in place is the old data.
  if (existsSync(uploadsDir(decided))) await moveInto(aside, partsOf(dataDir));
  await moveInto(dataDir, [uploadsDir(decided), databaseFile(decided)]);
  await rmdir(decided);
  return existsSync(aside) ? aside : null;
}

async function copyChecked(backup, copy, { skipDamaged }) {
  await mkdir(uploadsDir(copy), { recursive: true });
  await copyDurably(databaseFile(backup), databaseFile(copy));
  for (const file of await listUploads(backup)) {
    await copyDurably(path.join(backup, file), path.join(copy, file));
  }
  const faulty = await checkBackup(copy, await readChecksums(backup).catch(nullIfMissing));
  if (faulty.length > 0 && !skipDamaged) {
    throw unusable(
      `That backup has ${formatCount(faulty.length, "damaged or missing file")}, starting with ${faulty[0]}. Try an older one, or add --skip-damaged.`,
    );
  }
  for (const file of await listUploads(copy)) {
    if (faulty.includes(file)) await rm(path.join(copy, file));
  }
  await flush(uploadsDir(copy));
  return faulty;
}

/** Restores all of a backup or none of it, into a data folder that the caller has claimed. */
export async function restore(backup, dataDir, { replace, skipDamaged }) {
  // A folder with a log is a server's own, and its database file alone is out of date.
  if (!existsSync(databaseFile(backup)) || hasLog(backup)) {
    throw new SetupError(`${backup} isn't a backup folder.`);
  }
  if (hasDatabase(dataDir) && !replace) {
    throw new SetupError("DATA_DIR already has a database. Add --replace to set it aside.");
  }
  const copy = unfinishedRestore(dataDir);
  try {
    await removeFolder(copy);
    const skipped = await copyChecked(backup, copy, { skipDamaged });
    await moveDurably(copy, path.join(dataDir, DECIDED + datedName()));
    return { skipped, setAside: await finishRestore(dataDir) };
  } finally {
    await removeFolder(copy);
  }
}
