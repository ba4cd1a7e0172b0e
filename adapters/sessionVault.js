import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

const SESSION = "fornovia.session";
// iOS keeps secure values when the app is deleted. This ordinary one goes with the app.
const SIGNED_IN_HERE = "fornovia.signedInHere";

export const sessionVault = {
  async read() {
    if (await AsyncStorage.getItem(SIGNED_IN_HERE)) return getItemAsync(SESSION);
    await deleteItemAsync(SESSION);
    return null;
  },
  async write(text) {
    await setItemAsync(SESSION, text, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
    await AsyncStorage.setItem(SIGNED_IN_HERE, "yes");
  },
  clear: () => deleteItemAsync(SESSION),
  asksToRemember: false,
};
