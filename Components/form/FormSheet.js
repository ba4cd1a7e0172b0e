import { useReport } from "../../context/ScreenContext.js";
import { useForm } from "../../hooks/useForm.js";
import { Button } from "../Button.js";
import { DISCARD_CHANGES, useDialog } from "../Dialog.js";
import { Sheet } from "../Sheet.js";
import { FormFields, FormProblem } from "./FormFields.js";

/** A short form in a sheet, under any `children`. `removal` is `{question, remove}`, for a Delete button. */
export function FormSheet({
  title,
  saveLabel = "Save",
  removal,
  onSaved,
  onClose,
  children,
  ...options
}) {
  const form = useForm({
    ...options,
    onSaved(result) {
      onClose();
      onSaved?.(result);
    },
  });
  const { dialog, ask } = useDialog();
  useReport("unsavedForms", form.isEdited);

  async function close() {
    if (!form.isEdited || (await ask(DISCARD_CHANGES))) onClose();
  }

  async function remove() {
    if (!(await ask({ ...removal.question, yes: "Delete" }))) return;
    await removal.remove();
    onClose();
  }

  const footer = (
    <>
      {removal && <Button kind="outline" label="Delete" onPress={remove} />}
      <Button grow label={saveLabel} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={close} notice={<FormProblem form={form} />} footer={footer}>
      {children}
      <FormFields form={form} />
      {dialog}
    </Sheet>
  );
}
