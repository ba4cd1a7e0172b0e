// WatchConnectivity.mm. Android's build leaves the module out.
import { readFileSync } from "node:fs";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { phone } from "./phone.js";

if (Platform.OS === "ios") {
  NativeModules.WatchConnectivity = {
    addListener() {},
    removeListeners() {},
    updateApplicationContext(context) {
      if (phone.watch.hasApp) phone.watch.context = context;
      else DeviceEventEmitter.emit("WatchApplicationContextError", { context, error: {} });
    },
  };
}

const swift = (name) => readFileSync(`targets/watch/${name}.swift`, "utf8");

/** Reads a value as the watch's own structs do, which refuse a missing field or another type. */
function decode(type, value) {
  if (type === "String") {
    expect(value).toEqual(expect.any(String));
    return value;
  }
  if (type.startsWith("[")) return value.map((item) => decode(type.slice(1, -1), item));
  const [struct] = swift("Summary").match(new RegExp(`struct ${type}\\b[^}]+`));
  const fields = [...struct.matchAll(/let (\w+): (\S+)/g)];
  return Object.fromEntries(fields.map(([, name, kind]) => [name, decode(kind, value[name])]));
}

export function watchShows() {
  const [, key] = swift("SummaryStore").match(/let key = "(\w+)"/);
  return decode("Summary", JSON.parse(phone.watch.context[key]));
}

export function installWatchApp() {
  phone.watch.hasApp = true;
  DeviceEventEmitter.emit("WatchInstallStatusChanged", { installed: true });
}
