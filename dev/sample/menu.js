import { packageSchema } from "@fornovia/domain/catalog/records.js";
import { validate } from "@fornovia/domain/validation.js";

const [VEGETARIAN, VEGAN, NO_GLUTEN, NO_DAIRY, NUTS, SPICY] = [
  "vegetarian",
  "vegan",
  "gluten-free",
  "dairy-free",
  "contains nuts",
  "spicy",
];

// Each dish is its id, name, description and dietary tags.
// prettier-ignore
const DISHES = {
  pizza: [
    ["margherita", "Margherita", "San Marzano tomato, fior di latte and basil, ninety seconds in the oven.", VEGETARIAN],
    ["diavola", "Diavola", "Spicy salami, Calabrian chili and a thread of hot Georgia honey.", SPICY],
    ["funghi", "Funghi", "Roasted mushrooms, taleggio cream, thyme and parsley.", VEGETARIAN],
    ["prosciutto-rucola", "Prosciutto e Rucola", "Prosciutto di Parma, wild arugula and shaved Parmigiano, added after the bake."],
    ["quattro-formaggi", "Quattro Formaggi", "Mozzarella, fontina, gorgonzola and pecorino, with toasted walnuts.", VEGETARIAN, NUTS],
    ["ortolana", "Ortolana", "Grilled zucchini, sweet peppers, red onion and olives. No cheese, and none missed.", VEGAN, NO_DAIRY],
    ["georgia-peach", "Georgia Peach", "Roasted peaches, burrata, basil and aged balsamic.", VEGETARIAN],
    ["salsiccia", "Salsiccia e Pesto", "Fennel sausage, basil pesto, mozzarella and blistered cherry tomatoes.", NUTS],
  ],
  salad: [
    ["caesar", "Caesar", "Romaine, focaccia croutons, Parmigiano and a lemon and anchovy dressing."],
    ["caprese", "Caprese", "Heirloom tomatoes, buffalo mozzarella, basil and balsamic.", VEGETARIAN, NO_GLUTEN],
    ["arugula-citrus", "Arugula and Citrus", "Orange, shaved fennel and pistachio over peppery leaves.", VEGAN, NO_GLUTEN, NO_DAIRY, NUTS],
    ["panzanella", "Panzanella", "Oven-toasted bread, tomatoes, radicchio and red onion in red wine vinaigrette.", VEGAN, NO_DAIRY],
  ],
  appetizer: [
    ["bruschetta", "Bruschetta", "Charred bread rubbed with garlic, piled with tomato and basil.", VEGAN, NO_DAIRY],
    ["arancini", "Arancini", "Crisp saffron risotto with a melting center, and marinara for dipping.", VEGETARIAN],
    ["polpette", "Polpette al Forno", "Beef and pork meatballs, baked in tomato sauce under pecorino."],
    ["caprese-skewers", "Caprese Skewers", "Cherry tomato, bocconcini and basil, made for a hand that holds a glass.", VEGETARIAN, NO_GLUTEN],
    ["focaccia", "Rosemary Focaccia", "Two-day dough with tomatoes, olive oil and flaked salt.", VEGAN, NO_DAIRY],
  ],
  pasta: [
    ["lasagna", "Lasagna Bolognese", "Fresh egg pasta, slow ragù and béchamel, with the corners everyone wants."],
    ["baked-ziti", "Baked Ziti", "Tomato, ricotta and smoked mozzarella. A favorite with children.", VEGETARIAN],
    ["cannelloni", "Spinach Cannelloni", "Rolled by hand around spinach, ricotta and nutmeg.", VEGETARIAN],
    ["pesto-penne", "Penne al Pesto", "Baked with basil pesto, cherry tomatoes and mozzarella.", VEGETARIAN, NUTS],
  ],
  charcuterie: [
    ["salumi-board", "Salumi Board", "Prosciutto, finocchiona and soppressata, with olives and aged provolone.", NO_GLUTEN],
    ["formaggi-board", "Formaggi Board", "Three Italian cheeses with figs, grapes, walnuts and honey.", VEGETARIAN, NO_GLUTEN, NUTS],
    ["antipasto-board", "Garden Antipasto", "Fire-roasted peppers, zucchini, marinated mushrooms, olives and crostini.", VEGAN, NO_DAIRY],
  ],
  dessert: [
    ["tiramisu", "Tiramisù", "Espresso-soaked savoiardi, mascarpone and bitter cocoa.", VEGETARIAN],
    ["cannoli", "Cannoli", "Filled at your event with sweet ricotta, and dipped in pistachio.", VEGETARIAN, NUTS],
    ["panna-cotta", "Panna Cotta", "Vanilla cream, barely set, with summer berries.", NO_GLUTEN],
    ["olive-oil-cake", "Lemon Olive Oil Cake", "Tender and bright, under candied lemon.", VEGETARIAN, NO_DAIRY],
  ],
  gelato: [
    ["pistachio-gelato", "Pistachio Gelato", "Churned that morning from Sicilian pistachios.", VEGETARIAN, NO_GLUTEN, NUTS],
    ["stracciatella", "Stracciatella", "Sweet cream gelato with shards of dark chocolate.", VEGETARIAN, NO_GLUTEN],
    ["sorbetto", "Sorbetto Trio", "Raspberry, lemon and Georgia peach.", VEGAN, NO_GLUTEN, NO_DAIRY],
    ["gelato-bar", "Gelato and Toppings Bar", "Three flavors, with berries, pistachios and warm chocolate to spoon over.", VEGETARIAN, NUTS],
  ],
  coffee: [
    ["affogato", "Affogato", "Vanilla gelato drowned in a hot shot of espresso.", VEGETARIAN, NO_GLUTEN],
    ["espresso", "Espresso Bar", "Pulled to order, regular or decaf.", VEGAN, NO_GLUTEN, NO_DAIRY],
    ["cappuccino", "Cappuccino Cart", "Cappuccino and latte, with whole or oat milk.", VEGETARIAN, NO_GLUTEN],
  ],
};

export const MENU = Object.entries(DISHES).flatMap(([category, dishes]) =>
  dishes.map(([id, name, description, ...dietaryTags]) => ({
    id,
    category,
    name,
    description,
    dietaryTags,
    photoUrl: null,
    active: true,
  })),
);

export const PACKAGES = [
  {
    id: "classico",
    name: "Classico",
    description: "Pizza from the oven for as long as people are hungry, with salad.",
    pricePerGuestCents: 2200,
    minGuests: 40,
    maxDishes: 4,
    includedCategories: ["pizza", "salad"],
  },
  {
    id: "festa",
    name: "Festa",
    description: "Something to pass around first, and something sweet after.",
    pricePerGuestCents: 2800,
    minGuests: 40,
    maxDishes: 7,
    includedCategories: ["pizza", "salad", "appetizer", "dessert"],
  },
  {
    id: "tavolata",
    name: "Tavolata",
    description: "A long-table supper, with boards and baked pasta beside the pizza.",
    pricePerGuestCents: 3600,
    minGuests: 50,
    maxDishes: 10,
    includedCategories: ["pizza", "salad", "appetizer", "pasta", "charcuterie", "dessert"],
  },
  {
    id: "gran-festa",
    name: "Gran Festa",
    description: "The whole kitchen, through to gelato and a last espresso.",
    pricePerGuestCents: 4800,
    minGuests: 75,
    maxDishes: 14,
    includedCategories: Object.keys(DISHES),
  },
].map((menuPackage) => ({ ...menuPackage, ...validate(packageSchema, menuPackage).value }));
