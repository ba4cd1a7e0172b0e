import { validate } from "@fornovia/domain/validation.js";
import { useRef, useState } from "react";
import { useForm as useHookForm } from "react-hook-form";
import { useServices } from "../context/AppContext.js";
import { checkValues, showValues } from "../utils/fieldValues.js";
import { trackAttempts } from "../utils/saveAttempts.js";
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

function askAbout(fields, conflicts) {
  const labels = fields.filter(({ name }) => name in conflicts).map(({ label }) => label);
  return labels.length > 0 && `Not saved yet. Choose what to keep for: ${labels.join(", ")}.`;
}

/**
 * A form over `fields`, checked by the same `schema` as the server uses, or by a `check` that
 * answers as `validate` does. A failed save keeps what was typed.
 *
 * `save(values, {edit, requestId, isRepeat})` sends `edit` to change something that is stored, and
 * `values` with `requestId` to create it.
 */
export function useForm({
  fields,
  initial = {},
  schema,
  check = (input) => validate(schema, input),
  save,
  onSaved,
}) {
  const { device } = useServices();
  const [attempts] = useState(() => trackAttempts(fields, initial, device.newId()));
  const [problem, setProblem] = useState(null);
  const [conflicts, setConflicts] = useState({});
  const hasFinished = useRef(false);
  const [unfinished] = useState(() => new Set());

  const { control, formState, handleSubmit, setError, setFocus, setValue, subscribe } = useHookForm(
    {
      defaultValues: showValues(fields, initial),
      resolver(typed) {
        const { value = {}, fields: messages } = checkValues(fields, typed, check);
        return { values: value, errors: errorsByField(messages) };
      },
    },
  );

  function showRefusal({ message, fields: messages, conflicts: found }) {
    if (found) {
      setConflicts(found);
      return setFocus(Object.keys(found)[0]);
    }
    const errors = Object.entries(errorsByField(messages)).filter(([name]) =>
      fields.some((field) => field.name === name),
    );
    errors.forEach(([name, error]) => setError(name, error, { shouldFocus: true }));
    if (errors.length === 0) setProblem(message);
    else pointAtErrors();
  }

  /** Ends a field's conflict, with this in the field, or else with what was saved meanwhile. */
  function settle(name, typed) {
    const { [name]: saved, ...others } = conflicts;
    const seen = attempts.see({ [name]: saved });
    setValue(name, typed ?? showValues(fields, seen)[name], { shouldDirty: true });
    setConflicts(others);
  }

  // In a long form, the field at fault may be out of sight.
  const pointAtErrors = () =>
    setProblem(fields.length > 3 ? "Check the fields marked in red." : null);

  /** Runs `act` on the checked values, and shows its failure as the form's own. */
  const { run: withValues } = useAction(async (act) => {
    setProblem(null);
    await Promise.all(unfinished);
    return handleSubmit((values) => act(values), pointAtErrors)();
  }, showRefusal);

  /** A save waits for this work on a field, such as an upload, and fails if it does. */
  function waitFor(work) {
    unfinished.add(work);
    return work.finally(() => unfinished.delete(work));
  }

  function finish(result) {
    hasFinished.current = true;
    onSaved?.(result);
  }

  const submit = () => withValues(async (values) => finish(await attempts.attempt(save, values)));

  return {
    fields,
    control,
    setValue,
    subscribe,
    problem: problem ?? askAbout(fields, conflicts),
    conflicts,
    settle,
    waitFor,
    withValues,
    submit,
    submitOnEnter: fields.length <= 2 ? submit : undefined,
    finish,
    tries: formState.submitCount,
    isEdited: formState.isDirty,
    isFinished: () => hasFinished.current,
  };
}
