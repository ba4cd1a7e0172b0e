import { useQuery } from "@tanstack/react-query";

/** The server's answer to `fetchData`, kept in memory under `key`. */
export function useRemote(key, fetchData, options) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: key,
    queryFn: () => fetchData(),
    ...options,
  });
  return { data, loading: isFetching, error, refresh: refetch };
}
