import { createDishSearch, readDishQuery } from "@fornovia/domain/catalog/dishSearch.js";
import { useDeferredValue, useMemo, useState } from "react";
import { Button } from "../Button.js";
import { Column, Row } from "../Layout.js";
import { Text } from "../Text.js";
import { SearchField } from "../form/TextField.js";

const SHOWN_AT_FIRST = 6;
const SHOWN_NEXT = 20;

/** The first few add-ons and those that `isKept`. A longer list has a search, and grows on request. */
export function AddOnList({ addOns, isKept = () => false, wraps, renderAddOn }) {
  const [query, setQuery] = useState("");
  const [length, setLength] = useState(SHOWN_AT_FIRST);
  const search = useMemo(() => createDishSearch(addOns), [addOns]);
  // A keystroke paints first, and the rows follow.
  const searched = useDeferredValue(query);
  const matches = useMemo(() => search(readDishQuery(searched)), [search, searched]);
  const shown = matches.filter((addOn, at) => at < length || isKept(addOn));

  return (
    <Column gap="sm">
      {(addOns.length > SHOWN_AT_FIRST || query !== "") && (
        <SearchField label="Search add-ons" value={query} onChange={setQuery} />
      )}
      {wraps ? <Row wrap>{shown.map(renderAddOn)}</Row> : shown.map(renderAddOn)}
      {searched !== "" && matches.length === 0 && (
        <Text role="status" tone="muted">
          No add-on matches. Try another word.
        </Text>
      )}
      {shown.length < matches.length && (
        <Button
          kind="quiet"
          icon="chevron-down"
          label={`Show more add-ons (${matches.length - shown.length})`}
          onPress={() => setLength(length + SHOWN_NEXT)}
        />
      )}
    </Column>
  );
}
