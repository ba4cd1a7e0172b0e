import assert from "node:assert/strict";
import { test } from "node:test";
import { suitsDiets } from "@fornovia/domain/catalog/diets.js";
import {
  createDishSearch,
  describeExclusions,
  readDishQuery,
} from "@fornovia/domain/catalog/dishSearch.js";
import * as fc from "fast-check";
import { MENU } from "../../dev/sample/menu.js";
import { holds } from "../support/properties.js";

const search = createDishSearch(MENU);
const idsOf = (dishes) => dishes.map(({ id }) => id);
const found = (query) => idsOf(search(readDishQuery(query)));
const tagged = (tag) => (dish) => dish.dietaryTags.includes(tag);
const isNutFree = (dish) => !tagged("contains nuts")(dish);

const WAYS_TO_REFUSE = [
  "no _",
  "No _!",
  "without _",
  "without any _",
  "w/o _",
  "_ free",
  "_-free",
  "_‑Free options",
  "_free",
  "free of _",
  "dishes free from _",
  "non-_",
  "_ allergy",
  "allergic to _",
  "_ intolerant",
  "can't eat _",
  "doesn’t contain _",
  "does not have _",
];

test("every way to refuse a food finds the dishes without it, and no others", () => {
  const suitable = [
    [["nut", "nuts", "NUTS", "tree nuts", "peanut", "pine nuts", "walnuts"], isNutFree],
    [["gluten", "wheat"], tagged("gluten-free")],
    [["dairy", "milk", "lactose", "cheese"], tagged("dairy-free")],
    [["mushroom", "mushrooms"], ({ description }) => !description.includes("mushroom")],
  ];
  for (const [foods, isSuitable] of suitable) {
    for (const query of foods.flatMap((food) =>
      WAYS_TO_REFUSE.map((way) => way.replace("_", food)),
    )) {
      assert.deepEqual(found(query), idsOf(MENU.filter(isSuitable)), query);
    }
  }
});

test("several needs can be listed, in any order and beside a dish", () => {
  for (const query of [
    "no nuts or gluten gelato",
    "gelato, no nuts, no gluten",
    "gelato without nuts and gluten",
    "nut- and gluten-free gelato",
    "nut free and gluten free gelato",
    "nut-free, gluten-free gelatos",
    "gluten/nut free gelato",
    "no nuts, gelato",
    "gelato, nut free",
    "GF gelato no nuts",
  ]) {
    assert.deepEqual(found(query), ["stracciatella", "sorbetto", "affogato"], query);
  }
  assert.deepEqual(found("vegan and gluten free"), ["arugula-citrus", "sorbetto", "espresso"]);
  assert.deepEqual(found("vegan no olives, tomatoes or orange"), ["sorbetto", "espresso"]);
});

test("plurals and short forms find what the full word does", () => {
  const alike = [
    ["pizza", "pizzas"],
    ["anchovy", "anchovies"],
    ["berries", "berry"],
    ["tomato", "tomatoes"],
    ["gluten-free", "GF", "celiac"],
    ["dairy-free", "DF", "nondairy"],
    ["vegetarian", "meatless", "no meat"],
    ["vegan", "plant-based"],
    ["Tiramisù", "tiramisu"],
  ];
  for (const [first, ...others] of alike) {
    assert.notDeepEqual(found(first), []);
    for (const other of others) assert.deepEqual(found(other), found(first), other);
  }
  assert.ok(found("vegetarian").includes("ortolana"), "a vegan dish is vegetarian");
  assert.ok(found("contains nuts").includes("cannoli"));
  assert.ok(!found("not spicy").includes("diavola"));
});

test("a dish that names a nut isn't nut-free, though its tag was forgotten", () => {
  const suits = (description) =>
    suitsDiets({ name: "Torta", description, dietaryTags: [] }, ["nut-free"]);
  assert.deepEqual(["With Almonds", "Toasted pine nuts"].filter(suits), []);
  assert.ok(["Butternut and nutmeg", "Our nut-free pesto", "Made without nuts"].every(suits));
});

test("the screen says how a query was understood", () => {
  assert.match(
    describeExclusions(readDishQuery("GF, no nuts or sesame")),
    /^Showing: gluten-free, nut-free, no mention of “sesame”\./,
  );
  assert.equal(describeExclusions(readDishQuery("pizza")), null);
});

test("whatever else is typed, refusing nuts finds no dish with them", () => {
  const words = fc.array(
    fc.oneof(fc.constantFrom("no", "free", "and", "or", ",", "pizza", "GF", "less"), fc.string()),
    { maxLength: 3 },
  );
  holds(words, fc.constantFrom(...WAYS_TO_REFUSE), words, (before, way, after) => {
    const query = [...before, way.replace("_", "nuts"), ...after].join(" ");
    assert.ok(readDishQuery(query).diets.includes("nut-free"), query);
  });
});
