export const DIETS = {
  vegetarian: "Vegetarian",
  vegan: "Vegan",
  "gluten-free": "Gluten-free",
  "dairy-free": "Dairy-free",
};

/** The tags that the menu editor offers. A dish may carry others. */
export const DIETARY_TAGS = { ...DIETS, "contains nuts": "Contains nuts", spicy: "Spicy" };

const MET_BY_VEGAN = ["vegetarian", "dairy-free"];

export const suitsDiets = ({ dietaryTags }, diets) =>
  diets.every(
    (diet) =>
      dietaryTags.includes(diet) || (MET_BY_VEGAN.includes(diet) && dietaryTags.includes("vegan")),
  );

export const describeTag = (tag) => (Object.hasOwn(DIETARY_TAGS, tag) ? DIETARY_TAGS[tag] : tag);
