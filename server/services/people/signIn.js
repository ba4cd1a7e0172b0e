import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { CODE_LENGTH, CODE_MINUTES, signInLink } from "@fornovia/domain/people/signIn.js";
import { MINUTE_MS } from "@fornovia/domain/time/durations.js";
import { ApiError, tooMany } from "../../errors.js";
import { hashSecret, newSecret } from "../secrets.js";

const TRIES_LAPSE_MS = 60 * MINUTE_MS;
const MAX_TRIES = 5;

// Six digits are quick to run through, so their hash is salted and slow.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, 32, { N: 2 ** 12, p: 4 });

/** Proves that someone reads an address's mail. Strangers can use up its code, but never its link. */
export function createSignIn({ config, log, repo, notices }, startSession) {
  async function sendCode(email) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    const [salt, secret] = [randomBytes(16), newSecret()];
    const expiresAt = Date.now() + CODE_MINUTES * MINUTE_MS;
    repo.accounts.saveLink({ email, secretHash: hashSecret(secret), expiresAt });
    repo.accounts.saveCode({ email, salt, codeHash: await hashCode(code, salt), expiresAt });
    try {
      await notices.signInCode(email, code, signInLink(config.publicUrl, secret));
    } catch (error) {
      log.warn({ error }, "A sign-in code wasn't sent");
      repo.accounts.spendLink(hashSecret(secret));
      throw new ApiError(
        503,
        "mail_failed",
        "We couldn't send the code. Check the address, or try again in a few minutes.",
      );
    }
  }

  /** Until when the address takes no code, if so. */
  const barredUntil = (email) => repo.accounts.tryExpiries(email).at(-MAX_TRIES);

  function wrongCode(email) {
    const advice = barredUntil(email)
      ? "Too many were tried, so use the link in the mail."
      : "Use the newest mail's code, or its link.";
    const message = `That code is wrong, used or expired. ${advice}`;
    return new ApiError(401, "wrong_code", message, { fields: { code: message } });
  }

  async function withCode({ email, code }) {
    const saved = repo.accounts.liveCode(email);
    if (!saved) throw wrongCode(email);
    const guessHash = await hashCode(code, saved.salt);

    // Nothing waits from here on, so guesses sent together can't outrun the count.
    const until = barredUntil(email);
    if (until) throw tooMany("wrong codes", until, { instead: "use the link in the mail now" });
    if (!timingSafeEqual(guessHash, saved.codeHash)) {
      repo.accounts.countTry({ email, guessHash, expiresAt: Date.now() + TRIES_LAPSE_MS });
      if (barredUntil(email)) repo.accounts.spendCode(saved);
      throw wrongCode(email);
    }
    return repo.transaction(() => {
      if (!repo.accounts.spendCode(saved)) throw wrongCode(email);
      return startSession(email);
    });
  }

  const withLink = ({ link }) =>
    repo.transaction(() => {
      const email = repo.accounts.spendLink(hashSecret(link));
      if (email) return startSession(email);
      throw new ApiError(
        401,
        "wrong_link",
        "That link is wrong, used or expired. Ask for a new one.",
      );
    });

  return { sendCode, verify: (proof) => ("link" in proof ? withLink(proof) : withCode(proof)) };
}
