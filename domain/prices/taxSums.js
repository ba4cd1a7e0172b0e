// How a ZIP code's rows make one rate. As in WooCommerce, one row counts for each priority: the
// ZIP's own, or else its state's, or else the country's. Those rows add up.
import { formatRate } from "../format.js";
import { MAX_NAME_LENGTH } from "../limits.js";
import { MAX_TAX_RATE } from "../validation.js";
import { TaxTableError } from "./taxCells.js";

const MAX_PARTS = 10;

/** The parts of one `place`, with one more. A row that only repeats another changes nothing. */
export function withPart(parts, part, place) {
  const twin = parts.find(({ priority }) => priority === part.priority);
  if (twin && twin.rate !== part.rate) {
    throw new TaxTableError(
      `${place} has ${formatRate(part.rate)} here and ${formatRate(twin.rate)} in row ${twin.row}.`,
    );
  }
  if (twin) return parts;
  if (parts.length === MAX_PARTS) throw tooManyRates(place);
  return parts.concat(part);
}

const tooManyRates = (place, row) =>
  new TaxTableError(`${place} has too many rates added together. Give it one combined rate.`, row);

/** `{zip, rate, jurisdiction}` from all the parts that cover the ZIP, the narrowest first. */
export function combineParts(zip, covering) {
  const parts = covering
    .filter((part) => part === covering.find(({ priority }) => priority === part.priority))
    .sort((one, other) => one.row - other.row);
  const compound = parts.length > 1 && parts.find(({ isCompound }) => isCompound);
  if (compound) {
    throw new TaxTableError(
      `ZIP ${zip} has a compound rate. Give it one combined rate.`,
      compound.row,
    );
  }
  const rate = Number(parts.reduce((sum, part) => sum + part.rate, 0).toFixed(6));
  if (rate > MAX_TAX_RATE) throw tooManyRates(`ZIP ${zip}`, parts.at(-1).row);
  const names = new Set(parts.map(({ jurisdiction }) => jurisdiction || `ZIP ${zip}`));
  return { zip, rate, jurisdiction: [...names].join(" + ").slice(0, MAX_NAME_LENGTH) };
}
