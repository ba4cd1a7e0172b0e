const SESSION = "fornovia.session";

// Computers are shared, so a session lasts for the tab unless the person asks to keep it.
export const sessionVault = {
  read: async () => sessionStorage.getItem(SESSION) ?? localStorage.getItem(SESSION),
  write: async (text, { remember }) =>
    (remember ? localStorage : sessionStorage).setItem(SESSION, text),
  clear: async () => [sessionStorage, localStorage].forEach((place) => place.removeItem(SESSION)),
  asksToRemember: true,
};
