import { existsSync } from "node:fs";
import { cp, mkdir, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { databaseFile } from "../../database/open.js";
import { SetupError } from "../../errors.js";
import { uploadsDir } from "../files/uploads.js";

const FINISHED = /^\d{4}-\d\d-\d\dT[\d.-]+Z$/;
const UNFINISHED = ".unfinished";

/** The names of the finished backups, oldest first. Each starts with its UTC date. */
export async function listBackups(backupDir) {
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  return (await readdir(backupDir)).filter((name) => FINISHED.test(name)).sort();
}

const copyUploads = (from, to) =>
  cp(uploadsDir(from), uploadsDir(to), { recursive: true, force: false });

/** Copies the database and uploads into a new folder, drops the oldest, and returns its path. */
export async function backUp(db, { dataDir, backupDir, backupsKept }) {
  const earlier = await listBackups(backupDir);

  const finished = path.join(backupDir, new Date().toISOString().replaceAll(":", "-"));
  const unfinished = finished + UNFINISHED;
  try {
    // Copying on both sides of the snapshot catches a file that comes or goes meanwhile.
    await copyUploads(dataDir, unfinished);
    await db.backup(databaseFile(unfinished));
    await copyUploads(dataDir, unfinished);
    await rename(unfinished, finished);
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
  const surplus = backupsKept > 0 ? Math.max(0, earlier.length + 1 - backupsKept) : 0;
  // An unfinished one that is older than a finished one was cut short by a crash.
  const abandoned = (await readdir(backupDir)).filter(
    (name) => name.endsWith(UNFINISHED) && name < earlier.at(-1),
  );
  for (const name of [...earlier.slice(0, surplus), ...abandoned]) {
    await rm(path.join(backupDir, name), { recursive: true });
  }
  return finished;
}

export async function restore(backup, dataDir) {
  if (!existsSync(databaseFile(backup))) throw new SetupError(`${backup} isn't a backup folder.`);
  // A log left from the old database would be replayed into the restored one.
  if (["", "-wal"].some((suffix) => existsSync(databaseFile(dataDir) + suffix))) {
    throw new SetupError(
      "DATA_DIR already has a database. Stop the server and move that folder aside first.",
    );
  }
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await copyUploads(backup, dataDir);
  await cp(databaseFile(backup), databaseFile(dataDir));
}
