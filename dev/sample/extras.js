import { priceRuleSchema } from "@fornovia/domain/catalog/priceRules.js";
import { addOnSchema } from "@fornovia/domain/catalog/records.js";
import { validate } from "@fornovia/domain/validation.js";

const completed =
  (schema) =>
  ({ id, ...fields }) => ({ id, ...validate(schema, fields).value });

export const ADD_ONS = [
  {
    id: "gelato-cart",
    name: "Gelato cart",
    description: "Three flavors and their toppings, scooped to order.",
    unitCents: 600,
    per: "guest",
    dietaryTags: ["vegetarian", "contains nuts"],
  },
  {
    id: "gluten-free-pizza",
    name: "Gluten-free pizza",
    description: "Any topping on a rice-flour base, baked in its own pan.",
    unitCents: 900,
    per: "each",
    dietaryTags: ["gluten-free"],
  },
].map(completed(addOnSchema));

export const PRICE_RULES = [
  {
    id: "saturday-minimum",
    name: "Saturday minimum",
    kind: "minimum",
    amountCents: 450_000,
    weekdays: [6],
    packageIds: ["gran-festa"],
  },
].map(completed(priceRuleSchema));
