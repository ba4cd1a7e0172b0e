import { mayStillGo, selectDossier } from "./selectors.js";

/**
 * Looks after visits: the plans that a link opened in a browser, which only that tab holds until the
 * guest keeps them. Returns its stops.
 */
export function watchVisits({ otherTabs, tabStorage }, { saved, plans, session }) {
  if (!tabStorage) return [];
  const visitIds = () =>
    Object.values(saved.getState().plans).flatMap(({ id, isVisit }) => (isVisit ? id : []));

  function hasUnsent(planId) {
    const state = saved.getState();
    const { commands, overview } = selectDossier(state, planId);
    return (
      overview.hasUnsentEdits ||
      Boolean(state.conversations[planId]?.typed) ||
      commands.some(mayStillGo)
    );
  }

  // Whoever signs out of a borrowed computer means to leave nothing on it.
  function followSession({ user, expiredUser }, before) {
    if (!before.user || user || expiredUser) return;
    for (const id of visitIds()) if (!hasUnsent(id)) plans.remove(id);
  }

  return [
    tabStorage.guardClosing(() => visitIds().some(hasUnsent)),
    session.subscribe(followSession),
    otherTabs.on("signedOut", ({ everyTab }) => everyTab && visitIds().forEach(plans.remove)),
  ];
}
