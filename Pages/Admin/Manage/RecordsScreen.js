import { useCallback, useState } from "react";
import { Badge } from "../../../Components/Badge.js";
import { Button } from "../../../Components/Button.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { FilterBar } from "../../../Components/FilterBar.js";
import { Row } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { LongList } from "../../../Components/LongList.js";
import { Photo } from "../../../Components/Photo.js";
import { Awaiting } from "../../../Components/Remote.js";
import { Frame } from "../../../Components/Screen.js";
import { SearchField } from "../../../Components/form/TextField.js";
import { useSearch } from "../../../hooks/useSearch.js";
import { useToday } from "../../../hooks/useToday.js";
import { BesideTrial, TryPriceButton } from "../Prices/TryPrice.js";
import { OrderScreen } from "./OrderScreen.js";
import { TemplateSheet } from "./TemplateSheet.js";
import { EDITORS, nameOf } from "./editors.js";
import { useRecords } from "./useRecords.js";

const retiredBadge = ({ active }) => active === false && "Retired";

function ListActions({ table, count, navigation }) {
  const editor = EDITORS[table];
  const [isChoosing, setIsChoosing] = useState(false);
  const add = (template) =>
    navigation.navigate("Record", { table, id: "new", ...(template && { template }) });
  return (
    <Row wrap>
      {editor.isOrdered && count > 1 && (
        <Button
          kind="outline"
          icon="swap-vertical"
          label="Reorder"
          onPress={() => navigation.push("Records", { table, view: "order" })}
        />
      )}
      <Button
        grow
        icon="plus"
        label={`Add ${editor.noun}`}
        onPress={editor.templates ? () => setIsChoosing(true) : add}
      />
      {isChoosing && (
        <TemplateSheet editor={editor} onChoose={add} onClose={() => setIsChoosing(false)} />
      )}
    </Row>
  );
}

function RecordList({ route, navigation }) {
  const { table } = route.params;
  const editor = EDITORS[table];
  const { title, noun, icon, tone, pricing, badge = retiredBadge } = editor;
  const records = useRecords(table);
  const mentioned = useRecords(editor.mentions).data;
  const today = useToday();
  const describe = useCallback((record) => editor.describe(record, mentioned), [editor, mentioned]);
  const { query, setQuery, matches } = useSearch(
    records.data,
    useCallback((record) => [nameOf(record), describe(record)], [describe]),
  );

  const renderRecord = useCallback(
    (record) => (
      <ListRow
        title={nameOf(record)}
        detail={describe(record)}
        detailLines={4}
        leading={<Photo url={record.photoUrl} icon={icon} tone={tone} />}
        onPress={() => navigation.navigate("Record", { table, id: record.id })}
      >
        {badge(record, today) && <Badge label={badge(record, today)} />}
      </ListRow>
    ),
    [badge, describe, icon, navigation, table, today, tone],
  );
  const nothing = query ? (
    <EmptyState icon="magnify" title="Nothing matches" hint="Try another word." />
  ) : (
    <EmptyState
      icon={icon}
      title="Nothing here yet"
      hint={editor.whenEmpty ?? `Add your first ${noun} below.`}
    />
  );

  const list = (
    <Frame
      title={title}
      action={pricing && <TryPriceButton />}
      footer={<ListActions table={table} count={records.data?.length} navigation={navigation} />}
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
  return pricing ? <BesideTrial>{list}</BesideTrial> : list;
}

export function RecordsScreen(screen) {
  const { table, view } = screen.route.params;
  const View = view === "order" && EDITORS[table].isOrdered ? OrderScreen : RecordList;
  return <View {...screen} />;
}
