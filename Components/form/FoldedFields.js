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

/** The layout, with each run of fields between its folds as one list of names. */
function inRuns(layout) {
  const runs = [];
  for (const entry of layout) {
    if (entry.fields) runs.push(entry);
    else if (Array.isArray(runs.at(-1))) runs.at(-1).push(entry.name);
    else runs.push([entry.name]);
  }
  return runs;
}

/** Draws a form whose folds are open where the `record` uses them, or where something is wrong. */
export function FoldedFields({ form, layout, record }) {
  return (
    <Column>
      {inRuns(layout).map((run, at) =>
        run.fields ? (
          <FieldFold key={at} form={form} record={record} fold={run} />
        ) : (
          <FormFields key={at} form={form} names={run} />
        ),
      )}
    </Column>
  );
}
