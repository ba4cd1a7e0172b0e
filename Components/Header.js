import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles, useTheme } from "../context/ThemeContext.js";
import { IconButton } from "./Button.js";
import { Centered } from "./Centered.js";
import { Column, Row } from "./Layout.js";
import { Text } from "./Text.js";

export function StatusBarFor({ isOnTomato }) {
  const { isDark } = useTheme();
  return useIsFocused() && <StatusBar style={isOnTomato || isDark ? "light" : "dark"} />;
}

/** The red header of a tab. */
export function BrandHeader({ title, subtitle, action, width, children }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.brand, { paddingTop: useSafeAreaInsets().top }]}>
      <StatusBarFor isOnTomato />
      <Centered width={width} style={styles.brandContent}>
        <Row wrap={!subtitle} spread style={styles.line}>
          <Column gap="none" style={styles.words}>
            <Text kind="title" tone="onTomato" level={1}>
              {title}
            </Text>
            {subtitle && (
              <Text kind="small" tone="onTomatoMuted">
                {subtitle}
              </Text>
            )}
          </Column>
          {action}
        </Row>
        {children}
      </Centered>
    </View>
  );
}

/** The plain header of a wizard or detail screen. */
export const BackHeader = memo(function BackHeader({ title, action, width, onBack }) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  return (
    <View style={[styles.plain, { paddingTop: useSafeAreaInsets().top }]}>
      <StatusBarFor />
      <Centered width={width}>
        <Row gap="xs" style={styles.plainLine}>
          <IconButton label="Go back" icon="arrow-left" onPress={onBack ?? navigation.goBack} />
          <Text kind="heading" level={1} numberOfLines={2} grow>
            {title}
          </Text>
          {action}
        </Row>
      </Centered>
    </View>
  );
});

const stylesFor = ({ color, radius, space, touch }) =>
  StyleSheet.create({
    brand: {
      backgroundColor: color.tomatoFill,
      borderBottomLeftRadius: radius.xl,
      borderBottomRightRadius: radius.xl,
    },
    brandContent: { paddingVertical: space.md, gap: space.sm },
    line: { minHeight: touch },
    words: { flexShrink: 1 },
    plain: { borderBottomWidth: 1, borderColor: color.rule },
    plainLine: { minHeight: 56, marginLeft: -10 },
  });
