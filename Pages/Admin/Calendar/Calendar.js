import { formatDay, formatMonth } from "@fornovia/domain/format.js";
import { addMonths, monthOf } from "@fornovia/domain/time/calendarDay.js";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../../Components/Button.js";
import { Column, Row, Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { MonthGrid } from "../../../Components/MonthGrid.js";
import { Awaiting } from "../../../Components/Remote.js";
import { ScrollingBody } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useIsWide } from "../../../hooks/useIsWide.js";
import { useKept } from "../../../hooks/useKept.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useToday } from "../../../hooks/useToday.js";
import { DayIcons, DayNames, Legend, describeDay } from "./DayMarks.js";
import { ENTRY_KINDS, entriesOf, entriesOn } from "./entries.js";

/** A month's `entries`, and the source of any that are still `missing`. */
function useEntries(month) {
  const { adminApi } = useServices();
  const windows = useRemote(
    adminApi.recordsQuery("windows", {
      start: `${month}-01T00:00`,
      end: `${addMonths(month, 1)}-01T00:00`,
    }),
  );
  const leads = useRemote(adminApi.leadsQuery(month));
  return {
    entries: useMemo(
      () => entriesOf(windows.data ?? [], leads.data ?? []),
      [leads.data, windows.data],
    ),
    missing: [windows, leads].find(({ data }) => !data),
  };
}

function EntryRow({ entry, onShowInInbox }) {
  const navigation = useNavigation();
  const { kind, title, detail, firstDay, inquiryId, windowId } = entry;
  const { icon, tone } = ENTRY_KINDS[kind];
  const edit = () => navigation.navigate("Record", { table: "windows", id: windowId });

  function open() {
    if (inquiryId) navigation.navigate("Inquiry", { id: inquiryId });
    else if (windowId) edit();
    else onShowInInbox({ q: firstDay });
  }

  const editTime = inquiryId && windowId && (
    <IconButton
      label={`Edit the time of ${title}`}
      icon="pencil-outline"
      tone="muted"
      onPress={edit}
    />
  );
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      detail={detail}
      action={editTime}
      onPress={open}
    />
  );
}

export function Calendar({ onShowInInbox }) {
  const navigation = useNavigation();
  const today = useToday();
  const Marks = useIsWide() ? DayNames : DayIcons;
  const [{ month, day }, setView] = useKept("daysShown", { month: monthOf(today), day: null });
  const { entries, missing } = useEntries(month);

  const listed = day ? entriesOn(entries, day) : entries;
  const choose = (date) => setView({ month, day: date === day ? null : date });
  const firstDay = day ?? (month === monthOf(today) ? today : `${month}-01`);

  return (
    <ScrollingBody width="page">
      <Row wrap top gap="lg">
        <Column style={styles.month}>
          <MonthGrid
            month={month}
            onMonth={(turnedTo) => setView({ month: turnedTo, day: null })}
            chosen={day}
            onChoose={choose}
            contentOf={(date) => ({
              isToday: date === today,
              words: describeDay(entriesOn(entries, date)),
              marks: <Marks entries={entriesOn(entries, date)} />,
            })}
          />
          <Legend />
        </Column>
        <Column gap="lg" style={styles.list}>
          <Button
            icon="plus"
            label="Reserve a time"
            onPress={() =>
              navigation.navigate("Record", { table: "windows", id: "new", date: firstDay })
            }
          />
          <Section
            title={day ? formatDay(day) : `All of ${formatMonth(month)}`}
            action={day && <Button kind="quiet" label="Whole month" onPress={() => choose(null)} />}
          >
            {listed.map((entry) => (
              <EntryRow key={entry.id} entry={entry} onShowInInbox={onShowInInbox} />
            ))}
            {missing && <Awaiting source={missing} />}
            {!missing && listed.length === 0 && <Text tone="muted">Nothing is reserved.</Text>}
          </Section>
          <Column gap="sm">
            <Button
              kind="outline"
              icon="chef-hat"
              label="Kitchen sheet"
              onPress={() => navigation.navigate("KitchenSheet")}
            />
            <Button
              kind="outline"
              icon="calendar-import"
              label="Import a calendar"
              onPress={() => navigation.navigate("WindowImport")}
            />
            <Button
              kind="outline"
              icon="calendar-sync"
              label="Show in your own calendar"
              onPress={() => navigation.navigate("CalendarFeed")}
            />
          </Column>
        </Column>
      </Row>
    </ScrollingBody>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 9, flexShrink: 1, flexBasis: 500 },
  list: { flexGrow: 1, flexShrink: 1, flexBasis: 310 },
});
