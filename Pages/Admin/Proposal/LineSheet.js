import { LINE_SCHEMAS, formOfLine, isOwn } from "@fornovia/domain/prices/proposalLines.js";
import { validate } from "@fornovia/domain/validation.js";
import { useWatch } from "react-hook-form";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { TextField } from "../../../Components/form/TextField.js";
import { checkValues, showValues } from "../../../utils/fieldValues.js";

const FORMS = { flat: "An amount", perGuest: "For each guest", percent: "A percentage" };

// Where each form keeps its figure.
const FIGURES = {
  flat: { name: "unitCents", kind: "money" },
  perGuest: { name: "unitCents", kind: "money" },
  percent: { name: "rate", kind: "percent" },
};
const QUANTITY = { name: "qty", kind: "decimal" };

function QuantityField({ form, ...field }) {
  const isFlat = useWatch({ control: form.control, name: "form" }) === "flat";
  return isFlat && <TextField inputMode="decimal" {...field} />;
}

/** Typing a % sign makes the caterer's own line a percentage. */
function FigureField({ form, canChangeForm, onChange, label, ...field }) {
  const isPercent = useWatch({ control: form.control, name: "form" }) === "percent";
  function type(text) {
    if (canChangeForm && text.includes("%")) form.setValue("form", "percent");
    onChange(text);
  }
  const look = isPercent ? { label: "Percentage", suffix: "%" } : { label, prefix: "$" };
  return <TextField inputMode="decimal" {...field} {...look} onChange={type} />;
}

function checkLine(line, { form, label, qty, figure }) {
  const { name } = FIGURES[form];
  const { value, fields } = checkValues(
    form === "flat" ? [FIGURES[form], QUANTITY] : [FIGURES[form]],
    { [name]: figure, qty },
    (read) => validate(LINE_SCHEMAS[form], { ...line, ...read, label, perGuest: true }),
  );
  return fields
    ? { fields: { ...fields, ...(fields[name] && { figure: fields[name] }) } }
    : { value };
}

/** `onReplace` gets the line that takes this one's place. A new line has no `onRemove`. */
export function LineSheet({ line, isDiscount, onReplace, onRemove, onClose }) {
  const form = formOfLine(line);
  const canChangeForm = isOwn(line);
  const fields = [
    { name: "label", label: "Description" },
    {
      name: "form",
      label: "Worked out as",
      kind: "choice",
      options: canChangeForm ? FORMS : { [form]: FORMS[form] },
    },
    { name: "qty", label: "Quantity", Control: QuantityField },
    {
      name: "figure",
      label: isDiscount ? "Amount off" : "Price each",
      Control: FigureField,
      canChangeForm,
    },
  ];
  const shown = showValues([FIGURES[form], QUANTITY], {
    ...line,
    qty: form === "flat" ? line.qty : 1,
  });

  // A phone's number pad has no minus, so a discount is typed as what comes off.
  function save(edited) {
    const { name } = FIGURES[formOfLine(edited)];
    onReplace({ ...edited, [name]: isDiscount ? -Math.abs(edited[name]) : edited[name] });
  }

  return (
    <FormSheet
      title={`${onRemove ? "Edit this" : "Add a"} ${isDiscount ? "discount" : "line"}`}
      fields={fields}
      initial={{
        ...shown,
        label: line.label,
        form,
        figure: shown[FIGURES[form].name].replace("-", ""),
      }}
      check={(typed) => checkLine(line, typed)}
      save={save}
      removal={
        onRemove && { question: { title: "Delete this line?", text: line.label }, remove: onRemove }
      }
      onClose={onClose}
    />
  );
}
