import { recordTable } from "./table.js";

export function documentsRepository(db) {
  const table = recordTable(db, "documents", {
    select: "SELECT *, '/api/documents/' || id || '/file' AS fileUrl FROM documents",
    order: "rowid DESC",
  });
  const link = db.prepare(`
    UPDATE documents SET linkedEventId = @eventId, dealId = @dealId
    WHERE (dealId = @dealId AND linkedEventId IS NULL) OR (linkedEventId = @eventId AND dealId IS NULL)`);
  return {
    ...table,
    ofCustomer: table.where("customerEmail = ?"),
    ofDeal: table.where("dealId = ?"),
    ofEvent: table.where("linkedEventId = ?"),
    /** Whatever belongs to a deal or to its event then belongs to both. */
    join: (dealId, eventId) => link.run({ dealId, eventId }),
  };
}
