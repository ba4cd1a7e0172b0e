import { preferenceSchema } from "@fornovia/domain/celebrations/celebrations.js";
import * as v from "valibot";
import { FormSheet } from "../../Components/form/FormSheet.js";
import { useStores } from "../../context/AppContext.js";

const SCHEMA = v.omit(preferenceSchema, ["kind"]);
const FIELDS = [
  {
    name: "text",
    label: "What is it?",
    placeholder: "Two guests with a nut allergy",
    autoFocus: true,
  },
];

export function AllergySheet(sheet) {
  const { celebrations } = useStores();
  return (
    <FormSheet
      {...sheet}
      title="An allergy or dietary need"
      saveLabel="Share with this inquiry"
      fields={FIELDS}
      schema={SCHEMA}
      save={({ text }) => celebrations.savePreference({ kind: "dietary", text })}
    />
  );
}
