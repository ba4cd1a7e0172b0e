// Which column of a tax table holds what.
import { TaxTableError } from "./taxCells.js";

// Each column's headers, best first, as lower-case letters only.
const HEADERS = {
  zip: [/^(zip|post|postal)(codes?|s)?(zip|postcodes?|postalcode)?$/],
  rate: [
    /combined|^total(sales)?(tax)?rate$/,
    /^(sales)?(tax|rate|taxrate)(percent|percentage|pct)?$/,
  ],
  country: [/^country(code)?$/],
  state: [/^state(code)?$/],
  city: [/^city$/],
  priority: [/^priority$/],
  compound: [/^compound$/],
  taxClass: [/^taxclass$/],
};
const NAME_HEADERS = [
  /jurisdiction(name|description)/,
  /jurisdictions?$/,
  /^taxregion(name)?$/,
  /^taxname$/,
  /^(region|area|name|county|city)(name)?$/,
  /jurisdiction/,
];

/** Where each column is, if these cells are the header row. `names` lists several, best first. */
export function findColumns(cells) {
  const headers = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ""));
  const matching = (pattern) => headers.flatMap((header, at) => (pattern.test(header) ? [at] : []));
  const best = (column) => HEADERS[column].map(matching).find(({ length }) => length > 0) ?? [];

  const counts = [best("zip").length, best("rate").length];
  if (counts.includes(0)) return null;
  if (Math.max(...counts) > 1) {
    throw new TaxTableError("There is more than one ZIP or rate column. Keep one of each.");
  }
  return {
    ...Object.fromEntries(Object.keys(HEADERS).map((column) => [column, best(column)[0]])),
    names: NAME_HEADERS.flatMap(matching),
  };
}
