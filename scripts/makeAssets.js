// Remakes the generated files in assets/: the trimmed fonts, and the icons drawn from the mark.
import { readFileSync, writeFileSync } from "node:fs";
import { ICON_SIZES, LINK_PREVIEW_SIZE } from "@fornovia/domain/catalog/photos.js";
import sharp from "sharp";
import subsetFont from "subset-font";
import { TRIMMING, span } from "./fontTrimming.js";
import { ICON_SET, iconsInUse } from "./iconsInUse.js";

const TOMATO = "#B8232F";
const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

const fromPackage = (file) => readFileSync(new URL(import.meta.resolve(file)));

// Western and Central European letters, Vietnamese, and the marks that the app itself writes.
const LETTERS = `${span(0x20, 0x7e)}${span(0xa0, 0x17f)}ƠơƯư${span(0x1ea0, 0x1ef9)}–—‘’“”•…→−€`;

async function trimFont(name, source, text) {
  const options = { ...TRIMMING, targetFormat: "truetype" };
  writeFileSync(`assets/fonts/${name}.ttf`, await subsetFont(fromPackage(source), text, options));
}

async function drawMark({ width, height = width }, share, background) {
  const mark = await sharp("assets/art/oven-truck.svg", { density: 300 })
    .resize(Math.round(width * share))
    .toBuffer();
  return sharp({ create: { width, height, channels: 4, background } })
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
  ["assets/art/icon.png", { width: 1024 }, 0.8, TOMATO],
  ["assets/art/notification.png", { width: 96 }, 0.95, CLEAR],
  ["public/preview.png", LINK_PREVIEW_SIZE, 0.48, TOMATO],
  // Android crops these to a circle.
  ["assets/art/mark.png", { width: 1024 }, 0.52, CLEAR],
  ["public/icon.png", { width: ICON_SIZES.smallIcon }, 0.68, TOMATO],
  ["public/icon-large.png", { width: ICON_SIZES.icon }, 0.68, TOMATO],
];
for (const [file, ...look] of PICTURES) await (await drawMark(...look)).toFile(file);
