import { EventEmitter } from "node:events";
import { Platform } from "react-native";

/**
 * The state of the phone that the fakes in this folder share. They stand in for native code only,
 * so each library's own JavaScript runs. Each follows the Swift and Kotlin files that it names.
 */
export const phone = { events: new EventEmitter().setMaxListeners(0) };

export const resetPhone = () =>
  Object.assign(phone, {
    systemVersion: Platform.select({ ios: "27.0", android: 36 }),
    network: { type: "WIFI", isConnected: true, isInternetReachable: true },
    // Each is "undetermined" until it is asked for, and then takes the person's answer.
    permissions: { notifications: "undetermined", calendar: "undetermined" },
    answerToPrompts: "granted",
    areNotificationsMuted: false,
    channels: new Map(),
    listedNotifications: new Map(),
    alarms: new Map(),
    lastTap: null,
    keychain: new Map(),
    chosenFile: null,
    shared: [],
    hasCalendarApp: true,
    eventEditor: null,
    watch: { hasApp: true, context: null },
  });
resetPhone();

export function prompt(permission) {
  if (phone.permissions[permission] === "undetermined") {
    phone.permissions[permission] = phone.answerToPrompts;
  }
}

export function listen(name, listener) {
  phone.events.on(name, listener);
  return { remove: () => phone.events.off(name, listener) };
}

export const nativeError = (code, message) => Object.assign(new Error(message), { code });

/** Puts a module where Expo's `requireNativeModule` looks for it. */
export function installModule(name, members) {
  globalThis.expo.modules[name] = { __expo_module_name__: name, addListener: listen, ...members };
}
