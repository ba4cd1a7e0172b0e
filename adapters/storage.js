import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

export const storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),

  /** Hears the keys that another browser tab writes. A phone runs only one copy of the app. */
  onChangeElsewhere(listener) {
    if (Platform.OS !== "web") return () => {};
    const hear = ({ key }) => key && listener(key);
    window.addEventListener("storage", hear);
    return () => window.removeEventListener("storage", hear);
  },
};
