import { randomUUID } from "node:crypto";
import { rowCodec } from "./table.js";

const DEFAULTS = { isPrivate: false, inquiryId: null, proposalId: null };

export function timelineRepository(db) {
  const { toRow, fromRow } = rowCodec({ flags: ["isPrivate"] });
  const insert = db.prepare(`
    INSERT INTO timeline VALUES (NULL, @id, @dealId, @at, @actor, @kind, @text, @isPrivate,
      @inquiryId, @proposalId, @requestId)`);
  const selectOfDeal = db.prepare("SELECT * FROM timeline WHERE dealId = ? ORDER BY sequence");
  const selectRequest = db.prepare(
    "SELECT 1 FROM timeline WHERE dealId = ? AND actor = ? AND requestId = ?",
  );
  const selectMessages = db.prepare(
    "SELECT id, at FROM timeline WHERE dealId = ? AND actor = ? AND kind = 'message' ORDER BY sequence",
  );

  return {
    add: (entry) => insert.run(toRow({ ...DEFAULTS, ...entry, id: randomUUID() })),
    ofDeal: (dealId) => selectOfDeal.all(dealId).map(fromRow),
    hasRequest: (dealId, actor, requestId) => Boolean(selectRequest.get(dealId, actor, requestId)),
    messagesOf: (dealId, actor) => selectMessages.all(dealId, actor),
  };
}
