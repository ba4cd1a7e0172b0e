export const openedLinks = {
  /** Also takes the secret out of the address bar and the tab's history. */
  take(secretIn, listener) {
    function hear() {
      const secret = secretIn(location.pathname + location.hash);
      if (!secret) return;
      history.replaceState(history.state, "", location.pathname);
      listener(secret);
    }
    hear();
    window.addEventListener("hashchange", hear);
    return () => window.removeEventListener("hashchange", hear);
  },
};
