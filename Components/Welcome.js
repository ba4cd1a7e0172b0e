import { copiesOf } from "@fornovia/domain/catalog/photos.js";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "../context/AppContext.js";
import { useStyles, useTheme } from "../context/ThemeContext.js";
import { Centered } from "./Centered.js";
import { EmberGradient, OvenTruck } from "./Hero.js";
import { Column, Row } from "./Layout.js";
import { Text } from "./Text.js";

function LogoOrName({ logoUrl, businessName }) {
  const styles = useStyles(stylesFor);
  const { resolveUrl } = useServices();
  const [failedUrl, setFailedUrl] = useState(null);
  return logoUrl && logoUrl !== failedUrl ? (
    <Image
      source={resolveUrl(copiesOf(logoUrl).small)}
      accessibilityLabel={businessName}
      contentFit="contain"
      contentPosition="bottom left"
      cachePolicy="disk"
      onError={() => setFailedUrl(logoUrl)}
      style={styles.logo}
    />
  ) : (
    <Text kind="heading" tone="onTomatoMuted">
      {businessName}
    </Text>
  );
}

function Backdrop({ url, isWide }) {
  const styles = useStyles(stylesFor);
  const { color } = useTheme();
  const { resolveUrl } = useServices();
  return (
    <>
      <Image
        source={resolveUrl(copiesOf(url)[isWide ? "full" : "small"])}
        accessibilityLabel=""
        cachePolicy="disk"
        style={StyleSheet.absoluteFill}
      />
      {!isWide && (
        <LinearGradient colors={[color.noShade, color.shade]} style={styles.intoTheShade} />
      )}
    </>
  );
}

/**
 * The caterer's logo and words, over their photo or beside the oven truck, and above its children.
 * On a photo the words lie in a shade that keeps them readable over pure white.
 */
export function Welcome({ business, isWide, level, style, children }) {
  const styles = useStyles(stylesFor);
  const { heroPhotoUrl, headline, tagline } = business;
  const shade = heroPhotoUrl && styles.shade;

  return (
    <EmberGradient style={[styles.welcome, style]}>
      {heroPhotoUrl && <Backdrop url={heroPhotoUrl} isWide={isWide} />}
      <Centered width="page" style={[styles.content, isWide ? styles.roomy : shade]}>
        <Column grow style={[styles.words, isWide && shade && [shade, styles.panel]]}>
          <Row spread style={styles.masthead}>
            <LogoOrName {...business} />
            {!isWide && !heroPhotoUrl && <OvenTruck width={116} />}
          </Row>
          <Text kind="hero" tone="onTomato" level={level} style={isWide && styles.grand}>
            {headline}
          </Text>
          <Text tone="onTomatoMuted">{tagline}</Text>
          {children}
        </Column>
        {isWide && !heroPhotoUrl && <OvenTruck width={340} />}
      </Centered>
    </EmberGradient>
  );
}

const stylesFor = ({ color, radius, space }) =>
  StyleSheet.create({
    welcome: { overflow: "hidden" },
    content: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      paddingTop: space.sm,
      paddingBottom: space.lg,
    },
    roomy: { paddingTop: 40, paddingBottom: 48 },
    words: { maxWidth: 540 },
    panel: { maxWidth: 540 + 2 * space.xl, padding: space.xl, borderRadius: radius.xl },
    shade: { backgroundColor: color.shade },
    intoTheShade: { marginTop: 130, height: 70 },
    masthead: { alignItems: "flex-end" },
    logo: { flex: 1, maxWidth: 240, height: 72 },
    grand: { fontSize: 50, lineHeight: 56 },
  });
