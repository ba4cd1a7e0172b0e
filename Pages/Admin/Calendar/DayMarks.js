import { StyleSheet } from "react-native";
import { Icon } from "../../../Components/Icon.js";
import { Column, Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { useStyles, useTheme } from "../../../context/ThemeContext.js";
import { ENTRY_KINDS } from "./entries.js";

const MOST_IN_A_DAY = 3;

const kindsIn = (entries) =>
  Object.keys(ENTRY_KINDS).filter((kind) => entries.some((entry) => entry.kind === kind));

/** "booking, open lead" */
export const describeDay = (entries) =>
  kindsIn(entries)
    .map((kind) => ENTRY_KINDS[kind].label.toLowerCase())
    .join(", ");

/** In a narrow day: an icon for each kind, so that no kind is told by color alone. */
export function DayIcons({ entries }) {
  return (
    <Row gap="none" style={useStyles(stylesFor).icons}>
      {kindsIn(entries)
        .slice(0, MOST_IN_A_DAY)
        .map((kind) => (
          <Icon key={kind} name={ENTRY_KINDS[kind].icon} tone={ENTRY_KINDS[kind].tone} size={14} />
        ))}
    </Row>
  );
}

export function DayNames({ entries }) {
  const styles = useStyles(stylesFor);
  const { tint, edge } = useTheme();
  const hidden = entries.slice(MOST_IN_A_DAY).reduce((sum, { count = 1 }) => sum + count, 0);
  return (
    <Column style={styles.names}>
      {entries.slice(0, MOST_IN_A_DAY).map(({ id, kind, name }) => {
        const { icon, tone } = ENTRY_KINDS[kind];
        const look = kind === "lead" ? styles.open : { backgroundColor: tint(tone) };
        return (
          <Row key={id} style={[styles.name, { borderColor: edge(tone) }, look]}>
            <Icon name={icon} tone={tone} size={13} />
            <Text kind="caption" tone={tone} numberOfLines={1}>
              {name}
            </Text>
          </Row>
        );
      })}
      {hidden > 0 && (
        <Text kind="caption" tone="muted" centered>
          {hidden} more
        </Text>
      )}
    </Column>
  );
}

export function Legend() {
  return (
    <Row wrap style={useStyles(stylesFor).legend}>
      {Object.values(ENTRY_KINDS).map(({ label, icon, tone }) => (
        <Row key={label} gap="xs">
          <Icon name={icon} tone={tone} size={15} />
          <Text kind="caption" tone={tone}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const stylesFor = ({ space }) =>
  StyleSheet.create({
    icons: { minHeight: 15 },
    names: { alignSelf: "stretch", minHeight: 61, gap: 2 },
    name: { gap: 2, paddingHorizontal: 2, borderWidth: 1, borderRadius: 5 },
    open: { borderStyle: "dashed" },
    legend: { justifyContent: "center", columnGap: 12, rowGap: space.xs },
  });
