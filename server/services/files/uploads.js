import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, statSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { copiesOf, kindOfPicture } from "@fornovia/domain/catalog/photos.js";
import { DAY_MS } from "@fornovia/domain/time/durations.js";
import { nullIfMissing } from "../operations/disk.js";

const BEING_WRITTEN = ".part";

export const uploadsDir = (folder) => path.join(folder, "uploads");
export const documentFile = (documentId) => `${documentId}.pdf`;

// An upload's path within a data or backup folder.
const uploadPath = (name) => path.join(uploadsDir(""), path.basename(name));

export const uploadPathsOf = ({ documentIds, photoUrls }) =>
  new Set(
    [...documentIds.map(documentFile), ...photoUrls.map(copiesOf).flatMap(Object.values)].map(
      uploadPath,
    ),
  );

export async function listUploads(folder) {
  const entries = await readdir(uploadsDir(folder), { withFileTypes: true }).catch(nullIfMissing);
  return (entries ?? [])
    .filter((entry) => entry.isFile() && !entry.name.endsWith(BEING_WRITTEN))
    .map(({ name }) => uploadPath(name));
}

/** Documents and photos on disk. A file is named by the server and never rewritten. */
export function createUploads({ config, repo }) {
  const folder = uploadsDir(config.dataDir);
  const incomingDir = path.join(config.dataDir, "incoming");
  mkdirSync(folder, { recursive: true });
  const pathOf = (name) => path.join(folder, name);
  const remove = (name) => rmSync(pathOf(name), { force: true });

  /** Lends `work` a folder for files that may then be adopted. */
  async function withScratchFolder(work) {
    await mkdir(incomingDir, { recursive: true });
    const scratch = await mkdtemp(incomingDir + path.sep);
    return work(scratch).finally(() => rm(scratch, { recursive: true }));
  }

  /** Moves a file from `incomingDir`, then runs `record` in a transaction. If either fails, neither remains. */
  function adopt(name, incoming, record) {
    try {
      renameSync(incoming, pathOf(name));
      return repo.transaction(record);
    } catch (error) {
      remove(name);
      throw error;
    }
  }

  /** Stores a file that has no record yet, without keeping other requests waiting for the disk. */
  async function write(name, bytes) {
    // A backup in another process must never see half of it.
    const unfinished = name + BEING_WRITTEN;
    try {
      await writeFile(pathOf(unfinished), bytes, { flush: true });
      renameSync(pathOf(unfinished), pathOf(name));
    } finally {
      remove(unfinished);
    }
  }

  /** The file of one of a picture's copies. Null for none, one kept elsewhere, or one that was lost. */
  function pictureFile(url, copy = "full") {
    const file = kindOfPicture(url) && pathOf(path.basename(copiesOf(url)[copy]));
    return file && existsSync(file) ? file : null;
  }

  /** A photo is uploaded before its dish is saved, so a file gets a day to be claimed. */
  function removeUnclaimed() {
    const claimed = uploadPathsOf(repo.storage.uploadsReferredTo());
    for (const name of readdirSync(folder)) {
      if (claimed.has(uploadPath(name))) continue;
      if (statSync(pathOf(name)).mtimeMs < Date.now() - DAY_MS) remove(name);
    }
  }

  return {
    folder,
    incomingDir,
    pathOf,
    pictureFile,
    withScratchFolder,
    adopt,
    write,
    remove,
    removeUnclaimed,
  };
}
