import { ADD_ON_PICTURES } from "./addOns.js";
import { PIZZAS_AND_SALADS } from "./pizzasAndSalads.js";
import { STARTERS_AND_PASTA } from "./startersAndPasta.js";
import { SWEETS_AND_COFFEE } from "./sweetsAndCoffee.js";

/** One drawing for each sample dish and add-on, by its id. */
export const DISH_PICTURES = {
  ...PIZZAS_AND_SALADS,
  ...STARTERS_AND_PASTA,
  ...SWEETS_AND_COFFEE,
  ...ADD_ON_PICTURES,
};
