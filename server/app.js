import express from "express";
import { accountController } from "./controllers/account.js";
import { adminCalendarController } from "./controllers/adminCalendar.js";
import { adminCatalogController } from "./controllers/adminCatalog.js";
import { adminCustomersController } from "./controllers/adminCustomers.js";
import { adminInquiriesController } from "./controllers/adminInquiries.js";
import { adminSettingsController } from "./controllers/adminSettings.js";
import { catalogController } from "./controllers/catalog.js";
import { guestController } from "./controllers/guest.js";
import { webAppController } from "./controllers/webApp.js";
import { requireCaterer } from "./middleware/authentication.js";
import { compressLongReplies } from "./middleware/compressLongReplies.js";
import { answerError, refuseUnknownPath } from "./middleware/errorReplies.js";
import { readJson } from "./middleware/readJson.js";
import { requestLog } from "./middleware/requestLog.js";
import { neverStore, securityHeaders, trustedProxies } from "./middleware/security.js";

export function createApp(services) {
  const { config, log, live } = services;
  const fail = answerError(log);
  const app = express();
  app.set("trust proxy", trustedProxies(config));
  app.use(requestLog(log), securityHeaders(config));

  app.use("/api", neverStore, compressLongReplies);
  app.use("/api/admin", requireCaterer(services), live.announceWrites);
  app.use(
    "/api",
    readJson,
    guestController(services),
    accountController(services),
    adminInquiriesController(services),
    adminCalendarController(services),
    adminCatalogController(services),
    adminCustomersController(services),
    adminSettingsController(services),
    refuseUnknownPath,
  );
  app.use(webAppController(config), refuseUnknownPath, fail);

  // Every visit asks for the catalog, so its ready-made replies skip Express's routing.
  const catalog = catalogController(services);
  const handler = (request, response) =>
    catalog(request, response, (error) =>
      error ? fail(error, request, response) : app(request, response),
    );
  return Object.assign(handler, { router: app.router });
}
