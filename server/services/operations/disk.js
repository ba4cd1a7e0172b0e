import { copyFile, open, rename, rm } from "node:fs/promises";
import path from "node:path";

/** For `.catch`: a missing file gives null, and any other failure stands. */
export function nullIfMissing(error) {
  if (error.code !== "ENOENT") throw error;
  return null;
}

/** Waits until a file, or a folder's list of files, would outlast a power cut. */
export async function flush(place) {
  const handle = await open(place);
  await handle.sync().finally(() => handle.close());
}

export async function copyDurably(from, to) {
  await copyFile(from, to);
  await flush(to);
}

export async function moveDurably(from, to) {
  await flush(from);
  await rename(from, to);
  await flush(path.dirname(to));
}

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

/** This instant in UTC, fit for a folder's name. */
export const datedName = () => new Date().toISOString().replaceAll(":", "-");
