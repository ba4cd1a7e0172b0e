import { Router } from "express";
import { compressPublicReplies } from "../middleware/compression.js";

/** What guests choose from. Express answers 304 to a device whose copy is current. */
export function catalogController({ repo }) {
  const sendActive = (table) => [
    compressPublicReplies,
    (request, response) => {
      // fetch adds "no-cache" to a conditional request, and Express would then never answer 304.
      delete request.headers["cache-control"];
      response.set("Cache-Control", "no-cache").json(table.listActive());
    },
  ];

  return Router()
    .get("/menu", sendActive(repo.menu))
    .get("/packages", sendActive(repo.packages))
    .get("/add-ons", sendActive(repo.addOns))
    .get("/price-rules", sendActive(repo.priceRules))
    .get("/partners", sendActive(repo.partners))
    .get("/questions", sendActive(repo.questions));
}
