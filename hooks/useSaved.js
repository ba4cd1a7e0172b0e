import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useStores } from "../context/AppContext.js";
import { selectOption } from "../stores/selectors.js";

export const useSaved = (select) => useStore(useStores().saved, select);

export const useOption = (name) => useSaved((state) => selectOption(state, name));

const neverNotify = () => () => {};

/** Stops listening while another screen covers this one, so that typing there stays quick. */
export function useSavedWhileShown(select) {
  const { saved } = useStores();
  return useSyncExternalStore(useIsFocused() ? saved.subscribe : neverNotify, () =>
    select(saved.getState()),
  );
}
