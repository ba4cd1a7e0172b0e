// Playwright finds a string in any case and inside other words, which ends a wait too early.
const asWritten = (words) => new RegExp(`(?<!\\w)${words.replace(/\W/g, "\\$&")}(?!\\w)`);

/** The first thing on show whose text or label has these words. */
export function seen(page, text) {
  const pattern = typeof text === "string" ? asWritten(text) : text;
  return page.getByText(pattern).or(page.getByLabel(pattern)).filter({ visible: true }).first();
}
