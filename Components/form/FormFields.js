import { useController } from "react-hook-form";
import { Column } from "../Layout.js";
import { Notice } from "../Notice.js";
import { AddressFields } from "./AddressFields.js";
import { ChipsField } from "./ChipsField.js";
import { Conflict } from "./Conflict.js";
import { DateField } from "./DateField.js";
import { PercentField } from "./PercentField.js";
import { SelectField } from "./SelectField.js";
import { TextField } from "./TextField.js";
import { DateTimeField } from "./TimeField.js";
import { Toggle } from "./Toggle.js";

// The control for each kind of field, and what it is given besides the field's own description.
const CONTROLS = {
  text: [TextField],
  paragraphs: [TextField, { multiline: true, onSubmitEditing: undefined }],
  email: [TextField, { inputMode: "email", autoCapitalize: "none", autoCorrect: false }],
  phone: [TextField, { inputMode: "tel" }],
  integer: [TextField, { inputMode: "numeric" }],
  decimal: [TextField, { inputMode: "decimal" }],
  money: [TextField, { inputMode: "decimal", prefix: "$" }],
  percent: [PercentField],
  toggle: [Toggle],
  choice: [ChipsField],
  choices: [ChipsField, { role: "checkbox" }],
  select: [SelectField],
  day: [DateField],
  dateTime: [DateTimeField],
  address: [AddressFields],
  optionalAddress: [AddressFields],
};

function FormField({ form, field }) {
  const { name, kind = "text", Control: Custom, Value, ...description } = field;
  const { field: typed, fieldState } = useController({ control: form.control, name });
  const [Control, preset] = Custom ? [Custom, { form }] : CONTROLS[kind];
  const { ref, value, onChange } = typed;
  return (
    <>
      <Control
        {...([TextField, PercentField].includes(Control)
          ? { ref, onSubmitEditing: form.submitOnEnter }
          : { errors: fieldState.error?.parts })}
        {...preset}
        {...description}
        value={value}
        onChange={onChange}
        error={fieldState.error?.message}
      />
      {name in form.conflicts && <Conflict form={form} field={field} typed={value} />}
    </>
  );
}

/** Draws a form from `useForm`: all of its fields, or those in `names`. */
export function FormFields({ form, names }) {
  return (
    <Column>
      {form.fields
        .filter(({ name }) => !names || names.includes(name))
        .map((field) => (
          <FormField key={field.name} form={form} field={field} />
        ))}
    </Column>
  );
}

/** Why the last save failed. It belongs beside the button, where the person is looking. */
export function FormProblem({ form }) {
  return form.problem && <Notice tone="tomato" text={form.problem} />;
}
