import { useEffect, useState } from "react";
import { useServices } from "../context/AppContext.js";
import { useToday } from "./useToday.js";

/** Asks again on each new day, since the server's answers depend on today too. */
export function useDailyRefresh() {
  const { queryClient } = useServices();
  const today = useToday();
  const [firstDay] = useState(today);
  useEffect(() => {
    if (today !== firstDay) queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }, [firstDay, queryClient, today]);
}
