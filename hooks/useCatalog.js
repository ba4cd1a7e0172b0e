import { isZip } from "@fornovia/domain/people/address.js";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { useStores } from "../context/AppContext.js";
import { placeKey } from "../stores/catalog.js";
import { useRemote } from "./useRemote.js";
import { useSaved } from "./useSaved.js";

/** The last copy of a public list, fetched again whenever the screen comes into view. */
export function useCatalog(name) {
  const { catalog } = useStores();
  const data = useSaved((state) => state.cache[name]?.data);
  const error = useStore(catalog, (errors) => errors[name] ?? null);
  // Only a stale copy shows its age, so a fresh fetch of the same list renders nothing.
  const staleSince = useSaved((state) => error && state.cache[name]?.updatedAt);
  const refresh = useCallback(() => catalog.refresh(name), [catalog, name]);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return { data, loading: !data && !error, error, refresh, staleSince };
}

/** All that checking and pricing a plan needs, as `data: {menu, packages, settings}`. */
export function usePriceList() {
  const lists = [useCatalog("menu"), useCatalog("packages"), useCatalog("settings")];
  const [menu, packages, settings] = lists.map(({ data }) => data);
  const data = useMemo(
    () => menu && packages && settings && { menu, packages, settings },
    [menu, packages, settings],
  );
  const error = lists.find((list) => list.error)?.error;
  return {
    data,
    loading: !data && !error,
    error,
    refresh: () => Promise.all(lists.map(({ refresh }) => refresh())),
  };
}

/** The check of this very ZIP and state. `data` is null until there is one. */
export function usePlace(address) {
  const { catalog } = useStores();
  const { zip = "", state } = address ?? {};
  const check = useRemote({
    queryKey: ["place", zip, state],
    queryFn: () => catalog.checkPlace({ zip, state }),
    enabled: isZip(zip),
  });
  return {
    ...check,
    data: useSaved((saved) => saved.cache.places?.data[placeKey({ zip, state })] ?? null),
  };
}
