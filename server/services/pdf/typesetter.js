import { openSync } from "fontkit";
import { PDFDocument } from "pdfkit";
import { linesOf, reversed } from "./lineBreaks.js";
import { FACES, fontFor } from "./typefaces.js";

// How much of a line's spare room lies to its left. For `start`, its direction says.
const ALIGNMENTS = { center: 0.5, right: 1 };

/**
 * A new PDF, with the one way to set text for it. A `look` has a face as `font`, a `size`, a `color`
 * and a `width`, and may have `align`, and `leading` and `tracking` in ems.
 */
export function createTypesetter(documentOptions) {
  // In Chinese each letter is a word, and the cache of their layouts can take 100 MB.
  const pdf = new PDFDocument({ ...documentOptions, fontLayoutCache: false });
  const [fonts, measures] = [{}, {}];
  const open = (file) => (fonts[file] ??= openSync(file));

  function measure(text, { file }) {
    const known = (measures[file] ??= new Map());
    if (!known.has(text)) {
      const { advanceWidth, direction } = open(file).layout(text);
      known.set(text, { ems: advanceWidth / open(file).unitsPerEm, direction });
    }
    return known.get(text);
  }

  function shape({ text, font, isRightToLeft }, { size, tracking = 0 }) {
    const { ems, direction } = measure(text, font);
    // fontkit turns a run around by its script alone, which is wrong for digits and punctuation.
    const isTurnedWrong = (direction === "rtl") !== isRightToLeft;
    return {
      text: isTurnedWrong ? reversed(text) : text,
      width: size * (ems + tracking * text.length),
    };
  }

  /** In reading order, so that text which is copied or read aloud makes sense. */
  function drawRuns(runs, look, left, baseline) {
    const { size, color, tracking = 0 } = look;
    const shaped = runs.map((run) => ({ ...run, ...shape(run, look) }));
    for (const { text, font, place } of shaped) {
      const x = shaped.reduce((sum, other) => sum + (other.place < place ? other.width : 0), left);
      if (font.isOutlined) pdf.lineWidth(size / 30).strokeColor(color);
      pdf
        .font(open(font.file), size)
        .fillColor(color)
        .text(text, x, baseline, {
          lineBreak: false,
          baseline: "alphabetic",
          characterSpacing: tracking * size,
          fill: true,
          stroke: font.isOutlined,
        });
    }
  }

  /** Each line as `{width, height, draw(x, y)}`. It is as tall in any script. */
  function setLines(text, look) {
    const { size, width, align, leading } = look;
    const face = FACES[look.font];
    const { ascent, descent, unitsPerEm } = open(face.file);
    const lines = text.split("\n").flatMap((paragraph) =>
      linesOf(paragraph, {
        width,
        fontFor: (letter) => fontFor(letter, face),
        widthOfRun: (run) => shape(run, look).width,
      }),
    );
    // With no `align`, right-to-left lines hang from the widest, so a name stays under its label.
    const edge = align
      ? width
      : Math.max(...lines.map((line) => (line.isRightToLeft ? line.width : 0)));
    const indentOf = (line) =>
      (ALIGNMENTS[align] ?? Number(line.isRightToLeft)) * (edge - line.width);

    return lines.map((line) => ({
      width: line.width,
      height: size * (leading ?? (ascent - descent) / unitsPerEm),
      draw: (x, y) => drawRuns(line.runs, look, x + indentOf(line), y + size),
    }));
  }

  return { pdf, setLines };
}
