import { fileURLToPath } from "node:url";

// Every other family comes in these two weights.
const REGULAR = "400Regular";
const BOLD = "700Bold";

function fileOf(family, weight) {
  const folder = family.toLowerCase().replaceAll(" ", "-");
  const name = `${family.replaceAll(" ", "")}_${weight}`;
  return fileURLToPath(import.meta.resolve(`@expo-google-fonts/${folder}/${weight}/${name}.ttf`));
}

// What the brand's faces would print as boxes. The first family that matches prints it.
const OTHER_FAMILIES = {
  "Source Sans 3": /^[\p{sc=Greek}\p{sc=Cyrillic}Ɓ-Ɵɐ-ʿ]/u,
  "Nanum Gothic": /^\p{sc=Hangul}/u,
  "Noto Sans Arabic": /^\p{scx=Arabic}/u,
  "Noto Sans Hebrew": /^\p{scx=Hebrew}/u,
  "Noto Sans Devanagari": /^\p{scx=Devanagari}/u,
  "Noto Emoji": /^(?![©®™\d#*](?!\ufe0f))\p{Emoji}/u,
  "Noto Sans SC": /^[\p{sc=Han}\u3000-\u30ff\uff00-\uffef←-↓★☆♡✓]/u,
};

// A second weight of this one can take 50 MB, so its bold is the regular with an outline.
const LARGEST_FAMILY = "Noto Sans SC";

const otherFonts = (weight) =>
  Object.entries(OTHER_FAMILIES).map(([family, letters]) => ({
    file: fileOf(family, family === LARGEST_FAMILY ? REGULAR : weight),
    isOutlined: family === LARGEST_FAMILY && weight === BOLD,
    letters,
  }));

export const FACES = {
  display: { file: fileOf("Fraunces", "600SemiBold"), others: otherFonts(BOLD) },
  body: { file: fileOf("Source Sans 3", REGULAR), others: otherFonts(REGULAR) },
  bold: { file: fileOf("Source Sans 3", BOLD), others: otherFonts(BOLD) },
};

/** The font that prints a letter with its marks, because pdfkit has no fallback fonts. */
export const fontFor = (letter, face) =>
  face.others.find(({ letters }) => letters.test(letter)) ?? face;
