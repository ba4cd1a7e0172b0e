import { searchable } from "../search.js";

const TAGGED_DIETS = {
  vegetarian: "Vegetarian",
  vegan: "Vegan",
  "gluten-free": "Gluten-free",
  "dairy-free": "Dairy-free",
};

/** What a guest can filter the menu by. */
export const DIETS = { ...TAGGED_DIETS, "nut-free": "Nut-free" };

/** The tags that the menu editor offers. A dish may carry others. */
export const DIETARY_TAGS = { ...TAGGED_DIETS, "contains nuts": "Contains nuts", spicy: "Spicy" };

export const NUTS =
  "nut peanut walnut hazelnut pinenut almond pistachio pecan cashew macadamia nutella".split(" ");

const MET_BY_VEGAN = ["vegetarian", "dairy-free"];
const A_NUT = new RegExp(`\\b(${NUTS.join("|")})s?\\b`);
const SAID_TO_BE_ABSENT = /\b(no|non|not|without)[ -]\w+|\b\w+?[ -]?(free|less)\b/g;

/** A dish's words, without those that it only names to say that it has none. */
export const ingredientWords = ({ name, description, dietaryTags }) =>
  searchable([name, description, ...dietaryTags].join(", ")).replace(SAID_TO_BE_ABSENT, "");

function suits(dish, diet) {
  // This one rests on a tag being absent, so the description counts too, in case it was forgotten.
  if (diet === "nut-free") return !A_NUT.test(ingredientWords(dish));
  const tags = dish.dietaryTags;
  return tags.includes(diet) || (MET_BY_VEGAN.includes(diet) && tags.includes("vegan"));
}

export const suitsDiets = (dish, diets) => diets.every((diet) => suits(dish, diet));

export const describeTag = (tag) => (Object.hasOwn(DIETARY_TAGS, tag) ? DIETARY_TAGS[tag] : tag);
