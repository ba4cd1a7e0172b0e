import { tickSchema } from "@fornovia/domain/deals/checklist.js";
import { useState } from "react";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { useToday } from "../../../hooks/useToday.js";

const FIELDS = [
  { name: "doneOn", label: "Done on", kind: "day" },
  { name: "note", label: "Note (optional)", hint: "The guest never sees it." },
];

export function TickSheet({ inquiry: { id, checklist }, itemId, onClose }) {
  const { adminApi } = useServices();
  const today = useToday();
  const [{ name, doneOn, note }] = useState(checklist.find((item) => item.id === itemId) ?? {});
  return (
    <FormSheet
      title={name}
      saveLabel={doneOn ? "Save" : "Mark as done"}
      fields={FIELDS}
      initial={{ doneOn: doneOn ?? today, note }}
      schema={tickSchema}
      save={(_values, { edit }) => adminApi.tick(id, itemId, edit)}
      onClose={onClose}
    />
  );
}
