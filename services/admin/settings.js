export const settingsCalls = ({ ask, query, write }) => ({
  settingsQuery: () => query("/settings"),
  saveSettings: (changes) => write("patch", "/settings", changes),
  previewTaxFile: (file) => ask("/tax-rates/preview", { file }),
  importTaxFile: (file) => write("post", "/tax-rates/import", { file }),
});
