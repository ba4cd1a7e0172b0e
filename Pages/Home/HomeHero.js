import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../Components/Button.js";
import { Centered } from "../../Components/Centered.js";
import { StatusBarFor } from "../../Components/Header.js";
import { EmberGradient, OvenTruck } from "../../Components/Hero.js";
import { Column, Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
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
  const { businessName } = useBusiness();

  return (
    <EmberGradient style={styles.hero}>
      <Centered width="page" style={[styles.content, isWide && styles.roomy]}>
        <Column grow style={styles.words}>
          <Row spread style={styles.masthead}>
            <Text kind="heading" tone="onTomatoMuted">
              {businessName}
            </Text>
            {!isWide && <OvenTruck width={116} />}
          </Row>
          <Text kind="hero" tone="onTomato" level={1} style={isWide && styles.grand}>
            {"We bring the oven.\nYou bring the people."}
          </Text>
          <Text tone="onTomatoMuted">
            Fresh Italian food and pizza cooked on site, in Atlanta and across Georgia.
          </Text>
          <Row>
            <Button
              kind="paper"
              icon="calendar-heart"
              label="Plan an event"
              grow={!isWide}
              onPress={startPlan}
            />
          </Row>
        </Column>
        {isWide && <OvenTruck width={340} />}
      </Centered>
    </EmberGradient>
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
    content: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      paddingTop: space.sm,
      paddingBottom: space.lg,
    },
    roomy: { paddingTop: 40, paddingBottom: 48 },
    words: { maxWidth: 540 },
    masthead: { alignItems: "flex-end" },
    grand: { fontSize: 50, lineHeight: 56 },
  });
