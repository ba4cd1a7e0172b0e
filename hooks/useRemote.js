import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useReport } from "../context/ScreenContext.js";

/** Has the screen say so while a query's `result` is an older copy that couldn't be refreshed. */
export function useStaleWatch(result) {
  const { data, error, refetch } = result;
  const since = data && error && result.dataUpdatedAt;
  useReport(
    "staleReads",
    useMemo(() => since && { since, error, refresh: refetch }, [error, refetch, since]),
  );
}

/** The server's answer to a `{queryKey, queryFn}`, kept in memory. */
export function useRemote(query) {
  const result = useQuery(query);
  const { data, error, refetch } = result;
  useStaleWatch(result);
  // Only what is read here causes a render, so a quiet refresh of the same data causes none.
  return { data, error, loading: !data && result.isFetching, refresh: refetch };
}

/** The same for a form, which must start from the server's latest and not from an older copy. */
export const useRemoteOnce = ({ queryKey, queryFn }) =>
  useRemote({ queryKey: [...queryKey, "once"], queryFn, gcTime: 0, staleTime: "static" });
