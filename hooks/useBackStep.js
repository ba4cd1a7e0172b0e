import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { takeBackButton } from "../utils/backButton";
import { useSteady } from "./useSteady.js";

/** While a screen `hasStep` to go back to, the browser's and Android's Back call `onBack` and stay. */
export function useBackStep(hasStep, onBack) {
  const navigation = useNavigation();
  const goBack = useSteady(onBack);

  // useFocusEffect would take the button only some time after the step has shown.
  useLayoutEffect(() => {
    if (!hasStep) return;
    let release;
    function followFocus() {
      release?.();
      release = navigation.isFocused() ? takeBackButton(goBack) : undefined;
    }
    followFocus();
    const stops = ["focus", "blur"].map((event) => navigation.addListener(event, followFocus));
    return () => [...stops, release].forEach((stop) => stop?.());
  }, [goBack, hasStep, navigation]);
}
