import { setTimeout as sleep } from "node:timers/promises";

/** Waits until `look` gives something truthy, and returns that. */
export async function eventually(look, patienceMs = 20_000) {
  const deadline = performance.now() + patienceMs;
  while (performance.now() < deadline) {
    const found = await look();
    if (found) return found;
    await sleep(15);
  }
  throw new Error(`Gave up waiting for: ${look}`);
}
