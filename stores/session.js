import { createStore } from "zustand/vanilla";
import { unlessRefused } from "../utils/refusal.js";

/** Who is signed in. `user` is `{token, email, role}` or null. Planning never depends on it. */
export function createSessionStore({
  accountApi,
  bindSession,
  crashReports,
  files,
  queryClient,
  sessionVault,
}) {
  const store = createStore(() => ({ user: null, hasExpired: false }));
  const currentUser = () => store.getState().user;

  async function begin(user) {
    store.setState({ user, hasExpired: false });
    // If it can't be kept, the session still lasts until the app closes.
    await sessionVault.write(JSON.stringify(user), user).catch(crashReports.report);
  }

  async function forget({ hasExpired = false } = {}) {
    store.setState({ user: null, hasExpired });
    for (const scope of ["me", "admin"]) queryClient.removeQueries({ queryKey: [scope] });
    await sessionVault.clear();
    files.clearCopies();
  }

  async function refreshRole() {
    const user = currentUser();
    const latest = user && (await unlessRefused(accountApi.me()));
    if (!latest || user !== currentUser() || latest.role === user.role) return;
    await begin({ ...user, role: latest.role });
    queryClient.removeQueries({ queryKey: ["admin"] });
  }

  bindSession({
    token: () => currentUser()?.token,
    onRefused(code) {
      if (code === "signed_out") forget({ hasExpired: true });
      if (code === "not_caterer") refreshRole();
    },
  });

  return {
    ...store,
    refreshRole,

    load: () =>
      sessionVault
        .read()
        .then((text) => store.setState({ user: JSON.parse(text) }))
        .catch(crashReports.report),

    signIn: async ({ email, code, remember }) =>
      begin({ ...(await accountApi.verify(email, code)), remember }),

    /** The device forgets at once, even when the server can't be told. */
    async signOut() {
      const user = currentUser();
      await forget();
      if (user) unlessRefused(accountApi.signOut(user.token));
    },

    async signOutEverywhere() {
      await accountApi.signOut(currentUser().token, true);
      await forget();
    },

    async deleteAccount() {
      await accountApi.remove();
      await forget();
    },
  };
}
