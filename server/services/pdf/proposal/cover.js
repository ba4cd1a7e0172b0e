// What is always on the first page: whose proposal it is, the event and the total.
import { fileURLToPath } from "node:url";
import { INK } from "../../ink.js";
import { centered, layered, moved, stack } from "../boxes.js";
import { MARGIN, PAGE, WIDTH } from "../stationery.js";
import { INDENT, MEASURE, THIRD, TYPE, fitted, framed, label, panel, text } from "./design.js";

const OVEN_TRUCK = fileURLToPath(new URL("ovenTruck.png", import.meta.url));
const TRUCK_SIDE = 180;
const LOGO_BOX = [210, 72];
const BAND = { top: 40, padding: 28, stretch: 210 };

function drawEmber(pdf, height) {
  const glow = pdf.linearGradient(0, 0, PAGE.width * 1.15, height * 1.15);
  // It starts flat, so that a red plate under a white logo doesn't show.
  glow.stop(0, INK.tomato).stop(0.36, INK.tomato).stop(0.65, INK.wine).stop(1, INK.ember);
  pdf.rect(0, 0, PAGE.width, height).fill(glow);
}

/** The truck's picture is a square, of which its wheels leave the last seventh clear. */
const drawTruck = (pdf, side, ground) =>
  pdf.image(OVEN_TRUCK, PAGE.width - MARGIN - side * 0.97, ground - (side * 6) / 7, {
    width: side,
  });

/** No word lies on the photo itself, so it can be of any color, and keeps its own. */
function drawPhoto(pdf, photo, height, photoHeight) {
  pdf.rect(0, 0, PAGE.width, height).fill(INK.tomato);
  framed({ pdf }, photo, PAGE.width, photoHeight, 0).draw(0, 0);
}

/** The logo, which comes on a plate. Else the name, which gets one where it lies over a photo. */
function mark(pen, name, { logo, photo }) {
  if (logo) {
    return { height: LOGO_BOX[1], draw: (x, y) => pen.pdf.image(logo, x, y, { fit: LOGO_BOX }) };
  }
  const words = fitted(pen, name, { ...TYPE.title, color: INK.white, width: MEASURE }, 60);
  if (!photo) return words;
  return layered([
    panel(pen, words.width + 32, words.height + 20, INK.tomato),
    moved(words, 16, 9),
  ]);
}

function band(pen, { business, kicker, title, addressee }, pictures) {
  const [logo, photo] = [business.logoFile, business.photoFile].map((file) => pictures.get(file));
  const width = photo ? WIDTH : WIDTH - TRUCK_SIDE - 6;
  const head = mark(pen, business.name, { logo, photo });
  const foot = stack(
    [
      label(pen, kicker, { color: INK.blush, size: 9 }),
      fitted(pen, title, { ...TYPE.title, size: 36, leading: 1.15, color: INK.white, width }, 90),
      moved(fitted(pen, addressee, { color: INK.blush, size: 13, width }, 38), 0, 4),
    ],
    6,
  );

  const footHeight = Math.max(foot.height, photo ? 0 : 110) + 2 * BAND.padding;
  const least = BAND.top + head.height + (photo ? 70 : 0) + footHeight;
  return {
    height: least,
    stretch: BAND.stretch,
    draw(x, _y, stretch) {
      const height = least + stretch;
      const footTop = height - BAND.padding - foot.height;
      const room = footTop - BAND.top - head.height;
      if (photo) {
        drawPhoto(pen.pdf, photo, height, height - footHeight);
      } else {
        drawEmber(pen.pdf, height);
        // In a tall band it stands large above the title, and else beside it.
        if (room > TRUCK_SIDE) drawTruck(pen.pdf, room * 1.2, footTop - 20);
        else drawTruck(pen.pdf, TRUCK_SIDE, height - BAND.padding);
      }
      head.draw(x, BAND.top);
      foot.draw(x, footTop);
    },
  };
}

/** Three to a row, of which the venue takes two. */
function eventRows(pen, facts) {
  const rows = [];
  let column = 3;
  for (const fact of facts) {
    const [span, width] = fact.label === "Venue" ? [2, MEASURE] : [1, THIRD];
    if (column + span > 3) {
      rows.push([]);
      column = 0;
    }
    const value = fitted(pen, fact.value, { ...TYPE.body, leading: 1.3, width }, 62);
    rows.at(-1).push(moved(stack([label(pen, fact.label), value]), column * INDENT));
    column += span;
  }
  return rows.map((row, at) => ({ ...layered(row), gap: at === 0 ? 26 : 11, give: 8 }));
}

function totalPanel(pen, { total }) {
  const [height, inset] = [78, 22];
  const inner = { width: WIDTH - 2 * inset };
  const figure = stack([
    text(pen, total.label, { ...TYPE.strong, leading: 1, color: INK.tomato }),
    text(pen, total.amount, { font: "bold", size: 30, leading: 1.2 }),
  ]);
  const remarks = stack([
    text(pen, total.covers, { ...TYPE.body, ...inner, align: "right", color: INK.muted }),
    text(pen, total.validity, { ...TYPE.strong, ...inner, align: "right" }),
  ]);
  const contents = [figure, remarks].map((box) => centered(box, height, inset));
  return { ...layered([panel(pen, WIDTH, height), ...contents]), gap: 20, give: 10 };
}

/** No page can break within these, and their long words shrink, so that one page always holds them. */
export const coverBlocks = (pen, proposal, pictures) => [
  band(pen, proposal, pictures),
  ...eventRows(pen, proposal.facts),
  totalPanel(pen, proposal),
];
