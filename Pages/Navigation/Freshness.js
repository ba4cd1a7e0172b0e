import { useEffect } from "react";
import { useServices } from "../../context/AppContext.js";
import { useDailyRefresh } from "../../hooks/useDailyRefresh.js";
import { useLiveUpdates } from "../../hooks/useLiveUpdates.js";
import { useSession } from "../../hooks/useSession.js";

/** So that Today is there by the time that the caterer taps Admin. */
function useTodayAhead() {
  const { adminApi, queryClient } = useServices();
  const { isCaterer } = useSession();
  useEffect(() => {
    if (isCaterer) queryClient.prefetchQuery(adminApi.overviewQuery());
  }, [adminApi, isCaterer, queryClient]);
}

/** Keeps the server's data fresh. It stands apart, so that following a plan redraws no screen. */
export function Freshness() {
  useLiveUpdates();
  useDailyRefresh();
  useTodayAhead();
  return null;
}
