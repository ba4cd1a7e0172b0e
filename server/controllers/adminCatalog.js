import { priceRuleSchema } from "@fornovia/domain/catalog/priceRules.js";
import {
  addOnSchema,
  menuItemSchema,
  packageSchema,
  partnerSchema,
} from "@fornovia/domain/catalog/records.js";
import { MAX_PHOTO_BYTES } from "@fornovia/domain/limits.js";
import { Router } from "express";
import { readUpload } from "../middleware/readUpload.js";
import { storePhoto } from "../services/files/photos.js";
import { priceRuleSaver } from "../services/prices/priceRules.js";
import { recordRoutes } from "./recordRoutes.js";

export const adminCatalogController = ({ repo, uploads }) =>
  Router()
    .use(recordRoutes(repo, "menu", { schema: menuItemSchema }))
    .use(recordRoutes(repo, "packages", { schema: packageSchema }))
    .use(recordRoutes(repo, "addOns", { schema: addOnSchema }))
    .use(recordRoutes(repo, "priceRules", { schema: priceRuleSchema, save: priceRuleSaver(repo) }))
    .use(recordRoutes(repo, "partners", { schema: partnerSchema }))
    .post("/admin/photos", readUpload(MAX_PHOTO_BYTES), async (request, response) => {
      response.status(201).json({ photoUrl: await storePhoto(uploads, request.file.path) });
    });
