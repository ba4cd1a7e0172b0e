import { MAX_COLLEAGUES } from "@fornovia/domain/limits.js";
import { conflict } from "../../errors.js";

/** Takes Admin from an address that has it, with any of the caterer's mail that hasn't gone there yet. */
export function revokeCaterer(repo, email) {
  const caterers = repo.accounts.catererEmails();
  if (!caterers.includes(email)) return;
  if (caterers.length === 1) {
    throw conflict("last_caterer", "This is the only caterer account, so it can't be removed.");
  }
  repo.accounts.setRole(email, "customer");
  repo.mail.discardForCaterer(email);
}

/** Everyone with the caterer's role. Adding or removing someone twice is the same as once. */
export function createColleagues({ repo, live, notices }) {
  const list = () =>
    repo.accounts
      .catererEmails()
      .map((email) => ({ email, isSignedIn: repo.accounts.sessionsOf(email).length > 0 }));

  const add = (email, addedBy) =>
    repo.transaction(() => {
      const caterers = repo.accounts.catererEmails();
      if (caterers.includes(email)) return;
      if (caterers.length >= MAX_COLLEAGUES) {
        throw conflict("too_many", `Up to ${MAX_COLLEAGUES} people can use Admin.`);
      }
      repo.accounts.setRole(email, "caterer");
      notices.colleagueAdded(email, addedBy);
    });

  function remove(email) {
    repo.transaction(() => revokeCaterer(repo, email));
    live.tellOfRole(email);
  }

  return { list, add, remove };
}
