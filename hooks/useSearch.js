import { createSearch } from "@fornovia/domain/search.js";
import { useMemo, useState } from "react";

export function useSearch(items, textsOf) {
  const [query, setQuery] = useState("");
  const search = useMemo(() => createSearch(items ?? [], textsOf), [items, textsOf]);
  return { query, setQuery, matches: useMemo(() => search(query), [search, query]) };
}
