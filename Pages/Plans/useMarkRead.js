import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStores } from "../../context/AppContext.js";

/** Marks these entries as read while the screen is in front. */
export function useMarkRead(planId, entries) {
  const { conversations } = useStores();
  const isShown = useIsFocused();
  useEffect(() => {
    if (isShown) conversations.markRead(planId, entries);
  }, [conversations, entries, isShown, planId]);
}
