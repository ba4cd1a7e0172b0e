import { publicSettings } from "@fornovia/domain/catalog/settings.js";
import { planKeySchema } from "@fornovia/domain/deals/inquiry.js";
import { MAX_FOLLOWED_PLANS } from "@fornovia/domain/limits.js";
import { stateSchema, zipSchema } from "@fornovia/domain/people/address.js";
import { shape } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { mustExist, parse } from "../errors.js";
import { limitRate } from "../middleware/rateLimits.js";
import { sendReceipt, sendUpload, spanInQuery } from "./http.js";

// For each client in ten minutes. A whole wedding party may share one client address.
const ADDRESS_CHECKS = 1500;
const INQUIRIES = 200;

const addressCheckSchema = shape({
  address: shape({ zip: zipSchema, state: v.optional(stateSchema) }),
});
const keyedSchema = shape({ planKey: planKeySchema });
const followSchema = shape({
  planKeys: v.pipe(
    v.array(planKeySchema, "List the plan keys."),
    v.maxLength(MAX_FOLLOWED_PLANS, `Ask about up to ${MAX_FOLLOWED_PLANS} plans at a time.`),
  ),
});

const planKeyOf = (request) => request.get("X-Plan-Key") ?? "";

export function guestController({ repo, calendar, inquiries, live, places, uploads }) {
  const router = Router();

  router.get("/health", (_request, response) => {
    repo.ping();
    response.json({ ok: true });
  });

  router.get("/settings", (_request, response) =>
    response.json(publicSettings(repo.settings.read())),
  );

  router.get("/photos/:name.webp", (request, response) => {
    response.set({
      "Cache-Control": "public, max-age=31536000, immutable",
      "Cross-Origin-Resource-Policy": "cross-origin",
    });
    return sendUpload(response, uploads, `${request.params.name}.webp`);
  });

  router.get("/availability", (request, response) => {
    response.json(
      calendar.availability(spanInQuery(request), inquiries.planWithKey(planKeyOf(request))?.id),
    );
  });

  router.post(
    "/address-check",
    limitRate("address checks", ADDRESS_CHECKS),
    (request, response) => {
      response.json(places.check(parse(addressCheckSchema, request.body).address));
    },
  );

  const limitNewInquiries = limitRate("inquiries", INQUIRIES, {
    skip: ({ body }) => Boolean(inquiries.findRepeat(body)),
  });
  router.post("/inquiries", limitNewInquiries, live.announceWrites, (request, response) => {
    sendReceipt(response, inquiries.receive(request.body, parse(keyedSchema, request.body)));
  });

  router.post("/inquiries/follow", (request, response) => {
    response.json({
      histories: parse(followSchema, request.body).planKeys.map(inquiries.historyFor),
    });
  });

  router.get("/inquiries/:id", (request, response) => {
    const history = inquiries.historyFor(planKeyOf(request));
    response.json(
      mustExist(
        history.find(({ id }) => id === request.params.id),
        "inquiry",
      ),
    );
  });

  router.get("/calendar/:secret.ics", (request, response) => {
    response.type("text/calendar").send(calendar.feedText(request.params.secret));
  });

  return router;
}
