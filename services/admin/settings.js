// The tax table can run to megabytes, so it is only ever fetched a page at a time.
const SETTINGS = "/settings?without=taxRates";

export const settingsCalls = ({ ask, query, write }) => ({
  settingsQuery: () => query(SETTINGS),
  saveSettings: (changes) => write("patch", SETTINGS, changes),
  linkQuery: () => ({ ...query("/link"), staleTime: "static" }),

  taxRatesQuery: (page) => query("/tax-rates", page),
  addTaxRate: (row) => write("post", "/tax-rates", row),
  updateTaxRate: (zip, edit) => write("patch", `/tax-rates/${zip}`, edit),
  removeTaxRate: (zip) => write("delete", `/tax-rates/${zip}`),
  clearTaxTable: () => write("delete", "/tax-rates"),
  previewTaxFile: (file) => ask("/tax-rates/preview", { file }),
  importTaxFile: (file) => write("post", "/tax-rates/import", { file }),
});
