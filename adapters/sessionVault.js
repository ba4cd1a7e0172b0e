import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

// iOS keeps secure values when the app is deleted. The ordinary `mark` goes with the app.
const vault = (key, mark) => ({
  async read() {
    if (await AsyncStorage.getItem(mark)) return getItemAsync(key);
    await deleteItemAsync(key);
    return null;
  },
  async write(text) {
    await setItemAsync(key, text, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
    await AsyncStorage.setItem(mark, "yes");
  },
  clear: () => deleteItemAsync(key),
});

export const sessionVault = {
  ...vault("fornovia.session", "fornovia.signedInHere"),
  asksToRemember: false,
};

export const signInVault = vault("fornovia.signIn", "fornovia.signingInHere");
