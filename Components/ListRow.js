import { StyleSheet, View } from "react-native";
import { useStyles } from "../context/ThemeContext.js";
import { Icon, IconTile } from "./Icon.js";
import { Column, cardLook } from "./Layout.js";
import { Text } from "./Text.js";
import { Touch } from "./Touch.js";

/** A card with a tinted icon. `action` sits beside the pressable part, in place of its chevron. */
export function ListRow({
  title,
  detail,
  detailLines,
  icon,
  tone,
  leading,
  action,
  onPress,
  children,
}) {
  const styles = useStyles(stylesFor);
  const Main = onPress ? Touch : View;
  return (
    <View style={styles.card}>
      <Main onPress={onPress} style={styles.main}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <Column gap="none" grow>
          <Text kind="strong">{title}</Text>
          {detail ? (
            <Text kind="small" tone="muted" numberOfLines={detailLines}>
              {detail}
            </Text>
          ) : null}
          {children && <View style={styles.extra}>{children}</View>}
        </Column>
        {onPress && !action && <Icon name="chevron-right" tone="muted" />}
      </Main>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const stylesFor = (theme) =>
  StyleSheet.create({
    card: { ...cardLook(theme), padding: 0, flexGrow: 1, flexDirection: "row" },
    main: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: 12,
      padding: 12,
      borderRadius: theme.radius.lg,
    },
    extra: {
      flexDirection: "row",
      flexWrap: "wrap",
      gap: theme.space.xs,
      marginTop: theme.space.xs,
    },
    action: { justifyContent: "center", paddingRight: theme.space.xs },
  });
