import { useQuery } from "@tanstack/react-query";

/** The server's answer to a `{queryKey, queryFn}`, kept in memory. */
export function useRemote(query) {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery(query);
  return { data, loading: isFetching, error, refresh: refetch, staleSince: dataUpdatedAt };
}

/** The same for a form, which must start from the server's latest and not from an older copy. */
export const useRemoteOnce = ({ queryKey, queryFn }) =>
  useRemote({ queryKey: [...queryKey, "once"], queryFn, gcTime: 0, staleTime: "static" });
