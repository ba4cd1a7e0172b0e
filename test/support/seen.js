const NOT_MID_WORD = String.raw`(?!(?<=\w)\w)`;

// Playwright finds a string in any case and inside other words, which ends a wait too early.
const asWritten = (words) => new RegExp(NOT_MID_WORD + words.replace(/\W/g, "\\$&") + NOT_MID_WORD);

/** The first thing on show whose text or label has these words. */
export function seen(page, text) {
  const pattern = typeof text === "string" ? asWritten(text) : text;
  return page.getByText(pattern).or(page.getByLabel(pattern)).filter({ visible: true }).first();
}
