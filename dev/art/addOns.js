import * as food from "./ingredients.js";
import { CLAY, ROSE, SAND, SEA, SLATE, TOMATO } from "./palette.js";
import {
  around,
  disc,
  inRow,
  line,
  movedTo,
  outline,
  place,
  resting,
  ring,
  scatter,
} from "./shapes.js";
import { board, pizza, plate, ramekin, skillet, table } from "./tableware.js";

const lemon = food.citrus("#F2CB2E", "#F8E27A");
const bloodOrange = food.citrus("#EE8A22", "#C8372D");

const cone = (scoop) =>
  resting(
    outline("M-66-40L0 170 66-40z", "#D9A35B"),
    line("M-50 0L30 70M-34 56L16 112M50 0L-30 70M34 56L-16 112", "#B57D38", 4),
    place({ y: -78, scale: 0.95 }, scoop),
  );

const glass = (drink, slice) =>
  resting(
    disc(104, "#F4F7F5"),
    disc(92, drink),
    scatter(6, 58, food.cube("#FFFFFF88")),
    place({ x: 26, y: -22, scale: 0.9 }, slice),
    place({ x: -30, y: 30, scale: 0.7 }, food.basil),
    ring(98, "#FFFFFF", 4),
  );

const wing = resting(
  line("M10 0H70", "#F1E2C4", 15),
  outline("M-66 0C-66-46-6-40 40-11V11C-6 40-66 46-66 0", "#A9531F"),
  movedTo(-24, 0, scatter(9, 26, food.crumb("#6E2E10", 4)), scatter(5, 24, food.herb)),
);

const zeppola = resting(food.fried(52), scatter(70, 42, disc(2, "#FFFDF5")));

export const ADD_ON_PICTURES = {
  "gelato-cart": [
    table(SEA, food.raspberry),
    board(
      inRow(
        3,
        200,
        cone(food.scoop("#B9C983", food.pistachio)),
        cone(food.scoop("#FFF4DC", food.crumb("#3A1D12", 4))),
        cone(food.scoop("#E97C93")),
      ),
    ),
  ],
  "gluten-free-pizza": [
    table(SAND, food.cherryTomato),
    pizza(
      TOMATO,
      scatter(9, 178, food.mozzarella),
      scatter(14, 184, food.cherryTomato),
      scatter(14, 170, food.arugula),
    ),
  ],
  limonata: [
    table(SLATE, lemon),
    around(4, 160, glass("#F7E58A", lemon), glass("#EE7B4B", bloodOrange)),
  ],
  wings: [
    table(CLAY, lemon),
    skillet(around(9, 140, wing), resting(lemon), place({ scale: 0.8 }, food.rosemary)),
  ],
  zeppole: [
    table(ROSE, food.raspberry),
    plate(around(8, 152, zeppola), ramekin(food.ball(52, "#45241A"))),
  ],
};
