import { useServices } from "../context/AppContext.js";
import { usePagedSearch } from "./usePagedSearch.js";

/** The inbox for a status and a search, a page at a time. `data` is `{items, counts}`. */
export function useInbox(status, query) {
  const { adminApi } = useServices();
  return usePagedSearch((page) => adminApi.inboxQuery({ status, ...page }), query);
}
