import { priceRuleSchema } from "@fornovia/domain/catalog/priceRules.js";
import { packageSchema } from "@fornovia/domain/catalog/records.js";
import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import * as v from "valibot";
import { MENU, PACKAGES } from "../../dev/sample/menu.js";

export const somePriceList = (changes) => ({
  menu: MENU,
  packages: PACKAGES,
  addOns: [],
  priceRules: [],
  settings: DEFAULT_SETTINGS,
  ...changes,
});

/** Festa, at $28 a guest, with other prices. */
export const somePackage = (changes) => ({
  id: changes?.id ?? "festa",
  ...v.parse(packageSchema, { ...PACKAGES[1], ...changes }),
});

export const someRule = (name, kind, fields) => ({
  id: name,
  ...v.parse(priceRuleSchema, { name, kind, ...fields }),
});
