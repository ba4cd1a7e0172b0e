import { copyDatabase } from "../database/copies.js";
import { rowCodec } from "./table.js";

const column = (db, query) => db.prepare(query).pluck().all();

const TABLES_WITH_PHOTOS = `
  SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table' AND columns.name = 'photoUrl'`;

const PICTURES_IN_SETTINGS = `
  SELECT value ->> '$' FROM settings WHERE name IN ('logoUrl', 'heroPhotoUrl') AND value != 'null'`;

// These two also read the backups of earlier releases.
export const uploadsReferredTo = (db) => ({
  documentIds: column(db, "SELECT id FROM documents"),
  photoUrls: [
    ...column(db, TABLES_WITH_PHOTOS).flatMap((table) =>
      column(db, `SELECT photoUrl FROM ${table} WHERE photoUrl LIKE '/%'`),
    ),
    ...column(db, PICTURES_IN_SETTINGS),
  ],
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
