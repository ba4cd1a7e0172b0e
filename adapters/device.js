import { setStringAsync } from "expo-clipboard";
import { getRandomValues } from "expo-crypto";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState, Linking, Platform, Share } from "react-native";

const randomHex = (bytes) =>
  Array.from(getRandomValues(new Uint8Array(bytes)), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");

const remover = (subscription) => () => subscription.remove();

export const device = {
  // Browsers offer randomUUID only over HTTPS, which a phone trying a local server doesn't have.
  newId: () => randomHex(15).replace(/(.{8})(.{4})(.{3})(.{3})/, "$1-$2-4$3-a$4-"),
  newSecret: () => randomHex(32),

  isOnline: async () => (await getNetworkStateAsync()).isConnected,
  onReconnect: (listener) =>
    remover(addNetworkStateListener(({ isConnected }) => isConnected && listener())),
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
