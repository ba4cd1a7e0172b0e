import { formatDay, formatMonth } from "@fornovia/domain/format.js";
import { addMonths, monthOf } from "@fornovia/domain/time/calendarDay.js";
import { daysOf, describeWindow, windowTitle } from "@fornovia/domain/time/windows.js";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { Button } from "../../../Components/Button.js";
import { Column, Grid, Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { MonthGrid } from "../../../Components/MonthGrid.js";
import { Awaiting } from "../../../Components/Remote.js";
import { ScrollingBody } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useKept } from "../../../hooks/useKept.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useToday } from "../../../hooks/useToday.js";

function lookOf({ inquiryId, closure }) {
  if (inquiryId) return { icon: "calendar-check", tone: "basil" };
  return closure
    ? { icon: "calendar-remove", tone: "muted" }
    : { icon: "calendar-clock", tone: "crust" };
}

export function Calendar() {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const [{ month, day }, setView] = useKept("daysShown", { month: monthOf(today), day: null });
  const source = useRemote(
    adminApi.recordsQuery("windows", {
      start: `${month}-01T00:00`,
      end: `${addMonths(month, 1)}-01T00:00`,
    }),
  );
  const windows = useMemo(
    () => source.data?.map((window) => ({ ...window, ...daysOf(window) })) ?? [],
    [source.data],
  );

  const windowsOn = (date) =>
    windows.filter(({ firstDay, lastDay }) => firstDay <= date && date <= lastDay);
  const listed = day ? windowsOn(day) : windows;
  const choose = (date) => setView({ month, day: date === day ? null : date });
  const edit = (params) => navigation.navigate("Record", { table: "windows", ...params });

  return (
    <ScrollingBody width="page">
      <Grid least={380} gap="lg">
        <Column>
          <MonthGrid
            month={month}
            onMonth={(turnedTo) => setView({ month: turnedTo, day: null })}
            chosen={day}
            onChoose={choose}
            markOf={(date) => windowsOn(date).length > 0 && "reserved"}
          />
          <Button
            icon="plus"
            label="Reserve a time"
            onPress={() =>
              edit({ id: "new", date: day ?? (month === monthOf(today) ? today : `${month}-01`) })
            }
          />
        </Column>
        <Column gap="lg">
          <Section
            title={day ? formatDay(day) : `All of ${formatMonth(month)}`}
            action={day && <Button kind="quiet" label="Whole month" onPress={() => choose(null)} />}
          >
            {listed.map((window) => (
              <ListRow
                key={window.id}
                {...lookOf(window)}
                title={windowTitle(window)}
                detail={describeWindow(window)}
                onPress={() => edit({ id: window.id })}
              />
            ))}
            {listed.length === 0 &&
              (source.data ? (
                <Text tone="muted">Nothing is reserved.</Text>
              ) : (
                <Awaiting source={source} />
              ))}
          </Section>
          <Column gap="sm">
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
      </Grid>
    </ScrollingBody>
  );
}
