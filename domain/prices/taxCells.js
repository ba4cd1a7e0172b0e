// How a tax table's rates, ZIP codes and names may be written.
import { formatRate } from "../format.js";
import { tidyZip } from "../people/address.js";
import { MAX_TAX_RATE } from "../validation.js";

export class TaxTableError extends Error {
  constructor(cause, row) {
    super(row ? `Row ${row}: ${cause}` : cause);
  }
}

const quote = (cell) => `"${cell.slice(0, 40)}"`;

export function readRate(cell, { isPercentColumn, isPartOfSum }) {
  const [, digits, percentSign] =
    /^(\d*[.,]?\d+(?:e[-+]?\d+)?) ?(%)?$/i.exec(cell.slice(0, 40)) ?? [];
  if (!digits) {
    throw new TaxTableError(cell ? `${quote(cell)} isn't a tax rate.` : "The rate is missing.");
  }
  const number = Number(digits.replace(",", "."));
  const couldBeEither = isPercentColumn ? !isPartOfSum : number > MAX_TAX_RATE;
  if (!percentSign && number > 0 && number < 1 && couldBeEither) {
    throw new TaxTableError(
      `${quote(cell)} could mean ${number}% or ${formatRate(number)}. Write it with a % sign.`,
    );
  }
  const rate = Number(
    (percentSign || isPercentColumn || number >= 1 ? number / 100 : number).toFixed(6),
  );
  if (rate > MAX_TAX_RATE) {
    throw new TaxTableError(
      `${quote(cell)} is more than ${formatRate(MAX_TAX_RATE)}, too high for a sales tax.`,
    );
  }
  return rate;
}

const zipsFrom = (first, last) =>
  Array.from({ length: last - first + 1 }, (_zip, at) =>
    String(Number(first) + at).padStart(5, "0"),
  );

/** The ZIP codes that a text stands for. One that may have lost its leading zeros stays short. */
export function readZips(text) {
  // A spreadsheet may have marked it as text, or formatted it as a number.
  const zip = tidyZip(
    text.replace(/^'|^="|"$|[.,]0{1,2}$/g, "").replace(/^(\d\d?)[.,](\d{3})$/, "$1$2"),
  );
  if (/^\d{3,5}$/.test(zip)) return [zip];
  const [, first, last] = /^(\d{5})(?:\.\.\.|…)(\d{5})$/.exec(zip) ?? [];
  if (first <= last) return zipsFrom(first, last);
  const [, prefix] = /^(\d{2,4})\*$/.exec(zip) ?? [];
  if (prefix) return zipsFrom(prefix.padEnd(5, "0"), prefix.padEnd(5, "9"));
  throw new TaxTableError(`${quote(text.trim())} isn't a 5-digit ZIP code.`);
}

/** The first of these cells that holds a name, or failing that a code such as 060 or GA-121. */
export function readJurisdiction(cells) {
  const isName = (cell) => /\p{L}{3}|^\D+$/u.test(cell);
  const jurisdiction = cells.find(isName) ?? cells.find(Boolean) ?? "";
  if (jurisdiction.includes("\uFFFD")) {
    throw new TaxTableError("Some letters can't be read. Save the file as CSV UTF-8.");
  }
  return jurisdiction;
}
