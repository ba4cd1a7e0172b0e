import { useCallback, useLayoutEffect, useRef } from "react";

/** The same function on every render, which calls the latest `callback`. It lets memoized children rest. */
export function useSteady(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...values) => latest.current(...values), []);
}
