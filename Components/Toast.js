import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../context/ThemeContext.js";
import { useCurrentToast } from "../context/ToastContext.js";
import { Button } from "./Button.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

export function Toast() {
  const styles = useStyles(stylesFor);
  const toast = useCurrentToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <View role="status" style={[styles.stage, { marginBottom: bottom }]}>
      {toast && (
        <View style={[styles.toast, !toast.action && styles.untouchable]}>
          <Icon
            name={toast.tone === "basil" ? "check-circle" : "alert-circle-outline"}
            tone={toast.tone}
          />
          <Text kind="label">{toast.message}</Text>
          {toast.action && <Button kind="quiet" {...toast.action} />}
        </View>
      )}
    </View>
  );
}

const stylesFor = ({ color, radius, shadow, space, width }) =>
  StyleSheet.create({
    stage: {
      position: "absolute",
      left: space.md,
      right: space.md,
      bottom: 88,
      flexDirection: "row",
      justifyContent: "center",
      pointerEvents: "box-none",
    },
    untouchable: { pointerEvents: "none" },
    toast: {
      flexShrink: 1,
      maxWidth: width.sheet,
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      padding: 14,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: color.rule,
      backgroundColor: color.card,
      boxShadow: shadow.large,
    },
  });
