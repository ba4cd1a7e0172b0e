// Builds the release web app into dist/, ready for the server: offline worker and all, compressed.
import { hash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { compressFiles } from "./compressFiles.js";
import { TREE_SHAKING, runExpo } from "./expo.js";
import { filesIn } from "./filesIn.js";
import { COMPILE_EARLY, preloading, startWith } from "./scriptHints.js";
import { addStillHome } from "./stillHome/stillHome.js";
import { addWebFonts } from "./webFonts.js";

const PAGE = "dist/index.html";

await runExpo(["export", "--platform", "web"], { env: TREE_SHAKING });

const urlOf = (file) => `/${path.relative("dist", file).replaceAll(path.sep, "/")}`;
const urlsLike = (pattern) =>
  filesIn("dist")
    .map(urlOf)
    .filter((url) => pattern.test(url));

const exported = readFileSync(PAGE, "utf8");
const scripts = exported.match(/(?<=<script src=")[^"]+/g);
const page = await addWebFonts(await addStillHome(exported, scripts));
writeFileSync(PAGE, page);

const [screens] = urlsLike(/\/screens-\w+\.js$/);
startWith(scripts.at(-1), COMPILE_EARLY, preloading(screens));
startWith(screens, COMPILE_EARLY);

const files = ["/", ...scripts, screens, ...urlsLike(/\.(woff2|svg)$/)];
const release = JSON.stringify({ name: hash("sha1", page + files), files });
writeFileSync(
  "dist/offline.js",
  `const RELEASE = ${release};\n${readFileSync("public/offline.js", "utf8")}`,
);

await compressFiles("dist");
