import {
  acceptanceSchema,
  linkSchema,
  messageSchema,
  planKeySchema,
  withRequestId,
  withdrawalSchema,
} from "@fornovia/domain/deals/requests.js";
import { actingView, viewingView } from "@fornovia/domain/deals/views.js";
import { MAX_FOLLOWED_PLANS } from "@fornovia/domain/limits.js";
import { HOUR_MS } from "@fornovia/domain/time/durations.js";
import { shape } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { ApiError, mustExist, parse } from "../errors.js";
import { limitRate } from "../middleware/rateLimits.js";
import { mustAct } from "../services/deals/keys.js";
import { planKeyOf, sendDocument, sendReceipt } from "./http.js";

// For each client. A whole wedding party may share one client address.
const INQUIRIES_IN_TEN_MINUTES = 200;
const NEW_DEALS_AN_HOUR = 30;
const MAX_FOLLOW_LENGTH = 4 * 1024 * 1024;

const keyedSchema = shape({ planKey: planKeySchema });
const followSchema = shape({
  planKeys: v.pipe(
    v.array(planKeySchema, "List the plan keys."),
    v.maxLength(MAX_FOLLOWED_PLANS, `Ask about up to ${MAX_FOLLOWED_PLANS} plans at a time.`),
    v.check((planKeys) => new Set(planKeys).size === planKeys.length, "List each plan key once."),
  ),
});

/** What the holder of a key may read and do. */
export function guestDealsController({ repo, deals, inquiries, keys, live, messages, uploads }) {
  function viewFor({ dealId, canAct }) {
    const deal = repo.deals.find(dealId);
    const { inquiries: history, ...view } = canAct
      ? actingView(deal, repo.timeline.ofDeal(dealId))
      : viewingView(deal);
    return { history, deal: view };
  }

  /** The caller's key, if it opens the inquiry in the path. */
  function keyIn(request) {
    const key = keys.find(planKeyOf(request));
    const opens = key && key.dealId === repo.deals.findInquiry(request.params.id)?.dealId;
    return mustExist(opens && key, "inquiry");
  }

  function sendInquiry(request, response) {
    const { history, deal } = viewFor(keyIn(request));
    response.json({ ...history.find(({ id }) => id === request.params.id), deal });
  }

  const act = (schema, apply) => [
    live.announceWrites,
    (request, response) => {
      const { dealId } = mustAct(keyIn(request));
      apply(dealId, { ...parse(withRequestId(schema), request.body), actor: "guest" });
      sendInquiry(request, response);
    },
  ];
  const command = (type) => (dealId, values) => deals.apply(dealId, { ...values, type });

  function follow({ body }, response) {
    let length = 0;
    const views = parse(followSchema, body).planKeys.map((planKey) => {
      if (length > MAX_FOLLOW_LENGTH) {
        throw new ApiError(
          413,
          "too_large",
          "That is more than 4 MB. Ask about fewer plans at a time.",
        );
      }
      const key = keys.find(planKey);
      const view = key ? viewFor(key) : { history: [], deal: null };
      length += JSON.stringify(view).length;
      return view;
    });
    response.json({
      histories: views.map(({ history }) => history),
      deals: views.map(({ deal }) => deal),
    });
  }

  /** A key opens its deal's proposals. Other documents need a signed-in owner. */
  function sendProposal(request, response, next) {
    const key = keys.find(planKeyOf(request));
    const isProposal = ({ documentId }) => documentId === request.params.id;
    if (!key || !repo.deals.find(key.dealId).proposals.some(isProposal)) return next();
    mustAct(key);
    return sendDocument(response, uploads, repo.documents.find(request.params.id));
  }

  const isRepeat = ({ body }) => Boolean(inquiries.findRepeat(body));
  const limitInquiries = [
    limitRate("inquiries", INQUIRIES_IN_TEN_MINUTES, { skip: isRepeat }),
    limitRate("new inquiries", NEW_DEALS_AN_HOUR, {
      windowMs: HOUR_MS,
      skip: (request) =>
        isRepeat(request) || Boolean(keys.find(parse(keyedSchema, request.body).planKey)),
      skipFailedRequests: true,
    }),
  ];

  return Router()
    .post("/inquiries", limitInquiries, live.announceWrites, (request, response) =>
      sendReceipt(response, inquiries.receive(request.body, parse(keyedSchema, request.body))),
    )
    .post("/inquiries/follow", follow)
    .get("/inquiries/:id", sendInquiry)
    .post("/inquiries/:id/messages", act(messageSchema, messages.send))
    .post("/inquiries/:id/accept", act(acceptanceSchema, command("accept")))
    .post("/inquiries/:id/withdraw", act(withdrawalSchema, command("withdraw")))
    .post("/inquiries/:id/links", (request, response) => {
      const url = keys.share(mustAct(keyIn(request)), parse(linkSchema, request.body));
      response.status(201).json({ url });
    })
    .delete("/inquiries/:id/links", (request, response) => {
      keys.endOthers(mustAct(keyIn(request)));
      response.sendStatus(204);
    })
    .get("/documents/:id/file", sendProposal);
}
