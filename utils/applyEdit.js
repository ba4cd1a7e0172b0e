import { CHANGED_MEANWHILE, conflictsOf } from "@fornovia/domain/edits.js";
import { validate } from "@fornovia/domain/validation.js";
import { Refusal } from "./refusal.js";

/** A record on the device with a form's edit made, unless that would undo another tab's. */
export function applyEdit(edit, current, schema) {
  const conflicts = conflictsOf(edit, current);
  if (conflicts) throw new Refusal(CHANGED_MEANWHILE, { conflicts });
  const { startedFrom, ...changes } = edit;
  // Two changes that are each fine may not be together, as February and the 31st aren't.
  const { value, fields } = validate(schema, { ...current, ...changes });
  if (fields) throw new Refusal(`${CHANGED_MEANWHILE} ${Object.values(fields)[0]}`);
  return { ...current, ...value };
}
