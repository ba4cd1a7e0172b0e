import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { Text } from "./Text.js";

export function Column({ gap = "md", grow, style, ...props }) {
  const styles = useStyles(stylesFor);
  return <View style={[styles[gap], grow && styles.grow, style]} {...props} />;
}

export function Row({ gap = "sm", wrap, spread, top, style, ...props }) {
  const styles = useStyles(stylesFor);
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...props}
    />
  );
}

/** As many equal columns as fit, each at least `least` wide. */
export function Grid({ least, gap = "sm", children, ...props }) {
  const styles = useStyles(stylesFor);
  return (
    <Column gap={gap} style={styles.grid} {...props}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis: least }]}>{child}</View>,
      )}
    </Column>
  );
}

export function Card({ style, ...props }) {
  return <Column style={[useStyles(stylesFor).card, style]} {...props} />;
}

export function Section({ title, hint, action, children }) {
  return (
    <Column gap="sm">
      <Row spread>
        <Text kind="heading" level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {hint ? (
        <Text kind="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export const cardLook = (theme) => ({
  padding: theme.space.md,
  borderRadius: theme.radius.lg,
  backgroundColor: theme.color.card,
  boxShadow: theme.shadow.small,
});

const stylesFor = (theme) =>
  StyleSheet.create({
    ...Object.fromEntries(Object.entries(theme.space).map(([name, gap]) => [name, { gap }])),
    grow: { flex: 1 },
    row: { flexDirection: "row", alignItems: "center" },
    wrap: { flexWrap: "wrap" },
    spread: { justifyContent: "space-between" },
    top: { alignItems: "flex-start" },
    grid: { flexDirection: "row", flexWrap: "wrap" },
    cell: { flexGrow: 1, flexShrink: 1 },
    card: cardLook(theme),
  });
