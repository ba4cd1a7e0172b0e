// Reads a sales-tax table from the rows of a spreadsheet: Avalara's, WooCommerce's or one's own.
import { formatRate } from "../format.js";
import { MAX_NAME_LENGTH } from "../limits.js";
import { MAX_TAX_RATE, tidyLine } from "../validation.js";
import { TaxTableError, readRate, readZips } from "./taxCells.js";

const SUMMARY_LABEL = /^((grand |sub)?totals?|sum|average):?$/i;
const MAX_ROWS = 300_000;
const MAX_LISTED_ZIPS = 300_000;

// Each column's headers, best first, as lower-case letters only.
const HEADERS = {
  zip: [/^(zip|post|postal)(codes?|s)?(zip|postcodes?|postalcode)?$/],
  rate: [
    /combined|^total(sales)?(tax)?rate$/,
    /^(sales)?(tax|rate|taxrate)(percent|percentage|pct)?$/,
  ],
  jurisdiction: [
    /jurisdiction/,
    /^taxregion(name)?$/,
    /^taxname$/,
    /^(region|area|name|county|city)(name)?$/,
  ],
  priority: [/^priority$/],
  compound: [/^compound$/],
  taxClass: [/^taxclass$/],
};

/** Where each column is, if these cells are the header row. */
export function findColumns(cells) {
  const names = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ""));
  const columns = {};
  for (const [column, patterns] of Object.entries(HEADERS)) {
    const best = patterns.find((pattern) => names.some((name) => pattern.test(name)));
    columns[column] = best ? names.flatMap((name, at) => (best.test(name) ? [at] : [])) : [];
  }
  if (columns.zip.length === 0 || columns.rate.length === 0) return null;
  if (columns.zip.length > 1 || columns.rate.length > 1) {
    throw new TaxTableError("There is more than one ZIP or rate column. Keep one of each.");
  }
  return Object.fromEntries(Object.entries(columns).map(([column, [at]]) => [column, at]));
}

/**
 * Takes a file's rows one at a time through `addRow`, and gives `{zip, rate, jurisdiction}[]`
 * from `finish`. Either throws a TaxTableError that names the row and the cause.
 */
export function createTaxTableReader({ isKnownZip }) {
  const partsByZip = new Map();
  let header = null;
  let row = 0;
  let listedZips = 0;

  // WooCommerce adds up a ZIP's rates when their priorities differ.
  function addPart(zip, part) {
    const parts = partsByZip.get(zip) ?? [];
    const twin = parts.find(({ priority }) => priority === part.priority);
    if (twin && twin.rate !== part.rate) {
      throw new TaxTableError(
        `ZIP ${zip} has ${formatRate(part.rate)} here and ${formatRate(twin.rate)} in row ${twin.row}.`,
      );
    }
    if (twin) return;
    if (parts.length > 0 && [part, ...parts].some(({ isCompound }) => isCompound)) {
      throw new TaxTableError(`ZIP ${zip} has a compound rate. Give it one combined rate.`);
    }
    if (parts.length > 9 || sumRates([...parts, part]) > MAX_TAX_RATE) {
      throw new TaxTableError(
        `ZIP ${zip} has too many rates added together. Give it one combined rate.`,
      );
    }
    partsByZip.set(zip, [...parts, part]);
  }

  function readRow(cells) {
    const cell = (column) => cells[header.columns[column]] ?? "";
    if (!/^(standard.*)?$/i.test(cell("taxClass"))) return;
    if (cells.some((text) => SUMMARY_LABEL.test(text))) return;
    if (cells.slice(header.cells.length).some(Boolean)) {
      throw new TaxTableError(
        "There are more values than headers. Put quotes around a value that holds a comma.",
      );
    }
    if (/^[*; ]*$/.test(cell("zip"))) {
      throw new TaxTableError(
        "The ZIP code is missing. A rate for everywhere else belongs in the state base rate.",
      );
    }
    if (cell("jurisdiction").includes("\uFFFD")) {
      throw new TaxTableError("Some letters can't be read. Save the file as CSV UTF-8.");
    }
    const priority = cell("priority");
    const isPercentColumn = /%|percent|pct/i.test(header.cells[header.columns.rate]);
    const part = {
      row,
      priority,
      isCompound: cell("compound") === "1",
      rate: readRate(cell("rate"), { isPercentColumn, isPartOfSum: priority !== "" }),
      jurisdiction: cell("jurisdiction"),
    };
    for (const text of cell("zip")
      .split(";")
      .filter((item) => item.trim())) {
      const zips = readZips(text, isKnownZip);
      listedZips += zips.length;
      if (listedZips > MAX_LISTED_ZIPS) {
        throw new TaxTableError("The file lists more than 300,000 ZIP codes.");
      }
      zips.forEach((zip) => addPart(zip, part));
    }
  }

  function addRow(rawCells, { hasBrokenQuotes }) {
    row += 1;
    if (row > MAX_ROWS) {
      throw new TaxTableError("The file has more than the limit of 300,000 rows.");
    }
    const cells = rawCells.map(tidyLine);
    if (!cells.some(Boolean)) return;
    try {
      if (hasBrokenQuotes) throw new TaxTableError("A quotation mark isn't closed.");
      if (!header) {
        const columns = findColumns(cells);
        header = columns && { columns, cells };
      } else if (cells[header.columns.zip] !== header.cells[header.columns.zip]) {
        readRow(cells);
      }
    } catch (error) {
      error.message = `Row ${row}: ${error.message}`;
      throw error;
    }
  }

  function finish() {
    if (partsByZip.size === 0) {
      throw new TaxTableError("The file has no tax rates under its headers.");
    }
    return [...partsByZip].map(([zip, parts]) => {
      const names = new Set(parts.map(({ jurisdiction }) => jurisdiction || `ZIP ${zip}`));
      return {
        zip,
        rate: sumRates(parts),
        jurisdiction: [...names].join(" + ").slice(0, MAX_NAME_LENGTH),
      };
    });
  }

  return { addRow, finish };
}

function sumRates(parts) {
  return Number(parts.reduce((sum, { rate }) => sum + rate, 0).toFixed(6));
}
