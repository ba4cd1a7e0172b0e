import { formatRate } from "@fornovia/domain/format.js";
import { useCallback, useState } from "react";
import { Button } from "../../../Components/Button.js";
import { useDialog } from "../../../Components/Dialog.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { FilterBar } from "../../../Components/FilterBar.js";
import { ListRow } from "../../../Components/ListRow.js";
import { LongList } from "../../../Components/LongList.js";
import { Awaiting } from "../../../Components/Remote.js";
import { Frame } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { SearchField } from "../../../Components/form/TextField.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useKept } from "../../../hooks/useKept.js";
import { usePagedSearch } from "../../../hooks/usePagedSearch.js";
import { TaxRateSheet } from "./TaxRateSheet.js";
import { describeTaxTable } from "./describeTaxTable.js";

const UNLISTED = "A ZIP code that isn't listed takes your state base rate, marked as estimated.";
const CLEAR = {
  title: "Clear the whole tax table?",
  text: `${UNLISTED} Prices already given keep their tax.`,
  yes: "Clear",
};

const zipOf = ({ zip }) => zip;

function NoRates({ table, onImport }) {
  if (!table.data) return <Awaiting source={table} />;
  return table.data.count > 0 ? (
    <EmptyState icon="magnify" title="Nothing matches" hint={UNLISTED} />
  ) : (
    <EmptyState icon="percent-outline" title="No rates yet" hint={UNLISTED}>
      <Button kind="outline" label="Import a tax table" onPress={onImport} />
    </EmptyState>
  );
}

export function TaxRatesScreen({ navigation }) {
  const { adminApi } = useServices();
  const toast = useToast();
  const { dialog, ask } = useDialog();
  const [query, setQuery] = useKept("query", "");
  const [edited, setEdited] = useState(null);
  const table = usePagedSearch(adminApi.taxRatesQuery, query);
  const hasRates = table.data?.count > 0;

  const renderRate = useCallback(
    (row) => (
      <ListRow
        title={`${row.zip} · ${formatRate(row.rate)}`}
        detail={row.jurisdiction}
        onPress={() => setEdited(row)}
      />
    ),
    [],
  );

  async function clear() {
    if (!(await ask(CLEAR))) return;
    await adminApi.clearTaxTable();
    setQuery("");
    toast("The tax table is cleared.");
  }

  return (
    <Frame
      title="Tax table"
      action={hasRates && <Button kind="quiet" label="Clear table" onPress={clear} />}
      footer={<Button icon="plus" label="Add a ZIP code" onPress={() => setEdited({})} />}
    >
      {hasRates && (
        <FilterBar width="column">
          <SearchField label="Search by ZIP code or name" value={query} onChange={setQuery} />
          <Text kind="small" tone="muted">
            {describeTaxTable(table.data)}
          </Text>
        </FilterBar>
      )}
      <LongList
        items={table.data?.items ?? []}
        keyExtractor={zipOf}
        renderItem={renderRate}
        topKey={query}
        empty={<NoRates table={table} onImport={() => navigation.navigate("TaxImport")} />}
        footer={
          table.loadMore && <Button kind="outline" label="Show more" onPress={table.loadMore} />
        }
      />
      {edited && <TaxRateSheet row={edited} onClose={() => setEdited(null)} />}
      {dialog}
    </Frame>
  );
}
