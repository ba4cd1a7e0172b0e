const SESSION = "fornovia.session";
const SIGN_IN = "fornovia.signIn";
// A tab's own secrets count only while the browser has the same stamp. Removing that ends them even
// in a tab that is asleep, or closed and reopened.
const STAMP = "fornovia.stamp";

function readInTab(key) {
  const stamp = sessionStorage.getItem(STAMP);
  if (stamp && stamp !== localStorage.getItem(STAMP)) sessionStorage.clear();
  return sessionStorage.getItem(key);
}

function writeInTab(key, text) {
  localStorage[STAMP] ??= Date.now();
  Object.assign(sessionStorage, { [key]: text, [STAMP]: localStorage[STAMP] });
}

// Computers are shared, so a session lasts for the tab unless the person asks to keep it.
export const sessionVault = {
  read: async () => readInTab(SESSION) ?? localStorage.getItem(SESSION),
  write: async (text, { remember }) =>
    remember ? localStorage.setItem(SESSION, text) : writeInTab(SESSION, text),
  async clear({ everyTab } = {}) {
    for (const place of [sessionStorage, localStorage]) place.removeItem(SESSION);
    if (everyTab) localStorage.removeItem(STAMP);
  },
  asksToRemember: true,
};

export const signInVault = {
  read: async () => readInTab(SIGN_IN),
  write: async (text) => writeInTab(SIGN_IN, text),
  clear: async () => sessionStorage.removeItem(SIGN_IN),
};
