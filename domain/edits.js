// An edit is the fields that someone changed, and under `startedFrom` what each of them was.
import equal from "fast-deep-equal";
import * as v from "valibot";

export const CHANGED_MEANWHILE = "This was changed since you opened it.";

export const editSchema = v.looseObject({
  startedFrom: v.optional(v.looseObject({}, "Give the value that each field started from.")),
});

/** The `current` value of each field where the edit would undo an unseen change, or null for none. */
export function conflictsOf({ startedFrom = {}, ...changes }, current) {
  const conflicts = Object.entries(current).filter(
    ([name, value]) =>
      name in changes &&
      name in startedFrom &&
      !equal(value, startedFrom[name]) &&
      !equal(value, changes[name]),
  );
  return conflicts.length > 0 ? Object.fromEntries(conflicts) : null;
}
