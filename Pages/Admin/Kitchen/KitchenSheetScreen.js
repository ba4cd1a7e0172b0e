import { formatDay } from "@fornovia/domain/format.js";
import { CHANGE_IS_WAITING } from "@fornovia/domain/kitchen/prepSheet.js";
import { addDays, isDay, weekdayOf } from "@fornovia/domain/time/calendarDay.js";
import { useNavigation } from "@react-navigation/native";
import { Chips } from "../../../Components/Chips.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { Column, Grid, Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { Notice } from "../../../Components/Notice.js";
import { Awaiting } from "../../../Components/Remote.js";
import { Screen } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { DateField } from "../../../Components/form/DateField.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useToday } from "../../../hooks/useToday.js";
import { Figures, PrintButton, SoldItems } from "./SheetParts.js";

const SPAN_NAMES = {
  today: "Today",
  tomorrow: "Tomorrow",
  weekend: "Weekend",
  week: "7 days",
  month: "30 days",
};

function usualSpans(today) {
  const span = (first, last) => ({ from: addDays(today, first), to: addDays(today, last) });
  const toSunday = (7 - weekdayOf(today)) % 7;
  return {
    today: span(0, 0),
    tomorrow: span(1, 1),
    weekend: span(Math.max(0, toSunday - 2), toSunday),
    week: span(0, 6),
    month: span(0, 29),
  };
}

function SpanChooser({ span: { from, to }, usual, onChange }) {
  return (
    <Column gap="sm">
      <Chips
        label="Days"
        options={SPAN_NAMES}
        value={Object.keys(usual).find(
          (name) => usual[name].from === from && usual[name].to === to,
        )}
        onChange={(name) => onChange(usual[name])}
      />
      <Grid least={170}>
        <DateField
          label="First day"
          value={from}
          onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
        />
        <DateField
          label="Last day"
          value={to}
          onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
        />
      </Grid>
    </Column>
  );
}

function EventRow({ event }) {
  const navigation = useNavigation();
  const { inquiryId, title, date, times, size, dietaryNeeds, notes, hasWaitingChange } = event;
  return (
    <ListRow
      title={title}
      detail={[formatDay(date), times, size].join("\n")}
      onPress={() => navigation.navigate("PrepSheet", { id: inquiryId })}
    >
      <Column gap="xs" grow>
        {dietaryNeeds.length > 0 && (
          <Text kind="strong" tone="tomato">
            {dietaryNeeds.join("\n")}
          </Text>
        )}
        {notes.length > 0 && <Text kind="small">{notes.join("\n")}</Text>}
        {hasWaitingChange && (
          <Text kind="label" tone="crust">
            {CHANGE_IS_WAITING}
          </Text>
        )}
      </Column>
    </ListRow>
  );
}

function Totals({ source }) {
  if (source.error?.code === "bad_input") {
    return <Notice tone="crust" text={source.error.message} />;
  }
  if (!source.data) return <Awaiting source={source} />;
  const { figures, events, sold } = source.data;
  if (events.length === 0) {
    return (
      <EmptyState
        icon="chef-hat"
        title="Nothing is booked then"
        hint="Choose other days. Only confirmed bookings count."
      />
    );
  }
  return (
    <>
      <Figures figures={figures} />
      <Section title="Events and dietary needs">
        {events.map((event) => (
          <EventRow key={event.inquiryId} event={event} />
        ))}
      </Section>
      <SoldItems sold={sold} />
    </>
  );
}

export function KitchenSheetScreen({ route, navigation }) {
  const { adminApi } = useServices();
  const usual = usualSpans(useToday());
  const { from, to } = route.params ?? {};
  const span = isDay(from) && isDay(to) ? { from, to } : usual.week;
  const source = useRemote(adminApi.kitchenSheetQuery(span));
  const footer = (
    <PrintButton
      fileName={`Kitchen sheet ${span.from}`}
      fetchPdf={() => adminApi.kitchenSheetPdf(span)}
      disabled={!source.data?.events.length}
    />
  );
  return (
    <Screen title="Kitchen sheet" footer={footer}>
      <SpanChooser span={span} usual={usual} onChange={navigation.setParams} />
      <Totals source={source} />
    </Screen>
  );
}
