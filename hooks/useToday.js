import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const LOOK_EVERY_MS = 10_000;

// No timer is set for midnight, since it would be wrong once the device has slept or travelled.
function whileTimePasses(look) {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const subscription = AppState.addEventListener("change", look);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's date, which renders again on a new day. It is Eastern, unless `dayOf` says otherwise. */
export const useToday = (dayOf = easternDay) =>
  useSyncExternalStore(whileTimePasses, () => dayOf(new Date()));
