import { setStringAsync } from "expo-clipboard";
import { getRandomValues } from "expo-crypto";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState, Linking, Platform, Share } from "react-native";
import { v4 as uuidFromBytes } from "uuid";

// Browsers offer randomUUID only over HTTPS, which a phone trying a local server doesn't have.
const newId = () => uuidFromBytes({ random: getRandomValues(new Uint8Array(16)) });

const remover = (subscription) => () => subscription.remove();

// Android tells of every change in a network's capabilities, and iOS of the state it starts in.
function onReconnect(listener) {
  let wasOnline;
  getNetworkStateAsync().then(({ isInternetReachable }) => (wasOnline ??= isInternetReachable));
  return remover(
    addNetworkStateListener(({ isInternetReachable }) => {
      const isBack = isInternetReachable && wasOnline === false;
      wasOnline = isInternetReachable;
      if (isBack) listener();
    }),
  );
}

export const device = {
  newId,
  newSecret: () => newId() + newId(),

  isOnline: async () => (await getNetworkStateAsync()).isConnected,
  onReconnect,
  onForeground: (listener) =>
    remover(AppState.addEventListener("change", (state) => state === "active" && listener())),

  openSettings: () => Linking.openSettings(),
  copyText: (text) => setStringAsync(text),
  canShareText: Platform.OS !== "web" || "share" in navigator,
  async shareText(message) {
    try {
      await Share.share({ message });
    } catch (error) {
      // A browser reports a dismissed share sheet as an error.
      if (error.name !== "AbortError") throw error;
    }
  },
};
