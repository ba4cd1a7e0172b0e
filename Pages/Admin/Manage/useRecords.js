import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";

/** All of one of the caterer's lists, retired records too. With no `table`, it asks for nothing. */
export function useRecords(table) {
  const { adminApi } = useServices();
  return useRemote({ ...adminApi.recordsQuery(table), enabled: Boolean(table) });
}
