/** The part of a table of labels that some item's `field` has as its value. */
export function labelsInUse(labels, items, field) {
  const used = new Set(items?.map((item) => item[field]));
  return Object.fromEntries(Object.entries(labels).filter(([value]) => used.has(value)));
}
