import { crewNoteSchema } from "@fornovia/domain/kitchen/prepSheet.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../Components/Button.js";
import { Card, Column, Grid, Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";
import { useStyles } from "../../../context/ThemeContext.js";

const FIELDS = [
  {
    name: "crewNote",
    label: "Note",
    kind: "paragraphs",
    hint: "It prints on the prep and kitchen sheets. The guest never sees it.",
    placeholder: "The gate code, where to park, who to ask for",
    autoFocus: true,
  },
];

function NoteCard({ title, isWarning, action, children }) {
  const styles = useStyles(stylesFor);
  return (
    <Card gap="xs" style={[styles.card, isWarning && styles.warning]}>
      <Row spread>
        <Text kind="heading" level={2} tone={isWarning ? "tomato" : "text"}>
          {title}
        </Text>
        <Column style={styles.tight}>{action}</Column>
      </Row>
      {children}
    </Card>
  );
}

/** What the crew reads first: the dietary needs, the guest's words beside them, and the caterer's. */
export function PrepNotes({ sheet }) {
  const { inquiryId, dietaryNeeds, guestNotes, crewNote } = sheet;
  const { adminApi } = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const editButton = (
    <Button
      kind="quiet"
      label={crewNote ? "Edit" : "Add a note"}
      onPress={() => setIsEditing(true)}
    />
  );

  return (
    <Column gap="sm">
      <Grid least={300}>
        <NoteCard title="Dietary needs" isWarning={dietaryNeeds.length > 0}>
          {dietaryNeeds.map((need) => (
            <Text key={need} kind="strong" selectable>
              {need}
            </Text>
          ))}
          {dietaryNeeds.length === 0 && <Text tone="muted">None shared.</Text>}
        </NoteCard>
        {guestNotes !== "" && (
          <NoteCard title="The guest's notes">
            <Text selectable>{guestNotes}</Text>
          </NoteCard>
        )}
      </Grid>
      <NoteCard title="Note for the crew" action={editButton}>
        {crewNote !== "" && <Text selectable>{crewNote}</Text>}
      </NoteCard>
      {isEditing && (
        <FormSheet
          title="Note for the crew"
          fields={FIELDS}
          initial={sheet}
          schema={crewNoteSchema}
          save={(_values, { edit }) => "crewNote" in edit && adminApi.saveCrewNote(inquiryId, edit)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}

const stylesFor = ({ edge, tint }) =>
  StyleSheet.create({
    card: { flexGrow: 1 },
    warning: { backgroundColor: tint("tomato"), borderWidth: 1, borderColor: edge("tomato") },
    tight: { marginVertical: -10 },
  });
