// What the prep sheet and the kitchen sheet share on paper. Nothing rests on color alone, since
// a kitchen's printer seldom has any.
import { describeShares } from "@fornovia/domain/kitchen/kitchenSheet.js";
import { describeAmount, soldGroups } from "@fornovia/domain/kitchen/soldItems.js";
import { INK } from "../ink.js";
import { MARGIN, WIDTH } from "./stationery.js";

const TILE_GAP = 6;
const TICK_BOX = 9;

export const WARNING = { font: "bold", size: 13, color: INK.tomato };
export const SMALL = { size: 10, color: INK.muted };

/** Draws columns side by side. Each is `{x, width, texts}`, and a text is `[words, look]`. */
export function drawColumns({ pdf, write, heightOf, makeRoom }, columns, decorate) {
  const stacks = columns.map(({ texts, ...place }) =>
    texts.filter(([words]) => words).map(([words, look]) => [words, { ...look, ...place }]),
  );
  const height = Math.max(
    ...stacks.map((stack) => stack.reduce((sum, text) => sum + heightOf(...text), 0)),
  );
  makeRoom(height);
  const top = pdf.y;
  // What is too tall for the page goes one column after another, so that none is written over.
  const fits = top + height <= pdf.page.maxY();
  decorate?.(top);
  for (const stack of stacks) {
    if (fits) pdf.y = top;
    for (const [words, look] of stack) {
      write(words, fits ? look : { ...look, x: MARGIN, width: WIDTH });
    }
  }
  if (fits) pdf.y = top + height;
}

export function drawRule({ pdf }, space) {
  const y = pdf.y + space;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + WIDTH, y)
    .lineWidth(0.5)
    .stroke(INK.rule);
  pdf.y = y + space;
}

/** Plainer than a proposal's cover, to leave room and ink for the work. */
export function drawMasthead({ pdf, write }, title, subtitle) {
  write(title, { font: "display", size: 22, y: 32 });
  write(subtitle, { font: "bold", size: 13 });
  pdf.rect(MARGIN, pdf.y + 4, WIDTH, 2).fill(INK.tomato);
  pdf.y += 16;
}

export function drawFigures({ pdf, write, heightOf, makeRoom }, figures) {
  const width = (WIDTH + TILE_GAP) / figures.length - TILE_GAP;
  const labelHeight = Math.max(...figures.map(({ label }) => heightOf(label, { ...SMALL, width })));
  const height = labelHeight + 34;
  makeRoom(height);
  const top = pdf.y;
  figures.forEach(({ label, value }, at) => {
    const centered = { x: MARGIN + at * (width + TILE_GAP), width, align: "center" };
    pdf
      .roundedRect(centered.x, top, width, height, 8)
      .lineWidth(0.5)
      .fillAndStroke(INK.cream, INK.rule);
    write(label, { ...centered, ...SMALL, y: top + 5 });
    write(value, { ...centered, font: "bold", size: 18, y: top + 4 + labelHeight });
  });
  pdf.y = top + height;
}

function drawItem(pen, item) {
  const tickBox = (top) =>
    pen.pdf
      .roundedRect(MARGIN, top + 3, TICK_BOX, TICK_BOX, 2)
      .lineWidth(0.75)
      .stroke(INK.muted);
  drawColumns(
    pen,
    [
      {
        x: MARGIN + 18,
        width: 226,
        texts: [
          [item.name, { font: "bold" }],
          [describeShares(item), SMALL],
        ],
      },
      {
        x: MARGIN + 252,
        width: 172,
        texts: [
          [item.allergens.join(" · ").toUpperCase(), { ...WARNING, size: 11 }],
          [item.diets.join(" · "), { color: INK.muted }],
        ],
      },
      {
        x: MARGIN + WIDTH - 76,
        width: 76,
        texts: [[describeAmount(item), { font: "bold", align: "right" }]],
      },
    ],
    tickBox,
  );
  drawRule(pen, 1.5);
}

export function drawSold(pen, sold) {
  for (const { title, items } of soldGroups(sold)) {
    pen.heading(title, 30);
    for (const item of items) drawItem(pen, item);
  }
}
