import { thumbnailOf } from "@fornovia/domain/catalog/photos.js";
import { Image } from "expo-image";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../context/AppContext.js";
import { useStyles, useTheme } from "../context/ThemeContext.js";
import { Icon } from "./Icon.js";

/** A small square, unless `style` gives it another shape. The `icon` stands in for a missing photo. */
export const Photo = memo(function Photo({ url, isLarge, icon, tone = "tomato", style }) {
  const styles = useStyles(stylesFor);
  const { tint } = useTheme();
  const { resolveUrl } = useServices();
  const [failedUrl, setFailedUrl] = useState(null);
  return (
    <View style={[styles.frame, { backgroundColor: tint(tone) }, style ?? styles.thumbnail]}>
      {url && url !== failedUrl ? (
        <Image
          source={resolveUrl(isLarge ? url : thumbnailOf(url))}
          recyclingKey={url}
          accessibilityLabel=""
          cachePolicy="disk"
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} tone={tone} size={28} />
      )}
    </View>
  );
});

const stylesFor = ({ radius }) =>
  StyleSheet.create({
    frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
    thumbnail: { width: 56, height: 56, borderRadius: radius.sm },
  });
