import { FlashList } from "@shopify/flash-list";
import { useCallback, useDeferredValue, useEffect, useRef } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RAIL_WIDTH } from "../constants/theme.js";
import { useStyles, useTheme } from "../context/ThemeContext.js";

const KEEP_TOP = { disabled: true };
const idOf = ({ id }) => id;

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
  ...props
}) {
  const styles = useStyles(stylesFor);
  const maxWidth = useTheme().width[width];
  const room = Math.min(useWindowDimensions().width - RAIL_WIDTH, maxWidth);
  const { bottom } = useSafeAreaInsets();
  // A keystroke or a tapped filter paints first, and the rows follow.
  const shown = useDeferredValue(items);
  const renderCell = useCallback(
    ({ item }) => <View style={styles.cell}>{renderItem(item)}</View>,
    [renderItem, styles],
  );

  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);

  return (
    <View style={[styles.list, { maxWidth }]}>
      <FlashList
        ref={list}
        data={shown}
        numColumns={Math.max(1, Math.floor(room / columnWidth))}
        keyExtractor={idOf}
        renderItem={renderCell}
        ListHeaderComponent={<View style={header ? styles.header : styles.top}>{header}</View>}
        ListFooterComponent={
          <View style={[styles.footer, { marginBottom: bottom }]}>
            {items.length + shown.length === 0 && empty}
            {footer}
          </View>
        }
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={KEEP_TOP}
        keyboardShouldPersistTaps="handled"
        drawDistance={120}
        tabIndex={0}
        {...props}
      />
    </View>
  );
}

const stylesFor = ({ space }) =>
  StyleSheet.create({
    list: { flex: 1, width: "100%", alignSelf: "center" },
    content: { paddingHorizontal: 11 },
    cell: { flexGrow: 1, padding: 5 },
    top: { height: 11 },
    header: { gap: 12, paddingHorizontal: 5, paddingTop: space.md, paddingBottom: space.sm },
    footer: { gap: space.md, padding: 5, paddingBottom: space.xl },
  });
