import { pipeline } from "node:stream/promises";
import { Router } from "express";
import { inquiryDetail } from "../services/deals/inquiryDetail.js";
import { exportInquiries } from "../services/deals/inquiryExport.js";
import { availabilityFor } from "./availability.js";
import { inquiryIn } from "./http.js";

/** What the caterer reads about deals. */
export function adminInquiriesController(services) {
  const { repo } = services;

  return Router()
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
