import { StyleSheet, View } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { OvenTruck } from "./Hero.js";

/** Matches the phone's own splash screen, while saved plans and fonts load. */
export function Splash() {
  return (
    <View style={useStyles(stylesFor).splash}>
      <OvenTruck width={146} />
    </View>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    splash: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: theme.color.tomatoFill,
    },
  });
