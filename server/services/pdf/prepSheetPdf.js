import { formatLongDay } from "@fornovia/domain/format.js";
import { heavyJob } from "../heavyJobs/heavyJob.js";
import { INK, MARGIN, WIDTH, renderPdf } from "./stationery.js";

const TILE_GAP = 8;
const TILE_HEIGHT = 62;

function drawFigures({ pdf, write }, figures) {
  const top = pdf.y;
  const width = (WIDTH + TILE_GAP) / figures.length - TILE_GAP;
  figures.forEach(({ label, value }, at) => {
    const left = MARGIN + at * (width + TILE_GAP);
    pdf.roundedRect(left, top, width, TILE_HEIGHT, 10).fill(INK.cream);
    const centered = { x: left, width, align: "center" };
    write(label, { ...centered, size: 10, color: INK.muted, y: top + 8 });
    write(value, { ...centered, font: "bold", size: 22, y: top + 22 });
  });
  pdf.y = top + TILE_HEIGHT + 6;
}

export function drawPrepSheet(sheet) {
  const name = `Prep sheet for ${formatLongDay(sheet.date)}`;
  return renderPdf(name, (pen) => {
    pen.banner(sheet.title, name);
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
}

export const renderPrepSheet = heavyJob(import.meta.url, "drawPrepSheet");
