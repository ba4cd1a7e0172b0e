import { emailSchema } from "@fornovia/domain/contact.js";
import { SetupError, mustExist, parse } from "../errors.js";
import { createRepository } from "../repository/index.js";
import { refuseLastCaterer } from "../services/accounts.js";
import { openExisting, runCommand } from "./runCommand.js";

const ACTIONS = {
  grant(repo, email) {
    repo.accounts.setRole(email, "caterer");
    return `${email} is a caterer.`;
  },
  revoke(repo, email) {
    mustExist(repo.accounts.catererEmails().includes(email), "caterer");
    refuseLastCaterer(repo, email);
    repo.accounts.setRole(email, "customer");
    return `${email} is no longer a caterer.`;
  },
  "sign-out"(repo, email) {
    repo.accounts.endAllSessions(mustExist(repo.accounts.find(email), "account").email);
    return `${email} is signed out everywhere.`;
  },
};

await runCommand(({ dataDir }, [action, email]) => {
  if (!Object.hasOwn(ACTIONS, action))
    throw new SetupError("Usage: npm run account -- grant|revoke|sign-out <email>");
  const repo = createRepository(openExisting(dataDir));
  return repo.transaction(() => ACTIONS[action](repo, parse(emailSchema, email)));
});
