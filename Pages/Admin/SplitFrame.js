import { StyleSheet, View } from "react-native";
import { BackHeader } from "../../Components/Header.js";
import { Footer, Frame, ScrollingBody } from "../../Components/Screen.js";
import { useStyles } from "../../context/ThemeContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";

/** A Frame for a long form. Only a wide screen has the `aside`, and there the footer is under it. */
export function SplitFrame({ title, onBack, aside, footer, children }) {
  const styles = useStyles(stylesFor);
  const isWide = useIsWide();
  const width = isWide ? "page" : "column";
  return (
    <Frame
      width={width}
      header={<BackHeader title={title} width={width} onBack={onBack} />}
      footer={!isWide && footer}
    >
      <View style={styles.panes}>
        <View style={styles.main}>{children}</View>
        {isWide && (
          <View style={styles.aside}>
            <ScrollingBody>{aside}</ScrollingBody>
            <Footer>{footer}</Footer>
          </View>
        )}
      </View>
    </Frame>
  );
}

const stylesFor = ({ color, width }) =>
  StyleSheet.create({
    panes: {
      flex: 1,
      flexDirection: "row",
      alignSelf: "center",
      width: "100%",
      maxWidth: width.page,
    },
    main: { flex: 1 },
    aside: {
      width: width.dialog,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: color.rule,
    },
  });
