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

/** A visit's need goes only into its plan, since a saved one would stay in a borrowed browser. */
export function AllergySheet({ isVisit, ...sheet }) {
  const { celebrations } = useStores();

  function save({ text }) {
    const need = { kind: "dietary", text };
    return isVisit ? need : celebrations.savePreference(need);
  }

  return (
    <FormSheet
      {...sheet}
      title="An allergy or dietary need"
      saveLabel="Share with this inquiry"
      fields={FIELDS}
      schema={SCHEMA}
      save={save}
    />
  );
}
