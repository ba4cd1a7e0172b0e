import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { takeBackButton } from "../utils/backButton";
import { useSteady } from "./useSteady.js";

/** While a screen `hasStep` to go back to, the browser's and Android's Back call `onBack` and stay. */
export function useBackStep(hasStep, onBack) {
  const goBack = useSteady(onBack);
  useFocusEffect(
    useCallback(() => (hasStep ? takeBackButton(goBack) : undefined), [goBack, hasStep]),
  );
}
