import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useStaleWatch } from "./useRemote.js";

const TYPING_PAUSE_MS = 200;

export const pagedQuery = (queryFor, q) => ({
  queryKey: [...queryFor({ q }).queryKey, "pages"],
  queryFn: ({ pageParam }) => queryFor({ q, cursor: pageParam }).queryFn(),
  initialPageParam: "",
  getNextPageParam: ({ nextCursor }) => nextCursor,
});

/**
 * A list that the server searches, a page at a time. `queryFor({q, cursor})` describes one page.
 * `data` is the first page, with the `items` of all that have loaded.
 */
export function usePagedSearch(queryFor, typed) {
  const [q, setSettledQuery] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const list = useInfiniteQuery({ ...pagedQuery(queryFor, q), placeholderData: keepPreviousData });
  useStaleWatch(list);
  const pages = list.data?.pages;
  return {
    data: useMemo(
      () => pages && { ...pages[0], items: pages.flatMap(({ items }) => items) },
      [pages],
    ),
    loading: list.isPending,
    error: list.error,
    refresh: list.refetch,
    loadMore: list.hasNextPage ? () => list.fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
