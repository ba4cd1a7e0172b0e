import { INK } from "../../ink.js";
import { layered, moved, stack } from "../boxes.js";
import { BREAK_COSTS } from "../pageFlow.js";
import {
  INDENT,
  MEASURE,
  TYPE,
  columnWidth,
  framed,
  inColumns,
  label,
  panel,
  part,
  text,
} from "./design.js";

const BESIDE = 12;

// A picture lies above its words, or as a `thumbnail` beside them. A `cost` weighs as a break's does.
const GRIDS = [
  { columns: 2, cost: 0.1 },
  { columns: 3, cost: 0 },
  { columns: 4, cost: 0.15 },
  { columns: 2, cost: 0.2, thumbnail: [88, 88] },
  { columns: 2, cost: 0.35, thumbnail: [64, 64] },
  { columns: 1, cost: 0.2, thumbnail: [INDENT - BESIDE, 112] },
];
// For each point of height that short or missing cards leave empty across the page.
const HOLE_COST = 1 / 400;

/** For a dish without a photo, among others that have one. */
function emptyPlate(pen, width, height) {
  function draw(x, y) {
    const ring = (share) => pen.pdf.circle(x + width / 2, y + height / 2, height * share);
    pen.pdf.lineWidth(0.75);
    ring(0.34).fillAndStroke(INK.white, INK.rule);
    ring(0.23).stroke(INK.rule);
  }
  return layered([panel(pen, width, height), { height, draw }]);
}

const picture = (pen, photo, ...size) =>
  photo ? framed(pen, photo, ...size) : emptyPlate(pen, ...size);

const wordsOf = (pen, { name, description, tags }, width) => [
  text(pen, name, { ...TYPE.name, width }),
  text(pen, description, { ...TYPE.small, width }),
  text(pen, tags, { ...TYPE.small, font: "bold", size: 8.5, width }),
];

function card(pen, item, photo, { columns, thumbnail }) {
  const width = columnWidth(columns);
  const caption = (room) => stack([label(pen, item.course), ...wordsOf(pen, item, room)], 1.5);
  if (!thumbnail) return stack([picture(pen, photo, width, width * 0.7), caption(width)], 7);
  const indent = thumbnail[0] + BESIDE;
  return layered([picture(pen, photo, ...thumbnail), moved(caption(width - indent), indent)]);
}

function pictured(pen, items, pictures, grid) {
  const { columns } = grid;
  const cards = items.map((item) => card(pen, item, pictures.get(item.photoFile), grid));
  const blocks = [];
  for (let at = 0; at < cards.length; at += columns) {
    const row = inColumns(cards.slice(at, at + columns), columns);
    blocks.push({ ...row, gap: 16, give: 12, breakCost: BREAK_COSTS[at === 0 ? "line" : "row"] });
  }
  const holes = stack(blocks).height - stack(cards).height / columns;
  return { blocks, cost: grid.cost + holes * HOLE_COST };
}

/** As a restaurant would print it, course by course. */
function listed(pen, items) {
  const entry = (item) => ({
    ...stack(wordsOf(pen, item, MEASURE), 1),
    ...{ gap: 8, give: 6, breakCost: BREAK_COSTS.row },
  });
  const blocks = [...new Set(items.map(({ course }) => course))].flatMap((course) =>
    part(pen, course, items.filter((item) => item.course === course).map(entry)),
  );
  return { blocks, cost: 0 };
}

/** Each way to set the dishes and add-ons, as `{blocks, cost}`. A long menu gets only thumbnails. */
export function* menuLayouts(pen, { menu: items, isLongMenu }, pictures) {
  if (!items.some(({ photoFile }) => pictures.has(photoFile))) return yield listed(pen, items);
  for (const grid of GRIDS) {
    if (grid.thumbnail || !isLongMenu) yield pictured(pen, items, pictures, grid);
  }
}
