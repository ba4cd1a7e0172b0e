import { useSyncExternalStore } from "react";
import { Keyboard, useWindowDimensions } from "react-native";

const SHORT_BELOW = 520;

function onKeyboardChange(notify) {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((name) =>
    Keyboard.addListener(name, notify),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True when the keyboard is up or the window is short, so that fixed bars should give way. */
export function useIsCramped() {
  const isKeyboardUp = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  return useWindowDimensions().height < SHORT_BELOW || isKeyboardUp;
}
