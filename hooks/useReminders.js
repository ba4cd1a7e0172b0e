import { useStore } from "zustand";
import { useStores } from "../context/AppContext.js";
import { useOption } from "./useSaved.js";

/** Reminders are blocked while the person wants them and the device doesn't allow them. */
export function useReminders() {
  const isWanted = useOption("reminders");
  const { isGranted } = useStore(useStores().celebrations.permission);
  return { isOn: isWanted && isGranted, isBlocked: isWanted && !isGranted };
}
