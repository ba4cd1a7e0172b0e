import { link, mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { isSound, readCopy } from "../../database/copies.js";
import { databaseFile } from "../../database/open.js";
import { SetupError } from "../../errors.js";
import { uploadsReferredTo } from "../../repository/storage.js";
import { listUploads, uploadPathsOf, uploadsDir } from "../files/uploads.js";
import { UNFINISHED, listBackups } from "./backupFolders.js";
import { checksumOf, writeChecksums } from "./checksums.js";
import { copyDurably, datedName, flush, moveDurably, nullIfMissing } from "./disk.js";

/**
 * Puts a checked copy of the database and uploads in a new dated folder, which appears only once
 * whole. Gives the folder, and the uploads that the database names but the server has `lost`.
 */
export async function makeBackup({ config: { dataDir, backupDir }, repo }) {
  const previous = listBackups(backupDir).at(-1)?.folder;
  const folder = path.join(backupDir, datedName());
  const unfinished = folder + UNFINISHED;
  const database = databaseFile(unfinished);
  const checksums = new Map();

  async function linkIfUnchanged(file, checksum) {
    const kept = path.join(previous, file);
    if ((await checksumOf(kept)) !== checksum) return false;
    await link(kept, path.join(unfinished, file));
    return true;
  }

  async function include(file) {
    const [from, to] = [dataDir, unfinished].map((place) => path.join(place, file));
    const checksum = await checksumOf(from);
    // It may be new, or on a disk that has no links.
    const isLinked = previous && (await linkIfUnchanged(file, checksum).catch(() => false));
    if (!isLinked) {
      await copyDurably(from, to);
      if ((await checksumOf(to)) !== checksum) throw new SetupError("A copy came out damaged.");
    }
    checksums.set(file, checksum);
  }

  async function holdExactly(files) {
    for (const file of files) if (!checksums.has(file)) await include(file).catch(nullIfMissing);
    for (const file of [...checksums.keys()].filter((held) => !files.has(held))) {
      checksums.delete(file);
      await rm(path.join(unfinished, file));
    }
  }

  async function fill() {
    await repo.storage.copyDatabaseTo(database);
    const needed = uploadPathsOf(readCopy(database, uploadsReferredTo));
    await holdExactly(new Set([...needed, ...(await listUploads(dataDir))]));
    const missing = [...needed].filter((file) => !checksums.has(file));
    const neededNow = uploadPathsOf(repo.storage.uploadsReferredTo());
    // A file that was erased meanwhile calls for a newer copy of the database.
    return missing.every((file) => neededNow.has(file)) ? missing : fill();
  }

  await mkdir(uploadsDir(unfinished), { recursive: true, mode: 0o700 });
  const lost = await fill();
  if (!(await isSound(database))) throw new SetupError("The database is damaged.");
  // Last, so that a list which was cut short shows itself.
  checksums.set(path.basename(database), await checksumOf(database));
  await writeChecksums(unfinished, checksums);
  await flush(uploadsDir(unfinished));
  await moveDurably(unfinished, folder);
  return { folder, lost };
}
