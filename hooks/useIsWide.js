import { useWindowDimensions } from "react-native";
import { WIDE_FROM } from "../constants/theme.js";

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
