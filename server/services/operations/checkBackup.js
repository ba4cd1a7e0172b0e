import { readFile } from "node:fs/promises";
import path from "node:path";
import { isSound, readCopy } from "../../database/copies.js";
import { DATABASE_VERSION } from "../../database/migrate.js";
import { databaseFile, versionOf } from "../../database/open.js";
import { SetupError } from "../../errors.js";
import { proposalDocumentIds, uploadsReferredTo } from "../../repository/storage.js";
import { uploadPathsOf } from "../files/uploads.js";
import { checksumOf } from "./checksums.js";
import { nullIfMissing } from "./disk.js";

const LAST_VERSION_WITHOUT_CHECKSUMS = 5;

export const unusable = (why) => new SetupError(`Nothing was restored. ${why}`);
const damaged = (what) => unusable(`That backup's ${what}. Try an older one.`);

/** With no checksum, only the files that the server made itself can show that they were cut short. */
async function looksWhole(file, proposalIds) {
  const bytes = await readFile(file);
  const { name, ext } = path.parse(file);
  if (ext === ".webp") return bytes.length > 8 && bytes.readUInt32LE(4) === bytes.length - 8;
  return proposalIds.includes(name) ? bytes.includes("%%EOF", -8) : bytes.length > 0;
}

/**
 * Checks the copy of a backup in `folder`. It throws if the database can't be used, and otherwise
 * gives the uploads that are damaged or missing. The first release's backups have null `checksums`.
 */
export async function checkBackup(folder, checksums) {
  const database = databaseFile(folder);
  const matches = async (file) =>
    (await checksumOf(file)) === checksums.get(path.relative(folder, file));

  const version = (await isSound(database)) && readCopy(database, versionOf);
  if (version > DATABASE_VERSION) throw unusable("That backup is from a newer release.");
  if (!version || (checksums && !(await matches(database)))) throw damaged("database is damaged");
  if (!checksums && version > LAST_VERSION_WITHOUT_CHECKSUMS) {
    throw damaged("SHA256SUMS is missing");
  }

  const needed = uploadPathsOf(readCopy(database, uploadsReferredTo));
  const proposalIds = checksums ? [] : readCopy(database, proposalDocumentIds);
  const isWhole = checksums ? matches : (file) => looksWhole(file, proposalIds);
  const faulty = [];
  for (const file of new Set([...needed, ...(checksums?.keys() ?? [])])) {
    if (!(await isWhole(path.join(folder, file)).catch(nullIfMissing))) faulty.push(file);
  }
  return faulty;
}
