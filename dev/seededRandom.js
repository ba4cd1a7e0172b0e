import { hash } from "node:crypto";

/** Random numbers that repeat for the same seed: `random()`, `random(below)` or `random(from, below)`. */
export function seededRandom(seed) {
  let state = hash("sha1", String(seed), "buffer").readUInt32LE();
  function random(...range) {
    const [from, below] = range.length === 2 ? range : [0, range[0] ?? 1];
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return from + (state / 2 ** 32) * (below - from);
  }
  random.pick = (items) => items[Math.floor(random(items.length))];
  return random;
}
