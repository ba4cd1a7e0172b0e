import { createSearch } from "@fornovia/domain/search.js";
import { useMemo } from "react";
import { useKept } from "./useKept.js";

export function useSearch(items, textsOf) {
  const [query, setQuery] = useKept("query", "");
  const search = useMemo(() => createSearch(items ?? [], textsOf), [items, textsOf]);
  return { query, setQuery, matches: useMemo(() => search(query), [search, query]) };
}
