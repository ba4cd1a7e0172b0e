import { BackHandler } from "react-native";

/** Takes Android's Back button over, until the function that this returns is called. */
export function takeBackButton(onPress) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
