import { Platform, Pressable, StyleSheet } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { takeTap } from "../utils/doubleTaps";

// On the web, Pressable answers the space bar only for buttons.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== " ") return;
  event.preventDefault();
  onPress();
};

/**
 * Anything that can be pressed: big enough for a thumb, and it shows the press. A double tap
 * counts once, unless it `repeats`.
 */
export function Touch({ role = "button", repeats, style, onPress, disabled, ...props }) {
  const styles = useStyles(stylesFor);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => takeTap(event, { repeats }) && onPress()}
      {...(Platform.OS === "web" &&
        role !== "button" &&
        !disabled && { onKeyDown: pressOnSpace(onPress) })}
      style={({ pressed }) => [styles.touch, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    touch: { minHeight: theme.touch, minWidth: theme.touch, userSelect: "none" },
    pressed: { opacity: 0.7 },
  });
