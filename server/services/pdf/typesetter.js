import { openSync } from "fontkit";
import { PDFDocument } from "pdfkit";
import { FACES, runsOf } from "./typefaces.js";

/**
 * A new PDF, with the one way to put text on it. A `look` has a face as `font`, a `size` and a
 * `color`, a place as `x` and `y`, and any of pdfkit's text options. `plainLook` fills its gaps.
 */
export function createTypesetter(documentOptions, plainLook) {
  const fonts = {};
  const open = (file) => (fonts[file] ??= openSync(file));
  // In Chinese each letter is a word, and the cache of their layouts can take 100 MB.
  const newPaper = () => new PDFDocument({ ...documentOptions, fontLayoutCache: false });
  const pdf = newPaper();
  // pdfkit measures one font at a time, so mixed text is measured by writing it here.
  const scrap = newPaper();

  function writeOn(paper, text, look) {
    const { font, size, color, x, y = paper.y, ...options } = { ...plainLook, ...look };
    const face = FACES[font];
    const lineHeight = paper.font(open(face.file), size).fillColor(color).currentLineHeight(true);
    Object.assign(paper, { x, y });
    // pdfkit misplaces what follows a line break in continued text.
    for (const line of text.split("\n")) {
      const runs = runsOf(line || " ", face);
      for (const run of runs) {
        paper.font(open(run.file)).text(run.text, {
          ...options,
          continued: run !== runs.at(-1),
          baseline: -size,
          lineGap: lineHeight - paper.currentLineHeight(true),
          // With any list here, a line is shaped whole, which orders right-to-left words.
          features: run.isRightToLeft ? [] : undefined,
        });
      }
    }
  }

  return {
    pdf,
    write: (text, look) => writeOn(pdf, text, look),
    heightOf(text, look) {
      writeOn(scrap, text, { ...look, y: 0, height: Infinity });
      return scrap.y;
    },
  };
}
