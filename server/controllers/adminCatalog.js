import { menuItemSchema, packageSchema, partnerSchema } from "@fornovia/domain/catalog/records.js";
import { MAX_PHOTO_BYTES } from "@fornovia/domain/limits.js";
import { Router } from "express";
import { readUpload } from "../middleware/readUpload.js";
import { storePhoto } from "../services/files/photos.js";
import { recordRoutes } from "./recordRoutes.js";

export const adminCatalogController = ({ repo, uploads }) =>
  Router()
    .use(recordRoutes(repo, "menu", { schema: menuItemSchema }))
    .use(recordRoutes(repo, "packages", { schema: packageSchema }))
    .use(recordRoutes(repo, "partners", { schema: partnerSchema }))
    .post("/admin/photos", readUpload(MAX_PHOTO_BYTES), async (request, response) => {
      response.status(201).json({ photoUrl: await storePhoto(uploads, request.file.buffer) });
    });
