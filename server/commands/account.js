import { emailSchema } from "@fornovia/domain/people/contact.js";
import { SetupError, mustExist, parse } from "../errors.js";
import { revokeCaterer } from "../services/people/colleagues.js";
import { openExisting, runCommand } from "./runCommand.js";

const ACTIONS = {
  grant(repo, email) {
    repo.accounts.setRole(email, "caterer");
    return `${email} is a caterer.`;
  },
  revoke(repo, email) {
    mustExist(repo.accounts.catererEmails().includes(email), "caterer");
    revokeCaterer(repo, email);
    return `${email} is no longer a caterer.`;
  },
  "sign-out"(repo, email) {
    repo.accounts.endSessionsOf(mustExist(repo.accounts.find(email), "account").email);
    return `${email} is signed out everywhere.`;
  },
  "sign-out-everyone"(repo) {
    repo.accounts.endEverySession();
    return "Everyone is signed out.";
  },
};

await runCommand(({ dataDir }, [action, email]) => {
  if (!Object.hasOwn(ACTIONS, action)) {
    throw new SetupError(
      "Usage: npm run account -- grant|revoke|sign-out <email>, or sign-out-everyone",
    );
  }
  const address = action === "sign-out-everyone" ? null : parse(emailSchema, email);
  const repo = openExisting(dataDir);
  return repo.transaction(() => ACTIONS[action](repo, address));
});
