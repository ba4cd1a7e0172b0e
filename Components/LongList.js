import { FlashList } from "@shopify/flash-list";
import { createContext, use, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RAIL_WIDTH } from "../constants/theme.js";
import { useStyles, useTheme } from "../context/ThemeContext.js";
import { useKeptPlace } from "../hooks/useKeptPlace.js";
import { useRowOrder } from "../hooks/useRowOrder.js";

const CELL_PADDING = 5;
const KEEP_TOP = { disabled: true };
const idOf = ({ id }) => id;

const RowCountContext = createContext(0);

// FlashList throws when a row reports its size after the list has shrunk past it.
function Cell({ index, onLayout, ...props }) {
  const isStillListed = index < use(RowCountContext);
  return (
    <View
      dataSet={{ row: index }}
      onLayout={(event) => isStillListed && onLayout(event)}
      {...props}
    />
  );
}

/**
 * A keystroke or a tapped filter paints first, and the rows follow. `useDeferredValue` won't do:
 * FlashList takes in its data while rendering, and breaks when React abandons that render.
 */
function useAfterPaint(items) {
  const [shown, setShown] = useState(items);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setShown(items))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [items]);
  return shown;
}

/**
 * A list that draws only what is in view. With `columnWidth`, it has as many columns as fit.
 * It goes back to the top when `topKey` changes. Keep `renderItem` the same between renders.
 */
export function LongList({
  items,
  renderItem,
  topKey,
  header,
  empty,
  footer,
  width = "column",
  columnWidth = Infinity,
  isDense,
  ...props
}) {
  const styles = useStyles(stylesFor);
  const { space, width: widths } = useTheme();
  const maxWidth = widths[width];
  const room = Math.min(useWindowDimensions().width - RAIL_WIDTH, maxWidth);
  const { bottom } = useSafeAreaInsets();
  const shown = useAfterPaint(items);
  const renderCell = useCallback(
    ({ item }) => <View style={[styles.cell, isDense && styles.dense]}>{renderItem(item)}</View>,
    [isDense, renderItem, styles],
  );

  const ending = items.length + shown.length === 0 ? empty : footer;
  const padding = useMemo(
    () => ({ padding: space.md - CELL_PADDING, paddingBottom: space.xl + bottom }),
    [bottom, space],
  );

  const list = useRef(null);
  const rowOrder = useRowOrder(list);
  const keptPlace = useKeptPlace(list, topKey);

  return (
    <View style={[styles.list, { maxWidth }]}>
      <RowCountContext value={shown.length}>
        <FlashList
          ref={list}
          data={shown}
          numColumns={Math.max(1, Math.floor(room / columnWidth))}
          keyExtractor={idOf}
          renderItem={renderCell}
          CellRendererComponent={Cell}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListFooterComponent={ending ? <View style={styles.cell}>{ending}</View> : null}
          contentContainerStyle={padding}
          maintainVisibleContentPosition={KEEP_TOP}
          keyboardShouldPersistTaps="handled"
          drawDistance={120}
          tabIndex={0}
          {...rowOrder}
          {...keptPlace}
          {...props}
        />
      </RowCountContext>
    </View>
  );
}

const stylesFor = ({ space }) =>
  StyleSheet.create({
    list: { flex: 1, width: "100%", alignSelf: "center" },
    cell: { flexGrow: 1, padding: CELL_PADDING },
    dense: { paddingVertical: 2 },
    header: { gap: 12, padding: CELL_PADDING, paddingBottom: space.sm },
  });
