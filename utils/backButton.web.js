import { createStore } from "zustand";

/** What has taken the button over. The last of them gets a press. */
export const takers = createStore(() => []);

/** Takes the browser's Back button over, until the function that this returns is called. */
export function takeBackButton(onPress) {
  takers.setState((others) => [...others, onPress], true);
  return () => takers.setState((all) => all.filter((taker) => taker !== onPress), true);
}
