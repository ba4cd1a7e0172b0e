import { documentFile } from "../files/uploads.js";

export const createErasure = ({ repo, uploads }) => ({
  /**
   * Removes what deleted rows leave on disk: their files, and their copies in the write-ahead log.
   * Call it after the transaction. It also runs on every start, in case the server died in between.
   */
  finish() {
    const documentIds = repo.storage.discardedDocumentIds();
    for (const id of documentIds) uploads.remove(documentFile(id));
    if (documentIds.length > 0) repo.storage.forgetDiscarded();
    repo.storage.emptyLog();
  },
});
