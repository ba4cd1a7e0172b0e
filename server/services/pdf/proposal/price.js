import { INK } from "../../ink.js";
import { centered, layered, moved } from "../boxes.js";
import { BREAK_COSTS } from "../pageFlow.js";
import { WIDTH } from "../stationery.js";
import { GUTTER, INDENT, THIRD, TYPE, panel, rule, text } from "./design.js";

const WORDS_WIDTH = WIDTH - 80 - GUTTER;
const PADDING = 4.5;

function priceRow(pen, { label, detail, amount }) {
  const cells = layered([
    text(pen, label, { ...TYPE.body, leading: 1.3, width: detail ? THIRD : WORDS_WIDTH }),
    moved(text(pen, detail, { ...TYPE.small, width: WORDS_WIDTH - INDENT }), INDENT, 1.5),
    text(pen, amount, { ...TYPE.strong, leading: 1.3, align: "right" }),
  ]);
  const height = cells.height + 2 * PADDING;
  return {
    height,
    stretch: 9,
    draw(x, y, stretch) {
      cells.draw(x, y + PADDING + stretch / 2);
      rule(pen).draw(x, y + height + stretch);
    },
  };
}

function totalBar(pen, { label, amount }) {
  const [height, inset] = [42, 16];
  const look = { font: "bold", color: INK.white, leading: 1.36, width: WIDTH - 2 * inset };
  const contents = [
    text(pen, label, { ...look, size: 13 }),
    text(pen, amount, { ...look, size: 19, align: "right" }),
  ];
  return layered([
    panel(pen, WIDTH, height, INK.tomato),
    ...contents.map((box) => centered(box, height, inset)),
  ]);
}

export function priceBlocks(pen, { priceRows, total, caveats }) {
  // Some rows keep the title company, and some the total.
  const mayBreakAt = (at) => at >= 3 && at <= priceRows.length - 3;
  return [
    ...priceRows.map((row, at) => ({
      ...priceRow(pen, row),
      ...(mayBreakAt(at) && { breakCost: BREAK_COSTS.line }),
    })),
    { ...totalBar(pen, total), gap: 10 },
    caveats && { ...text(pen, caveats, TYPE.small), gap: 8 },
  ].filter(Boolean);
}
