import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useStores } from "../context/AppContext.js";
import { selectOption } from "../stores/selectors.js";

export const useSaved = (select) => useStore(useStores().saved, select);

export const useOption = (name) => useSaved((state) => selectOption(state, name));

/** Hears no changes while another screen covers this one, so that typing there stays quick. */
export function useSavedWhileShown(select) {
  const { saved } = useStores();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify) => {
      const stops = [
        saved.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener("focus", notify),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, saved],
  );
  return useSyncExternalStore(subscribe, () => select(saved.getState()));
}
