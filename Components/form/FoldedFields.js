import { useFormState } from "react-hook-form";
import { Fold } from "../Fold.js";
import { Column } from "../Layout.js";
import { FormFields } from "./FormFields.js";

/** The fields of a `layout`, in which a fold is `{title, detail, fields}`. */
export const fieldsIn = (layout) => layout.flatMap((entry) => entry.fields ?? entry);

const isFilled = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));

function FieldFold({ form, record, fold: { fields, ...words } }) {
  const { errors } = useFormState({ control: form.control });
  const names = fields.map(({ name }) => name);
  return (
    <Fold
      {...words}
      startsOpen={names.some((name) => isFilled(record[name]))}
      mustOpen={names.some((name) => name in errors || name in form.conflicts)}
    >
      <FormFields form={form} names={names} />
    </Fold>
  );
}

/** Draws a form whose folds are open where the `record` uses them, or where something is wrong. */
export function FoldedFields({ form, layout, record }) {
  return (
    <Column>
      {layout.map((entry) =>
        entry.fields ? (
          <FieldFold key={entry.title} form={form} record={record} fold={entry} />
        ) : (
          <FormFields key={entry.name} form={form} names={[entry.name]} />
        ),
      )}
    </Column>
  );
}
