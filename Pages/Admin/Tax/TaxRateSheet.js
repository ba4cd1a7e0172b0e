import { taxRowSchema } from "@fornovia/domain/catalog/settings.js";
import * as v from "valibot";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";

const ZIP = { name: "zip", label: "ZIP code", inputMode: "numeric", autoFocus: true };
const FIELDS = [
  { name: "rate", label: "Tax rate", kind: "percent", hint: "State and local tax together." },
  { name: "jurisdiction", label: "Jurisdiction", hint: "Guests see it beside the rate." },
];
const correctionSchema = v.omit(taxRowSchema, ["zip"]);

/** Corrects a row of the tax table, or adds one when `row` is empty. */
export function TaxRateSheet({ row, onClose }) {
  const { adminApi } = useServices();
  const toast = useToast();
  const adding = {
    title: "Add a ZIP code",
    fields: [ZIP, ...FIELDS],
    schema: taxRowSchema,
    save: (values) => adminApi.addTaxRate(values),
  };
  const correcting = {
    title: `ZIP ${row.zip}`,
    fields: FIELDS,
    schema: correctionSchema,
    save: (_values, { edit }) => adminApi.updateTaxRate(row.zip, edit),
    removal: {
      question: { title: `Delete ZIP ${row.zip}?`, text: "It will take your state base rate." },
      remove: () => adminApi.removeTaxRate(row.zip),
    },
  };
  return (
    <FormSheet
      {...(row.zip ? correcting : adding)}
      initial={row}
      onSaved={() => toast("Saved.")}
      onClose={onClose}
    />
  );
}
