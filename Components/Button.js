import { ActivityIndicator, StyleSheet } from "react-native";
import { useStyles, useTheme } from "../context/ThemeContext.js";
import { useAction } from "../hooks/useAction.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

const LABEL_TONES = { primary: "onTomato", outline: "text", quiet: "tomato", paper: "onPaper" };

/** While an async `onPress` runs the button shows it, and a failure becomes a toast. */
export function Button({ label, icon, kind = "primary", onPress, disabled, grow, ...props }) {
  const styles = useStyles(stylesFor);
  const { color } = useTheme();
  const { run, isBusy } = useAction(onPress);
  const tone = disabled ? "muted" : LABEL_TONES[kind];
  return (
    <Touch
      aria-label={label}
      aria-busy={isBusy}
      onPress={run}
      disabled={disabled}
      style={[
        styles.button,
        styles[kind],
        disabled && kind !== "quiet" && styles.disabled,
        grow && styles.grow,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text kind="strong" tone={tone} centered>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({ label, icon, tone = "text", outlined, disabled, ...touch }) {
  const styles = useStyles(stylesFor);
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      style={[styles.round, outlined && styles.outline, disabled && styles.faded]}
      {...touch}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Touch>
  );
}

const stylesFor = ({ color, radius, space, touch }) =>
  StyleSheet.create({
    button: {
      minHeight: 48,
      maxWidth: "100%",
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.md,
    },
    primary: { backgroundColor: color.tomatoFill },
    paper: { backgroundColor: color.paper },
    outline: { borderWidth: 1, borderColor: color.outline },
    quiet: { minHeight: touch, paddingHorizontal: space.sm },
    disabled: { backgroundColor: color.rule, borderColor: color.rule },
    faded: { opacity: 0.35 },
    grow: { flexGrow: 1, flexShrink: 1 },
    round: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
  });
