import { StyleSheet } from "react-native";
import { Card, Row } from "./Layout.js";
import { Text } from "./Text.js";

/** A card of `{label, value}` rows. */
export function DetailRows({ rows, children }) {
  return (
    <Card gap="sm">
      {rows.map(({ label, value, isStrong }) => (
        <Row key={label} top wrap style={styles.row}>
          <Text tone="muted" style={styles.label}>
            {label}
          </Text>
          <Text kind={isStrong ? "strong" : "body"} selectable style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { minWidth: "30%" },
  value: { flexGrow: 1, flexBasis: "62%", maxWidth: "100%" },
});
