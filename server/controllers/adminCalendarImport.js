import { MAX_CALENDAR_FILE_BYTES } from "@fornovia/domain/limits.js";
import { shape } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { parse } from "../errors.js";
import { readUpload } from "../middleware/readUpload.js";

const choiceSchema = shape({
  only: v.optional(
    v.pipe(
      v.string("List the events' ids, with commas between them."),
      v.transform((ids) => new Set(ids.split(","))),
    ),
  ),
});

export function adminCalendarImportController({ calendarImport }) {
  const calendarUpload = readUpload(MAX_CALENDAR_FILE_BYTES);

  return Router()
    .post("/admin/windows/preview", calendarUpload, async (request, response) => {
      response.json({ events: await calendarImport.preview(request.file.path) });
    })
    .post("/admin/windows/import", calendarUpload, async (request, response) => {
      const { only } = parse(choiceSchema, request.body);
      response.json({ imported: await calendarImport.run(request.file.path, only) });
    });
}
