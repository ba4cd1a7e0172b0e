import { thumbnailOf } from "@fornovia/domain/catalog/photos.js";
import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../context/AppContext.js";
import { useStyles } from "../context/ThemeContext.js";
import { Icon } from "./Icon.js";

/** A small square, unless `style` gives it another shape. */
export const DishPhoto = memo(function DishPhoto({ dish, isLarge, style }) {
  const styles = useStyles(stylesFor);
  const { resolveUrl } = useServices();
  return (
    <View style={[styles.frame, style ?? styles.thumbnail]}>
      {dish.photoUrl ? (
        <Image
          source={resolveUrl(isLarge ? dish.photoUrl : thumbnailOf(dish.photoUrl))}
          recyclingKey={dish.photoUrl}
          accessibilityLabel=""
          cachePolicy="disk"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="silverware-fork-knife" tone="tomato" size={28} />
      )}
    </View>
  );
});

const stylesFor = ({ radius, tint }) =>
  StyleSheet.create({
    frame: {
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      backgroundColor: tint("tomato"),
    },
    thumbnail: { width: 56, height: 56, borderRadius: radius.sm },
  });
