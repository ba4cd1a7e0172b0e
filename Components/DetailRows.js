import { StyleSheet } from "react-native";
import { Card, Row } from "./Layout.js";
import { Text } from "./Text.js";

/** A card of `{label, value}` rows. */
export function DetailRows({ rows, children }) {
  return (
    <Card gap="sm">
      {rows.map(({ label, value, isStrong }) => (
        <Row key={label} top>
          <Text tone="muted" style={styles.label}>
            {label}
          </Text>
          <Text kind={isStrong ? "strong" : "body"} selectable grow>
            {value}
          </Text>
        </Row>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { width: "33%", maxWidth: 150 } });
