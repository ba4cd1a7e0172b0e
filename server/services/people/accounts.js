import { DAY_MS } from "@fornovia/domain/time/durations.js";
import { ifThereIsRoom } from "../../fullDisk.js";
import { hashSecret, newSecret } from "../secrets.js";
import { revokeCaterer } from "./colleagues.js";
import { createSignIn } from "./signIn.js";

const LONGEST_SESSION_MS = 30 * DAY_MS;
const LONGEST_IDLE_MS = 14 * DAY_MS;

export function createAccounts(services) {
  const { repo, notices } = services;

  function startSession(email) {
    const token = newSecret();
    repo.accounts.startSession({
      tokenHash: hashSecret(token),
      email,
      startedAt: Date.now(),
      expiresAt: Date.now() + LONGEST_IDLE_MS,
    });
    return { token, ...repo.accounts.find(email) };
  }

  /** Use keeps a session from going idle. It is noted once a day, so that reads seldom write. */
  function userOf(token) {
    const session = repo.accounts.liveSession(hashSecret(token));
    if (!session) return null;
    const expiresAt = Math.min(
      session.startedAt + LONGEST_SESSION_MS,
      Date.now() + LONGEST_IDLE_MS,
    );
    if (expiresAt - session.expiresAt > DAY_MS) {
      ifThereIsRoom(() => repo.accounts.extendSession(session.tokenHash, expiresAt));
    }
    return { email: session.email, role: session.role };
  }

  const remove = (email) =>
    repo.transaction(() => {
      revokeCaterer(repo, email);
      repo.accounts.remove(email);
      notices.accountDeleted(email);
    });

  return {
    ...createSignIn(services, startSession),
    remove,
    userOf,
    sessionsOf: (email, token) =>
      repo.accounts.sessionsOf(email).map(({ tokenHash, startedAt }) => ({
        startedAt: new Date(startedAt).toISOString(),
        isCurrent: tokenHash === hashSecret(token),
      })),
    signOut: (token) => repo.accounts.endSession(hashSecret(token)),
  };
}
