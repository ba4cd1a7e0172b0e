import { emailOnlySchema, verificationSchema } from "@fornovia/domain/people/signIn.js";
import { Router } from "express";
import { parse, tooMany } from "../errors.js";
import { requireUser, tokenOf } from "../middleware/authentication.js";
import { limitRate } from "../middleware/rateLimits.js";

// In ten minutes.
const CODES_PER_CLIENT = 150;
const CODES_PER_ADDRESS = 5;
const TRIES_PER_CLIENT = 300;

const emailIn = (request) => parse(emailOnlySchema, request.body).email;

const alreadyMailed = ({ rateLimit }) =>
  tooMany("sign-in codes went to this address", rateLimit.resetTime, {
    code: "already_mailed",
    instead: "use the newest mail that you have",
  });

/** Starts, lists and ends sessions. */
export function signInController({ repo, accounts }) {
  const signedIn = requireUser({ accounts });
  // Anyone can use this limit up, so it holds only while the address has a link to get in with.
  const limitEachAddress = limitRate(
    "sign-in codes",
    (request) => (repo.accounts.hasLiveLink(emailIn(request)) ? CODES_PER_ADDRESS : Infinity),
    { keyGenerator: emailIn, handler: (request, _response, next) => next(alreadyMailed(request)) },
  );
  // A link is too long to guess, and must work though someone on the same network is guessing.
  const limitGuesses = limitRate("sign-in tries", TRIES_PER_CLIENT, {
    skip: (request) => "link" in request.body,
  });

  return Router()
    .post(
      "/auth/request-code",
      limitRate("sign-in codes", CODES_PER_CLIENT),
      limitEachAddress,
      async (request, response) => {
        await accounts.sendCode(emailIn(request));
        response.sendStatus(204);
      },
    )
    .post("/auth/verify", limitGuesses, async (request, response) => {
      const user = await accounts.verify(parse(verificationSchema, request.body));
      accounts.signOut(tokenOf(request));
      response.json(user);
    })
    .post("/auth/sign-out", signedIn, (request, response) => {
      if (request.body.everywhere === true) repo.accounts.endSessionsOf(request.user.email);
      else accounts.signOut(tokenOf(request));
      response.sendStatus(204);
    })
    .get("/me", signedIn, (request, response) => response.json(request.user))
    .get("/me/sessions", signedIn, (request, response) => {
      response.json(accounts.sessionsOf(request.user.email, tokenOf(request)));
    });
}
