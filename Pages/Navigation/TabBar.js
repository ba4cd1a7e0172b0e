import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { OvenTruck } from "../../Components/Hero.js";
import { Icon } from "../../Components/Icon.js";
import { Photo } from "../../Components/Photo.js";
import { Text } from "../../Components/Text.js";
import { Touch } from "../../Components/Touch.js";
import { RAIL_WIDTH } from "../../constants/theme.js";
import { useStyles } from "../../context/ThemeContext.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useSaved } from "../../hooks/useSaved.js";
import { useSession } from "../../hooks/useSession.js";
import { selectUnreadCount } from "../../stores/selectors.js";
import { TABS } from "./routes.js";

const Tab = memo(function Tab({ name, unreadCount, isCurrent, isRail, onOpen }) {
  const styles = useStyles(stylesFor);
  return (
    <Touch
      role="tab"
      aria-label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      aria-selected={isCurrent}
      onPress={() => onOpen(name)}
      style={[styles.tab, !isRail && styles.shared]}
    >
      <View style={[styles.disc, isCurrent && styles.current]}>
        <Icon name={TABS[name].icon} tone={isCurrent ? "onPaper" : "onTomato"} />
      </View>
      {unreadCount > 0 && (
        <View style={styles.count}>
          <Text kind="caption" tone="onPaper" maxFontSizeMultiplier={1}>
            {unreadCount > 9 ? "9+" : unreadCount}
          </Text>
        </View>
      )}
      <Text kind="caption" tone="onTomato" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {name}
      </Text>
    </Touch>
  );
});

function RailMark() {
  const { logoUrl } = useBusiness();
  return (
    <View style={useStyles(stylesFor).mark}>
      {logoUrl ? <Photo url={logoUrl} icon="pizza" /> : <OvenTruck width={60} />}
    </View>
  );
}

export function TabBar({ state, navigation, insets, isRail }) {
  const styles = useStyles(stylesFor);
  const { isCaterer } = useSession();
  const unreadCounts = { Plans: useSaved(selectUnreadCount) };
  const current = state.routes[state.index].name;
  const names = Object.keys(TABS).filter((name) => name !== "Admin" || isCaterer);

  return (
    <View
      role="navigation"
      style={
        isRail
          ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isRail && <RailMark />}
      <View role="tablist" aria-label="Main" style={isRail ? styles.stacked : styles.abreast}>
        {names.map((name) => (
          <Tab
            key={name}
            name={name}
            unreadCount={unreadCounts[name]}
            isCurrent={name === current}
            isRail={isRail}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const stylesFor = ({ color, radius, shadow, space }) =>
  StyleSheet.create({
    bar: { backgroundColor: color.tomatoFill, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
    rail: { backgroundColor: color.tomatoFill, boxShadow: shadow.medium, zIndex: 1 },
    mark: { alignItems: "center", paddingVertical: space.md },
    abreast: { flexDirection: "row" },
    stacked: { width: RAIL_WIDTH, gap: space.sm },
    tab: { minHeight: 60, alignItems: "center", justifyContent: "center" },
    shared: { flex: 1 },
    disc: {
      width: 46,
      height: 30,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.round,
      overflow: "hidden",
    },
    count: {
      position: "absolute",
      top: 1,
      left: "50%",
      marginLeft: 11,
      minWidth: 21,
      paddingHorizontal: 3,
      alignItems: "center",
      borderRadius: radius.round,
      borderWidth: 2,
      borderColor: color.tomatoFill,
      backgroundColor: color.paper,
    },
    current: { backgroundColor: color.paper },
  });
