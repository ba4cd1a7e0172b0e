import { StyleSheet, View } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { Card, Column } from "./Layout.js";

const BAR_WIDTHS = ["45%", "90%", "70%"];

export function Skeleton({ cards = 3 }) {
  const styles = useStyles(stylesFor);
  return (
    <Column gap="sm" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cards }, (_card, at) => (
        <Card key={at} gap="sm">
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const stylesFor = ({ color, radius }) =>
  StyleSheet.create({ bar: { height: 14, borderRadius: radius.sm, backgroundColor: color.rule } });
