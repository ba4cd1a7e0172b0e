import { checklistItemSchema, tickSchema } from "@fornovia/domain/deals/checklist.js";
import {
  addressMoveSchema,
  cancellationSchema,
  closingSchema,
  confirmationSchema,
  holdSchema,
  messageSchema,
  needSchema,
  notesSchema,
  statusChangeSchema,
  withRequestId,
} from "@fornovia/domain/deals/requests.js";
import { shape } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { badInput, parse, refuseConflicts } from "../errors.js";
import { inquiryDetail } from "../services/deals/inquiryDetail.js";
import { inquiryIn, sendReceipt } from "./http.js";
import { recordRoutes } from "./recordRoutes.js";

const readingSchema = shape({ through: v.optional(v.string("Name the message by its id.")) });

/** What the caterer does to a deal. Any of its inquiries names it. */
export function adminDealsController(services) {
  const { repo, checklists, deals, inquiries, mailQueue, messages, proposals } = services;

  /** A handler that acts on a checked body, and answers with the inquiry as it then is. */
  const act = (schema, apply) => (request, response) => {
    const inquiry = inquiryIn(repo, request);
    const values = { ...parse(schema, request.body), inquiryId: inquiry.id };
    repo.transaction(() => apply(inquiry.dealId, values, request));
    response.json(inquiryDetail(services, inquiry));
  };
  const command = (type, schema = shape({})) =>
    act(schema, (dealId, values) => deals.apply(dealId, { ...values, type }));

  function moveAddress(dealId, { email, resend }, { body }) {
    const before = repo.deals.find(dealId).email;
    refuseConflicts(body, { email: before });
    const moves = email !== before;
    deals.apply(dealId, { type: "moveAddress", email });
    // One that hasn't gone yet has moved with the deal.
    const latest = moves && resend && repo.mail.latestToGuest(dealId);
    if (latest?.state === "sent") mailQueue.add({ ...latest, recipient: email });
  }

  function saveNotes(dealId, { notes }, { body }) {
    refuseConflicts(body, { notes: repo.deals.find(dealId).notes });
    deals.apply(dealId, { type: "saveNotes", notes });
  }

  function hold(dealId, values) {
    if (values.until <= new Date().toISOString()) {
      throw badInput({ until: "Choose a time that is still to come." });
    }
    deals.apply(dealId, { ...values, type: "hold" });
  }

  const write = (dealId, values) => messages.send(dealId, { ...values, actor: "caterer" });

  const tick = (dealId, values, { params, body }) =>
    checklists.tick(dealId, params.itemId, { ...values, startedFrom: body.startedFrom });
  const untick = (dealId, _values, { params: { itemId } }) =>
    deals.apply(dealId, { type: "untick", itemId });

  return Router()
    .use(recordRoutes(repo, "checklistItems", { schema: checklistItemSchema, ...checklists }))
    .post("/admin/inquiries", (request, response) =>
      sendReceipt(response, inquiries.receive(request.body)),
    )
    .patch("/admin/inquiries/:id", command("setStatus", statusChangeSchema))
    .post("/admin/inquiries/:id/confirm", command("confirm", confirmationSchema))
    .post("/admin/inquiries/:id/cancel", command("cancel", cancellationSchema))
    .post("/admin/inquiries/:id/close", command("close", closingSchema))
    .post("/admin/inquiries/:id/hold", act(holdSchema, hold))
    .delete("/admin/inquiries/:id/hold", command("releaseHold"))
    .post("/admin/inquiries/:id/messages", act(withRequestId(messageSchema), write))
    .post("/admin/inquiries/:id/read", act(readingSchema, messages.markRead))
    .put("/admin/inquiries/:id/checklist/:itemId", act(tickSchema, tick))
    .delete("/admin/inquiries/:id/checklist/:itemId", act(shape({}), untick))
    .put("/admin/inquiries/:id/notes", act(notesSchema, saveNotes))
    .put("/admin/inquiries/:id/email", act(addressMoveSchema, moveAddress))
    .post("/admin/inquiries/:id/dietary-needs/remove", command("removeNeed", needSchema))
    .post("/admin/inquiries/:id/proposal", async (request, response) => {
      response.status(201).json(await proposals.send(inquiryIn(repo, request), request.body));
    })
    .post("/admin/inquiries/:id/proposal/preview", async (request, response) => {
      response.type("pdf").send(await proposals.preview(inquiryIn(repo, request), request.body));
    });
}
