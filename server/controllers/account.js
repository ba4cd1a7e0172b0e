import { proposalState } from "@fornovia/domain/deals/deal.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { Router } from "express";
import { mustExist } from "../errors.js";
import { requireUser } from "../middleware/authentication.js";
import { limitRate } from "../middleware/rateLimits.js";
import { sendDocument } from "./http.js";
import { signInController } from "./signIn.js";

// In ten minutes.
const LINKS_PER_ADDRESS = 60;

const withoutAdminIds = ({ dealId, inquiryId, ...record }) => record;

/** What someone who is signed in has: their events and documents. */
export function accountController(services) {
  const { repo, accounts, keys, uploads } = services;
  const router = Router();
  const signedIn = requireUser(services);

  router.use(signInController(services));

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
