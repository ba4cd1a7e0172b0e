import { formatCount, formatNumber } from "@fornovia/domain/format.js";
import { createSearch } from "@fornovia/domain/search.js";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { Button } from "../../../Components/Button.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { FilterBar } from "../../../Components/FilterBar.js";
import { Row } from "../../../Components/Layout.js";
import { LongList } from "../../../Components/LongList.js";
import { Frame } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { SearchField } from "../../../Components/form/TextField.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { ImportedEvent, changesSomething } from "./ImportedEvent.js";

// An event that overlaps a booking is most often that booking, noted by hand.
const isSuggested = (event) => changesSomething(event) && !event.overlapsWith;

/** A calendar file's events to choose from. `frame` is the screen's title and action. */
export function ImportPreview({ file, events, ...frame }) {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  // Not kept, as other searches are: it would hide chosen events of the next file.
  const [query, setQuery] = useState("");
  const search = useMemo(() => createSearch(events, ({ title }) => [title]), [events]);
  const matches = useMemo(() => search(query), [search, query]);
  const [chosen, setChosen] = useState(
    () => new Set(events.filter(isSuggested).map(({ id }) => id)),
  );
  const offered = matches.filter(changesSomething);
  const isAnyOn = offered.some(({ id }) => chosen.has(id));

  const choose = useCallback((some, isOn) => {
    setChosen((before) => {
      const ids = new Set(before);
      for (const { id } of some) {
        if (isOn) ids.add(id);
        else ids.delete(id);
      }
      return ids;
    });
  }, []);
  const renderEvent = useCallback(
    (event) => <ImportedEvent event={event} isOn={chosen.has(event.id)} onChoose={choose} />,
    [choose, chosen],
  );

  async function importChosen() {
    const { imported } = await adminApi.importCalendar(file, [...chosen]);
    toast(
      imported > 0 ? `Reserved ${formatCount(imported, "time")}.` : "Your calendar is up to date.",
    );
    navigation.goBack();
  }

  const footer = (
    <Button
      label={
        events.some(changesSomething)
          ? `Import ${formatCount(chosen.size, "event")}`
          : "Nothing new to import"
      }
      disabled={chosen.size === 0}
      onPress={importChosen}
    />
  );
  return (
    <Frame {...frame} footer={footer}>
      <FilterBar width="column">
        <SearchField label="Search events" value={query} onChange={setQuery} />
        <Row spread wrap>
          <Text role="status" kind="small" tone="muted">
            {formatNumber(chosen.size)} of {formatCount(events.length, "event")} chosen
          </Text>
          <Button
            kind="quiet"
            label={`${isAnyOn ? "Clear" : "Choose"} ${query ? "these" : "all"}`}
            disabled={offered.length === 0}
            onPress={() => choose(offered, !isAnyOn)}
          />
        </Row>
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
