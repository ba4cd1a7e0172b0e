// The proposal's grid, its type, and the two kinds of section that it is made of.
import { INK } from "../../ink.js";
import { layered, moved, stack } from "../boxes.js";
import { BREAK_COSTS } from "../pageFlow.js";
import { WIDTH } from "../stationery.js";

export const GUTTER = 18;
const RADIUS = 10;

export const columnWidth = (count) => (WIDTH + GUTTER) / count - GUTTER;

// A heading takes the first of three columns, and its text the other two.
export const THIRD = columnWidth(3);
export const INDENT = THIRD + GUTTER;
export const MEASURE = WIDTH - INDENT;

export const TYPE = {
  title: { font: "display", size: 24 },
  heading: { font: "display", size: 14, color: INK.tomato },
  name: { font: "display", size: 12.5 },
  body: { size: 11.5, leading: 1.4 },
  strong: { font: "bold", size: 11.5, leading: 1.4 },
  small: { size: 10, leading: 1.3, color: INK.muted },
  label: { font: "bold", size: 8, tracking: 0.08, color: INK.tomato },
};

/** No words make no box. */
export function text(pen, words, look) {
  if (!words) return null;
  const lines = pen.lines(words, look);
  return { ...stack(lines), width: Math.max(...lines.map(({ width }) => width)) };
}

export const label = (pen, words, look) =>
  text(pen, words.toUpperCase(), { ...TYPE.label, ...look });

/** Set smaller until it is no taller than this, so that no word is lost. */
export function fitted(pen, words, look, tallest) {
  const box = text(pen, words, look);
  return box?.height > tallest
    ? fitted(pen, words, { ...look, size: look.size * 0.9 }, tallest)
    : box;
}

export const rule = ({ pdf }, width = WIDTH, color = INK.rule) => ({
  height: 0,
  draw: (x, y) => pdf.rect(x, y, width, 0.75).fill(color),
});

export const panel = ({ pdf }, width, height, color = INK.cream) => ({
  height,
  draw: (x, y) => pdf.roundedRect(x, y, width, height, RADIUS).fill(color),
});

/** As much of the middle of a photo as fills a frame. */
export const framed = ({ pdf }, photo, width, height, radius = RADIUS) => ({
  height,
  draw(x, y) {
    pdf.save().roundedRect(x, y, width, height, radius).clip();
    pdf.image(photo, x, y, { cover: [width, height], align: "center", valign: "center" }).restore();
  },
});

export const inColumns = (boxes, count) =>
  layered(boxes.map((box, at) => moved(box, at * (columnWidth(count) + GUTTER))));

/** No page starts or ends with a single line of it. */
const paragraphBlocks = (pen, paragraph) =>
  pen
    .lines(paragraph, { ...TYPE.body, width: MEASURE, align: "start" })
    .map((line, at, { length }) => ({
      ...line,
      give: 1.5,
      ...(at === 0 && { gap: 7, give: 5, breakCost: BREAK_COSTS.row }),
      ...(at >= 2 && at <= length - 2 && { breakCost: BREAK_COSTS.line }),
    }));

/** A block for each line. A first line, such as a greeting, stays with what follows. */
export const prose = (pen, words) =>
  words
    .split(/\n{2,}/)
    .flatMap((paragraph) => paragraphBlocks(pen, paragraph))
    .map((line, at) => (at === 1 ? { ...line, breakCost: BREAK_COSTS.never } : line));

const SECTION_START = { gap: 28, give: 26, breakCost: BREAK_COSTS.section };
const PART_START = { gap: 18, give: 20 };

function continuing(pen, title, blocks) {
  const header = label(pen, `${title}, continued`, { color: INK.muted });
  return blocks.map((block) => ({ ...block, header }));
}

/** Blocks under a large title. */
export const section = (pen, title, [first, ...rest]) => [
  { ...stack([text(pen, title, TYPE.title), rule(pen, WIDTH, INK.text)], 6), ...SECTION_START },
  { ...first, gap: first.gap ? 14 : 0, give: 0, breakCost: BREAK_COSTS.never },
  ...continuing(pen, title, rest),
];

/** Blocks of the text's measure, with a heading beside them. */
export function part(pen, heading, blocks, breakCost = BREAK_COSTS.part) {
  const [first, ...rest] = blocks.map((block) => ({ ...block, ...moved(block, INDENT) }));
  const beside = moved(text(pen, heading, TYPE.heading), 0, -2.5);
  return [
    { ...layered([beside, first]), ...PART_START, breakCost },
    ...continuing(pen, heading, rest),
  ];
}
