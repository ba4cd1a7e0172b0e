import { pipeline } from "node:stream/promises";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { optionalLine, shape, textThat } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { parse } from "../errors.js";
import { inquiryDetail } from "../services/deals/inquiryDetail.js";
import { exportInquiries } from "../services/deals/inquiryExport.js";
import { availabilityFor } from "./availability.js";
import { inquiryIn } from "./http.js";

const pageSchema = shape({
  status: v.optional(v.picklist(["", ...Object.keys(INQUIRY_STATUSES)], "Choose a status."), ""),
  q: v.optional(optionalLine(), ""),
  cursor: v.optional(
    textThat((text) => /^\d{0,15}$/.test(text), "That page doesn't exist."),
    "",
  ),
});

/** What the caterer reads about deals. */
export function adminInquiriesController(services) {
  const { repo, inbox } = services;

  return Router()
    .get("/admin/overview", (_request, response) => response.json(inbox.overview()))
    .get("/admin/inquiries", (request, response) =>
      response.json(inbox.page(parse(pageSchema, request.query))),
    )
    .get("/admin/inquiries.csv", (_request, response) =>
      pipeline(exportInquiries(repo), response.attachment("inquiries.csv")),
    )
    .get("/admin/inquiries/:id", (request, response) =>
      response.json(inquiryDetail(services, inquiryIn(repo, request))),
    )
    .get("/admin/inquiries/:id/availability", (request, response) => {
      const { dealId } = inquiryIn(repo, request);
      response.json(availabilityFor(services, request, { dealId, asReserved: true }));
    });
}
