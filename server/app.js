import express from "express";
import { accountController } from "./controllers/account.js";
import { adminCalendarController } from "./controllers/adminCalendar.js";
import { adminCalendarImportController } from "./controllers/adminCalendarImport.js";
import { adminCatalogController } from "./controllers/adminCatalog.js";
import { adminColleaguesController } from "./controllers/adminColleagues.js";
import { adminCustomersController } from "./controllers/adminCustomers.js";
import { adminDealsController } from "./controllers/adminDeals.js";
import { adminInboxController } from "./controllers/adminInbox.js";
import { adminInquiriesController } from "./controllers/adminInquiries.js";
import { adminKitchenController } from "./controllers/adminKitchen.js";
import { adminOperationsController } from "./controllers/adminOperations.js";
import { adminSettingsController } from "./controllers/adminSettings.js";
import { adminTaxRatesController } from "./controllers/adminTaxRates.js";
import { catalogController } from "./controllers/catalog.js";
import { guestController } from "./controllers/guest.js";
import { guestDealsController } from "./controllers/guestDeals.js";
import { phoneAppsController } from "./controllers/phoneApps.js";
import { webAppController } from "./controllers/webApp.js";
import { requireCaterer } from "./middleware/authentication.js";
import { compressLongReplies } from "./middleware/compression.js";
import { answerError, refuseUnknownPath } from "./middleware/errorReplies.js";
import { readJson } from "./middleware/readJson.js";
import { requestLog } from "./middleware/requestLog.js";
import { neverStore, securityHeaders, trustedProxies } from "./middleware/security.js";

export function createApp(services) {
  const { config, log, live, uploads } = services;
  const app = express();
  app.set("trust proxy", trustedProxies(config));
  Object.assign(app.locals, { log, incomingDir: uploads.incomingDir });
  app.use(requestLog(log), securityHeaders(config));

  app.use("/api", neverStore, compressLongReplies);
  app.use("/api/admin", requireCaterer(services), live.announceWrites);
  app.use(
    "/api",
    readJson,
    catalogController(services),
    guestController(services),
    guestDealsController(services),
    accountController(services),
    adminInboxController(services),
    adminInquiriesController(services),
    adminDealsController(services),
    adminKitchenController(services),
    adminCalendarController(services),
    adminCalendarImportController(services),
    adminCatalogController(services),
    adminCustomersController(services),
    adminColleaguesController(services),
    adminSettingsController(services),
    adminTaxRatesController(services),
    adminOperationsController(services),
    refuseUnknownPath,
  );
  app.use(phoneAppsController(services), webAppController(services));
  return app.use(refuseUnknownPath, answerError(log));
}
