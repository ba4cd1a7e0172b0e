import { fileURLToPath } from "node:url";

// Every other family comes in these two weights.
const REGULAR = "400Regular";
const BOLD = "700Bold";

function fileOf(family, weight) {
  const folder = family.toLowerCase().replaceAll(" ", "-");
  const name = `${family.replaceAll(" ", "")}_${weight}`;
  return fileURLToPath(import.meta.resolve(`@expo-google-fonts/${folder}/${weight}/${name}.ttf`));
}

// A right-to-left run is turned around whole, so it holds the spaces and numbers of its phrase.
const phraseIn = (script) =>
  String.raw`\p{sc=${script}}(?:[ \d.,:!/-]*[\p{scx=${script}}\d\u200c\u200d])*`;

// What the brand's faces would print as boxes. The first family that matches prints it.
const OTHER_FAMILIES = [
  { family: "Source Sans 3", run: String.raw`[\p{sc=Greek}\p{sc=Cyrillic}Ɓ-Ɵɐ-ʿ]+` },
  { family: "Nanum Gothic", run: String.raw`\p{sc=Hangul}+` },
  { family: "Noto Sans Arabic", run: phraseIn("Arabic"), isRightToLeft: true },
  { family: "Noto Sans Hebrew", run: phraseIn("Hebrew"), isRightToLeft: true },
  { family: "Noto Sans Devanagari", run: phraseIn("Devanagari") },
  {
    family: "Noto Emoji",
    run: String.raw`(?:(?![©®™\d#*])[\p{Emoji}\p{Emoji_Component}]|[\d#*]\ufe0f)+`,
  },
  { family: "Noto Sans SC", run: String.raw`[\p{sc=Han}\u3000-\u30ff\uff00-\uffef←-↓★☆♡✓]+` },
];
const OTHER_RUN = new RegExp(OTHER_FAMILIES.map(({ run }) => `(${run})`).join("|"), "u");

const otherFonts = (weight) =>
  OTHER_FAMILIES.map(({ family, isRightToLeft }) => ({
    file: fileOf(family, weight),
    isRightToLeft,
  }));

export const FACES = {
  display: { file: fileOf("Fraunces", "600SemiBold"), others: otherFonts(BOLD) },
  body: { file: fileOf("Source Sans 3", REGULAR), others: otherFonts(REGULAR) },
  bold: { file: fileOf("Source Sans 3", BOLD), others: otherFonts(BOLD) },
};

/** Turned around twice, they read from left to right again. */
const withNumbersTurned = (text) =>
  text.replace(/\p{Nd}(?:[.,:/٫٬-]?\p{Nd})*/gu, (number) => [...number].reverse().join(""));

/** Cuts a line into `{text, file, isRightToLeft}` runs, because pdfkit has no fallback fonts. */
export function runsOf(line, { file, others }) {
  // `split` gives the text before each match, then one entry for each family's group.
  const fonts = [{ file }, ...others];
  return line
    .normalize()
    .split(OTHER_RUN)
    .map((text, at) => ({ text, ...fonts[at % fonts.length] }))
    .filter(({ text }) => text)
    .map((run) => (run.isRightToLeft ? { ...run, text: withNumbersTurned(run.text) } : run));
}
