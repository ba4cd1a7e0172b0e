// Remakes the generated files in assets/: the trimmed fonts, and the icons drawn from the mark.
import { readFileSync, writeFileSync } from "node:fs";
import sharp from "sharp";
import subsetFont from "subset-font";
import { ICON_SET, iconsInUse } from "./iconsInUse.js";

const TOMATO = "#B8232F";
const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

const fromPackage = (file) => readFileSync(new URL(import.meta.resolve(file)));
const span = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_code, at) => first + at));

// Western and Central European letters, Vietnamese, and the marks that the app itself writes.
const LETTERS = `${span(0x20, 0x7e)}${span(0xa0, 0x17f)}ƠơƯư${span(0x1ea0, 0x1ef9)}–—‘’“”•…→−€`;

async function trimFont(name, source, text) {
  const options = {
    targetFormat: "truetype",
    noLayoutClosure: true,
    noHinting: true,
    preserveNameIds: [13, 14],
  };
  writeFileSync(`assets/fonts/${name}.ttf`, await subsetFont(fromPackage(source), text, options));
}

async function drawMark(size, share, background) {
  const mark = await sharp("assets/art/oven-truck.svg", { density: 300 })
    .resize(Math.round(size * share))
    .toBuffer();
  return sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ palette: true });
}

await trimFont(
  "display",
  "@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf",
  LETTERS,
);
await trimFont(
  "body",
  "@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf",
  LETTERS,
);
await trimFont(
  "strong",
  "@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf",
  LETTERS,
);

const icons = iconsInUse();
writeFileSync("assets/fonts/icons.json", `${JSON.stringify(icons, null, 2)}\n`);
await trimFont(
  "icons",
  `${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`,
  String.fromCodePoint(...Object.values(icons)),
);

const PICTURES = [
  ["assets/art/icon.png", 1024, 0.8, TOMATO],
  // Android's launcher and splash screen crop this one to a circle.
  ["assets/art/mark.png", 1024, 0.52, CLEAR],
  ["assets/art/notification.png", 96, 0.95, CLEAR],
  ["public/icon.png", 180, 0.86, TOMATO],
];
for (const [file, ...look] of PICTURES) await (await drawMark(...look)).toFile(file);
