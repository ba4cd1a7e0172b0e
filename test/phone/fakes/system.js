// NetworkModule.kt, NetworkModule.swift, SecureStoreModule.swift, both web views,
// and React Native's own events.
import { AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from "react-native";
import { installModule, listen, phone } from "./phone.js";

/** Android also tells of every change in a network's capabilities, such as its signal. */
export function changeNetwork(changes) {
  phone.network = { ...phone.network, ...changes };
  phone.events.emit("onNetworkStateChanged", phone.network);
}

installModule("ExpoNetwork", {
  getNetworkStateAsync: async () => phone.network,
  addListener(name, listener) {
    if (Platform.OS === "ios") Promise.resolve(phone.network).then(listener);
    return listen(name, listener);
  },
});

installModule("ExpoSecureStore", {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async (key) => phone.keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) =>
    void phone.keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
});

installModule("ExpoDomWebViewModule", {
  ViewPrototypes: { ExpoDomWebViewModule: { async injectJavaScript() {} } },
});
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };

Object.defineProperty(Platform, "Version", { get: () => phone.systemVersion });
AppState.addEventListener = (name, listener) => listen(`app ${name}`, listener);
Linking.addEventListener = listen;
beforeEach(() => void Linking.getInitialURL.mockResolvedValue(null));

export const leaveAndReturn = () =>
  ["inactive", "background", "active"].forEach((state) => phone.events.emit("app change", state));

export const pressBack = () => DeviceEventEmitter.emit("hardwareBackPress");

export const tapLink = (url) => phone.events.emit("url", { url });
