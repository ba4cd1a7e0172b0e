import { StyleSheet } from "react-native";
import { Badge } from "../../../Components/Badge.js";
import { Button } from "../../../Components/Button.js";
import { Icon } from "../../../Components/Icon.js";
import { Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { Touch } from "../../../Components/Touch.js";
import { useStyles, useTheme } from "../../../context/ThemeContext.js";
import { dayAndGuests, shortPrice } from "../dealWords.js";
import { statusCardLook } from "../statusCardLook.js";
import { lookOf } from "./taskLooks.js";

/** A deal on Today: its most urgent task with that one's action, and any others as badges. */
export function TaskRow({ line, today, onAct }) {
  const styles = useStyles(stylesFor);
  const [first, ...others] = line.tasks.map((task) => lookOf(task, line, today));
  const { excerpt } = line.tasks.find(({ kind }) => kind === "unread") ?? {};
  return (
    <Row wrap role="listitem" style={[styles.card, { borderColor: useTheme().color[first.tone] }]}>
      <Touch onPress={() => onAct(line)} style={styles.words}>
        <Text kind="strong">{line.name}</Text>
        <Row top gap="xs">
          <Icon name={first.icon} tone={first.tone} size={19} />
          <Text kind="label" tone={first.tone}>
            {first.words}
          </Text>
        </Row>
        {excerpt && (
          <Text kind="small" numberOfLines={2}>
            “{excerpt}”
          </Text>
        )}
        <Text kind="small" tone="muted">
          {dayAndGuests(line)} · {shortPrice(line)}
        </Text>
        {others.length > 0 && (
          <Row wrap gap="xs" style={styles.badges}>
            {others.map(({ tone, words }) => (
              <Badge key={words} tone={tone} label={words} />
            ))}
          </Row>
        )}
      </Touch>
      <Button
        grow
        kind="outline"
        label={first.action}
        aria-label={`${first.action}: ${line.name}`}
        onPress={() => onAct(line, first)}
      />
    </Row>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    card: { ...statusCardLook(theme), paddingVertical: 10 },
    // The words take all the spare room, until so little is left that the button goes under them.
    words: { flexGrow: 1000, flexShrink: 1, flexBasis: 176, gap: 1 },
    badges: { marginTop: theme.space.xs },
  });
