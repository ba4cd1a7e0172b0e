import { cpSync, rmSync, symlinkSync } from "node:fs";
import path from "node:path";
import { after } from "node:test";
import { scratchFolder } from "./realServer.js";

/** Another Expo root, with the app's config, its packages and a copy of these files. */
export function partialCheckout(...names) {
  const folder = scratchFolder();
  after(() => rmSync(folder, { recursive: true }));
  for (const name of ["package.json", "app.config.js", "plugins", ...names]) {
    cpSync(name, path.join(folder, name), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(folder, "node_modules"));
  return folder;
}
