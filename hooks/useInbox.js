import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "../context/AppContext.js";

const TYPING_PAUSE_MS = 200;

/** The inbox for a status and a search, a page at a time. `data` is `{items, counts}`. */
export function useInbox(status, query) {
  const { adminApi } = useServices();
  const [q, setSettledQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const inbox = useInfiniteQuery({
    queryKey: ["admin", "inbox", status, q],
    queryFn: ({ pageParam }) => adminApi.inboxQuery({ status, q, cursor: pageParam }).queryFn(),
    initialPageParam: "",
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
  });
  const pages = inbox.data?.pages;
  return {
    data: useMemo(
      () => pages && { items: pages.flatMap(({ items }) => items), counts: pages[0].counts },
      [pages],
    ),
    loading: inbox.isPending,
    error: inbox.error,
    staleSince: inbox.dataUpdatedAt,
    refresh: inbox.refetch,
    loadMore: inbox.hasNextPage ? () => inbox.fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
