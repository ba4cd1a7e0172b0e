import { proposalState } from "@fornovia/domain/deals/deal.js";
import { emailOnlySchema, verificationSchema } from "@fornovia/domain/people/signIn.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { Router } from "express";
import { mustExist, parse } from "../errors.js";
import { requireUser, tokenOf } from "../middleware/authentication.js";
import { limitRate } from "../middleware/rateLimits.js";
import { sendDocument } from "./http.js";

// In ten minutes.
const CODES_PER_CLIENT = 150;
const CODES_PER_ADDRESS = 5;
const TRIES_PER_CLIENT = 300;
const LINKS_PER_ADDRESS = 60;

const emailIn = (request) => parse(emailOnlySchema, request.body).email;
const withoutAdminIds = ({ dealId, inquiryId, ...record }) => record;

export function accountController(services) {
  const { repo, accounts, keys, uploads } = services;
  const router = Router();
  const signedIn = requireUser(services);

  router.post(
    "/auth/request-code",
    limitRate("sign-in codes", CODES_PER_CLIENT),
    limitRate("sign-in codes", CODES_PER_ADDRESS, { keyGenerator: emailIn }),
    async (request, response) => {
      await accounts.sendCode(emailIn(request));
      response.sendStatus(204);
    },
  );

  router.post(
    "/auth/verify",
    limitRate("sign-in tries", TRIES_PER_CLIENT),
    async (request, response) => {
      const user = await accounts.verify(parse(verificationSchema, request.body));
      accounts.signOut(tokenOf(request));
      response.json(user);
    },
  );

  router.post("/auth/sign-out", signedIn, (request, response) => {
    if (request.body.everywhere === true) repo.accounts.endSessionsOf(request.user.email);
    else accounts.signOut(tokenOf(request));
    response.sendStatus(204);
  });

  router.get("/me", signedIn, (request, response) => response.json(request.user));

  router.get("/me/sessions", signedIn, (request, response) => {
    response.json(accounts.sessionsOf(request.user.email, tokenOf(request)));
  });

  router.delete("/me", signedIn, (request, response) => {
    accounts.remove(request.user.email);
    response.sendStatus(204);
  });

  router.get("/me/events", signedIn, ({ user }, response) => {
    const events = repo.events.ofCustomer(user.email);
    response.json(
      events.map((event) => ({ ...withoutAdminIds(event), hasPlan: Boolean(event.dealId) })),
    );
  });

  router.post(
    "/me/events/:id/link",
    signedIn,
    limitRate("links", LINKS_PER_ADDRESS, { keyGenerator: ({ user }) => user.email }),
    ({ params, user }, response) => {
      const deal = repo.deals.find(repo.events.find(params.id)?.dealId ?? null);
      const { id } = mustExist(deal?.email === user.email && deal, "event");
      response.status(201).json({ url: keys.linkForAddress(id) });
    },
  );

  function proposalStateOf({ id, dealId }) {
    const deal = dealId && repo.deals.find(dealId);
    const proposal = deal?.proposals.find(({ documentId }) => documentId === id);
    return proposal ? proposalState(deal, proposal, easternDay(Date.now())) : null;
  }

  router.get("/me/documents", signedIn, ({ user }, response) => {
    const documents = repo.documents.ofCustomer(user.email);
    response.json(
      documents.map((one) => ({ ...withoutAdminIds(one), proposalState: proposalStateOf(one) })),
    );
  });

  function readableDocument({ params, user }) {
    const document = repo.documents.find(params.id);
    return mustExist(
      (user.role === "caterer" || user.email === document?.customerEmail) && document,
      "document",
    );
  }

  router.get("/documents/:id", signedIn, (request, response) =>
    response.json(withoutAdminIds(readableDocument(request))),
  );

  router.get("/documents/:id/file", signedIn, (request, response) =>
    sendDocument(response, uploads, readableDocument(request)),
  );

  return router;
}
