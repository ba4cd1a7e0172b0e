import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { CODE_LENGTH, CODE_MINUTES } from "@fornovia/domain/people/signIn.js";
import { ApiError, conflict, tooMany } from "../../errors.js";
import { ifThereIsRoom } from "../../fullDisk.js";
import { hashSecret, newSecret } from "../secrets.js";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const LONGEST_SESSION_MS = 30 * DAY_MS;
const LONGEST_IDLE_MS = 14 * DAY_MS;
const TRIES_LAPSE_MS = 60 * MINUTE_MS;
const MAX_TRIES = 5;

// Six digits are quick to run through, so their hash is salted and slow.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, 32, { N: 2 ** 12, p: 4 });

const wrongCode = () => {
  const message = "That code is wrong, used or expired. Check it, or ask for a new one.";
  return new ApiError(401, "wrong_code", message, { fields: { code: message } });
};

export function refuseLastCaterer(repo, email) {
  const caterers = repo.accounts.catererEmails();
  if (caterers.length === 1 && caterers[0] === email) {
    throw conflict("last_caterer", "This is the only caterer account, so it can't be removed.");
  }
}

export function createAccounts({ log, repo, mailer, notices }) {
  async function sendCode(email) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    const salt = randomBytes(16);
    const codeHash = await hashCode(code, salt);
    repo.accounts.saveCode({
      email,
      salt,
      codeHash,
      expiresAt: Date.now() + CODE_MINUTES * MINUTE_MS,
    });
    try {
      await mailer.send({
        to: email,
        subject: `${code} is your ${repo.settings.read().businessName} sign-in code`,
        text: `Your sign-in code is ${code}. It works once, for ${CODE_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this mail.`,
      });
    } catch (error) {
      log.warn({ error }, "A sign-in code wasn't sent");
      throw new ApiError(
        503,
        "mail_failed",
        "We couldn't send the code. Check the address, or try again in a few minutes.",
      );
    }
  }

  async function verify({ email, code }) {
    const saved = repo.accounts.liveCode(email);
    if (!saved) throw wrongCode();
    // Counted before the slow hash, so that guesses sent together can't outrun the count.
    const { tries, expiresAt } = repo.accounts.countTry(email, Date.now() + TRIES_LAPSE_MS);
    if (tries > MAX_TRIES) throw tooMany("wrong codes", expiresAt);

    if (!timingSafeEqual(await hashCode(code, saved.salt), saved.codeHash)) {
      if (tries === MAX_TRIES) repo.accounts.spendCode(saved);
      throw wrongCode();
    }
    const token = newSecret();
    repo.transaction(() => {
      if (!repo.accounts.spendCode(saved)) throw wrongCode();
      repo.accounts.startSession({
        tokenHash: hashSecret(token),
        email,
        startedAt: Date.now(),
        expiresAt: Date.now() + LONGEST_IDLE_MS,
      });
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
      refuseLastCaterer(repo, email);
      repo.accounts.remove(email);
      notices.accountDeleted(email);
    });

  return {
    sendCode,
    verify,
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
