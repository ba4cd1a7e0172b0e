import { givenOrder, orderKeeper } from "./listOrder.js";
import { recordTable } from "./table.js";

const COLUMN_KINDS = {
  flags: ["active", "indoor", "staffIncluded", "yearly"],
  json: [
    ...["dietaryTags", "includedCategories", "setupsAllowed", "address"],
    ...["weekdays", "packageIds", "setups"],
  ],
};

function catalogTable(db, name, order) {
  const table = recordTable(db, name, { ...COLUMN_KINDS, order });
  const selectAny = db.prepare(`SELECT 1 FROM ${name} WHERE active LIMIT 1`);
  return { ...table, listActive: table.where("active"), hasActive: () => Boolean(selectAny.get()) };
}

/** One that the caterer can put in order. Until they do, it has its `usualOrder`. */
const orderedTable = (db, name, usualOrder = "rowid") => ({
  ...catalogTable(db, name, `${givenOrder(name)}, ${usualOrder}`),
  keepOrder: orderKeeper(db, name),
});

const PRICE_FOR_FIFTY = "baseCents + max(0, 50 - includedGuests) * pricePerGuestCents";

export function catalogRepositories(db) {
  const priced = {
    menu: orderedTable(db, "menuItems"),
    packages: orderedTable(db, "packages", `${PRICE_FOR_FIFTY}, rowid`),
    addOns: orderedTable(db, "addOns"),
    priceRules: catalogTable(db, "priceRules"),
  };
  const selectTags = db
    .prepare(
      ["menuItems", "addOns", "tagsOfDeleted"]
        .map((table) => `SELECT dietaryTags FROM ${table} WHERE id = @id`)
        .join(" UNION ALL "),
    )
    .pluck();

  return {
    ...priced,
    /** A dish's or add-on's tags as they are today, or were last. Null if they were never kept. */
    tagsOf: (id) => JSON.parse(selectTags.get({ id }) ?? "null"),
    partners: catalogTable(db, "partners", "name COLLATE NOCASE"),
    questions: orderedTable(db, "questions"),
    /** All that a new plan can choose from and is priced by. */
    offered: () =>
      Object.fromEntries(Object.entries(priced).map(([name, table]) => [name, table.listActive()])),
  };
}
