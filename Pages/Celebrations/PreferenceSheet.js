import { preferenceSchema } from "@fornovia/domain/celebrations/celebrations.js";
import { FormSheet } from "../../Components/form/FormSheet.js";
import { useStores } from "../../context/AppContext.js";

const FIELDS = [
  {
    name: "kind",
    label: "Kind",
    kind: "choice",
    options: { food: "Food", interest: "Interest", dietary: "Dietary need" },
  },
  { name: "text", label: "What is it?", autoFocus: true },
];

export function PreferenceSheet({ preference, onSaved, onClose }) {
  const { celebrations } = useStores();
  return (
    <FormSheet
      title={preference.id ? "Edit preference" : "Add a preference"}
      fields={FIELDS}
      initial={preference}
      schema={preferenceSchema}
      save={(values, attempt) => celebrations.savePreference({ ...preference, ...values }, attempt)}
      removal={
        preference.id && {
          question: { title: "Delete this preference?", text: preference.text },
          remove: () => celebrations.removePreference(preference.id),
        }
      }
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
