import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import ovenTruck from "../assets/art/oven-truck.svg";
import { useTheme } from "../context/ThemeContext.js";

export function EmberGradient(props) {
  const { color } = useTheme();
  return (
    <LinearGradient
      colors={[color.tomatoFill, color.onPaper, color.ember]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}

export function OvenTruck({ width }) {
  return (
    <Image
      source={ovenTruck}
      accessibilityLabel="A truck carrying a wood-fired oven"
      contentFit="contain"
      style={{ width, height: width * 0.75 }}
    />
  );
}
