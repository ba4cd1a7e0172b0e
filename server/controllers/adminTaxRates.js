import { taxRowSchema } from "@fornovia/domain/catalog/settings.js";
import { MAX_TAX_FILE_BYTES } from "@fornovia/domain/limits.js";
import { optionalLine, shape } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { mustExist, parse, refuseConflicts } from "../errors.js";
import { readUpload } from "../middleware/readUpload.js";

const pageSchema = shape({
  q: v.optional(optionalLine(), ""),
  cursor: v.optional(optionalLine(), ""),
});

export function adminTaxRatesController({ repo, taxTable }) {
  const taxUpload = readUpload(MAX_TAX_FILE_BYTES);

  return Router()
    .get("/admin/tax-rates", (request, response) =>
      response.json(taxTable.page(parse(pageSchema, request.query))),
    )
    .post("/admin/tax-rates", (request, response) => {
      const row = parse(taxRowSchema, request.body);
      taxTable.add(row);
      response.status(201).json(row);
    })
    .delete("/admin/tax-rates", async (_request, response) => {
      await taxTable.clear();
      response.sendStatus(204);
    })
    .patch("/admin/tax-rates/:zip", ({ params: { zip }, body }, response) => {
      const before = mustExist(repo.taxRates.find(zip), "ZIP code");
      refuseConflicts(body, before);
      const row = parse(taxRowSchema, { ...before, ...body, zip });
      repo.taxRates.save(row);
      response.json(row);
    })
    .delete("/admin/tax-rates/:zip", (request, response) => {
      repo.taxRates.remove(request.params.zip);
      response.sendStatus(204);
    })
    .post("/admin/tax-rates/preview", taxUpload, async (request, response) => {
      response.json(await taxTable.previewFile(request.file.path));
    })
    .post("/admin/tax-rates/import", taxUpload, async (request, response) => {
      response.json({ imported: await taxTable.importFile(request.file.path) });
    });
}
