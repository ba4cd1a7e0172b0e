export function requestsRepository(db) {
  const selectRecordId = db.prepare("SELECT recordId FROM requests WHERE id = ?").pluck();
  const upsert = db.prepare("INSERT OR REPLACE INTO requests VALUES (?, ?)");

  return {
    recordIdOf: (id) => selectRecordId.get(id),
    note: (id, recordId) => upsert.run(id, recordId),
  };
}
