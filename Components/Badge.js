import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { STATUS_TONES } from "../constants/looks.js";
import { useStyles, useTheme } from "../context/ThemeContext.js";
import { Text } from "./Text.js";

/** One that `isLoud` is filled, for what is unread. */
export const Badge = memo(function Badge({
  label,
  status,
  tone = STATUS_TONES[status] ?? "muted",
  isLoud,
}) {
  const styles = useStyles(stylesFor);
  const { tint, edge } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: tint(tone), borderColor: edge(tone) },
        isLoud && styles.loud,
      ]}
    >
      <Text kind="caption" tone={isLoud ? "onTomato" : tone}>
        {label}
      </Text>
    </View>
  );
});

const stylesFor = ({ color, radius }) =>
  StyleSheet.create({
    badge: {
      maxWidth: "100%",
      paddingHorizontal: 10,
      paddingVertical: 2,
      borderWidth: 1,
      borderRadius: radius.md,
    },
    loud: { backgroundColor: color.tomatoFill, borderColor: color.tomato },
  });
