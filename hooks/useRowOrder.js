// FlashList reuses its rows in any order. A browser's Tab key and screen readers follow the page's.
import { useCallback } from "react";
import { Platform } from "react-native";

const precedes = (one, other) =>
  one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING;

/** Rows have absolute places, so none is seen to move. The focused one stays, to keep its focus. */
function sortRows(scroller) {
  const rows = [...scroller.querySelectorAll("[data-row]")].sort(
    (one, other) => one.dataset.row - other.dataset.row,
  );
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const staying = focused < 0 ? Math.floor(rows.length / 2) : focused;
  for (let at = staying - 1; at >= 0; at--) {
    if (!precedes(rows[at], rows[at + 1])) rows[at + 1].before(rows[at]);
  }
  for (let at = staying + 1; at < rows.length; at++) {
    if (!precedes(rows[at - 1], rows[at])) rows[at - 1].after(rows[at]);
  }
}

/** Props that keep this list's rows in order in a web page. Each has its place in `data-row`. */
export function useRowOrder(list) {
  const sort = useCallback(
    () => list.current && sortRows(list.current.getScrollableNode()),
    [list],
  );
  return Platform.OS === "web" && { onCommitLayoutEffect: sort };
}
