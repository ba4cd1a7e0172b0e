/** Lower case and without accents, so that "nguyen" finds "Nguyễn". */
export const searchable = (...texts) =>
  texts
    .join(" ")
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("’", "'")
    .toLowerCase();

const searchWords = (query) => searchable(query).split(/\s+/).filter(Boolean);

/** Indexes the items once, and returns a function from a query to those with all of its words. */
export function createSearch(items, textsOf) {
  const texts = items.map((item) => searchable(...textsOf(item)));
  return (query) => {
    const words = searchWords(query);
    return words.length
      ? items.filter((_item, at) => words.every((word) => texts[at].includes(word)))
      : items;
  };
}
