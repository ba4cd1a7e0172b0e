import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { readFileSync, readdirSync, watch } from "node:fs";
import Database from "better-sqlite3";
import { databaseFile } from "../../server/database/open.js";

/** What a folder holds, apart from locks. */
export const namesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => !name.endsWith(".lock"))
    .sort();

/** Links PDFs to a customer, and gives each one's bytes by its id. */
export async function uploadDocuments(admin, customerEmail, count, size = 50_000) {
  const contents = new Map();
  while (contents.size < count) {
    const bytes = Buffer.concat([Buffer.from(`%PDF-1.7 ${customerEmail} `), randomBytes(size)]);
    const fields = { customerEmail, title: "Invoice", kind: "invoice" };
    contents.set((await admin.upload("/admin/documents", bytes, fields)).id, bytes);
  }
  return contents;
}

/**
 * Checks a data or backup folder without the server's help: its database is sound, and each of its
 * documents has the bytes that `contents` gives. Returns their ids.
 */
export function assertWhole(folder, contents) {
  const db = new Database(databaseFile(folder), { fileMustExist: true });
  const soundness = db.pragma("integrity_check", { simple: true });
  const ids = db.prepare("SELECT id FROM documents ORDER BY rowid").pluck().all();
  db.close();
  assert.equal(soundness, "ok");
  for (const id of ids) {
    assert.ok(readFileSync(`${folder}/uploads/${id}.pdf`).equals(contents.get(id)), id);
  }
  return ids;
}

/** Resolves at the next change in a folder to a name that matches. */
export const untilChanged = (folder, pattern = /./) =>
  new Promise((resolve) => {
    const watcher = watch(folder, (_event, name) => pattern.test(name) && resolve(watcher.close()));
  });
