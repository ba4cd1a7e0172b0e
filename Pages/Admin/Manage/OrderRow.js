import { memo, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../Components/Button.js";
import { Row, cardLook } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { useStyles } from "../../../context/ThemeContext.js";

export const OrderRow = memo(function OrderRow({ name, isRetired, at, isLast, wasMoved, onMove }) {
  const styles = useStyles(stylesFor);
  const row = useRef(null);
  // A browser keeps the keyboard's focus on a row that moves, but doesn't follow it.
  useEffect(() => {
    if (wasMoved) row.current.scrollIntoView?.({ block: "nearest" });
  }, [at, wasMoved]);

  // At an end it only looks disabled, since a disabled button would drop the focus.
  const arrow = (where, icon, to, isAtEnd) => (
    <IconButton
      label={`Move ${name} ${where}`}
      icon={icon}
      tone={isAtEnd ? "rule" : "text"}
      onPress={() => onMove(at, to)}
    />
  );

  return (
    <Row ref={row} wrap gap="none" style={[styles.row, wasMoved && styles.moved]}>
      <Text kind="strong" tone={isRetired ? "muted" : "text"} style={styles.name}>
        {at + 1}. {name}
        {isRetired && " (retired)"}
      </Text>
      <Row gap="none">
        {arrow("to the top", "arrow-collapse-up", 0, at === 0)}
        {arrow("up", "arrow-up", at - 1, at === 0)}
        {arrow("down", "arrow-down", at + 1, isLast)}
      </Row>
    </Row>
  );
});

const stylesFor = (theme) =>
  StyleSheet.create({
    row: { ...cardLook(theme), padding: theme.space.sm, paddingLeft: theme.space.md },
    name: { flexGrow: 1, flexBasis: 120 },
    moved: { backgroundColor: theme.tint("tomato") },
  });
