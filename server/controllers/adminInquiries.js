import { pipeline } from "node:stream/promises";
import {
  cancellationSchema,
  confirmationSchema,
  notesSchema,
  statusChangeSchema,
} from "@fornovia/domain/deals/inquiry.js";
import { prepSheet } from "@fornovia/domain/deals/prepSheet.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { emailOnlySchema } from "@fornovia/domain/people/signIn.js";
import { optionalLine, shape, textThat } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { mustExist, parse } from "../errors.js";
import { exportInquiries } from "../services/deals/inquiryExport.js";
import { renderPrepSheet } from "../services/pdf/prepSheetPdf.js";
import { sendReceipt, spanInQuery } from "./http.js";

const pageSchema = shape({
  status: v.optional(v.picklist(["", ...Object.keys(INQUIRY_STATUSES)], "Choose a status."), ""),
  q: v.optional(optionalLine(), ""),
  cursor: v.optional(
    textThat((text) => /^\d{0,15}$/.test(text), "That page doesn't exist."),
    "",
  ),
});

export function adminInquiriesController({
  repo,
  bookings,
  calendar,
  customers,
  inbox,
  inquiries,
  proposals,
}) {
  const inquiryIn = (request) => mustExist(repo.inquiries.find(request.params.id), "inquiry");
  const sendDetail = (request, response) => response.json(inbox.detail(inquiryIn(request)));

  /** A handler that applies a checked body to the inquiry, and answers with the result. */
  const change = (schema, apply) => (request, response) => {
    apply(inquiryIn(request), parse(schema, request.body));
    sendDetail(request, response);
  };

  function prepSheetFor(request) {
    const booking = mustExist(repo.bookings.ofDeal(inquiryIn(request).dealId), "booking");
    return prepSheet(repo.inquiries.find(booking.inquiryId), repo.settings.read());
  }

  return Router()
    .get("/admin/overview", (_request, response) => response.json(inbox.overview()))
    .get("/admin/inquiries", (request, response) =>
      response.json(inbox.page(parse(pageSchema, request.query))),
    )
    .get("/admin/inquiries.csv", (_request, response) =>
      pipeline(exportInquiries(repo), response.attachment("inquiries.csv")),
    )
    .post("/admin/inquiries", (request, response) =>
      sendReceipt(response, inquiries.receive(request.body)),
    )
    .get("/admin/inquiries/:id", sendDetail)
    .get("/admin/inquiries/:id/availability", (request, response) => {
      response.json(calendar.availability(spanInQuery(request), inquiryIn(request).dealId));
    })
    .patch("/admin/inquiries/:id", change(statusChangeSchema, bookings.setStatus))
    .post("/admin/inquiries/:id/confirm", change(confirmationSchema, bookings.confirm))
    .post("/admin/inquiries/:id/cancel", change(cancellationSchema, bookings.cancel))
    .put(
      "/admin/inquiries/:id/notes",
      change(notesSchema, ({ dealId }, { notes }) => repo.deals.setNotes(dealId, notes)),
    )
    .put(
      "/admin/inquiries/:id/email",
      change(emailOnlySchema, ({ dealId }, { email }) => customers.correctEmail(dealId, email)),
    )
    .post("/admin/inquiries/:id/proposal", async (request, response) => {
      response.status(201).json(await proposals.send(inquiryIn(request), request.body));
    })
    .post("/admin/inquiries/:id/proposal/preview", async (request, response) => {
      response.type("pdf").send(await proposals.preview(inquiryIn(request), request.body));
    })
    .get("/admin/inquiries/:id/prep-sheet", (request, response) =>
      response.json(prepSheetFor(request)),
    )
    .get("/admin/inquiries/:id/prep-sheet.pdf", async (request, response) => {
      response.type("pdf").send(await renderPrepSheet(prepSheetFor(request)));
    });
}
