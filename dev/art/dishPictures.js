import * as food from "./ingredients.js";
import {
  around,
  blob,
  disc,
  inRow,
  line,
  melted,
  outline,
  place,
  resting,
  ring,
  scatter,
  slab,
  strew,
} from "./shapes.js";
import {
  bakedCheese,
  bakingDish,
  board,
  bowl,
  cup,
  pizza,
  plate,
  ramekin,
  skillet,
  table,
} from "./tableware.js";

const [SAGE, SLATE, CLAY, SAND, SEA, ROSE] = [
  "#8FA586",
  "#3B4247",
  "#C4704F",
  "#E6D2B0",
  "#5F8E96",
  "#DDAA9C",
];
const [TOMATO, CREAM, PESTO, HONEY, BALSAMIC, COCOA] = [
  "#CB3A1E",
  "#F6E1AE",
  "#6F9134",
  "#E9A21F",
  "#3A1A14",
  "#5A3320",
];
const GREENS = food.lettuce(["#7DB446", "#9CC85B", "#5E9C3A", "#B7D673"]);
const RADICCHIO = food.lettuce(["#8E2748", "#A93A5B", "#6FA842", "#94C055"]);

const topping = (count, item) => scatter(count, 188, item);
const at = (x, y, ...parts) => place({ x, y }, parts);
const fan = (x, y, turn, count, item) => place({ x, y, turn }, inRow(count, 36, resting(item)));
const heap = (x, y, count, item) => at(x, y, scatter(count, 50, resting(item)));
const olives = (x, y, color) => at(x, y, ramekin(scatter(9, 40, food.olive(color))));
const threeScoops = (...scoops) =>
  around(3, 96, ...scoops.map((scoop) => place({ scale: 1.2 }, resting(scoop))));

const cannolo = [
  [-112, 112].map((y) => at(0, y, blob(36, "#FFF8E6"), scatter(14, 28, food.pistachio))),
  outline("M-42-104Q0-84 42-104 52 0 42 104 0 84-42 104-52 0-42-104", "#C98636"),
  line("M-42-70Q0-10 44 10M-44 20Q0 30 42 76", "#95581C", 4),
  strew(70, 66, 150, disc(1.8, "#FFF")),
];
const skewer = [
  slab(6, 370, 3, "#E5C792"),
  place({ turn: 90 }, inRow(6, 48, food.ball(25, "#DC3420"), food.basil, food.ball(24, "#FFFCF0"))),
];
const foamHeart = (scale, color) =>
  place({ scale }, outline("M0 88C-150-10-60-120 0-52 60-120 150-10 0 88", color));

/** One drawing for each sample dish, by its id. */
export const DISH_PICTURES = {
  margherita: [
    table(SAGE, food.basil),
    pizza(TOMATO, scatter(11, 178, food.mozzarella), topping(9, food.basil)),
  ],
  diavola: [
    table(SLATE, food.chili),
    pizza(
      TOMATO,
      scatter(16, 178, food.mozzarella),
      topping(19, food.pepperoni),
      topping(14, food.chili),
      food.drizzle(HONEY, 200),
    ),
  ],
  funghi: [
    table(CLAY, food.mushroom),
    pizza(CREAM, topping(8, food.mozzarella), topping(27, food.mushroom), topping(60, food.herb)),
  ],
  "prosciutto-rucola": [
    table(SAND, food.arugula),
    pizza(
      TOMATO,
      topping(10, food.mozzarella),
      scatter(9, 165, food.prosciutto),
      scatter(20, 170, food.arugula),
      topping(11, food.shaving),
    ),
  ],
  "quattro-formaggi": [
    table(SEA, food.walnut),
    pizza(
      CREAM,
      melted(topping(12, food.puddle(34, "#F2BF55"))),
      topping(9, food.mozzarella),
      topping(14, [food.puddle(17, "#F3F1E0"), scatter(5, 11, food.crumb("#62807A"))]),
      topping(10, food.walnut),
    ),
  ],
  ortolana: [
    table(ROSE, food.cherryTomato),
    pizza(
      TOMATO,
      topping(13, food.zucchini),
      topping(12, food.strip("#F4B81F")),
      topping(11, food.onion),
      topping(15, food.oliveRing),
      topping(5, food.basil),
    ),
  ],
  "georgia-peach": [
    table(SAGE, food.ball(36, "#F29A55")),
    pizza(
      CREAM,
      topping(9, food.mozzarella),
      topping(
        17,
        outline("M-36 0Q0 46 36 0 0 14-36 0", "#F9A83C", 'stroke="#D9542B" stroke-width="3"'),
      ),
      topping(8, food.basil),
      food.drizzle(BALSAMIC, 200),
    ),
  ],
  salsiccia: [
    table(SLATE, food.basil),
    pizza(
      PESTO,
      topping(11, food.mozzarella),
      topping(24, food.sausage),
      topping(12, food.cherryTomato),
    ),
  ],

  caesar: [
    table(CLAY, food.citrus("#F2CB2E", "#F8E27A")),
    bowl(
      "#2F5D8C",
      scatter(40, 180, GREENS),
      scatter(13, 170, food.cube("#DFA652")),
      scatter(14, 170, food.shaving),
      food.drizzle("#FBF1D4", 170, 6),
    ),
  ],
  caprese: [
    table(SEA, food.basil),
    plate(
      around(14, 142, resting(food.tomatoSlice), resting(food.cheeseSlice)),
      around(7, 146, food.basil),
      scatter(5, 34, food.basil),
      food.drizzle(BALSAMIC, 200),
    ),
  ],
  "arugula-citrus": [
    table(SLATE, food.citrus("#EE8A22", "#F8AC45")),
    bowl(
      "#E0B04A",
      scatter(130, 188, food.arugula),
      scatter(8, 165, food.citrus("#EE8A22", "#F58F35")),
      scatter(12, 170, food.shaving),
      topping(40, food.pistachio),
    ),
  ],
  panzanella: [
    table(SAND, food.cherryTomato),
    bowl(
      "#2C6E3F",
      scatter(30, 178, RADICCHIO),
      topping(22, food.cube("#E6B566")),
      topping(22, food.cherryTomato),
      topping(10, food.onion),
      topping(7, food.basil),
    ),
  ],

  bruschetta: [
    table(SAGE, food.cherryTomato),
    board(
      [-102, 102].map((y) =>
        at(
          0,
          y,
          inRow(
            3,
            204,
            place(
              { turn: 80 },
              food.toast,
              resting(strew(20, 50, 120, place({ scale: 0.66 }, food.cube("#DE4029")))),
              resting(food.basil),
            ),
          ),
        ),
      ),
    ),
  ],
  arancini: [
    table(SLATE, food.basil),
    plate(
      around(7, 150, food.fried(56)),
      ramekin(disc(54, TOMATO), food.basil),
      scatter(60, 215, food.herb),
    ),
  ],
  polpette: [
    table(SAND, food.basil),
    skillet(
      disc(226, "#B92F18"),
      scatter(11, 178, food.meatball),
      topping(150, food.crumb("#FBEFC6")),
      topping(6, food.basil),
    ),
  ],
  "caprese-skewers": [
    table(ROSE, food.basil),
    board(inRow(6, 98, place({ turn: 8 }, skewer)), food.drizzle(BALSAMIC, 210, 3)),
  ],
  focaccia: [
    table(SEA, food.rosemary),
    board(
      [
        slab(540, 340, 30, "#C98A3C"),
        slab(516, 316, 24, "#EBBE70"),
        melted(strew(60, 470, 280, food.puddle(11, "#BE7C2E"))),
        line("M-90-168V168M90-168V168M-268 0H268", "#8F5B2B", 4),
      ],
      strew(13, 460, 260, food.cherryTomato),
      strew(9, 440, 240, place({ scale: 0.55 }, food.rosemary)),
      strew(70, 490, 290, food.crumb("#FFF", 2.4)),
    ),
  ],

  lasagna: [
    table(SAGE, food.basil),
    bakingDish(
      "#B8232F",
      "#B5381B",
      strew(60, 500, 330, food.sausage),
      bakedCheese(30),
      line("M-92-184V184M92-184V184M-270 0H270", "#7E2810", 5, 'opacity=".6"'),
      strew(6, 440, 260, food.basil),
    ),
  ],
  "baked-ziti": [
    table(SAND, food.penne("#EFC562")),
    bakingDish(
      "#2F5D8C",
      TOMATO,
      strew(170, 485, 315, food.penne("#EA8A3A")),
      bakedCheese(9),
      strew(70, 480, 320, food.herb),
    ),
  ],
  cannelloni: [
    table(CLAY, food.basil),
    bakingDish(
      "#2C6E3F",
      CREAM,
      inRow(7, 73, [
        slab(54, 350, 22, "#5C8A3C"),
        slab(66, 316, 14, "#EFC774"),
        slab(66, 316, 14, "url(#dome)"),
      ]),
      melted(strew(22, 470, 70, food.puddle(40, TOMATO))),
      strew(130, 480, 200, food.crumb("#FFF6D8")),
      strew(4, 400, 60, food.basil),
    ),
  ],
  "pesto-penne": [
    table(ROSE, food.cherryTomato),
    skillet(
      disc(226, PESTO),
      scatter(150, 198, food.penne("#B9C158")),
      scatter(7, 165, food.mozzarella),
      topping(14, food.cherryTomato),
    ),
  ],

  "salumi-board": [
    table(SLATE, food.olive("#8A9A35")),
    board(
      fan(-170, -135, 4, 6, food.salami),
      fan(140, 150, -6, 7, food.pepperoni),
      heap(-200, 90, 8, food.prosciutto),
      heap(40, -110, 6, food.prosciutto),
      fan(-10, 30, 20, 5, food.salami),
      olives(225, -115, "#8A9A35"),
      heap(220, 40, 10, food.cube("#F3D689")),
      at(-60, 165, food.rosemary),
    ),
  ],
  "formaggi-board": [
    table(SEA, food.walnut),
    board(
      place({ x: -190, y: -105, turn: 200, scale: 1.2 }, food.wedge("#F6DC8E", "#C9923A")),
      place({ x: 190, y: 105, scale: 1.2 }, food.wedge("#F5F2E2", "#6E8B86")),
      at(-10, 20, disc(86, "#FFFBEE"), disc(86, "url(#hollow)"), food.rosemary),
      at(205, -105, food.grapes("#6A2F63")),
      heap(-215, 110, 4, food.fig),
      at(30, -140, ramekin(food.ball(52, HONEY))),
      at(-20, 160, inRow(5, 36, food.walnut)),
    ),
  ],
  "antipasto-board": [
    table(SAND, food.rosemary),
    board(
      fan(-175, -150, 0, 7, food.zucchini),
      heap(-215, -30, 16, food.strip("#DA3A22")),
      heap(-200, 125, 16, food.strip("#F4B81F")),
      olives(-40, -30, "#3A2430"),
      olives(235, 125, "#8A9A35"),
      heap(90, -130, 10, food.cherryTomato),
      heap(-30, 130, 9, food.mushroom),
      heap(105, 35, 12, food.arugula),
      fan(232, -85, 6, 2, food.toast),
    ),
  ],

  tiramisu: [
    table(SEA, food.coffeeBean),
    plate(
      scatter(240, 200, food.crumb(COCOA, 1.6)),
      place(
        { turn: -12 },
        ["#A9703C", "#FBEFD0", "#A9703C", "#FBEFD0"].map((color, layer) =>
          at(0, 44 - layer * 19, slab(250, 200, 14, color)),
        ),
        at(
          0,
          -30,
          slab(250, 200, 14, COCOA),
          strew(300, 236, 186, food.crumb("#7E4E30", 2)),
          resting(around(3, 26, food.coffeeBean), at(56, -26, food.basil)),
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
      at(34, -34, food.basil),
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
      at(24, -30, food.basil),
    ),
  ],
  "gelato-bar": [
    table(SAGE, food.raspberry),
    board(
      at(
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
      at(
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
      at(70, 70, scatter(9, 22, ring(3, "#EBC58E", 1.5))),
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
