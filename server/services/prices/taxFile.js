import { readFileSync, writeFileSync } from "node:fs";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { TaxTableError } from "@fornovia/domain/prices/taxCells.js";
import { findColumns } from "@fornovia/domain/prices/taxColumns.js";
import { createTaxTableReader } from "@fornovia/domain/prices/taxTable.js";
import Papa from "papaparse";
import { badInput } from "../../errors.js";
import { findZipCentre } from "./zipCentres.js";

const SEPARATORS = [",", ";", "\t", "|"];
const HEAD_LENGTH = 20_000;
const PREVIEW_ROWS = 8;

function refuseNonTable(text) {
  if (text.startsWith("PK\x03")) {
    throw new TaxTableError("That is a workbook. Save it as CSV first.");
  }
  // The parser holds a whole row in memory.
  if (/(^|\n)[^\n]{100001}/.test(text)) {
    throw new TaxTableError("A row is longer than the limit of 100,000 characters.");
  }
}

/** The separator is whichever one splits some early row into the headers we need. */
function findSeparator(text) {
  const head = text.slice(0, HEAD_LENGTH);
  const separator = SEPARATORS.find((delimiter) =>
    Papa.parse(head, { delimiter }).data.some(findColumns),
  );
  if (separator) return separator;
  throw new TaxTableError(
    'No row has the headers. The file needs columns such as "ZIP Code" and "Tax Rate".',
  );
}

/** A CSV file's `{zip, rate, jurisdiction}[]`, or a refusal that names the row and the cause. */
export function readTaxFile(bytes) {
  const text = legacyHookDecode(bytes).replace(/\r+\n?/g, "\n");
  const reader = createTaxTableReader({ stateOf: (zip) => findZipCentre(zip)?.state });
  try {
    refuseNonTable(text);
    Papa.parse(text, {
      delimiter: findSeparator(text),
      fastMode: false,
      step: ({ data, errors }) => reader.addRow(data, { hasBrokenQuotes: errors.length > 0 }),
    });
    return reader.finish();
  } catch (error) {
    throw error instanceof TaxTableError ? badInput({ file: error.message }) : error;
  }
}

export function previewTaxFile(file) {
  const rows = readTaxFile(readFileSync(file));
  const rates = rows.map(({ rate }) => rate).sort((one, other) => one - other);
  return {
    count: rates.length,
    lowest: rates[0],
    highest: rates.at(-1),
    firstRows: rows.slice(0, PREVIEW_ROWS),
  };
}

/** Writes the rows beside the file, as JSON files of `size` rows, so the server never holds them all. */
export function sliceTaxFile(file, size) {
  const rows = readTaxFile(readFileSync(file)).sort((one, other) => one.zip - other.zip);
  const sliceFiles = [];
  for (let at = 0; at < rows.length; at += size) {
    sliceFiles.push(`${file}.${at}.json`);
    writeFileSync(sliceFiles.at(-1), JSON.stringify(rows.slice(at, at + size)));
  }
  return { count: rows.length, sliceFiles };
}
