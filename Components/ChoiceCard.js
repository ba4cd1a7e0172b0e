import { StyleSheet, View } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { feelChoice } from "../utils/haptics.js";
import { Icon } from "./Icon.js";
import { Column, Row } from "./Layout.js";
import { PoppingIcon } from "./PoppingIcon.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

const MARKS = {
  radio: { on: "check-circle", off: "circle-outline" },
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
};

function Choice({ role = "radio", isOn, disabled, onPress, style, children }) {
  const styles = useStyles(stylesFor);

  function press() {
    feelChoice();
    onPress();
  }

  return (
    <Touch
      role={role}
      aria-checked={isOn}
      disabled={disabled}
      onPress={press}
      style={[styles.card, style, disabled && styles.disabled, isOn && styles.on]}
    >
      {children}
    </Touch>
  );
}

/** A small choice: whatever is passed in, over its title. */
export function ChoiceTile({ title, children, ...choice }) {
  return (
    <Choice {...choice} style={useStyles(stylesFor).tile}>
      {children}
      <Text kind="label" tone={choice.isOn ? "tomato" : "text"} centered>
        {title}
      </Text>
    </Choice>
  );
}

/** `problem` says why it can't be chosen, and disables it. `figure` sits across from the title. */
export function ChoiceCard({
  role = "radio",
  title,
  figure,
  detail,
  problem,
  icon,
  leading,
  isOn,
  disabled = Boolean(problem),
  onPress,
  children,
}) {
  return (
    <Choice role={role} isOn={isOn} disabled={disabled} onPress={onPress}>
      {icon ? <Icon name={icon} tone={disabled ? "muted" : "tomato"} size={26} /> : leading}
      <Column gap="none" grow>
        <Row wrap spread gap="none">
          <Text kind="strong" tone={disabled ? "muted" : "text"}>
            {title}
          </Text>
          {figure}
        </Row>
        {detail ? (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {children}
        {problem && (
          <Text kind="label" tone="crust">
            {problem}
          </Text>
        )}
      </Column>
      {isOn ? (
        <PoppingIcon name={MARKS[role].on} tone="tomato" />
      ) : (
        <Icon name={MARKS[role].off} tone={disabled ? "rule" : "outline"} />
      )}
    </Choice>
  );
}

/** Controls that belong to the card above, and so can't be inside what is pressed. */
export function ChoiceDrawer({ children }) {
  return <View style={useStyles(stylesFor).drawer}>{children}</View>;
}

const stylesFor = ({ color, radius, tint }) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: 12,
      padding: 12,
      borderRadius: radius.md,
      borderWidth: 1.5,
      borderColor: color.rule,
      backgroundColor: color.card,
    },
    tile: { flexDirection: "column", justifyContent: "center", gap: 2, padding: 8 },
    drawer: {
      marginHorizontal: 12,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderWidth: 1.5,
      borderTopWidth: 0,
      borderBottomLeftRadius: radius.md,
      borderBottomRightRadius: radius.md,
      borderColor: color.rule,
      backgroundColor: color.card,
    },
    on: { borderColor: color.tomato, backgroundColor: tint("tomato") },
    disabled: { backgroundColor: color.background },
  });
