import * as food from "./ingredients.js";
import { CLAY, COCOA, ROSE, SAGE, SAND, SEA, SLATE } from "./palette.js";
import {
  around,
  blob,
  disc,
  inRow,
  line,
  melted,
  movedTo,
  outline,
  place,
  resting,
  ring,
  scatter,
  slab,
  strew,
} from "./shapes.js";
import { board, bowl, cup, plate, ramekin, table } from "./tableware.js";

const threeScoops = (...scoops) =>
  around(3, 96, ...scoops.map((scoop) => place({ scale: 1.2 }, resting(scoop))));

const cannolo = [
  [-112, 112].map((y) => movedTo(0, y, blob(36, "#FFF8E6"), scatter(14, 28, food.pistachio))),
  outline("M-42-104Q0-84 42-104 52 0 42 104 0 84-42 104-52 0-42-104", "#C98636"),
  line("M-42-70Q0-10 44 10M-44 20Q0 30 42 76", "#95581C", 4),
  strew(70, 66, 150, disc(1.8, "#FFF")),
];
const foamHeart = (scale, color) =>
  place({ scale }, outline("M0 88C-150-10-60-120 0-52 60-120 150-10 0 88", color));

export const SWEETS_AND_COFFEE = {
  tiramisu: [
    table(SEA, food.coffeeBean),
    plate(
      scatter(240, 200, food.crumb(COCOA, 1.6)),
      place(
        { turn: -12 },
        ["#A9703C", "#FBEFD0", "#A9703C", "#FBEFD0"].map((color, layer) =>
          movedTo(0, 44 - layer * 19, slab(250, 200, 14, color)),
        ),
        movedTo(
          0,
          -30,
          slab(250, 200, 14, COCOA),
          strew(300, 236, 186, food.crumb("#7E4E30", 2)),
          resting(around(3, 26, food.coffeeBean), movedTo(56, -26, food.basil)),
        ),
      ),
    ),
  ],
  cannoli: [
    table(ROSE, food.pistachio),
    plate(place({ turn: 22 }, inRow(3, 112, cannolo)), scatter(26, 215, food.pistachio)),
  ],
  "panna-cotta": [
    table(SAGE, food.raspberry),
    plate(
      blob(158, "#B51E42", { wobble: 0.12 }),
      [food.ball(112, "#FFF8E8"), disc(84, "#FFFDF5")],
      scatter(5, 36, food.raspberry),
      movedTo(34, -34, food.basil),
      around(11, 168, food.raspberry, food.blueberry),
    ),
  ],
  "olive-oil-cake": [
    table(SLATE, food.citrus("#F2CB2E", "#F8E27A")),
    plate(
      [
        disc(205, "#BF7F30"),
        disc(194, "#E9B75C"),
        scatter(700, 186, disc(1.8, "#FFFBF0")),
        around(4, 0, line("M-203 0H203", "#96591C", 3)),
      ],
      place({ turn: 22 }, around(8, 136, food.citrus("#F2CB2E", "#F8E27A"))),
      place({ scale: 0.8 }, food.rosemary),
    ),
  ],

  "pistachio-gelato": [
    table(ROSE, food.olive("#9DB454")),
    bowl("#2C6E3F", threeScoops(food.scoop("#B9C983", food.pistachio, food.crumb("#6C8433")))),
  ],
  stracciatella: [
    table(SEA, food.cube("#45241A")),
    bowl(
      "#45241A",
      threeScoops(food.scoop("#FFF4DC", food.crumb("#3A1D12", 5), food.crumb("#3A1D12", 2.5))),
      food.drizzle("#3A1D12", 165, 5),
    ),
  ],
  sorbetto: [
    table(SAND, food.citrus("#F2CB2E", "#F8E27A")),
    bowl(
      "#2F5D8C",
      threeScoops(food.scoop("#E04A6C"), food.scoop("#F9E888"), food.scoop("#F9AE62")),
      scatter(4, 26, food.raspberry),
      movedTo(24, -30, food.basil),
    ),
  ],
  "gelato-bar": [
    table(SAGE, food.raspberry),
    board(
      movedTo(
        0,
        -88,
        inRow(
          3,
          204,
          ...["#6B3B26", "#FFF1D2", "#F2A0AE"].map((color) => [
            disc(98, "#FBF8F1"),
            resting(food.scoop(color)),
          ]),
        ),
      ),
      movedTo(
        0,
        122,
        inRow(
          4,
          150,
          ramekin(scatter(8, 40, food.raspberry)),
          ramekin(scatter(90, 50, food.pistachio)),
          ramekin(food.ball(52, "#45241A")),
          ramekin(scatter(13, 44, food.blueberry)),
        ),
      ),
    ),
  ],

  affogato: [
    table(CLAY, food.coffeeBean),
    cup(
      "#EFE6D4",
      "#4A2512",
      melted(ring(112, "#C48F55", 18)),
      place({ scale: 1.15 }, resting(food.scoop("#FFF1D2", food.crumb(COCOA, 2.4)))),
      food.drizzle("#7A4420", 76, 7),
    ),
  ],
  espresso: [
    table(SAND, food.coffeeBean),
    cup(
      "#B8232F",
      "#3A1B0C",
      melted(
        disc(126, "#A9672F"),
        line("M-70 30C-80-70 70-90 74-6 76 60-20 76-26 12-28-24 24-26 22 4", "#D8A263", 13),
      ),
      movedTo(70, 70, scatter(9, 22, ring(3, "#EBC58E", 1.5))),
    ),
  ],
  cappuccino: [
    table(SLATE, food.coffeeBean),
    cup(
      "#5F8E96",
      "#B57438",
      melted(
        foamHeart(1.1, "#FFF6E4"),
        foamHeart(0.78, "#C99156"),
        foamHeart(0.66, "#FFF6E4"),
        foamHeart(0.38, "#C99156"),
        foamHeart(0.27, "#FFF6E4"),
      ),
    ),
  ],
};
