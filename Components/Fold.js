import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { Icon } from "./Icon.js";
import { Column } from "./Layout.js";
import { TitleAndHint } from "./TitleAndHint.js";
import { Touch } from "./Touch.js";

/** Keeps out of the way what few people need. It opens by itself once it `mustOpen`. */
export function Fold({ title, detail, startsOpen = false, mustOpen, children }) {
  const styles = useStyles(stylesFor);
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (mustOpen && !isOpen) setIsOpen(true);

  return (
    <Column gap="none" style={styles.fold}>
      <Touch aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.heading}>
        <TitleAndHint grow title={title} hint={detail} />
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="muted" />
      </Touch>
      {isOpen && <Column style={styles.content}>{children}</Column>}
    </Column>
  );
}

const stylesFor = ({ color, radius, space }) =>
  StyleSheet.create({
    fold: { borderWidth: 1.5, borderColor: color.rule, borderRadius: radius.md },
    heading: { flexDirection: "row", alignItems: "center", gap: space.sm, padding: 12 },
    content: { padding: 12, paddingTop: space.xs },
  });
