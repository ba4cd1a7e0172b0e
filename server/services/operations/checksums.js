import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

const checksumsFile = (folder) => path.join(folder, "SHA256SUMS");

export async function checksumOf(file) {
  const hash = createHash("sha256");
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest("hex");
}

/** `checksums` maps each path within the folder to its sum. `sha256sum -c` reads the same format. */
export const writeChecksums = (folder, checksums) =>
  writeFile(
    checksumsFile(folder),
    [...checksums].map(([file, checksum]) => `${checksum}  ${file}\n`).join(""),
    { flush: true },
  );

export async function readChecksums(folder) {
  const lines = (await readFile(checksumsFile(folder), "utf8")).matchAll(/^(\w{64}) {2}(.+)$/gm);
  return new Map([...lines].map(([, checksum, file]) => [file, checksum]));
}
