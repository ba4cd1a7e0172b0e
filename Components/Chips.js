import { memo } from "react";
import { StyleSheet } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { useSteady } from "../hooks/useSteady.js";
import { feelChoice } from "../utils/haptics.js";
import { toggled } from "../utils/toggled.js";
import { Row } from "./Layout.js";
import { PoppingIcon } from "./PoppingIcon.js";
import { Strip } from "./Strip.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

const Chip = memo(function Chip({ option, label, role, isOn, onChoose }) {
  const styles = useStyles(stylesFor);
  return (
    <Touch
      role={role}
      aria-label={label}
      {...{ [role === "tab" ? "aria-selected" : "aria-checked"]: isOn }}
      onPress={() => onChoose(option)}
      style={[styles.chip, isOn && styles.on]}
    >
      {isOn && role === "checkbox" && <PoppingIcon name="check" tone="onTomato" size={16} />}
      <Text kind="label" tone={isOn ? "onTomato" : "text"}>
        {label}
      </Text>
    </Touch>
  );
});

/**
 * One chip for each entry of `options`, a table from value to label. With the role "checkbox",
 * `value` is a list. `scrolls` keeps them on one line.
 */
export function Chips({ label, options, value, onChange, role = "radio", scrolls }) {
  const isMany = role === "checkbox";

  const choose = useSteady((option) => {
    feelChoice();
    onChange(isMany ? toggled(value, option) : option);
  });

  const chips = (
    <Row
      wrap={!scrolls}
      role={{ radio: "radiogroup", tab: "tablist", checkbox: "group" }[role]}
      aria-label={label}
    >
      {Object.entries(options).map(([option, text]) => (
        <Chip
          key={option}
          label={text}
          role={role}
          isOn={isMany ? value.includes(option) : value === option}
          option={option}
          onChoose={choose}
        />
      ))}
    </Row>
  );
  return scrolls ? <Strip>{chips}</Strip> : chips;
}

export const chipLook = ({ color, radius, space }) => ({
  maxWidth: "100%",
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: space.xs,
  paddingHorizontal: space.md,
  paddingVertical: space.xs,
  borderRadius: radius.xl,
  borderWidth: 1,
  borderColor: color.rule,
  backgroundColor: color.card,
});

const stylesFor = (theme) =>
  StyleSheet.create({
    chip: chipLook(theme),
    on: { backgroundColor: theme.color.tomatoFill, borderColor: theme.color.tomato },
  });
