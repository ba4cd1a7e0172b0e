import { INK } from "../../ink.js";
import { centered, layered, moved, stack } from "../boxes.js";
import { WIDTH } from "../stationery.js";
import { THIRD, TYPE, fitted, inColumns, label, panel, rule, text } from "./design.js";

const DISC = 19;

function step(pen, { title, words }, at) {
  const disc = {
    height: DISC,
    draw: (x, y) => pen.pdf.circle(x + DISC / 2, y + DISC / 2, DISC / 2).fill(INK.tomato),
  };
  const number = { font: "bold", size: 11, color: INK.white, width: DISC, align: "center" };
  const heading = layered([
    disc,
    moved(text(pen, String(at + 1), number), 0, 2),
    moved(text(pen, title, TYPE.name), DISC + 7, 1.5),
  ]);
  return stack([heading, text(pen, words, { ...TYPE.body, size: 10.5, width: THIRD })], 6);
}

function party(pen, { title, lines }) {
  const look = { ...TYPE.small, width: THIRD };
  return stack([label(pen, title), ...lines.map((line) => fitted(pen, line, look, 66))]);
}

export function closingBlocks(pen, { steps, parties }) {
  const across = (items, draw) =>
    inColumns(
      items.map((item, at) => draw(pen, item, at)),
      3,
    );
  return [
    { ...across(steps, step), gap: 14 },
    { ...stack([rule(pen), across(parties, party)], 12), gap: 18, give: 20 },
  ];
}

/** The business's own words, to finish a last page that has room for them. */
export function tailpiece(pen, { business: { headline, tagline } }) {
  const inset = 32;
  const look = { width: WIDTH - 2 * inset, align: "center" };
  const words = stack(
    [
      fitted(pen, headline, { ...TYPE.title, ...look, color: INK.tomato }, 64),
      text(pen, tagline, { ...TYPE.small, ...look }),
    ],
    6,
  );
  const least = words.height + 40;
  const ofHeight = (height) => layered([panel(pen, WIDTH, height), centered(words, height, inset)]);
  return {
    ...{ height: least, gap: 22, give: 12, stretch: 70 },
    draw: (x, y, stretch) => ofHeight(least + stretch).draw(x, y),
  };
}
