/** What concerns the database's own files, and the uploads beside them. */
export function storageRepository(db) {
  const selectDiscarded = db
    .prepare("SELECT id FROM discardedDocuments EXCEPT SELECT id FROM documents")
    .pluck();
  const deleteDiscarded = db.prepare("DELETE FROM discardedDocuments");

  return {
    discardedDocumentIds: () => selectDiscarded.all(),
    forgetDiscarded: () => deleteDiscarded.run(),
    emptyLog: () => db.pragma("wal_checkpoint(TRUNCATE)"),
  };
}
