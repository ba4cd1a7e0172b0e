// Builds the release web app into dist/, ready for the server: offline worker and all, compressed.
import { hash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { compressFiles } from "./compressFiles.js";
import { runExpo } from "./expo.js";
import { filesIn } from "./filesIn.js";

const PAGE = "dist/index.html";

await runExpo(["export", "--platform", "web"]);

const urlOf = (file) => `/${path.relative("dist", file).replaceAll(path.sep, "/")}`;
const ownAssets = filesIn("dist/assets/assets").map(urlOf);

// The fonts then arrive beside the script, instead of one round trip after it.
const preloads = ownAssets
  .filter((url) => url.endsWith(".ttf"))
  .map((url) => `<link rel="preload" as="font" href="${url}" crossorigin>`);
const page = readFileSync(PAGE, "utf8").replace("</head>", `${preloads.join("")}</head>`);
writeFileSync(PAGE, page);

const screens = filesIn("dist/_expo")
  .map(urlOf)
  .filter((url) => url.includes("/screens-"));
const files = ["/", ...screens, ...page.match(/(?<=<script src=")[^"]+/g), ...ownAssets];
const release = JSON.stringify({ name: hash("sha1", page + files), files });
writeFileSync(
  "dist/offline.js",
  `const RELEASE = ${release};\n${readFileSync("public/offline.js", "utf8")}`,
);

await compressFiles("dist");
