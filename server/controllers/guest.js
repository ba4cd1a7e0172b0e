import { publicSettings } from "@fornovia/domain/catalog/settings.js";
import { stateSchema, zipSchema } from "@fornovia/domain/people/address.js";
import { shape } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { notFound, parse } from "../errors.js";
import { limitRate } from "../middleware/rateLimits.js";
import { availabilityFor } from "./availability.js";
import { planKeyOf, sendUpload } from "./http.js";

// For each client in ten minutes. A whole wedding party may share one client address.
const ADDRESS_CHECKS = 1500;

const addressCheckSchema = shape({
  address: shape({ zip: zipSchema, state: v.optional(stateSchema) }),
});

export function guestController(services) {
  const { repo, calendar, keys, places, uploads } = services;
  const router = Router();

  router.get("/health", (_request, response) => {
    repo.ping();
    response.json({ ok: true });
  });

  router.get("/settings", (_request, response) =>
    response.json(publicSettings(repo.settings.read())),
  );

  router.get("/photos/:file", (request, response) => {
    const { file } = request.params;
    // Documents lie in the same folder.
    if (!/\.(webp|png|jpg)$/.test(file)) throw notFound("file");
    response.set({
      "Cache-Control": "public, max-age=31536000, immutable",
      "Cross-Origin-Resource-Policy": "cross-origin",
    });
    return sendUpload(response, uploads, file);
  });

  router.get("/availability", (request, response) => {
    const dealId = keys.find(planKeyOf(request))?.dealId;
    response.json(availabilityFor(services, request, { dealId }));
  });

  router.post(
    "/address-check",
    limitRate("address checks", ADDRESS_CHECKS),
    (request, response) => {
      response.json(places.check(parse(addressCheckSchema, request.body).address));
    },
  );

  router.get("/calendar/:secret.ics", (request, response) => {
    response.type("text/calendar").send(calendar.feedText(request.params.secret));
  });

  return router;
}
