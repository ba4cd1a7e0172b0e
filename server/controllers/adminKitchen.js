import { daySpanSchema, kitchenSheet } from "@fornovia/domain/kitchen/kitchenSheet.js";
import { crewNoteSchema, prepSheet } from "@fornovia/domain/kitchen/prepSheet.js";
import { MAX_KITCHEN_SHEET_EVENTS } from "@fornovia/domain/limits.js";
import { Router } from "express";
import { badInput, mustExist, parse, refuseConflicts } from "../errors.js";
import { renderKitchenSheet, renderPrepSheet } from "../services/pdf/render.js";
import { inquiryIn } from "./http.js";

/** The sheets that the crew works from. */
export function adminKitchenController({ repo, deals }) {
  const dealIn = (request) => repo.deals.find(inquiryIn(repo, request).dealId);
  const kitchen = () => ({ settings: repo.settings.read(), tagsOf: repo.tagsOf });

  function prepSheetFor(request) {
    const deal = dealIn(request);
    mustExist(deal.booking, "booking");
    return prepSheet(deal, kitchen());
  }

  function kitchenSheetFor(request) {
    const days = parse(daySpanSchema, request.query);
    const dealIds = repo.deals.bookedIds(days, MAX_KITCHEN_SHEET_EVENTS + 1);
    if (dealIds.length > MAX_KITCHEN_SHEET_EVENTS) {
      throw badInput({
        to: `A kitchen sheet adds up at most ${MAX_KITCHEN_SHEET_EVENTS} events. Choose fewer days.`,
      });
    }
    return kitchenSheet(days, dealIds.map(repo.deals.find), kitchen());
  }

  const asJson = (sheetFor) => (request, response) => response.json(sheetFor(request));
  const asPdf = (sheetFor, render) => async (request, response) => {
    const pdf = await render(sheetFor(request), new Date().toISOString());
    response.type("pdf").send(pdf);
  };

  return Router()
    .get("/admin/inquiries/:id/prep-sheet", asJson(prepSheetFor))
    .get("/admin/inquiries/:id/prep-sheet.pdf", asPdf(prepSheetFor, renderPrepSheet))
    .get("/admin/kitchen-sheet", asJson(kitchenSheetFor))
    .get("/admin/kitchen-sheet.pdf", asPdf(kitchenSheetFor, renderKitchenSheet))
    .put("/admin/inquiries/:id/crew-note", (request, response) => {
      const { id, crewNote } = dealIn(request);
      const note = parse(crewNoteSchema, request.body);
      refuseConflicts(request.body, { crewNote });
      deals.apply(id, { type: "saveCrewNote", ...note });
      response.json(note);
    });
}
