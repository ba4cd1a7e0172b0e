import * as food from "./ingredients.js";
import {
  BALSAMIC,
  CLAY,
  CREAM,
  HONEY,
  PESTO,
  ROSE,
  SAGE,
  SAND,
  SEA,
  SLATE,
  TOMATO,
} from "./palette.js";
import {
  around,
  disc,
  inRow,
  line,
  melted,
  movedTo,
  place,
  resting,
  scatter,
  slab,
  strew,
} from "./shapes.js";
import { bakedCheese, bakingDish, board, plate, ramekin, skillet, table } from "./tableware.js";

const fan = (x, y, turn, count, item) => place({ x, y, turn }, inRow(count, 36, resting(item)));
const heap = (x, y, count, item) => movedTo(x, y, scatter(count, 50, resting(item)));
const olives = (x, y, color) => movedTo(x, y, ramekin(scatter(9, 40, food.olive(color))));
const skewer = [
  slab(6, 370, 3, "#E5C792"),
  place({ turn: 90 }, inRow(6, 48, food.ball(25, "#DC3420"), food.basil, food.ball(24, "#FFFCF0"))),
];

export const STARTERS_AND_PASTA = {
  bruschetta: [
    table(SAGE, food.cherryTomato),
    board(
      [-102, 102].map((y) =>
        movedTo(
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
      scatter(150, 188, food.crumb("#FBEFC6")),
      scatter(6, 188, food.basil),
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
      scatter(14, 188, food.cherryTomato),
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
      movedTo(-60, 165, food.rosemary),
    ),
  ],
  "formaggi-board": [
    table(SEA, food.walnut),
    board(
      place({ x: -190, y: -105, turn: 200, scale: 1.2 }, food.wedge("#F6DC8E", "#C9923A")),
      place({ x: 190, y: 105, scale: 1.2 }, food.wedge("#F5F2E2", "#6E8B86")),
      movedTo(-10, 20, disc(86, "#FFFBEE"), disc(86, "url(#hollow)"), food.rosemary),
      movedTo(205, -105, food.grapes("#6A2F63")),
      heap(-215, 110, 4, food.fig),
      movedTo(30, -140, ramekin(food.ball(52, HONEY))),
      movedTo(-20, 160, inRow(5, 36, food.walnut)),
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
};
