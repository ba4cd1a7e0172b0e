import { readFileSync, writeFileSync } from "node:fs";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { filesIn } from "./filesIn.js";

async function compress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Puts compressed copies beside a web build's files, for the server to send as they are. */
export const compressFiles = (folder) =>
  Promise.all(
    filesIn(folder)
      .filter((file) => /\.(js|ttf|svg)$/.test(file))
      .map(compress),
  );
