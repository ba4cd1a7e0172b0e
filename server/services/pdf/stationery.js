import { buffer } from "node:stream/consumers";

export const INK = {
  text: "#221A17",
  muted: "#665A53",
  tomato: "#B8232F",
  cream: "#FAF6F0",
  rule: "#E6DDD2",
  white: "#FFFFFF",
};
export const MARGIN = 54;
export const WIDTH = 612 - 2 * MARGIN;

const PAPER = { size: "LETTER", margin: MARGIN, bufferPages: true, lang: "en-US" };
const PLAIN = { font: "body", size: 11, color: INK.text, width: WIDTH };
const LABEL_WIDTH = 96;
const MOST_KEPT_TOGETHER = 320;

/** The pieces that the proposal and the prep sheet share. Each draws at `pdf.y` and moves it on. */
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

  function banner(title, subtitle) {
    const small = { color: INK.white };
    const large = { ...small, font: "display", size: 26, y: 36 };
    const height = 62 + heightOf(title, large) + heightOf(subtitle, small);
    pdf.roundedRect(0, -24, pdf.page.width, height + 24, 24).fill(INK.tomato);
    write(title, large);
    write(subtitle, small);
    pdf.y = height + 22;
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

  function rows(labelled, size = 11) {
    const valueLook = { size, x: MARGIN + LABEL_WIDTH, width: WIDTH - LABEL_WIDTH };
    for (const { label, value } of labelled) {
      makeRoom(heightOf(value, valueLook));
      const { y } = pdf;
      write(label, { size, color: INK.muted, width: LABEL_WIDTH });
      write(value, { ...valueLook, y });
      pdf.y += 2;
    }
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

  return { pdf, write, heightOf, makeRoom, banner, heading, paragraph, rows, footers };
}

/** The bytes of a Letter-size PDF that `draw` fills in. Its short `title` is each page's footer. */
export async function renderPdf(title, draw) {
  // Loaded here, so that only the process for heavy jobs holds it.
  const { createTypesetter } = await import("./typesetter.js");
  const pen = createPen(createTypesetter({ ...PAPER, info: { Title: title } }));
  draw(pen);
  pen.footers(title);
  pen.pdf.end();
  return buffer(pen.pdf);
}
