import { CHANGED_MEANWHILE, conflictsOf, editSchema } from "@fornovia/domain/edits.js";
import { validate } from "@fornovia/domain/validation.js";
import { ApiError, badInput } from "./apiError.js";

export { ApiError, badInput };

/** Something the operator must put right. Its message is one line. */
export class SetupError extends Error {}

export const notFound = (what) => new ApiError(404, "not_found", `That ${what} wasn't found.`);

export const conflict = (code, message) => new ApiError(409, code, message);

/** `instead` is what the person can do without waiting. */
export function tooMany(what, retryAt, { code = "too_many", instead } = {}) {
  const retryAfterSeconds = Math.max(1, Math.ceil((retryAt - Date.now()) / 1000));
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes === 1 ? "a minute" : `${minutes} minutes`;
  const advice = [`Try again in ${wait}`, instead].filter(Boolean).join(", or ");
  return new ApiError(429, code, `Too many ${what}. ${advice}.`, { retryAfterSeconds });
}

export function mustExist(record, what) {
  if (!record) throw notFound(what);
  return record;
}

export function parse(schema, input) {
  const { value, fields } = validate(schema, input);
  if (fields) throw badInput(fields);
  return value;
}

/** Refuses an edit that would undo a change to `current` which its author hasn't seen. */
export function refuseConflicts(edit, current) {
  const conflicts = conflictsOf(parse(editSchema, edit), current);
  if (conflicts) throw new ApiError(409, "changed", CHANGED_MEANWHILE, { conflicts });
}
