// Builds the release web app into dist/, ready for the server: offline worker and all, compressed.
import { hash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { compressFiles } from "./compressFiles.js";
import { TREE_SHAKING, runExpo } from "./expo.js";
import { filesIn } from "./filesIn.js";
import { addStillHome } from "./stillHome/stillHome.js";
import { addWebFonts } from "./webFonts.js";

const PAGE = "dist/index.html";

await runExpo(["export", "--platform", "web"], { env: TREE_SHAKING });

const exported = readFileSync(PAGE, "utf8");
const scripts = exported.match(/(?<=<script src=")[^"]+/g);
const page = await addWebFonts(await addStillHome(exported, scripts));
writeFileSync(PAGE, page);

const urlOf = (file) => `/${path.relative("dist", file).replaceAll(path.sep, "/")}`;
const alsoOffline = filesIn("dist")
  .map(urlOf)
  .filter((url) => /\/screens-|\.(woff2|svg)$/.test(url));
const files = ["/", ...scripts, ...alsoOffline];
const release = JSON.stringify({ name: hash("sha1", page + files), files });
writeFileSync(
  "dist/offline.js",
  `const RELEASE = ${release};\n${readFileSync("public/offline.js", "utf8")}`,
);

await compressFiles("dist");
