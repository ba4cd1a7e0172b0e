import { MONTH_NAMES, formatMonth } from "@fornovia/domain/format.js";
import { splitDay, twoDigits } from "@fornovia/domain/time/calendarDay.js";
import { StyleSheet } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

/** The twelve months of the `shown` month's year. Those that end before `earliest` can't be chosen. */
export function MonthChoices({ shown, earliest, onChoose }) {
  const styles = useStyles(stylesFor);
  return MONTH_NAMES.map((name, at) => {
    const month = `${splitDay(shown).year}-${twoDigits(at + 1)}`;
    const isDisabled = `${month}-31` < earliest;
    return (
      <Touch
        key={name}
        aria-label={formatMonth(month)}
        disabled={isDisabled}
        onPress={() => onChoose(month)}
        style={[styles.month, month === shown && styles.shown]}
      >
        <Text kind={isDisabled ? "body" : "strong"} tone={isDisabled ? "outline" : "text"}>
          {name.slice(0, 3)}
        </Text>
      </Touch>
    );
  });
}

const stylesFor = ({ color, radius, tint }) =>
  StyleSheet.create({
    month: {
      width: "33.3%",
      minHeight: 72,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.md,
    },
    shown: { borderWidth: 1.5, borderColor: color.tomato, backgroundColor: tint("tomato") },
  });
