import {
  around,
  blob,
  disc,
  inRow,
  line,
  melted,
  outline,
  oval,
  place,
  ring,
  scatter,
  slab,
} from "./shapes.js";

export const ball = (radius, color) => [disc(radius, color), disc(radius, "url(#dome)")];
export const crumb = (color, size = 3) => blob(size, color, { wobble: 0.4, points: 5 });
export const puddle = (radius, color) => blob(radius, color, { wobble: 0.28 });

const leaf = (shades, path, vein) => (random) => [
  outline(path, random.pick(shades)),
  outline(path, "url(#dome)"),
  line("M-26 0H24M-10 0l9-8M-10 0l9 8M4 0l8-6M4 0l8 6", vein, 1.4, 'opacity=".7"'),
];

export const basil = leaf(
  ["#2F7D32", "#3E9142", "#2A6F30"],
  "M-28 0C-22-24 14-22 32 0 14 22-22 24-28 0",
  "#9BD08A",
);
export const arugula = leaf(
  ["#4C8F2F", "#5FA33A", "#3B7A2A"],
  "M-44 0l20-3q0-14 9-3 4-18 12-3 6-14 13-1 24-8 28 10-4 18-28 10-7 13-13-1-8 15-12-3-9 11-9-3z",
  "#BFE09A",
);
export const lettuce = (shades) => (random) => [
  blob(48, random.pick(shades), {
    wobble: 0.3,
    points: 15,
    extra: 'stroke="#1E3A10" stroke-opacity=".25" stroke-width="2"',
  }),
  line("M-38 4Q0-6 36 0M-8-1l16-18M-4 0l16 18", "#F4F7D8", 3.5, 'opacity=".6"'),
];
export const rosemary = [
  line("M-60 0H60", "#6B5A33", 3),
  inRow(10, 12, line("M14-15L0 0l14 15", "#47703F", 4)),
];
export const herb = crumb("#3C7A2E", 4);

export const mozzarella = [
  melted(puddle(38, "#FBE9C4")),
  puddle(29, "#FFFAEC"),
  melted(scatter(2, 22, crumb("#E0A85A", 5))),
];
export const cheeseSlice = [
  blob(56, "#FFFDF4", { wobble: 0.06 }),
  disc(50, "url(#hollow)", 'opacity=".35"'),
];
export const shaving = outline("M-20-8L18-12 22 4-14 11z", "#FBEFC6");
export const cube = (color) => [slab(30, 30, 6, color), slab(30, 30, 6, "url(#dome)")];
export const wedge = (color, rind) => [
  outline("M-80 0L60-52Q84 0 60 52z", color),
  line("M60-52Q84 0 60 52", rind, 11),
  place({ x: 20 }, scatter(9, 30, crumb(rind, 3))),
];

export const pepperoni = [
  disc(27, "#8F1F16"),
  disc(23, "#BE3321"),
  scatter(9, 19, crumb("#EC8A62", 2.6)),
  disc(27, "url(#dome)", 'opacity=".5"'),
];
export const salami = [
  disc(38, "#8E2A2C"),
  disc(35, "#B9484A"),
  scatter(22, 31, crumb("#F6D5C8", 3)),
];
export const prosciutto = [
  outline("M-56-10Q-34-34-8-18T54-20Q64 6 46 20 18 8-2 22T-52 16z", "#DE7F77"),
  line("M-52-10Q-32-30-8-15T52-17", "#FBE5DA", 6),
  line("M-42 8Q-16-4 4 6T44 4", "#BD5555", 3),
];
export const sausage = [puddle(17, "#7E4526"), scatter(4, 10, crumb("#B27748", 4))];
export const meatball = [
  ball(47, "#7C4023"),
  scatter(16, 40, crumb("#562812", 4)),
  puddle(25, "#C93A1F"),
];

export const tomatoSlice = [
  disc(56, "#D5321F"),
  disc(50, "#EC5A3C"),
  around(5, 29, [oval(14, 12, "#C42A18"), scatter(4, 8, oval(3, 1.6, "#F9D47C"))]),
];
export const cherryTomato = place({ scale: 0.36 }, tomatoSlice);
export const olive = (color) => [oval(20, 15, color), oval(20, 15, "url(#dome)")];
export const oliveRing = ring(9, "#2E2226", 7);
export const onion = [
  line("M-26 6Q0-24 26 6", "#8B3A72", 7),
  line("M-23 8Q0-18 23 8", "#F2DDEB", 3),
];
export const strip = (color) => line("M-28 6Q0-16 28 4", color, 11);
export const zucchini = [
  disc(23, "#3F7431"),
  disc(19, "#E9E5A6"),
  line("M-14-8H14M-17 1H17M-13 10H13", "#93682F", 3),
];
export const mushroom = [
  outline(
    "M-25 4C-28-28 28-28 25 4L8 3 10 24H-10L-8 3z",
    "#DCC3A0",
    'stroke="#7B5535" stroke-width="3.5" stroke-linejoin="round"',
  ),
  line("M-18-1Q-12-8-7-1M18-1Q12-8 7-1", "#5C3D26", 4),
];
export const chili = [ring(7, "#D7261B", 4), disc(2, "#F8D778")];
export const fig = [
  outline(
    "M0-34C10-16 28-12 28 8A28 24 0 0 1-28 8C-28-12-10-16 0-34",
    "#F4E3C3",
    'stroke="#55284A" stroke-width="5" stroke-linejoin="round"',
  ),
  place({ y: 7 }, oval(18, 17, "#BE3A4B"), scatter(14, 14, disc(1.3, "#F7D18A"))),
];
export const citrus = (peel, flesh) => [
  disc(38, peel),
  disc(34, "#FFF6DC"),
  around(8, 0, outline("M4 0L29-10Q33 0 29 10z", flesh)),
];
export const raspberry = [disc(15, "#9E1535"), scatter(13, 13, ball(5.2, "#DB2F55"))];
export const blueberry = [ball(12, "#3A4584"), ring(3, "#1F2450", 2)];
export const walnut = [
  blob(16, "#A9713A", { wobble: 0.25, points: 12 }),
  line("M-12 0H12M-6-8v5M5-8v5M-5 8V3M6 8V3", "#6B4019", 2),
];
export const pistachio = crumb("#8FAE47", 5);
export const coffeeBean = [
  oval(15, 11, "#4B2A17"),
  oval(15, 11, "url(#dome)"),
  line("M-13 1Q0-4 13 1", "#1F0F07", 2),
];
export const grapes = (color) => scatter(17, 56, ball(18, color));

export const penne = (color) => [
  slab(54, 19, 5, color, 'stroke="#7A3510" stroke-opacity=".35" stroke-width="2"'),
  line("M-22-4H22M-22 4H22", "#FFF", 1.5, 'opacity=".3"'),
];
export const toast = [
  oval(52, 92, "#B4702F"),
  oval(45, 85, "#F0CF92"),
  scatter(12, 40, crumb("#D6A45C", 4)),
];
export const fried = (radius) => [
  ball(radius, "#DB9435"),
  scatter(60, radius - 4, crumb("#A9611C", 2)),
  scatter(40, radius - 6, crumb("#F6CD7C", 2)),
];

export const scoop = (color, ...bits) => [
  blob(84, color, { wobble: 0.09, points: 26 }),
  ball(72, color),
  line("M-44-22Q-14-54 28-42M-40 14Q0-22 46-8M-18 42Q16 20 48 24", "#3A1C08", 3, 'opacity=".1"'),
  bits.map((bit) => scatter(16, 62, bit)),
];

export const drizzle =
  (color, reach, width = 4) =>
  (random) => {
    const turns = Array.from({ length: 8 }, (_turn, at) => {
      const x = reach * (at / 4.2 - 0.8);
      return `Q${x} ${(at % 2 ? 1.7 : -1.7) * Math.sqrt(reach ** 2 - x ** 2)} ${x + reach / 8} ${random(-12, 12)}`;
    });
    return place(
      { turn: 28 },
      line(`M${-reach * 0.9} 0${turns.join("")}`, color, width, 'opacity=".85"'),
    );
  };
