import { recordTable } from "./table.js";

function catalogTable(db, name, options) {
  const table = recordTable(db, name, { flags: ["active", "indoor"], ...options });
  const selectAny = db.prepare(`SELECT 1 FROM ${name} WHERE active LIMIT 1`);
  return { ...table, listActive: table.where("active"), hasActive: () => Boolean(selectAny.get()) };
}

export function catalogRepositories(db) {
  const menu = catalogTable(db, "menuItems", { json: ["dietaryTags"] });
  return {
    menu: { ...menu, withPhoto: menu.where("photoUrl = ?") },
    packages: catalogTable(db, "packages", {
      json: ["includedCategories"],
      order: "pricePerGuestCents, rowid",
    }),
    partners: catalogTable(db, "partners", {
      json: ["setupsAllowed", "address"],
      order: "name COLLATE NOCASE",
    }),
  };
}
