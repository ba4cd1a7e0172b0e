import { useEffect } from "react";
import { useServices } from "../context/AppContext.js";
import { useToday } from "./useToday.js";

/** Asks again on each new day, since the server's answers depend on today too. */
export function useDailyRefresh() {
  const { queryClient } = useServices();
  const today = useToday();
  useEffect(() => {
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }, [queryClient, today]);
}
