import { INK } from "../ink.js";
import { createTypesetter } from "./typesetter.js";

export const PAGE = { width: 612, height: 792 };
export const MARGIN = 54;
export const WIDTH = PAGE.width - 2 * MARGIN;

const PAPER = { size: "LETTER", margin: MARGIN, bufferPages: true, lang: "en-US" };
const PLAIN = { font: "body", size: 11, color: INK.text, width: WIDTH };
const MOST_KEPT_TOGETHER = 320;

/** What every PDF is written with. `lines` only sets text. What draws does so at `pdf.y`, and moves it on. */
function createPen({ pdf, setLines }) {
  const lines = (text, look) => setLines(text, { ...PLAIN, ...look });

  const heightOf = (text, look) => lines(text, look).reduce((sum, { height }) => sum + height, 0);

  function write(text, { x = MARGIN, y = pdf.y, ...look } = {}) {
    let top = y;
    for (const line of lines(text, look)) {
      if (top + line.height > pdf.page.maxY()) top = pdf.addPage().y;
      line.draw(x, top);
      top += line.height;
    }
    pdf.y = top;
  }

  /** Starts a new page unless this much fits. Something very tall just runs over. */
  function makeRoom(height) {
    if (pdf.y + Math.min(height, MOST_KEPT_TOGETHER) > pdf.page.maxY()) pdf.addPage();
  }

  function heading(text, roomBelow = 50) {
    makeRoom(36 + roomBelow);
    write(text, { font: "display", size: 14, color: INK.tomato, y: pdf.y + 12 });
    pdf.y += 5;
  }

  function paragraph(text, look) {
    write(text, look);
    pdf.y += 4;
  }

  function footers(text) {
    const { count } = pdf.bufferedPageRange();
    const look = { size: 9, color: INK.muted, y: pdf.page.height - 40 };
    for (let page = 0; page < count; page++) {
      pdf.switchToPage(page).margins.bottom = 0;
      write(text, { ...look, width: WIDTH - 80 });
      write(`Page ${page + 1} of ${count}`, { ...look, align: "right" });
    }
  }

  return { pdf, lines, write, heightOf, makeRoom, heading, paragraph, footers };
}

/** The bytes of a Letter-size PDF that `draw` fills in. Its short `title` is each page's footer. */
export async function renderPdf(title, draw) {
  const pen = createPen(createTypesetter({ ...PAPER, info: { Title: title } }));
  draw(pen);
  pen.footers(title);
  pen.pdf.end();
  return Buffer.concat(await pen.pdf.toArray());
}
