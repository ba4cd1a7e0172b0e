import { validate } from "@fornovia/domain/validation.js";
import { useWatch } from "react-hook-form";
import { checkValues } from "../../../utils/fieldValues.js";

const isTyped = ([, value]) => value !== null && value.length !== 0;

/**
 * The record as its form stands, as `{value}` or `{fields}`. What has no bearing on a price may still
 * be empty: the editor's `untilTyped` stands in for it.
 */
export function useUnsavedRecord(form, { schema, pricing: { untilTyped } }) {
  return checkValues(form.fields, useWatch({ control: form.control }), (read) =>
    validate(schema, {
      ...read,
      ...untilTyped,
      ...Object.fromEntries(Object.entries(read).filter(isTyped)),
    }),
  );
}
