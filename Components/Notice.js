import { StyleSheet } from "react-native";
import { useStyles, useTheme } from "../context/ThemeContext.js";
import { Icon } from "./Icon.js";
import { Column, Row } from "./Layout.js";
import { Text } from "./Text.js";

const ICONS = {
  sky: "information-outline",
  basil: "check-circle-outline",
  crust: "alert-outline",
  tomato: "alert-circle-outline",
  muted: "information-outline",
};

/** A tinted note, with its `text` or a richer `detail`. Its children are what can be done about it. */
export function Notice({ tone = "sky", icon = ICONS[tone], title, text, detail, children }) {
  const styles = useStyles(stylesFor);
  const { tint, edge } = useTheme();
  return (
    <Row
      top
      role={tone === "tomato" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: tint(tone), borderColor: edge(tone) }]}
    >
      <Icon name={icon} tone={tone} size={20} />
      <Column gap="xs" grow>
        {title && (
          <Text kind="label" tone={tone}>
            {title}
          </Text>
        )}
        {text ? <Text kind="small">{text}</Text> : null}
        {detail}
        {children && (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    notice: {
      padding: 12,
      borderRadius: theme.radius.md,
      borderWidth: 1,
    },
    actions: { marginTop: theme.space.xs },
  });
