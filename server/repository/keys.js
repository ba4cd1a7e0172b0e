import { rowCodec } from "./table.js";

const KEYS = `
  SELECT keyHash, id AS dealId, 1 AS canAct, 0 AS viaAddress, 1 AS isFirstKey FROM deals
  UNION ALL SELECT keyHash, dealId, canAct, viaAddress, 0 FROM links`;

/** A deal's keys: the first device's, and its links. An ended link has no `dealId`. */
export function keysRepository(db) {
  const { toRow, fromRow } = rowCodec({
    flags: ["canAct", "isShared", "viaAddress", "isFirstKey"],
  });
  const selectOne = db.prepare(`SELECT * FROM (${KEYS}) WHERE keyHash = ?`);
  const selectHashes = db
    .prepare(`SELECT keyHash FROM (${KEYS}) WHERE dealId = ? AND keyHash IS NOT NULL`)
    .pluck();
  const countShared = db
    .prepare("SELECT count(*) FROM links WHERE dealId = ? AND isShared")
    .pluck();
  const insert = db.prepare(
    "INSERT INTO links VALUES (@keyHash, @dealId, @canAct, @isShared, @viaAddress)",
  );
  const endOthers = db.prepare("UPDATE links SET dealId = NULL WHERE dealId = ? AND keyHash != ?");
  const endMailed = db.prepare("UPDATE links SET dealId = NULL WHERE dealId = ? AND viaAddress");

  return {
    find: (keyHash) => fromRow(selectOne.get(keyHash)),
    hashesOf: (dealId) => selectHashes.all(dealId),
    sharedCount: (dealId) => countShared.get(dealId),
    addLink: (link) => insert.run(toRow(link)),
    endLinksBut: ({ dealId, keyHash }) => endOthers.run(dealId, keyHash),
    endLinksViaAddress: (dealId) => endMailed.run(dealId),
  };
}
