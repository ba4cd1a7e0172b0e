import { settingsSchema } from "@fornovia/domain/catalog/settings.js";
import { MAX_TAX_FILE_BYTES } from "@fornovia/domain/limits.js";
import { Router } from "express";
import { parse, refuseConflicts } from "../errors.js";
import { readUpload } from "../middleware/readUpload.js";
import { readTaxFile } from "../services/prices/taxFile.js";

const PREVIEW_ROWS = 8;

export function adminSettingsController({ settings }) {
  const taxUpload = readUpload(MAX_TAX_FILE_BYTES);

  return Router()
    .get("/admin/settings", (_request, response) => response.json(settings.read()))
    .patch("/admin/settings", (request, response) => {
      refuseConflicts(request.body, settings.read());
      settings.update(parse(settingsSchema, request.body));
      response.json(settings.read());
    })
    .post("/admin/tax-rates/preview", taxUpload, (request, response) => {
      const taxRates = readTaxFile(request.file.buffer);
      const rates = taxRates.map(({ rate }) => rate).sort((one, other) => one - other);
      response.json({
        count: rates.length,
        lowest: rates[0],
        highest: rates.at(-1),
        firstRows: taxRates.slice(0, PREVIEW_ROWS),
      });
    })
    .post("/admin/tax-rates/import", taxUpload, (request, response) => {
      const taxRates = readTaxFile(request.file.buffer);
      settings.update({ taxRates });
      response.json({ imported: taxRates.length });
    });
}
