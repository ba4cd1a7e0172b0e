import { calendarChoices } from "@fornovia/domain/celebrations/calendarChoices.js";
import { describeDate, importedDate } from "@fornovia/domain/celebrations/celebrations.js";
import { deviceDay } from "@fornovia/domain/celebrations/reminders.js";
import { formatCount } from "@fornovia/domain/format.js";
import { MAX_CALENDAR_FILE_BYTES } from "@fornovia/domain/limits.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Badge } from "../../Components/Badge.js";
import { Button } from "../../Components/Button.js";
import { EmptyState } from "../../Components/EmptyState.js";
import { FilterBar } from "../../Components/FilterBar.js";
import { ListRow } from "../../Components/ListRow.js";
import { LongList } from "../../Components/LongList.js";
import { Frame, Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { SearchField } from "../../Components/form/TextField.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useFiles } from "../../hooks/useFiles.js";
import { useSearch } from "../../hooks/useSearch.js";

const TITLE = "Import a date";
const INVITATION = {
  title: "Choose a calendar file",
  hint: "Google, Apple and Outlook calendars all export .ics files. Yours is read on this device, and only the date you pick is kept.",
};
const NOTHING_FOUND = {
  title: "No dates found",
  hint: "That file has no calendar events. If your export is a .zip, unpack it and choose the .ics file inside.",
};

const textsOf = (event) => [event.summary, describeDate(event)];

function EventRow({ event }) {
  const { celebrations } = useStores();
  const navigation = useNavigation();
  const toast = useToast();
  const date = importedDate(event);
  const { run: add } = useAction(() => {
    celebrations.saveDate(date);
    toast(`Added ${date.label}.`);
    navigation.popTo("Celebrations");
  });
  return (
    <ListRow title={date.label} detail={describeDate(date)} onPress={add}>
      {event.isCancelled && <Badge label="Cancelled" tone="crust" />}
    </ListRow>
  );
}

const renderEvent = (event) => <EventRow event={event} />;

export function CalendarImportScreen() {
  const { pick } = useFiles();
  const [events, setEvents] = useState(null);
  const { query, setQuery, matches } = useSearch(events, textsOf);

  async function chooseFile() {
    const file = await pick([".ics", ".ical", "text/calendar"], MAX_CALENDAR_FILE_BYTES);
    if (!file) return;
    const choices = calendarChoices(await file.readBytes(), deviceDay(new Date()));
    setEvents(choices.map((event, at) => ({ ...event, id: String(at) })));
    setQuery("");
  }

  if (!events?.length) {
    return (
      <Screen title={TITLE}>
        <EmptyState icon="calendar-import" {...(events ? NOTHING_FOUND : INVITATION)}>
          <Button label="Choose a file" onPress={chooseFile} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Frame title={TITLE} action={<Button kind="quiet" label="Other file" onPress={chooseFile} />}>
      <FilterBar width="column">
        <SearchField label="Search events" value={query} onChange={setQuery} />
        <Text role="status" kind="small" tone="muted">
          {formatCount(matches.length, "event")}. Choose one to add.
        </Text>
      </FilterBar>
      <LongList
        items={matches}
        renderItem={renderEvent}
        topKey={query}
        empty={<EmptyState icon="magnify" title="No events match" hint="Try another word." />}
      />
    </Frame>
  );
}
