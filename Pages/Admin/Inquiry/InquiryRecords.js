// What is kept beside an inquiry: notes, documents, its other versions and its history.
import { notesSchema } from "@fornovia/domain/deals/inquiry.js";
import { formatInstant, formatMoney } from "@fornovia/domain/format.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { versionName } from "@fornovia/domain/plans/summaries.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Badge } from "../../../Components/Badge.js";
import { Button } from "../../../Components/Button.js";
import { DocumentRow } from "../../../Components/DocumentRow.js";
import { Card, Column, Row, Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { Text } from "../../../Components/Text.js";
import { FormSheet } from "../../../Components/form/FormSheet.js";
import { useServices } from "../../../context/AppContext.js";

const NOTES_FIELDS = [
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
          fields={NOTES_FIELDS}
          initial={inquiry}
          schema={notesSchema}
          save={(values) => adminApi.saveNotes(inquiry.id, values)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}

export function Paperwork({ inquiry }) {
  const navigation = useNavigation();
  const link = (table) => () =>
    navigation.navigate("Record", { table, id: "new", inquiry: inquiry.id });
  return (
    <Section title="Documents">
      {inquiry.documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      <Row wrap>
        <Button
          kind="outline"
          icon="paperclip"
          label="Link a document"
          onPress={link("documents")}
        />
        <Button kind="quiet" label="Link an event" onPress={link("events")} />
      </Row>
    </Section>
  );
}

export function Versions({ inquiry, onOpen }) {
  const navigation = useNavigation();
  return (
    <Section title="Versions">
      {inquiry.versions.map(({ id, revisionOf, source, status, booked, createdAt, totalCents }) => (
        <ListRow
          key={id}
          title={versionName({ isRevision: Boolean(revisionOf), source })}
          detail={`${formatInstant(createdAt)} · ${formatMoney(totalCents)}`}
          onPress={id === inquiry.id ? undefined : () => onOpen(id)}
        >
          <Badge status={status} label={booked ? "Booked" : INQUIRY_STATUSES[status]} />
          {id === inquiry.id && <Badge label="Shown here" />}
        </ListRow>
      ))}
      <Row>
        <Button
          kind="outline"
          icon="phone-outline"
          label="Take a change by phone"
          onPress={() => navigation.navigate("PhoneInquiry", { revises: inquiry.id })}
        />
      </Row>
    </Section>
  );
}

export function StatusHistory({ inquiry: { createdAt, statusChanges } }) {
  return (
    <Section title="Status history">
      <Card>
        {[{ status: "new", changedAt: createdAt, message: "" }, ...statusChanges].map(
          ({ status, changedAt, message }, at) => (
            <Column key={at} gap="none">
              <Text kind="strong">{INQUIRY_STATUSES[status]}</Text>
              <Text kind="small" tone="muted">
                {formatInstant(changedAt)}
              </Text>
              {message !== "" && <Text kind="small">“{message}”</Text>}
            </Column>
          ),
        )}
      </Card>
    </Section>
  );
}
