import { deviceDay } from "@fornovia/domain/celebrations/reminders.js";
import { formatDay, formatTime } from "@fornovia/domain/format.js";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Card, Column } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Text } from "../../Components/Text.js";
import { Toggle } from "../../Components/form/Toggle.js";
import { useServices } from "../../context/AppContext.js";
import { ThemeProvider } from "../../context/ThemeContext.js";

export function RemindersPanel({ onDone }) {
  const { record } = useServices().notifier;
  const { scheduled, deniesPermission, open } = useStore(record);

  function tap(id) {
    onDone();
    open(id);
  }

  return (
    <>
      <Toggle
        label="Deny permission"
        value={deniesPermission}
        onChange={(denies) => record.setState({ deniesPermission: denies })}
      />
      {scheduled.map(({ id, date, text }) => (
        <ListRow
          key={id}
          icon="bell-outline"
          title={text}
          detail={`${formatDay(deviceDay(date))}, ${formatTime(date.toTimeString().slice(0, 5))}`}
          onPress={() => tap(id)}
        />
      ))}
      {scheduled.length === 0 && <Text tone="muted">Nothing is scheduled.</Text>}
    </>
  );
}

export function WatchPanel() {
  const { cards } = useStore(useServices().watchLink.record);
  return (
    <ThemeProvider scheme="dark">
      <Column gap="sm" role="group" aria-label="Watch face" style={styles.face}>
        {cards.map(({ id, eventType, date, status, tone }) => (
          <Card key={id} gap="none">
            <Text kind="strong">{eventType}</Text>
            <Text kind="small" tone="muted">
              {date}
            </Text>
            <Text kind="label" tone={tone}>
              {status}
            </Text>
          </Card>
        ))}
        {cards.length === 0 && <Text centered>No plans yet</Text>}
      </Column>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  face: {
    width: 220,
    minHeight: 240,
    alignSelf: "center",
    justifyContent: "center",
    padding: 18,
    borderRadius: 48,
    backgroundColor: "black",
  },
});
