import { StyleSheet } from "react-native";
import { useStyles } from "../../context/ThemeContext.js";
import { IconButton } from "../Button.js";
import { Column, Row } from "../Layout.js";
import { Text } from "../Text.js";
import { Input } from "./TextField.js";

/** A whole number, to type or to nudge. */
export function Stepper({ label, hint, value, onChange, step = 1 }) {
  const styles = useStyles(stylesFor);
  const things = label.toLowerCase();
  return (
    <Row wrap spread>
      <Column gap="none" style={styles.words}>
        <Text kind="strong">{label}</Text>
        <Text kind="small" tone="muted">
          {hint}
        </Text>
      </Column>
      <Row gap="xs">
        <IconButton
          outlined
          label={`Fewer ${things}`}
          icon="minus"
          disabled={value === 0}
          onPress={() => onChange(Math.max(0, value - step))}
        />
        <Input
          aria-label={label}
          inputMode="numeric"
          maxLength={5}
          placeholder="0"
          value={value === 0 ? "" : String(value)}
          onChange={(text) => onChange(Math.abs(parseInt(text.replaceAll(",", ""), 10)) || 0)}
          style={styles.number}
        />
        <IconButton
          outlined
          label={`More ${things}`}
          icon="plus"
          onPress={() => onChange(value + step)}
        />
      </Row>
    </Row>
  );
}

const stylesFor = ({ type }) =>
  StyleSheet.create({
    words: { flexGrow: 1, flexBasis: 120 },
    number: {
      width: 76,
      paddingHorizontal: 0,
      textAlign: "center",
      fontFamily: type.figure.fontFamily,
      fontSize: type.figure.fontSize,
    },
  });
