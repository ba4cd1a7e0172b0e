import { messageSchema } from "@fornovia/domain/deals/requests.js";
import { validate } from "@fornovia/domain/validation.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../Components/Button.js";
import { Column, Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { Labelled } from "../../../Components/form/Labelled.js";
import { LeaveGuard } from "../../../Components/form/LeaveGuard.js";
import { Input } from "../../../Components/form/TextField.js";
import { useServices } from "../../../context/AppContext.js";
import { useAction } from "../../../hooks/useAction.js";
import { useKept } from "../../../hooks/useKept.js";
import { whereItGoes } from "./messageField.js";

const NO_DRAFT = { text: "" };
// The draft outlives the screen, so only leaving the app needs a question.
const isKept = () => true;

/** Where the caterer writes to the guest. A draft waits with its deal until it is sent. */
export function Composer({ inquiry: { id, deal } }) {
  const { adminApi, device } = useServices();
  const [draft, setDraft] = useKept("draft", NO_DRAFT, deal.id);
  const [problem, setProblem] = useState(null);
  const isWriting = draft.text !== "";

  function edit(text) {
    setDraft({ text, requestId: device.newId() });
    setProblem(null);
  }

  const sending = useAction(
    async () => {
      const { fields } = validate(messageSchema, draft);
      setProblem(fields?.text);
      if (fields) return;
      await adminApi.writeMessage(id, draft);
      setDraft(NO_DRAFT);
    },
    ({ message }) => setProblem(message),
  );

  return (
    <Column gap="sm">
      <Labelled error={problem}>
        <Input
          multiline
          aria-label="Write a message"
          placeholder="Write a message"
          value={draft.text}
          onChange={edit}
          readOnly={sending.isBusy}
          isWrong={Boolean(problem)}
          rows={isWriting ? 5 : 1}
          style={[styles.box, isWriting && styles.open]}
        />
      </Labelled>
      {isWriting && (
        <Row wrap>
          <Text kind="small" tone="muted" style={styles.hint}>
            {whereItGoes(deal.email)}
          </Text>
          <Button icon="send" label="Send" aria-label="Send message" onPress={sending.run} />
        </Row>
      )}
      <LeaveGuard isEdited={isWriting} isFinished={isKept} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 11, textAlignVertical: "top" },
  open: { minHeight: 124 },
  hint: { flexGrow: 1, flexBasis: 150 },
});
