import { copyDatabase } from "../database/copies.js";
import { rowCodec } from "./table.js";

const column = (db, query) => db.prepare(query).pluck().all();

// These two also read the backups of earlier releases.
export const uploadsReferredTo = (db) => ({
  documentIds: column(db, "SELECT id FROM documents"),
  photoUrls: column(db, "SELECT photoUrl FROM menuItems WHERE photoUrl LIKE '/%'"),
});
export const proposalDocumentIds = (db) => column(db, "SELECT documentId FROM proposals");

/** What concerns the database's own files, and the uploads beside them. */
export function storageRepository(db) {
  const selectDiscarded = db
    .prepare("SELECT id FROM discardedDocuments EXCEPT SELECT id FROM documents")
    .pluck();
  const deleteDiscarded = db.prepare("DELETE FROM discardedDocuments");

  const { toRow, fromRow } = rowCodec({ flags: ["isMailed"] });
  const selectFailure = db.prepare("SELECT * FROM backupFailure");
  const replaceFailure = db.prepare(`
    REPLACE INTO backupFailure (rowid, problem, since, at, isMailed) VALUES (1, @problem, @since, @at, @isMailed)`);

  return {
    uploadsReferredTo: () => uploadsReferredTo(db),
    discardedDocumentIds: () => selectDiscarded.all(),
    forgetDiscarded: () => deleteDiscarded.run(),
    emptyLog: () => db.pragma("wal_checkpoint(TRUNCATE)"),
    copyDatabaseTo: (file) => copyDatabase(db, file),
    backupFailure: () => fromRow(selectFailure.get()),
    saveBackupFailure: (failure) => replaceFailure.run(toRow(failure)),
  };
}
