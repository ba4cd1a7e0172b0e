import { StyleSheet } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { IconTile } from "./Icon.js";
import { Column } from "./Layout.js";
import { Text } from "./Text.js";

/** Says why there is nothing here. Its children are what to do next. */
export function EmptyState({ icon, title, hint, children }) {
  return (
    <Column style={useStyles(stylesFor).empty}>
      <IconTile icon={icon} size={64} />
      <Column gap="xs">
        <Text kind="heading" centered>
          {title}
        </Text>
        {hint && (
          <Text tone="muted" centered>
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const stylesFor = ({ space, width }) =>
  StyleSheet.create({
    empty: {
      width: "100%",
      maxWidth: width.dialog,
      alignSelf: "center",
      alignItems: "center",
      paddingVertical: space.lg,
    },
  });
