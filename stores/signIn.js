import { CODE_MINUTES, secretInSignInLink } from "@fornovia/domain/people/signIn.js";
import { createStore } from "zustand/vanilla";

const NOT_BEGUN = { email: null, sentAt: null, warning: null, link: null, remember: false };

/**
 * How far signing in has come: a code was sent to `email` at `sentAt`, or a mailed `link` was
 * opened. It outlasts a reload, since reading the mail often puts the app away.
 */
export function createSignInStore(services, session) {
  const { accountApi, crashReports, openedLinks, otherTabs, signInVault } = services;
  const store = createStore(() => NOT_BEGUN);

  function update(changes) {
    store.setState(changes);
    const kept = { progress: store.getState(), until: Date.now() + CODE_MINUTES * 60_000 };
    return signInVault.write(JSON.stringify(kept)).catch(crashReports.report);
  }

  function reset() {
    store.setState(NOT_BEGUN);
    return signInVault.clear().catch(crashReports.report);
  }

  async function load() {
    const kept = JSON.parse(await signInVault.read());
    if (kept?.until > Date.now()) store.setState(kept.progress);
    else if (kept) await reset();
  }

  async function requestCode(email) {
    let warning = null;
    try {
      await accountApi.requestCode(email);
    } catch (error) {
      // Whoever asked for them, those mails are as good as a new one.
      if (error.code !== "already_mailed") throw error;
      warning = error.message;
    }
    await update({ email, sentAt: Date.now(), warning });
  }

  async function finish(proof) {
    const { remember } = store.getState();
    const user = { ...(await accountApi.verify(proof)), remember };
    await Promise.all([session.begin(user), reset()]);
    otherTabs.tell("signedIn", user);
  }

  // A link opens in a new tab, while the one that asked for it is still waiting.
  function join(user) {
    if (user.email === store.getState().email) Promise.all([session.begin(user), reset()]);
  }

  return {
    ...store,
    load: () => load().catch(crashReports.report),
    requestCode,
    finish,
    setRemember: (remember) => update({ remember }),
    changeEmail: () => update({ sentAt: null }),
    dropLink: () => store.getState().link && update({ link: null }),
    reset,
    /** Returns its stops. */
    listen: () => [
      openedLinks.take(secretInSignInLink, (link) => update({ link })),
      otherTabs.on("signedIn", join),
      otherTabs.on("signedOut", ({ everyTab }) => everyTab && reset()),
    ],
  };
}
