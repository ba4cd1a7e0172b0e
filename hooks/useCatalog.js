import { isZip } from "@fornovia/domain/people/address.js";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useStores } from "../context/AppContext.js";
import { useRemote } from "./useRemote.js";

/** The last copy of a public list, fetched again whenever the screen comes into view. */
export function useCatalog(name) {
  const list = useRemote(useStores().catalog.listQuery(name));
  const { refresh } = list;
  useFocusEffect(useCallback(() => void refresh({ cancelRefetch: false }), [refresh]));
  return list;
}

/** All that checking and pricing a plan needs. `data` is a price list. */
export function usePriceList() {
  const lists = [
    useCatalog("menu"),
    useCatalog("packages"),
    useCatalog("add-ons"),
    useCatalog("price-rules"),
    useCatalog("settings"),
  ];
  const [menu, packages, addOns, priceRules, settings] = lists.map(({ data }) => data);
  const data = useMemo(() => {
    const priceList = { menu, packages, addOns, priceRules, settings };
    return Object.values(priceList).every(Boolean) ? priceList : undefined;
  }, [menu, packages, addOns, priceRules, settings]);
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
  const { zip = "", state } = address ?? {};
  const check = useRemote({
    ...useStores().catalog.placeQuery({ zip, state }),
    enabled: isZip(zip),
  });
  return { ...check, data: check.data ?? null };
}
