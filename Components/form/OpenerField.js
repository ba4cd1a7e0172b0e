import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStyles } from "../../context/ThemeContext.js";
import { Icon } from "../Icon.js";
import { Sheet } from "../Sheet.js";
import { Text } from "../Text.js";
import { Touch } from "../Touch.js";
import { Labelled, inputLook } from "./Labelled.js";

/** Looks like an input, and opens a sheet. `renderPicker` gets the function that closes it. */
export function OpenerField({ label, hint, error, text, placeholder, icon, renderPicker }) {
  const styles = useStyles(stylesFor);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <Labelled label={label} hint={hint} error={error}>
      <Touch
        aria-label={`${label}: ${text || placeholder}`}
        onPress={() => setIsOpen(true)}
        style={styles.opener}
      >
        <Text tone={text ? "text" : "muted"} grow>
          {text || placeholder}
        </Text>
        <Icon name={icon} tone="muted" />
      </Touch>
      {isOpen && (
        <Sheet title={label} onClose={close}>
          {renderPicker(close)}
        </Sheet>
      )}
    </Labelled>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    opener: { ...inputLook(theme), flexDirection: "row", alignItems: "center" },
  });
