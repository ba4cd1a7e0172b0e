// A first visit gets small copies of the fonts, with only the usual letters and the icons. A browser
// fetches a whole font when it meets another letter.
import { hash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";
import { TRIMMING, span } from "./fontTrimming.js";

const ACCENTS_AND_MARKS = "àáèéìíñòóùú\u00a0·×–—‘’“”•…→−";
const RANGES = [
  [0x20, 0x7e],
  ...Array.from(ACCENTS_AND_MARKS, (letter) => [letter.codePointAt(0), letter.codePointAt(0)]),
  [0xf0000, 0xf1fff],
];
const LETTERS = RANGES.map((range) => span(...range)).join("");
const UNICODE_RANGE = RANGES.map((range) => `U+${range.map((end) => end.toString(16)).join("-")}`);

const FONT_RULE = /@font-face\{font-family:("\w+");src:url\("(.+?)"\).*?\}/g;

async function writeSmallCopy(url) {
  const options = { ...TRIMMING, targetFormat: "woff2" };
  const bytes = await subsetFont(readFileSync(`dist${url}`), LETTERS, options);
  const smallUrl = url.replace(/\w+\.ttf$/, `${hash("md5", bytes)}.woff2`);
  writeFileSync(`dist${smallUrl}`, bytes);
  return smallUrl;
}

export async function addWebFonts(page) {
  for (const [rule, family, url] of page.matchAll(FONT_RULE)) {
    const smallUrl = await writeSmallCopy(url);
    // Words can show in the system's face meanwhile, but icons would be boxes.
    const face = `font-family:${family};font-display:${/Icons/.test(family) ? "block" : "swap"}`;
    page = page
      .replace(
        rule,
        `@font-face{${face};src:url(${url})}@font-face{${face};src:url(${smallUrl});unicode-range:${UNICODE_RANGE}}`,
      )
      .replace("</head>", `<link rel="preload" as="font" href="${smallUrl}" crossorigin></head>`);
  }
  return page;
}
