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
import { around, melted, outline, resting, scatter } from "./shapes.js";
import { bowl, pizza, plate, table } from "./tableware.js";

const GREENS = food.lettuce(["#7DB446", "#9CC85B", "#5E9C3A", "#B7D673"]);
const RADICCHIO = food.lettuce(["#8E2748", "#A93A5B", "#6FA842", "#94C055"]);

const topping = (count, item) => scatter(count, 188, item);

export const PIZZAS_AND_SALADS = {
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
};
