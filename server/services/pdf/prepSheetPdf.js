import { formatLongDay } from "@fornovia/domain/format.js";
import { INK, MARGIN, WIDTH, renderPdf } from "./stationery.js";

const TILE_GAP = 8;
const TILE_HEIGHT = 62;

function drawFigures({ pdf, style }, figures) {
  const top = pdf.y;
  const width = (WIDTH + TILE_GAP) / figures.length - TILE_GAP;
  figures.forEach(({ label, value }, at) => {
    const left = MARGIN + at * (width + TILE_GAP);
    pdf.roundedRect(left, top, width, TILE_HEIGHT, 10).fill(INK.cream);
    style("body", 10, INK.muted).text(label, left, top + 8, { width, align: "center" });
    style("bold", 22).text(value, left, top + 22, { width, align: "center" });
  });
  pdf.y = top + TILE_HEIGHT + 6;
}

export const renderPrepSheet = (sheet) =>
  renderPdf(`Prep sheet: ${sheet.title}`, (pen) => {
    pen.banner(sheet.title, `Prep sheet for ${formatLongDay(sheet.date)}`);
    drawFigures(pen, sheet.figures);

    pen.heading("Dietary needs");
    for (const need of sheet.dietaryNeeds) pen.paragraph(need, { font: "bold", size: 14 });
    if (sheet.dietaryNeeds.length === 0) pen.paragraph("None shared.", { size: 13 });

    pen.heading("The event");
    pen.rows(sheet.details, 13);

    pen.heading("Dishes");
    pen.rows(sheet.dishes, 13);
    if (sheet.dishes.length === 0) pen.paragraph("None chosen yet.", { size: 13 });
  });
