import {
  byWhatComesNext,
  selectedForSharing,
  shareableItems,
} from "@fornovia/domain/celebrations/celebrations.js";
import { deviceDay } from "@fornovia/domain/celebrations/reminders.js";
import { useSaved } from "./useSaved.js";
import { useToday } from "./useToday.js";

export function useCelebrations() {
  const today = useToday(deviceDay);
  const preferences = Object.values(useSaved((state) => state.preferences));
  const dates = Object.values(useSaved((state) => state.dates));
  return {
    today,
    preferences: preferences.sort((one, other) => one.text.localeCompare(other.text)),
    dates: byWhatComesNext(dates, today),
  };
}

/** Exactly what this plan's inquiry would carry of them. */
export const useSharedPreferences = (plan) =>
  selectedForSharing(shareableItems(useCelebrations()), plan);
