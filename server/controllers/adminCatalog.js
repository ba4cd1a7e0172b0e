import { priceRuleSchema } from "@fornovia/domain/catalog/priceRules.js";
import {
  addOnSchema,
  menuItemSchema,
  packageSchema,
  partnerSchema,
  questionSchema,
} from "@fornovia/domain/catalog/records.js";
import { MAX_PHOTO_BYTES } from "@fornovia/domain/limits.js";
import { Router } from "express";
import { readUpload } from "../middleware/readUpload.js";
import { storeHeroPhoto, storeLogo, storePhoto } from "../services/files/photos.js";
import { priceRuleSaver } from "../services/prices/priceRules.js";
import { recordRoutes } from "./recordRoutes.js";

export function adminCatalogController({ repo, uploads }) {
  const takePicture = (store) => [
    readUpload(MAX_PHOTO_BYTES),
    async (request, response) => {
      response.status(201).json({ photoUrl: await store(uploads, request.file.path) });
    },
  ];

  return Router()
    .use(recordRoutes(repo, "menu", { schema: menuItemSchema }))
    .use(recordRoutes(repo, "packages", { schema: packageSchema }))
    .use(recordRoutes(repo, "addOns", { schema: addOnSchema }))
    .use(recordRoutes(repo, "priceRules", { schema: priceRuleSchema, save: priceRuleSaver(repo) }))
    .use(recordRoutes(repo, "partners", { schema: partnerSchema }))
    .use(recordRoutes(repo, "questions", { schema: questionSchema }))
    .post("/admin/photos", takePicture(storePhoto))
    .post("/admin/photos/hero", takePicture(storeHeroPhoto))
    .post("/admin/photos/logo", takePicture(storeLogo));
}
