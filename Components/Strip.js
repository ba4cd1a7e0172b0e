import { useRef, useState } from "react";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { IconButton } from "./Button.js";
import { Row } from "./Layout.js";

const hasMouse = () => Platform.OS === "web" && matchMedia("(any-hover: hover)").matches;

/** One line that scrolls sideways. A mouse can't swipe, so it gets arrows to what is past the edge. */
export function Strip({ children }) {
  const styles = useStyles(stylesFor);
  const scroller = useRef(null);
  const [{ x, width, contentWidth }, setView] = useState({ x: 0, width: 0, contentWidth: 0 });
  const note = (changes) => setView((view) => ({ ...view, ...changes }));
  // Both stay in place, since one that came with a scroll would shift the line under the pointer.
  const hasArrows = width > 0 && contentWidth > width;
  const arrow = (label, icon, direction, disabled) => (
    <IconButton
      repeats
      label={label}
      icon={icon}
      disabled={disabled}
      tabIndex={-1}
      onPress={() => scroller.current.scrollTo({ x: x + direction * width * 0.7 })}
    />
  );

  return (
    <Row gap="none" style={styles.strip}>
      {hasArrows && arrow("Scroll left", "chevron-left", -1, x <= 0)}
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...(hasMouse() && {
          scrollEventThrottle: 50,
          onScroll: ({ nativeEvent }) => note({ x: nativeEvent.contentOffset.x }),
          onLayout: ({ nativeEvent }) => note({ width: nativeEvent.layout.width }),
          onContentSizeChange: (wholeWidth) => note({ contentWidth: wholeWidth }),
        })}
      >
        {children}
      </ScrollView>
      {hasArrows && arrow("Scroll right", "chevron-right", 1, x + width >= contentWidth - 1)}
    </Row>
  );
}

const stylesFor = ({ space }) =>
  StyleSheet.create({
    strip: { marginHorizontal: -space.md },
    content: { paddingHorizontal: space.md },
  });
