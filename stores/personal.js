/** The person's own details and choices, and erasing them. */
export function createPersonalStore({ saved, plans, session, signIn }) {
  const erasePlans = () => Promise.all(Object.keys(saved.getState().plans).map(plans.remove));

  return {
    erasePlans,
    eraseContact: () => saved.dropAll("contacts"),
    erasePreferences: () => saved.dropAll("preferences"),
    eraseDates: () => saved.dropAll("dates"),
    saveContact: (contact) => saved.put("contacts", "own", contact),
    setOption: (name, value) => saved.put("options", name, value),

    // A choice to send no crash reports outlives it, and so does the public menu.
    eraseEverything: () =>
      Promise.all([
        erasePlans(),
        ...["sendings", "contacts", "preferences", "dates"].map(saved.dropAll),
        saved.drop("options", "appearance"),
        saved.drop("options", "reminders"),
        saved.drop("cache", "places"),
        saved.eraseUnreadable(),
        session.signOutEveryTab(),
        signIn.reset(),
      ]),
  };
}
