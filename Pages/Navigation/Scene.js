import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { Platform, StyleSheet, View } from "react-native";
import { ErrorBoundary } from "../../Components/ErrorBoundary.js";
import { ScreenProvider } from "../../context/ScreenContext.js";

// Chromium searches the page at every layout for a place to show a caret that was left behind.
const dropCaretOnLeaving = () => Platform.select({ web: () => document.getSelection().empty() });

/** Wraps every screen. A browser leaves covered screens in the page, where Tab would reach them. */
export function Scene({ children }) {
  const isCovered = !useIsFocused();
  useFocusEffect(dropCaretOnLeaving);
  return (
    <View style={[styles.scene, isCovered && styles.covered]}>
      <ErrorBoundary>
        <ScreenProvider>{children}</ScreenProvider>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: Platform.select({ web: { contentVisibility: "hidden" }, default: {} }),
});
