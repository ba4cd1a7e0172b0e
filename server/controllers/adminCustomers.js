import { documentSchema, linkedEventSchema } from "@fornovia/domain/catalog/records.js";
import { MAX_DOCUMENT_BYTES } from "@fornovia/domain/limits.js";
import { emailOnlySchema } from "@fornovia/domain/people/signIn.js";
import { Router } from "express";
import { parse } from "../errors.js";
import { readUpload } from "../middleware/readUpload.js";
import { inquiryIn } from "./http.js";
import { recordRoutes } from "./recordRoutes.js";

export function adminCustomersController({ repo, customers, documents, linkedEvents }) {
  const upload = {
    read: readUpload(MAX_DOCUMENT_BYTES),
    bringsOtherFile: ({ file }, document) => !documents.holds(document, file.path),
    add({ body, file }) {
      const dealId =
        typeof body.inquiryId === "string" ? repo.deals.findInquiry(body.inquiryId)?.dealId : null;
      return documents.add(parse(documentSchema, body), file.path, { dealId });
    },
  };

  return Router()
    .use(recordRoutes(repo, "events", { schema: linkedEventSchema, ...linkedEvents }))
    .use(recordRoutes(repo, "documents", { schema: documentSchema, ...documents, upload }))
    .post("/admin/inquiries/:id/erase", (request, response) => {
      customers.eraseDeal(inquiryIn(repo, request).dealId);
      response.sendStatus(204);
    })
    .post("/admin/customers/count", (request, response) => {
      response.json(customers.count(parse(emailOnlySchema, request.body).email));
    })
    .post("/admin/customers/erase", (request, response) => {
      customers.erase(parse(emailOnlySchema, request.body).email);
      response.sendStatus(204);
    });
}
