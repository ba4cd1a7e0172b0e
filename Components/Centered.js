import { StyleSheet, View } from "react-native";
import { useStyles, useTheme } from "../context/ThemeContext.js";

/** A screen's gutters, and its limit on wide screens: one of the theme's widths. */
export function Centered({ width = "column", style, children }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.centered, { maxWidth: useTheme().width[width] }, style]}>{children}</View>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    centered: { width: "100%", alignSelf: "center", paddingHorizontal: theme.space.md },
  });
