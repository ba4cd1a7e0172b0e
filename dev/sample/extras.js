// The sample's fuller price list. On an ordinary day, only Piazza and Gran Festa meet its rules.
import { priceRuleSchema } from "@fornovia/domain/catalog/priceRules.js";
import { addOnSchema, packageSchema } from "@fornovia/domain/catalog/records.js";
import { validate } from "@fornovia/domain/validation.js";

const completed =
  (schema) =>
  ({ id, ...fields }) => ({ id, ...validate(schema, fields).value });

const PIAZZA = completed(packageSchema)({
  id: "piazza",
  name: "Piazza",
  description: "A street party at one price, with bites to start and pizza by the slice.",
  baseCents: 175_000,
  includedGuests: 50,
  pricePerGuestCents: 1800,
  minGuests: 40,
  maxGuests: 100,
  staffIncluded: true,
  includedHours: 2,
  extraHourCents: 20_000,
  maxDishes: 6,
  includedCategories: ["pizza", "salad", "appetizer"],
});

// Each is its id, name, description, cents, how it is counted, and dietary tags.
// prettier-ignore
export const ADD_ONS = [
  ["gelato-cart", "Gelato cart", "Three flavors and their toppings, scooped to order.", 600, "guest", "vegetarian", "contains nuts"],
  ["gluten-free-pizza", "Gluten-free pizza", "Any topping on a rice-flour base, baked in its own pan.", 900, "each", "gluten-free"],
  ["limonata", "Limonata stand", "Sparkling lemon and blood orange, over ice.", 350, "guest", "vegan", "gluten-free"],
  ["wings", "Tray of wings", "Forty, roasted in the oven with lemon and rosemary.", 8500, "each", "gluten-free", "dairy-free"],
  ["zeppole", "Late-night zeppole", "Warm sugared doughnuts, for the last dance.", 400, "guest", "vegetarian"],
].map(([id, name, description, unitCents, per, ...dietaryTags]) =>
  completed(addOnSchema)({ id, name, description, unitCents, per, dietaryTags }),
);

const NEW_YEARS_EVE = { from: "2026-12-31", to: "2026-12-31", yearly: true };

// prettier-ignore
const PRICE_RULES = [
  ["saturday-minimum", "Saturday minimum", "minimum", { amountCents: 450_000, weekdays: [6], packageIds: ["gran-festa"] }],
  ["truck-fee", "Truck fee", "fee", { amountCents: 15_000, setups: ["truck"], packageIds: ["piazza"] }],
  ["midweek", "Midweek discount", "percent", { rate: -0.1, weekdays: [2, 3], packageIds: ["piazza"] }],
  ["new-years-eve", "New Year's Eve", "percent", { rate: 0.15, ...NEW_YEARS_EVE }],
].map(([id, name, kind, fields]) => completed(priceRuleSchema)({ id, name, kind, ...fields }));

export function seedExtras({ repo }) {
  repo.packages.save(PIAZZA);
  ADD_ONS.forEach(repo.addOns.save);
  PRICE_RULES.forEach(repo.priceRules.save);
}
