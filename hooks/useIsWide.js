import { useWindowDimensions } from "react-native";
import { WIDE_FROM } from "../constants/breakpoint.js";

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
