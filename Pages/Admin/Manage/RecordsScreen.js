import { useCallback } from "react";
import { Badge } from "../../../Components/Badge.js";
import { Button } from "../../../Components/Button.js";
import { DishPhoto } from "../../../Components/DishPhoto.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { FilterBar } from "../../../Components/FilterBar.js";
import { ListRow } from "../../../Components/ListRow.js";
import { LongList } from "../../../Components/LongList.js";
import { Awaiting } from "../../../Components/Remote.js";
import { Frame } from "../../../Components/Screen.js";
import { SearchField } from "../../../Components/form/TextField.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useSearch } from "../../../hooks/useSearch.js";
import { EDITORS } from "./editors.js";

const nameOf = (record) => record.name ?? record.title;

export function RecordsScreen({ route, navigation }) {
  const { adminApi } = useServices();
  const { table } = route.params;
  const { title, noun, icon, tone, describe } = EDITORS[table];
  const records = useRemote(adminApi.recordsQuery(table));
  const { query, setQuery, matches } = useSearch(
    records.data,
    useCallback((record) => [nameOf(record), describe(record)], [describe]),
  );

  const renderRecord = useCallback(
    (record) => (
      <ListRow
        title={nameOf(record)}
        detail={describe(record)}
        {...("photoUrl" in record ? { leading: <DishPhoto dish={record} /> } : { icon, tone })}
        onPress={() => navigation.navigate("Record", { table, id: record.id })}
      >
        {record.active === false && <Badge label="Retired" />}
      </ListRow>
    ),
    [describe, icon, navigation, table, tone],
  );
  const nothing = query ? (
    <EmptyState icon="magnify" title="Nothing matches" hint="Try another word." />
  ) : (
    <EmptyState icon={icon} title="Nothing here yet" hint={`Add your first ${noun} below.`} />
  );

  return (
    <Frame
      title={title}
      footer={
        <Button
          icon="plus"
          label={`Add ${noun}`}
          onPress={() => navigation.navigate("Record", { table, id: "new" })}
        />
      }
    >
      <FilterBar width="column">
        <SearchField label={`Search ${title.toLowerCase()}`} value={query} onChange={setQuery} />
      </FilterBar>
      <LongList
        items={matches}
        renderItem={renderRecord}
        topKey={query}
        empty={records.data ? nothing : <Awaiting source={records} />}
      />
    </Frame>
  );
}
