// What a booking needs made and brought, without its prices. An item is
// `{name, qty, unit, allergens, diets}`, and the last two are its tags in words.
import { DIETS, describeTag } from "../catalog/diets.js";
import { formatCount, formatNumber } from "../format.js";
import { MENU_CATEGORIES } from "../labels.js";
import { guestCount } from "../plans/plan.js";
import { addOnIdOf, addOnSource } from "../prices/lines.js";

const UNKNOWN_TAGS = { allergens: ["Allergens not known"], diets: [] };

const hundredths = (number) => Math.round(number * 100);

/** Rounded up to whole pizzas. In floats, 100 plus 10% would round up to 111. */
export function pizzasNeeded(
  { adults, children },
  { pizzasPerAdult, pizzasPerChild, sparePizzaRate },
) {
  const eaten = adults * hundredths(pizzasPerAdult) + children * hundredths(pizzasPerChild);
  return Math.ceil((eaten * hundredths(100 + sparePizzaRate * 100)) / 1_000_000);
}

export const sumOf = (items) => items.reduce((sum, { qty }) => sum + hundredths(qty), 0) / 100;

export const describeAmount = ({ qty, unit }) =>
  unit ? formatCount(qty, unit) : formatNumber(qty);

// A tag of the caterer's own may name an allergen, so it stands out too.
const isHarmless = (tag) => tag in DIETS || tag === "spicy";

function item(name, qty, unit = null, tags = []) {
  const words = tags && {
    allergens: tags.filter((tag) => !isHarmless(tag)).map(describeTag),
    diets: tags.filter(isHarmless).map(describeTag),
  };
  return { name, qty, unit, ...(words ?? UNKNOWN_TAGS) };
}

/** Shared evenly between the kinds that were chosen. The first ones take what is left over. */
function pizzaItems(plan, quote, { settings, tagsOf }) {
  const kinds = plan.dishes.filter(({ category }) => category === "pizza");
  const total = pizzasNeeded(plan, settings);
  if (kinds.length === 0 && quote.prices.package.includedCategories.includes("pizza")) {
    return [item("Kitchen's choice", total)];
  }
  return kinds.map(({ id, name }, at) =>
    item(name, Math.floor((total + kinds.length - 1 - at) / kinds.length), null, tagsOf(id)),
  );
}

const dishItems = (plan, { tagsOf }) =>
  Object.keys(MENU_CATEGORIES)
    .filter((key) => key !== "pizza")
    .flatMap((key) => plan.dishes.filter(({ category }) => category === key))
    .map(({ id, name }) => item(name, guestCount(plan), "guest", tagsOf(id)));

function extraItems(plan, { lines }, { tagsOf }) {
  const { staffHours, disposables } = plan.serviceOptions;
  const guests = guestCount(plan);
  const addOnItem = ({ id, name, per, qty }) =>
    per === "guest" ? item(name, guests, "guest", tagsOf(id)) : item(name, qty, null, tagsOf(id));
  const chosen = new Map(
    [
      ...plan.chosenAddOns.map((addOn) => [addOnSource(addOn), addOnItem(addOn)]),
      disposables && ["plates", item("Plates and utensils", guests, "guest")],
      !plan.staffIncluded && staffHours > 0 && ["staff", item("Staff hours", staffHours, "hour")],
    ].filter(Boolean),
  );

  // A proposal may have renamed or recounted a line, priced it as one lump, or waived its charge.
  function asAgreed([source, listed]) {
    const line = lines.find((one) => one.source === source);
    if (!line) return listed;
    return {
      ...listed,
      name: line.label,
      qty: listed.unit && line.qty === 1 ? listed.qty : line.qty,
    };
  }

  function ownItem({ label, qty, perGuest, source }) {
    const addOnId = addOnIdOf({ source });
    return item(label, qty, perGuest ? "guest" : null, addOnId && tagsOf(addOnId));
  }

  const own = lines.filter(
    ({ kind, source, unitCents }) => kind === "own" && unitCents >= 0 && !chosen.has(source),
  );
  return [...own.map(ownItem), ...[...chosen].map(asAgreed)];
}

/** `kitchen` is `{settings, tagsOf(id)}`, which gives null for a dish or add-on that it doesn't know. */
export const soldItems = (plan, quote, kitchen) => ({
  pizzas: pizzaItems(plan, quote, kitchen),
  dishes: dishItems(plan, kitchen),
  extras: extraItems(plan, quote, kitchen),
});

const GROUP_TITLES = { pizzas: "Pizzas", dishes: "Other dishes", extras: "Also sold" };

/** Each `{title, items}` that has any. */
export const soldGroups = (sold) =>
  Object.entries(GROUP_TITLES)
    .map(([group, title]) => ({ title, items: sold[group] }))
    .filter(({ items }) => items.length > 0);
