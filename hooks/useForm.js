import { validate } from "@fornovia/domain/validation.js";
import { useRef, useState } from "react";
import { useForm as useHookForm } from "react-hook-form";
import { readValues, showValues } from "../utils/fieldValues.js";
import { useAction } from "./useAction.js";

/** From messages by dotted path, such as "address.zip", to one error for each of the form's fields. */
function errorsByField(messages = {}) {
  const errors = {};
  for (const [path, message] of Object.entries(messages)) {
    const [name, part] = path.split(".");
    errors[name] ??= { type: "rule", message, parts: {} };
    errors[name].parts[part] = message;
  }
  return errors;
}

/**
 * A form over `fields`, checked by the same `schema` as the server uses, or by a `check` that
 * answers as `validate` does. A failed `save` keeps what was typed.
 */
export function useForm({
  fields,
  initial = {},
  schema,
  check = (input) => validate(schema, input),
  save,
  onSaved,
}) {
  const [problem, setProblem] = useState(null);
  const hasFinished = useRef(false);

  const { control, formState, handleSubmit, setError, setValue, subscribe } = useHookForm({
    defaultValues: showValues(fields, initial),
    resolver(typed) {
      const { value = {}, fields: messages } = check(readValues(fields, typed));
      return { values: value, errors: errorsByField(messages) };
    },
  });

  function showRefusal({ message, fields: messages }) {
    const errors = Object.entries(errorsByField(messages)).filter(([name]) =>
      fields.some((field) => field.name === name),
    );
    errors.forEach(([name, error]) => setError(name, error, { shouldFocus: true }));
    if (errors.length === 0) setProblem(message);
    else pointAtErrors();
  }

  // In a long form, the field at fault may be out of sight.
  const pointAtErrors = () =>
    setProblem(fields.length > 3 ? "Check the fields marked in red." : null);

  /** Runs `act` on the checked values, and shows its failure as the form's own. */
  const { run: withValues } = useAction((act) => {
    setProblem(null);
    return handleSubmit((values) => act(values), pointAtErrors)();
  }, showRefusal);

  function finish(result) {
    hasFinished.current = true;
    onSaved?.(result);
  }

  const submit = () => withValues(async (values) => finish(await save(values)));

  return {
    fields,
    control,
    setValue,
    subscribe,
    problem,
    withValues,
    submit,
    submitOnEnter: fields.length <= 2 ? submit : undefined,
    finish,
    isEdited: formState.isDirty,
    isFinished: () => hasFinished.current,
  };
}
