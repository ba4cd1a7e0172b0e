// What a person may erase, and the kinds of record that each takes with it.
const ERASABLE = {
  plans: ["submissions", "plans"],
  contact: ["contacts"],
  preferences: ["preferences"],
  dates: ["dates"],
};

/** The person's own details and choices, and erasing them. */
export function createPersonalStore(saved, session, signIn) {
  const erase = (what) => Promise.all(ERASABLE[what].map(saved.dropAll));

  return {
    erase,
    saveContact: (contact) => saved.put("contacts", "own", contact),
    setOption: (name, value) => saved.put("options", name, value),

    // A choice to send no crash reports outlives it, and so does the public menu.
    eraseEverything: () =>
      Promise.all([
        ...Object.keys(ERASABLE).map(erase),
        saved.drop("options", "appearance"),
        saved.drop("options", "reminders"),
        saved.drop("cache", "places"),
        saved.eraseUnreadable(),
        session.signOutEveryTab(),
        signIn.reset(),
      ]),
  };
}
