import { memo } from "react";
import { Text as NativeText, StyleSheet } from "react-native";
import { useStyles } from "../context/ThemeContext.js";

/** `kind` is one of the theme's type styles, `tone` one of its colors, and `level` makes a heading. */
export const Text = memo(function Text({
  kind = "body",
  tone = "text",
  level,
  centered,
  grow,
  style,
  ...props
}) {
  const styles = useStyles(stylesFor);
  return (
    <NativeText
      {...(level && { role: "heading", "aria-level": level })}
      style={[
        styles.wraps,
        styles[kind],
        styles[tone],
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
});

const stylesFor = (theme) =>
  StyleSheet.create({
    ...theme.type,
    ...Object.fromEntries(Object.entries(theme.color).map(([tone, color]) => [tone, { color }])),
    wraps: { flexShrink: 1, minWidth: 0 },
    centered: { textAlign: "center" },
    grow: { flex: 1 },
  });
