import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";

const DAY_MS = 86_400_000;

export const uploadsDir = (folder) => path.join(folder, "uploads");
export const documentFile = (documentId) => `${documentId}.pdf`;
export const photoUrlOf = (photoId) => `/api/photos/${photoId}.webp`;

/** Documents and photos on disk. A file is named by the server and never rewritten. */
export function createUploads({ config, repo }) {
  const folder = uploadsDir(config.dataDir);
  mkdirSync(folder, { recursive: true });
  const pathOf = (name) => path.join(folder, name);
  const remove = (name) => rmSync(pathOf(name), { force: true });

  /** Writes the file, then runs `record` in a transaction. If either fails, neither remains. */
  function store(name, bytes, record = () => {}) {
    try {
      writeFileSync(pathOf(name), bytes, { flush: true });
      return repo.transaction(record);
    } catch (error) {
      remove(name);
      throw error;
    }
  }

  /** A photo is uploaded before its dish is saved, so a file gets a day to be claimed. */
  async function removeUnclaimed() {
    for (const name of await readdir(folder)) {
      const [id] = name.split(".");
      const isClaimed = name.endsWith(".pdf")
        ? repo.documents.find(id)
        : repo.menu.withPhoto(photoUrlOf(id)).length > 0;
      if (!isClaimed && (await stat(pathOf(name))).mtimeMs < Date.now() - DAY_MS) remove(name);
    }
  }

  return { folder, pathOf, store, remove, removeUnclaimed };
}
