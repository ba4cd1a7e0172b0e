// The tax table can hold every ZIP code, so it is read and written in slices, with other requests
// getting their turns between them.
import { readFile } from "node:fs/promises";
import { setImmediate as nextTurn } from "node:timers/promises";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { badInput } from "../../errors.js";
import { heavyJob } from "../heavyJobs/heavyJob.js";

const SLICE = 500;
const PAGE = 50;

const TAX_FILE = import.meta.resolve("./taxFile.js");
const previewFile = heavyJob(TAX_FILE, "previewTaxFile");
const sliceFile = heavyJob(TAX_FILE, "sliceTaxFile");

export function createTaxTable({ repo }) {
  const { taxRates } = repo;

  function page({ q, cursor }) {
    const found = taxRates.search({ text: q, after: cursor, limit: PAGE + 1 });
    return {
      items: found.slice(0, PAGE),
      nextCursor: found.length > PAGE ? found[PAGE - 1].zip : null,
      count: taxRates.count(),
      date: repo.settings.read().taxTableDate,
    };
  }

  async function* slices() {
    const after = (zip) => taxRates.search({ text: "", after: zip, limit: SLICE });
    for (let rates = after(""); rates.length > 0; rates = after(rates.at(-1).zip)) {
      yield rates;
      await nextTurn();
    }
  }

  /** The same row again is a repeat, and changes nothing. */
  function add(row) {
    const there = taxRates.find(row.zip);
    if (there && (there.rate !== row.rate || there.jurisdiction !== row.jurisdiction)) {
      throw badInput({ zip: "That ZIP code is already in the table. Search for it to change it." });
    }
    taxRates.save(row);
  }

  async function removeOldEditions() {
    while (taxRates.removeOutdated(SLICE) > 0) await nextTurn();
  }

  async function replace(sliceFiles, taxTableDate) {
    const edition = taxRates.newEdition();
    for (const file of sliceFiles) {
      const rates = JSON.parse(await readFile(file));
      repo.transaction(() => edition.add(rates));
    }
    repo.transaction(() => {
      edition.putInUse();
      repo.settings.update({ taxTableDate });
    });
    await removeOldEditions();
  }

  async function importFile(file) {
    const { count, sliceFiles } = await sliceFile(file, SLICE);
    await replace(sliceFiles, easternDay(Date.now()));
    return count;
  }

  return {
    page,
    slices,
    add,
    previewFile,
    importFile,
    removeOldEditions,
    clear: () => replace([], null),
  };
}
