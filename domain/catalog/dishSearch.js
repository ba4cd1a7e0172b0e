// Searches the menu as a guest means it: "no nuts" must never find the dishes that contain them.
import { MENU_SECTIONS } from "../labels.js";
import { searchable } from "../search.js";
import { DIETS, NUTS, ingredientWords, suitsDiets } from "./diets.js";

// The words that ask for each diet, and the foods that it is the sure way to avoid.
const DIET_WORDS = {
  vegetarian: {
    names: ["vegetarian", "veggie"],
    avoids: ["meat", "pork", "fish", "shellfish", "seafood"],
  },
  vegan: { names: ["vegan", "vg"], avoids: ["egg"] },
  "gluten-free": { names: ["gf", "celiac", "coeliac"], avoids: ["gluten", "wheat"] },
  "dairy-free": { names: ["df"], avoids: ["dairy", "milk", "lactose", "cheese"] },
  "nut-free": { names: ["nf"], avoids: NUTS },
};

// Applied in order, these leave "no" or "free" beside each refused food, or list of them.
const REWORDINGS = [
  [/\b(not|non|without|w\/o|except|avoid|cannot|\w+n't|cant|dont)\b|\bnon(?=dairy)/g, " no "],
  [/\b(free (of|from)|(allerg|intoleran)\w+ to)\b/g, " no "],
  [/(free|less|\b(allerg|intoleran)\w+)\b/g, " free "],
  [/[&/+,;]|\b(and|or|nor)\b/g, " , "],
  [/\bplant\W?based/g, "vegan"],
  [/\b(tree|pine)\W?(?=nut)/g, ""],
  [/\b(i|we|a|any|the|with|for|do|does|eat|have|contains?|dishes|food|options|please)\b/g, ""],
  [/[^\p{L}\p{N}',]+/gu, " "],
  [/[ ,]*\b(no|free)\b[ ,]*/g, " $1 "],
  [/ ?,[ ,]*/g, ","],
];

/** What a word and its plural have in common: "berr" for berry and berries. */
const stemOf = (word) => word.replace(/^(.{3,}?)(ies|es|e|s|y)$/, "$1");

const isAmong = (words, word) => words.map(stemOf).includes(stemOf(word));
const dietThat = (role, word) =>
  Object.keys(DIET_WORDS).find((diet) => isAmong(DIET_WORDS[diet][role], word));

/** A query as the `diets` that it asks for, the words that are `wanted` and those `unwanted`. */
export function readDishQuery(query) {
  const meaning = { diets: [], wanted: [], unwanted: [] };
  const text = REWORDINGS.reduce((before, change) => before.replace(...change), searchable(query));
  const lists = text.split(" ").filter(Boolean);
  lists.forEach((list, at) => {
    if (list === "no" || list === "free") return;
    const isRefused = lists[at - 1] === "no" || lists[at + 1] === "free";
    for (const word of list.split(",").filter(Boolean)) {
      const diet = dietThat("names", word) ?? (isRefused && dietThat("avoids", word));
      // "Pizza, nut free" doesn't refuse pizza.
      const isKindOfDish = word !== list && isAmong(Object.keys(MENU_SECTIONS), word);
      if (diet) meaning.diets.push(diet);
      else meaning[isRefused && !isKindOfDish ? "unwanted" : "wanted"].push(word);
    }
  });
  return meaning;
}

/** Indexes the menu once, and returns a function from a query that has been read to its dishes. */
export function createDishSearch(menu) {
  const ingredients = menu.map(ingredientWords);
  const texts = menu.map(({ name, description, category, dietaryTags }) =>
    searchable(name, description, MENU_SECTIONS[category], ...dietaryTags),
  );
  return ({ diets, wanted, unwanted }) =>
    menu.filter(
      (dish, at) =>
        wanted.every((word) => texts[at].includes(stemOf(word))) &&
        !unwanted.some((word) => ingredients[at].includes(stemOf(word))) &&
        suitsDiets(dish, diets),
    );
}

/** What a query leaves out, in words, or null when it leaves out nothing. */
export function describeExclusions({ diets, unwanted }) {
  const conditions = [
    ...Object.keys(DIETS).filter((diet) => diets.includes(diet)),
    ...unwanted.map((word) => `no mention of “${word}”`),
  ];
  return conditions.length > 0
    ? `Showing: ${conditions.join(", ")}. Tell us about any allergy when you inquire.`
    : null;
}
