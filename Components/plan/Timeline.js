import { formatInstant } from "@fornovia/domain/format.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext.js";
import { Button } from "../Button.js";
import { IconTile } from "../Icon.js";
import { Card, Column, Row } from "../Layout.js";
import { Text } from "../Text.js";

const LOOKS = {
  inquiry: { icon: "send-outline", tone: "sky" },
  message: { icon: "message-text-outline", tone: "tomato" },
  proposal: { icon: "file-document-outline", tone: "crust" },
  stage: { icon: "flag-outline", tone: "basil" },
  address: { icon: "email-outline", tone: "muted" },
  dietary: { icon: "leaf", tone: "muted" },
  note: { icon: "lock-outline", tone: "muted" },
};

// Every entry but a message has a title on its first line.
function Words({ kind, text, isNew }) {
  const styles = useStyles(stylesFor);
  if (kind === "message") {
    return (
      <View style={[styles.bubble, isNew && styles.fresh]}>
        <Text selectable>{text}</Text>
      </View>
    );
  }
  const [title, ...details] = text.split("\n");
  return (
    <>
      <Text kind="strong">{title}</Text>
      {details.map((line, at) => (
        <Text key={at} kind="small">
          {line}
        </Text>
      ))}
    </>
  );
}

/**
 * A deal's entries, newest first. `names` says what to call the guest and the caterer. An entry may
 * also say that it `isNew`, and have a `ref` for its view.
 */
export function Timeline({ entries, names, firstShown = 20 }) {
  const [wanted, setShown] = useState(firstShown);
  const oldestNew = entries.findIndex(({ isNew }) => isNew);
  const shown = Math.max(wanted, oldestNew < 0 ? 0 : entries.length - oldestNew);
  return (
    <Card>
      {entries
        .map(({ ref, ...entry }, place) => (
          <Row key={place} ref={ref} top role="article">
            <IconTile {...LOOKS[entry.kind]} size={36} />
            <Column gap="none" grow>
              <Words {...entry} />
              <Text kind="small" tone="muted">
                {entry.isNew && (
                  <Text kind="label" tone="tomato">
                    New ·{" "}
                  </Text>
                )}
                {entry.note ?? `${names[entry.actor]} · ${formatInstant(entry.at)}`}
              </Text>
            </Column>
          </Row>
        ))
        .reverse()
        .slice(0, shown)}
      {entries.length > shown && (
        <Button kind="quiet" label="Show earlier" onPress={() => setShown(shown * 2)} />
      )}
    </Card>
  );
}

const stylesFor = ({ color, radius, space, tint }) =>
  StyleSheet.create({
    bubble: {
      alignSelf: "flex-start",
      maxWidth: "100%",
      marginBottom: 2,
      paddingHorizontal: 12,
      paddingVertical: space.sm,
      borderRadius: radius.md,
      backgroundColor: color.background,
    },
    fresh: { backgroundColor: tint("tomato") },
  });
