import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../Components/Button.js";
import { StatusBarFor } from "../../Components/Header.js";
import { Row } from "../../Components/Layout.js";
import { Welcome } from "../../Components/Welcome.js";
import { useStyles } from "../../context/ThemeContext.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useStartPlan } from "../../hooks/useStartPlan.js";

/** Stays behind the status bar once the hero has scrolled away. */
export function StatusBarBackdrop() {
  return (
    <View style={[useStyles(stylesFor).backdrop, { height: useSafeAreaInsets().top }]}>
      <StatusBarFor isOnTomato />
    </View>
  );
}

export function HomeHero() {
  const styles = useStyles(stylesFor);
  const isWide = useIsWide();
  const startPlan = useStartPlan();

  return (
    <Welcome business={useBusiness()} isWide={isWide} level={1} style={styles.hero}>
      <Row>
        <Button
          kind="paper"
          icon="calendar-heart"
          label="Plan an event"
          grow={!isWide}
          onPress={startPlan}
        />
      </Row>
    </Welcome>
  );
}

const stylesFor = ({ color, radius, space }) =>
  StyleSheet.create({
    backdrop: { backgroundColor: color.tomatoFill },
    hero: {
      borderBottomLeftRadius: radius.xl,
      borderBottomRightRadius: radius.xl,
      marginBottom: space.sm,
    },
  });
