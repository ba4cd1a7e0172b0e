import * as fc from "fast-check";

/** Checks a property on the same cases every run. */
export const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 2027, numRuns: 300 });

export const between = (min, max) => fc.integer({ min, max });

/** Runs `check` with the process in each of several zones, as a guest's device may be. */
export function inEveryZone(check) {
  const original = process.env.TZ;
  for (const zone of ["America/Los_Angeles", "Pacific/Auckland", "America/New_York", "UTC"]) {
    process.env.TZ = zone;
    check(zone);
  }
  process.env.TZ = original ?? "";
}
