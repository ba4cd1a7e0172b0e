// Sixty letters of four bytes each still fit the 255 bytes that file systems allow.
const MAX_LETTERS = 60;

/** Keeps only what every system takes in a name. Android, for one, refuses square brackets. */
export function fileName(title, extension) {
  const words = title.replace(/[^\p{L}\p{M}\p{N}.,'’&()_-]+/gu, " ").replace(/^[. ]+/, "");
  return `${[...words].slice(0, MAX_LETTERS).join("").trim() || "Fornovia"}.${extension}`;
}
