// A tab's own secrets count only while the browser has the same stamp. Removing that ends them even
// in a tab that is asleep, or closed and reopened.
const STAMP = "fornovia.stamp";

function stamped() {
  const stamp = sessionStorage.getItem(STAMP);
  if (stamp && stamp !== localStorage.getItem(STAMP)) sessionStorage.clear();
  return sessionStorage;
}

/** Storage that outlasts a reload, and not the tab. */
export const tabStorage = {
  keys: async () => Object.keys(stamped()),
  read: async (key) => stamped().getItem(key),
  async write(key, text) {
    const storage = stamped();
    localStorage[STAMP] ??= Date.now();
    Object.assign(storage, { [key]: text, [STAMP]: localStorage[STAMP] });
  },
  remove: async (key) => sessionStorage.removeItem(key),
  endEveryTab: () => localStorage.removeItem(STAMP),

  /** Has the browser ask before the tab closes, whenever `hasUnsent()`. Returns its stop. */
  guardClosing(hasUnsent) {
    const askFirst = (event) => hasUnsent() && event.preventDefault();
    window.addEventListener("beforeunload", askFirst);
    return () => window.removeEventListener("beforeunload", askFirst);
  },
};
