import { crumb, puddle } from "./ingredients.js";
import {
  around,
  blob,
  disc,
  inRow,
  lifted,
  line,
  melted,
  oval,
  place,
  resting,
  ring,
  scatter,
  slab,
  strew,
} from "./shapes.js";

const CHINA = "#FBF8F1";

const stripes = inRow(7, 44, slab(20, 320, 0, "#B8232F", 'opacity=".4"'));
const napkin = place(
  { x: -330, y: 230, turn: 24 },
  resting(slab(320, 320, 6, "#F8F1E4")),
  stripes,
  place({ turn: 90 }, stripes),
);

/** A painted table with a napkin, and a little of `garnish` in the far corner. */
export const table = (color, garnish) => [
  slab(800, 600, 0, color),
  inRow(5, 170, slab(3, 600, 0, "#000", 'opacity=".1"')),
  napkin,
  place({ x: 325, y: -215 }, resting(scatter(4, 62, garnish))),
  place({ x: 335, y: 235 }, resting(scatter(2, 36, garnish))),
];

const layered = (layers) => layers.map((layer) => resting(layer));

export const plate = (...layers) => [
  lifted(disc(262, CHINA)),
  ring(250, "#2F5D8C", 3),
  disc(208, "url(#hollow)", 'opacity=".5"'),
  layered(layers),
];

export const bowl = (glaze, ...layers) => [
  lifted(disc(252, glaze)),
  disc(236, CHINA),
  disc(236, "url(#hollow)"),
  layered(layers),
];

export const ramekin = (...parts) => [disc(66, CHINA), disc(57, "#E5DAC5"), parts];

export const skillet = (...layers) => [
  lifted(place({ x: 300, y: 52, turn: 10 }, slab(200, 52, 26, "#262223")), disc(250, "#262223")),
  ring(238, "#4A4344", 5),
  layered(layers),
];

export const board = (...layers) =>
  place(
    { turn: -5 },
    lifted(slab(660, 440, 44, "#B98249")),
    place(
      { turn: 90 },
      inRow(11, 38, (random) =>
        line(`M0-300Q${random(-16, 16)} 0 0 300`, "#8F5B2B", 2, 'opacity=".4"'),
      ),
    ),
    layered(layers),
  );

export const bakingDish = (glaze, sauce, ...layers) =>
  place(
    { turn: -6 },
    lifted(slab(690, 150, 40, glaze), slab(600, 430, 54, glaze)),
    slab(566, 396, 40, CHINA),
    slab(546, 376, 32, sauce, 'stroke="#6E2E10" stroke-opacity=".55" stroke-width="7"'),
    layered(layers),
  );

export const bakedCheese = (count) =>
  melted(
    strew(count, 440, 280, puddle(42, "#FBE3A8")),
    strew(count * 2, 450, 290, puddle(10, "#D18A35")),
  );

export const spoon = resting(
  place({ y: 70 }, slab(15, 170, 7, "#C7C3BD")),
  place({ y: -40 }, oval(27, 39, "#D9D6D0"), oval(27, 39, "url(#dome)")),
);

export const cup = (glaze, drink, ...layers) => [
  lifted(disc(245, glaze)),
  disc(225, "url(#hollow)"),
  place({ x: -198, y: -30, turn: 8 }, spoon),
  lifted(place({ x: 178, y: 58, turn: 18 }, slab(100, 44, 22, CHINA)), disc(160, CHINA)),
  disc(141, drink),
  disc(141, "url(#hollow)"),
  layers,
];

const blister = (random) =>
  place(
    { x: random(-12, 8), y: random(-18, 18) },
    crumb(random.pick(["#4A2410", "#8A4A1C", "#A9642A"]), random(3, 11)),
  );

export const pizza = (sauce, ...layers) => [
  lifted(disc(284, "#A8733F")),
  resting(blob(266, "url(#crust)", { wobble: 0.02, points: 22 })),
  melted(
    around(38, 242, blister),
    blob(216, sauce, { wobble: 0.035, points: 24 }),
    scatter(50, 200, blob(11, "#7A2A08", { extra: 'opacity=".16"' })),
  ),
  layered(layers),
  around(3, 0, line("M-258 0H258", "#4A1C08", 2.5, 'opacity=".25"')),
];
