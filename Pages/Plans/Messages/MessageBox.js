import { messageSchema } from "@fornovia/domain/deals/requests.js";
import { formatNumber } from "@fornovia/domain/format.js";
import { MAX_NOTES_LENGTH } from "@fornovia/domain/limits.js";
import { validate } from "@fornovia/domain/validation.js";
import { Platform, StyleSheet } from "react-native";
import { Button } from "../../../Components/Button.js";
import { Row } from "../../../Components/Layout.js";
import { Labelled } from "../../../Components/form/Labelled.js";
import { Input } from "../../../Components/form/TextField.js";
import { useStores } from "../../../context/AppContext.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useAction } from "../../../hooks/useAction.js";
import { useSaved } from "../../../hooks/useSaved.js";

const COUNTED_FROM = MAX_NOTES_LENGTH * 0.9;

/** What is typed here is saved with the plan, so it outlasts leaving the screen. */
export function MessageBox({ planId, onSend }) {
  const styles = useStyles(stylesFor);
  const { conversations, sending } = useStores();
  const typed = useSaved((state) => state.conversations[planId]?.typed ?? "");
  const { value: message, fields } = validate(messageSchema, { text: typed });
  const count = `${formatNumber(typed.length)} of ${formatNumber(MAX_NOTES_LENGTH)} characters.`;
  const error = typed.length > MAX_NOTES_LENGTH && fields && `${count} ${fields.text}`;

  const { run: send } = useAction(async () => {
    onSend();
    await sending.message(planId, message);
    conversations.type(planId, "");
  });

  // Enter alone starts a new line.
  const sendOnShortcut = ({ nativeEvent: { key, ctrlKey, metaKey } }) =>
    key === "Enter" && (ctrlKey || metaKey) && message && send();

  return (
    <Labelled error={error} hint={typed.length >= COUNTED_FROM && count}>
      <Row style={styles.line}>
        <Input
          multiline
          aria-label="Your message"
          placeholder="Write a message"
          value={typed}
          isWrong={Boolean(error)}
          onChange={(text) => conversations.type(planId, text)}
          onKeyPress={sendOnShortcut}
          style={styles.box}
        />
        <Button label="Send" disabled={!message} onPress={send} />
      </Row>
    </Labelled>
  );
}

const stylesFor = ({ color }) =>
  StyleSheet.create({
    line: { alignItems: "flex-end" },
    box: {
      flex: 1,
      maxHeight: 140,
      paddingVertical: 11,
      backgroundColor: color.background,
      // A phone's input grows with its text unasked.
      ...Platform.select({ web: { fieldSizing: "content" } }),
    },
  });
