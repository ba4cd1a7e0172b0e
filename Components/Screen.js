import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../context/ThemeContext.js";
import { Centered } from "./Centered.js";
import { BackHeader } from "./Header.js";
import { StaleBar } from "./StaleBar.js";

/** Content that scrolls. `top` runs edge to edge above it. */
export function ScrollingBody({ width, top, children, ...scrolling }) {
  const styles = useStyles(stylesFor);
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom }}
      {...scrolling}
    >
      {top}
      <Centered width={width} style={styles.body}>
        {children}
      </Centered>
    </ScrollView>
  );
}

export function Footer({ width, children }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <Centered width={width} style={styles.footerContent}>
        {children}
      </Centered>
    </View>
  );
}

/** A screen's header, footer and room for the keyboard, around a body that does its own scrolling. */
export function Frame({ title, action, header, footer, width, children }) {
  const styles = useStyles(stylesFor);
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.frame, { paddingLeft: left, paddingRight: right }]}
    >
      {title ? <BackHeader title={title} action={action} width={width} /> : header}
      <StaleBar width={width} />
      <View style={styles.frame}>{children}</View>
      {footer && <Footer width={width}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

export function Screen({ top, scroller, children, ...frame }) {
  return (
    <Frame {...frame}>
      <ScrollingBody ref={scroller} width={frame.width} top={top}>
        {children}
      </ScrollingBody>
    </Frame>
  );
}

const stylesFor = ({ color, space }) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: color.background },
    body: { gap: space.lg, paddingTop: space.md, paddingBottom: space.xl },
    footer: { backgroundColor: color.card, borderTopWidth: 1, borderColor: color.rule },
    footerContent: { gap: space.sm, paddingVertical: 12 },
  });
