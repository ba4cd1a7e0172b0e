import { pipeline } from "node:stream/promises";
import { settingsSchema } from "@fornovia/domain/catalog/settings.js";
import { Router } from "express";
import { parse, refuseConflicts } from "../errors.js";
import { heavyJob } from "../services/heavyJobs/heavyJob.js";

const drawQrCode = heavyJob(import.meta.resolve("../services/webPage/qrCode.js"), "drawQrCode");

export function adminSettingsController({ config, repo, settings, taxTable }) {
  async function* jsonWithTaxRates(current) {
    yield `${JSON.stringify(current).slice(0, -1)},"taxRates":[`;
    let comma = "";
    for await (const rates of taxTable.slices()) {
      yield comma + JSON.stringify(rates).slice(1, -1);
      comma = ",";
    }
    yield "]}";
  }

  const sendSettings = (request, response) =>
    request.query.without === "taxRates"
      ? response.json(repo.settings.read())
      : pipeline(jsonWithTaxRates(repo.settings.read()), response.type("json"));

  return Router()
    .get("/admin/link", async (_request, response) => {
      response.json({ url: config.publicUrl, ...(await drawQrCode(config.publicUrl)) });
    })
    .get("/admin/settings", sendSettings)
    .patch("/admin/settings", async (request, response) => {
      refuseConflicts(request.body, repo.settings.read());
      settings.update(parse(settingsSchema, request.body));
      await taxTable.removeOldEditions();
      await sendSettings(request, response);
    });
}
