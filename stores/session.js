import { createStore } from "zustand/vanilla";
import { unlessRefused } from "../utils/refusal.js";

/** Who is signed in. `user` is `{token, email, role}` or null. Planning never depends on it. */
export function createSessionStore({
  accountApi,
  bindSession,
  crashReports,
  files,
  otherTabs,
  queryClient,
  sessionVault,
}) {
  const store = createStore(() => ({ user: null, expiredUser: null }));
  const currentUser = () => store.getState().user;

  function dropReplies(type) {
    for (const scope of ["me", "admin"]) queryClient.removeQueries({ queryKey: [scope], type });
  }

  async function keep(user) {
    store.setState({ user, expiredUser: null });
    // If it can't be kept, the session still lasts until the app closes.
    await sessionVault.write(JSON.stringify(user), user).catch(crashReports.report);
  }

  async function forget({ hasExpired = false, everyTab } = {}) {
    store.setState({ user: null, expiredUser: hasExpired ? currentUser() : null });
    // A screen with an unsaved form waits for the same person to sign in again.
    dropReplies(hasExpired ? "inactive" : "all");
    await sessionVault.clear({ everyTab });
    files.clearCopies();
  }

  /** The device forgets at once, even when the server can't be told. */
  async function end(options) {
    const user = currentUser();
    await forget(options);
    if (user) unlessRefused(accountApi.signOut(user.token));
  }

  /** Signs out here, and in the tabs that share a `token` or an `email`, or in `everyTab`. */
  function signOutTabs(which) {
    otherTabs.tell("signedOut", which);
    return end(which);
  }

  function hearSignOut({ token, email, everyTab }) {
    const user = currentUser();
    if (everyTab || (user && (user.token === token || user.email === email))) {
      end({ hasExpired: !everyTab });
    }
  }

  async function refreshRole() {
    const user = currentUser();
    const latest = user && (await unlessRefused(accountApi.me()));
    if (!latest || user !== currentUser() || latest.role === user.role) return;
    await keep({ ...user, role: latest.role });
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

    followOtherTabs: () => otherTabs.on("signedOut", hearSignOut),

    async begin(user) {
      if (currentUser()) await signOutTabs({ token: currentUser().token });
      if (user.email !== store.getState().expiredUser?.email) dropReplies("all");
      await keep(user);
      queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    },

    signOut: () => signOutTabs({ token: currentUser()?.token }),
    signOutEveryTab: () => signOutTabs({ everyTab: true }),

    async signOutEverywhere() {
      const { token, email } = currentUser();
      await accountApi.signOut(token, true);
      await signOutTabs({ email });
    },

    async deleteAccount() {
      const { email } = currentUser();
      await accountApi.remove();
      await signOutTabs({ email });
    },
  };
}
