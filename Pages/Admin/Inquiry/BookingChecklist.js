import { formatDay } from "@fornovia/domain/format.js";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../../Components/Button.js";
import { useDialog } from "../../../Components/Dialog.js";
import { Icon } from "../../../Components/Icon.js";
import { Card, Column, Row, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { Touch } from "../../../Components/Touch.js";
import { useServices } from "../../../context/AppContext.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useAction } from "../../../hooks/useAction.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useToday } from "../../../hooks/useToday.js";
import { feelChoice } from "../../../utils/haptics.js";
import { TickSheet } from "./TickSheet.js";

function standingOf({ dueOn, doneOn }, today) {
  if (doneOn) return ["muted", `Done ${formatDay(doneOn)}`];
  return dueOn ? [dueOn <= today ? "tomato" : "muted", `Due ${formatDay(dueOn)}`] : [];
}

function Item({ item, onToggle, onEdit }) {
  const styles = useStyles(stylesFor);
  const toggling = useAction(onToggle);
  const [tone, standing] = standingOf(item, useToday());
  const isDone = Boolean(item.doneOn);
  return (
    <Row gap="none">
      <Touch role="checkbox" aria-checked={isDone} onPress={toggling.run} style={styles.item}>
        <Icon
          name={isDone ? "checkbox-marked" : "checkbox-blank-outline"}
          tone={isDone ? "basil" : "outline"}
        />
        <Column gap="none" grow>
          <Text kind="label">{item.name}</Text>
          {standing && (
            <Text kind="small" tone={tone}>
              {standing}
            </Text>
          )}
          {item.note !== "" && <Text kind="small">{item.note}</Text>}
        </Column>
      </Touch>
      <IconButton
        label={`Day and note: ${item.name}`}
        icon="pencil-outline"
        tone="muted"
        onPress={onEdit}
      />
    </Row>
  );
}

export function BookingChecklist({ inquiry }) {
  const styles = useStyles(stylesFor);
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const { sheet, open } = useSheet({ inquiry });
  const { dialog, ask } = useDialog();
  const today = useToday();
  if (inquiry.checklist.length === 0) return null;

  async function toggle({ id, name, doneOn, note }) {
    feelChoice();
    if (!doneOn) return adminApi.tick(inquiry.id, id, {});
    const question = {
      title: `Untick “${name}”?`,
      text: "Its day and note go too.",
      yes: "Untick",
    };
    const losesNothing = doneOn === today && note === "";
    if (losesNothing || (await ask(question))) await adminApi.untick(inquiry.id, id);
  }

  const editList = () => navigation.navigate("Records", { table: "checklist-items" });
  return (
    <Section
      title="Checklist"
      action={<Button kind="quiet" label="Edit list" onPress={editList} />}
    >
      <Card gap="sm" style={styles.card}>
        {inquiry.checklist.map((item) => (
          <Item
            key={item.id}
            item={item}
            onToggle={() => toggle(item)}
            onEdit={() => open(TickSheet, { itemId: item.id })}
          />
        ))}
      </Card>
      {sheet}
      {dialog}
    </Section>
  );
}

const stylesFor = ({ space }) =>
  StyleSheet.create({
    card: { paddingVertical: 12, paddingRight: space.xs },
    item: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12 },
  });
