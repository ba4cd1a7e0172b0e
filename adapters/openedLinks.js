import { Linking } from "react-native";

export const openedLinks = {
  /** Hears the secret that `secretIn` finds in each link that opens the app. Returns its stop. */
  take(secretIn, listener) {
    const hear = (url) => secretIn(url) && listener(secretIn(url));
    Linking.getInitialURL().then((url) => url && hear(url));
    const subscription = Linking.addEventListener("url", ({ url }) => hear(url));
    return () => subscription.remove();
  },
};
