import { buffer } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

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

const LABEL_WIDTH = 96;
const MOST_KEPT_TOGETHER = 320;

const fontFile = (name) => fileURLToPath(import.meta.resolve(`@expo-google-fonts/${name}.ttf`));
const FONTS = {
  display: fontFile("fraunces/600SemiBold/Fraunces_600SemiBold"),
  body: fontFile("source-sans-3/400Regular/SourceSans3_400Regular"),
  bold: fontFile("source-sans-3/700Bold/SourceSans3_700Bold"),
};

// The fonts have no emoji, which would print as empty boxes.
const printable = (text) =>
  text
    .normalize()
    .replace(/(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Presentation}]|\u200d|\ufe0f/gu, "");

/** The pieces that the proposal and the prep sheet share. Each draws at `pdf.y` and moves it on. */
function createPen(pdf) {
  const style = (font, size, color = INK.text) =>
    pdf.font(FONTS[font]).fontSize(size).fillColor(color);

  /** Starts a new page unless this much fits. Something very tall just runs over. */
  function makeRoom(height) {
    if (pdf.y + Math.min(height, MOST_KEPT_TOGETHER) > pdf.page.maxY()) pdf.addPage();
  }

  function banner(title, subtitle) {
    const height =
      62 +
      style("display", 26).heightOfString(title, { width: WIDTH }) +
      style("body", 11).heightOfString(subtitle, { width: WIDTH });
    pdf.roundedRect(0, -24, pdf.page.width, height + 24, 24).fill(INK.tomato);
    style("display", 26, INK.white).text(printable(title), MARGIN, 36, { width: WIDTH });
    style("body", 11, INK.white).text(subtitle, { width: WIDTH });
    pdf.y = height + 22;
  }

  function heading(text, roomBelow = 50) {
    makeRoom(36 + roomBelow);
    style("display", 14, INK.tomato).text(printable(text), MARGIN, pdf.y + 12, { width: WIDTH });
    pdf.y += 5;
  }

  function paragraph(text, { font = "body", size = 11, color } = {}) {
    style(font, size, color).text(printable(text), MARGIN, pdf.y, { width: WIDTH });
    pdf.y += 4;
  }

  function rows(labelled, size = 11) {
    const valueBox = { width: WIDTH - LABEL_WIDTH };
    for (const { label, value } of labelled) {
      makeRoom(style("body", size).heightOfString(value, valueBox));
      const top = pdf.y;
      style("body", size, INK.muted).text(label, MARGIN, top, { width: LABEL_WIDTH });
      style("body", size).text(printable(value), MARGIN + LABEL_WIDTH, top, valueBox);
      pdf.y += 2;
    }
  }

  function footers(text) {
    const { count } = pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      pdf.switchToPage(page).margins.bottom = 0;
      const top = pdf.page.height - 40;
      style("body", 9, INK.muted).text(printable(text), MARGIN, top, {
        width: WIDTH - 80,
        height: 14,
        ellipsis: true,
      });
      pdf.text(`Page ${page + 1} of ${count}`, MARGIN, top, { width: WIDTH, align: "right" });
    }
  }

  return { pdf, style, makeRoom, banner, heading, paragraph, rows, footers };
}

/** The bytes of a Letter-size PDF that `draw` fills in. */
export async function renderPdf(title, draw) {
  // Loaded on first use, to keep the server's start quick and its memory low.
  const { default: PDFDocument } = await import("pdfkit");
  const pdf = new PDFDocument({
    size: "LETTER",
    margin: MARGIN,
    bufferPages: true,
    font: FONTS.body,
    lang: "en-US",
    info: { Title: title },
  });
  const pen = createPen(pdf);
  draw(pen);
  pen.footers(title);
  pdf.end();
  return buffer(pdf);
}
