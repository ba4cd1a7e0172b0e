// Reads a sales-tax table from the rows of a spreadsheet: Avalara's, WooCommerce's or one's own.
import { HOME_STATE, stateName } from "../people/address.js";
import { tidyLine } from "../validation.js";
import { TaxTableError, readJurisdiction, readRate, readZips } from "./taxCells.js";
import { findColumns } from "./taxColumns.js";
import { combineParts, withPart } from "./taxSums.js";

const SUMMARY_LABEL = /^((grand |sub)?totals?|sum|average):?$/i;
const ANYWHERE = /^[*; ]*$/;
const MAX_ROWS = 300_000;
const MAX_LISTED_ZIPS = 300_000;
// With this share of its ZIP codes in Georgia, a table is unlikely to reach New England.
const HOME_SHARE = 0.1;

/** A spreadsheet drops a ZIP's leading zeros, but a typo looks the same. */
const shortZipQuestion = ({ row, zip, state }) =>
  new TaxTableError(
    `Is a digit missing from "${Number(zip)}"? If you mean the ZIP in ${stateName(state)}, write ${zip}.`,
    row,
  );

/**
 * Takes a file's rows one at a time through `addRow`, and gives `{zip, rate, jurisdiction}[]`
 * from `finish`. Either throws a TaxTableError that names the row and the cause.
 */
export function createTaxTableReader({ stateOf }) {
  const partsByZip = new Map();
  const partsByState = new Map();
  const listed = { zips: 0, atHome: 0 };
  let firstShortZip = null;
  let header = null;
  let row = 0;

  function restoreZeros(digits, { state: givenState }) {
    const zip = digits.padStart(5, "0");
    const short = { zip, state: stateOf(zip) };
    if (!short.state) throw new TaxTableError(`"${digits}" isn't a 5-digit ZIP code.`);
    if (!givenState) firstShortZip ??= { ...short, row };
    else if (givenState !== short.state) throw shortZipQuestion(short);
    return zip;
  }

  function addToZips(text, part) {
    const zips = readZips(text).map((zip) => (zip.length < 5 ? restoreZeros(zip, part) : zip));
    listed.zips += zips.length;
    if (listed.zips > MAX_LISTED_ZIPS) {
      throw new TaxTableError("The file lists more than 300,000 ZIP codes.");
    }
    for (const zip of zips) {
      const state = stateOf(zip);
      if (state === HOME_STATE) listed.atHome++;
      // A range such as 39* stops at the state line.
      if (zips.length > 1 && part.state && state && state !== part.state) continue;
      partsByZip.set(zip, withPart(partsByZip.get(zip) ?? [], part, `ZIP ${zip}`));
    }
  }

  function addToState(part, city) {
    // Without a priority, nothing says whether this rate is already part of the others.
    if (!part.priority || !ANYWHERE.test(city)) {
      throw new TaxTableError(
        "The ZIP code is missing. List each ZIP code with its whole rate, state tax included.",
      );
    }
    const place = stateName(part.state) || "The whole country";
    partsByState.set(part.state, withPart(partsByState.get(part.state) ?? [], part, place));
  }

  function readRow(cells) {
    const cell = (column) => cells[header.columns[column]] ?? "";
    if (!/^(standard.*)?$/i.test(cell("taxClass"))) return;
    if (/^(?!US)[A-Z]{2}$/i.test(cell("country"))) return;
    if (cells.some((text) => SUMMARY_LABEL.test(text))) return;
    if (cells.slice(header.cells.length).some(Boolean)) {
      throw new TaxTableError(
        "There are more values than headers. Put quotes around a value that holds a comma.",
      );
    }
    const priority = cell("priority");
    const isPercentColumn = /%|percent|pct/i.test(header.cells[header.columns.rate]);
    const part = {
      row,
      priority,
      state: /^[A-Z]{2}$/i.test(cell("state")) ? cell("state").toUpperCase() : "",
      isCompound: cell("compound") === "1",
      rate: readRate(cell("rate"), { isPercentColumn, isPartOfSum: priority !== "" }),
      jurisdiction: readJurisdiction(header.columns.names.map((at) => cells[at] ?? "")),
    };
    if (ANYWHERE.test(cell("zip"))) return addToState(part, cell("city"));
    for (const text of cell("zip").split(";")) if (text.trim()) addToZips(text, part);
  }

  function addRow(rawCells, { hasBrokenQuotes }) {
    row += 1;
    // The headers don't count, nor does the empty row after the last line break.
    if (row - (header?.row ?? 0) > MAX_ROWS + 1) {
      throw new TaxTableError("The file has more than the limit of 300,000 rows.");
    }
    const cells = rawCells.map(tidyLine);
    if (!cells.some(Boolean)) return;
    try {
      if (hasBrokenQuotes) throw new TaxTableError("A quotation mark isn't closed.");
      if (!header) {
        const columns = findColumns(cells);
        header = columns && { columns, cells, row };
      } else if (cells[header.columns.zip] !== header.cells[header.columns.zip]) {
        readRow(cells);
      }
    } catch (error) {
      throw error instanceof TaxTableError ? new TaxTableError(error.message, row) : error;
    }
  }

  function finish() {
    if (partsByZip.size === 0) {
      throw new TaxTableError(
        partsByState.size > 0
          ? "The file has no ZIP codes. Enter a rate for the whole state as the state base rate."
          : "The file has no tax rates under its headers.",
      );
    }
    if (firstShortZip && listed.atHome >= listed.zips * HOME_SHARE) {
      throw shortZipQuestion(firstShortZip);
    }
    return Array.from(partsByZip, ([zip, parts]) => {
      const state = parts[0].state || (stateOf(zip) ?? HOME_STATE);
      const wider = [state, ""].flatMap((key) => partsByState.get(key) ?? []);
      return combineParts(zip, [...parts, ...wider]);
    });
  }

  return { addRow, finish };
}
