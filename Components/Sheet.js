import { MotiView } from "moti";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RISE } from "../constants/motion.js";
import { useReport } from "../context/ScreenContext.js";
import { useStyles } from "../context/ThemeContext.js";
import { useIsWide } from "../hooks/useIsWide.js";
import { takeTap } from "../utils/doubleTaps";
import { IconButton } from "./Button.js";
import { Column, Row } from "./Layout.js";
import { Overlay } from "./Overlay";
import { Text } from "./Text.js";

/** Shown for as long as it is rendered: from the bottom on a phone, and floating when wide. */
export function Sheet({ title, onClose, notice, footer, isSmall, children }) {
  const styles = useStyles(stylesFor);
  const { top, bottom } = useSafeAreaInsets();
  const floats = useIsWide() || isSmall;
  useReport("openSheets", true);

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, floats && styles.centered, { paddingTop: top }]}
      >
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => takeTap(event) && onClose()}
        />
        <MotiView
          {...RISE}
          style={[
            styles.sheet,
            floats ? styles.floating : { paddingBottom: bottom },
            isSmall && styles.small,
          ]}
        >
          <Row style={styles.heading}>
            <Text kind="heading" level={2} grow>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          <ScrollView
            style={styles.scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={[styles.footer, !isSmall && styles.ruled]}>
              {notice}
              <Row wrap>{footer}</Row>
            </Column>
          )}
        </MotiView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const stylesFor = ({ color, radius, shadow, space, width }) =>
  StyleSheet.create({
    stage: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
    centered: { justifyContent: "center", paddingHorizontal: space.md },
    scrim: { position: "absolute", inset: 0, backgroundColor: color.scrim },
    sheet: {
      width: "100%",
      maxWidth: width.sheet,
      maxHeight: "94%",
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
      backgroundColor: color.background,
      // In the dark, a shadow alone leaves it no edge.
      boxShadow: `0 0 0 1px ${color.rule}, ${shadow.large}`,
    },
    floating: { borderRadius: radius.xl },
    small: { maxWidth: width.dialog },
    heading: { paddingLeft: space.md, paddingRight: space.sm, paddingTop: 12 },
    scroller: { flexGrow: 0 },
    content: { gap: space.md, padding: space.md, paddingTop: space.sm },
    footer: { padding: space.md, paddingTop: space.sm },
    ruled: { paddingTop: 12, borderTopWidth: 1, borderColor: color.rule },
  });
