import { tabStorage } from "./tabStorage.web.js";

const SESSION = "fornovia.session";
const SIGN_IN = "fornovia.signIn";

// Computers are shared, so a session lasts for the tab unless the person asks to keep it.
export const sessionVault = {
  read: async () => (await tabStorage.read(SESSION)) ?? localStorage.getItem(SESSION),
  write: async (text, { remember }) =>
    remember ? localStorage.setItem(SESSION, text) : tabStorage.write(SESSION, text),
  async clear({ everyTab } = {}) {
    localStorage.removeItem(SESSION);
    if (everyTab) tabStorage.endEveryTab();
    await tabStorage.remove(SESSION);
  },
  asksToRemember: true,
};

export const signInVault = {
  read: () => tabStorage.read(SIGN_IN),
  write: (text) => tabStorage.write(SIGN_IN, text),
  clear: () => tabStorage.remove(SIGN_IN),
};
