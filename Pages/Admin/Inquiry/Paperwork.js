import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../Components/Button.js";
import { DocumentRow } from "../../../Components/DocumentRow.js";
import { Row, Section } from "../../../Components/Layout.js";

export function Paperwork({ inquiry }) {
  const navigation = useNavigation();
  const link = (table) => () =>
    navigation.navigate("Record", { table, id: "new", inquiry: inquiry.id });
  return (
    <Section
      title="Documents"
      hint={!inquiry.email && "A document is linked to an email, so add one first."}
    >
      {inquiry.documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {inquiry.email !== "" && (
        <Row wrap>
          <Button
            kind="outline"
            icon="paperclip"
            label="Link a document"
            onPress={link("documents")}
          />
          {!inquiry.eventId && (
            <Button kind="quiet" label="Link an event" onPress={link("events")} />
          )}
        </Row>
      )}
    </Section>
  );
}
