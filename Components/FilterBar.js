import { StyleSheet } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { Centered } from "./Centered.js";

/** Holds a list's filters still while the list scrolls under them. */
export function FilterBar({ width = "page", children }) {
  return (
    <Centered width={width} style={useStyles(stylesFor).bar}>
      {children}
    </Centered>
  );
}

const stylesFor = ({ space }) =>
  StyleSheet.create({ bar: { gap: space.sm, paddingTop: 12, paddingBottom: space.xs } });
