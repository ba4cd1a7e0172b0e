import { cpSync, existsSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

const MANIFEST = new URL(import.meta.resolve("pdfjs-dist/package.json"));
const FOLDERS = ["cmaps", "standard_fonts", "wasm"];

/** Puts the character maps, fonts and image decoders that pdf.js fetches as needed beside the app. */
export function copyPdfFiles(projectRoot) {
  const { version } = JSON.parse(readFileSync(MANIFEST));
  const target = path.join(projectRoot, "public/pdfjs", version);
  if (!existsSync(target)) rmSync(path.dirname(target), { recursive: true, force: true });
  for (const name of FOLDERS) {
    cpSync(new URL(name, MANIFEST), path.join(target, name), { recursive: true, force: false });
  }
}
