import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext.js";
import { TitleAndHint } from "../TitleAndHint.js";
import { Touch } from "../Touch.js";

/** The whole row is the switch, so it is easy to hit. */
export function Toggle({ label, hint, value, onChange }) {
  const styles = useStyles(stylesFor);
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <TitleAndHint grow title={label} hint={hint} />
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const stylesFor = ({ color, radius, space }) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: color.outline },
    on: { alignItems: "flex-end", backgroundColor: color.basil },
    thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: color.card },
  });
