import { notesSchema } from "@fornovia/domain/deals/requests.js";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Card, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";

const FIELDS = [
  {
    name: "notes",
    label: "Notes",
    kind: "paragraphs",
    hint: "The guest never sees these.",
    autoFocus: true,
  },
];

export function PrivateNotes({ inquiry }) {
  const { adminApi } = useServices();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section
      title="Private notes"
      action={
        <Button
          kind="quiet"
          label={inquiry.notes ? "Edit notes" : "Add a note"}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      {inquiry.notes !== "" && (
        <Card>
          <Text selectable>{inquiry.notes}</Text>
        </Card>
      )}
      {isEditing && (
        <FormSheet
          title="Private notes"
          fields={FIELDS}
          initial={inquiry}
          schema={notesSchema}
          save={(_values, { edit }) => "notes" in edit && adminApi.saveNotes(inquiry.id, edit)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
