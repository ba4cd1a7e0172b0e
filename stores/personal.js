import { contactSchema } from "@fornovia/domain/people/contact.js";
import { applyEdit } from "../utils/applyEdit.js";

/** The person's own details and choices, and erasing them. */
export function createPersonalStore({ saved, plans, session, signIn }) {
  const erasePlans = () => Promise.all(Object.keys(saved.getState().plans).map(plans.remove));

  return {
    erasePlans,
    eraseContact: () => saved.dropAll("contacts"),
    erasePreferences: () => saved.dropAll("preferences"),
    eraseDates: () => saved.dropAll("dates"),
    saveContact(contact, { edit } = {}) {
      const current = edit && saved.getState().contacts.own;
      return saved.put(
        "contacts",
        "own",
        current ? applyEdit(edit, current, contactSchema) : contact,
      );
    },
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
