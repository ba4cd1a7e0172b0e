import createIconSet from "@expo/vector-icons/createIconSet";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import glyphs from "../assets/fonts/icons.json";
import { FONT_FILES } from "../constants/fonts.js";
import { useStyles, useTheme } from "../context/ThemeContext.js";

// Material Design Icons, trimmed to those in use. After naming a new one, run `npm run assets`.
const Glyph = createIconSet(glyphs, "FornoviaIcons", FONT_FILES.FornoviaIcons);

export const ICON_SIZE = 22;

export const Icon = memo(function Icon({ name, tone = "text", size = ICON_SIZE }) {
  return <Glyph aria-hidden name={name} size={size} color={useTheme().color[tone]} />;
});

export const IconTile = memo(function IconTile({ icon, tone = "tomato", size = 48 }) {
  const styles = useStyles(stylesFor);
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: useTheme().tint(tone) }]}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
});

const stylesFor = (theme) =>
  StyleSheet.create({
    tile: { alignItems: "center", justifyContent: "center", borderRadius: theme.radius.md },
  });
