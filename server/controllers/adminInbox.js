import { INBOX_SORTS, INBOX_STAGES, MAX_DEALS_AT_ONCE } from "@fornovia/domain/deals/inbox.js";
import { closingSchema, requestIdSchema } from "@fornovia/domain/deals/requests.js";
import { TASK_KINDS } from "@fornovia/domain/deals/tasks.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { isDay } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { oneOf, optionalLine, shape, textThat } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { parse } from "../errors.js";
import { overviewOf } from "../services/deals/overview.js";

const LEADS_OF_A_DAY = 5;

const orAny = (labels, message) => v.optional(oneOf({ "": "Any", ...labels }, message), "");

const cursorSchema = v.message(
  v.pipe(
    v.string(),
    v.transform((text) => (text ? Buffer.from(text, "base64url").toString() : "null")),
    v.parseJson(),
    v.nullable(v.tuple([v.union([v.string(), v.number()]), v.number()])),
  ),
  "That page doesn't exist.",
);

const filterSchema = shape({
  stage: orAny(INBOX_STAGES, "Choose a stage."),
  status: orAny(INQUIRY_STATUSES, "Choose a status."),
  task: orAny(TASK_KINDS, "Choose a kind of task."),
  sort: v.optional(oneOf(INBOX_SORTS, "Choose an order."), "newest"),
  q: v.optional(optionalLine(), ""),
  cursor: v.optional(cursorSchema, ""),
});

const monthSchema = shape({ month: textThat((text) => isDay(`${text}-01`), "Choose a month.") });

const idsSchema = shape({
  ids: v.pipe(
    v.array(v.string("Name each inquiry by its id."), "List the inquiries."),
    v.maxLength(MAX_DEALS_AT_ONCE, `Choose up to ${MAX_DEALS_AT_ONCE} inquiries at a time.`),
  ),
});

const closingManySchema = shape({
  ...idsSchema.entries,
  reason: closingSchema.entries.reason,
  requestId: v.optional(requestIdSchema),
});

/** What the caterer reads and does across deals. */
export function adminInboxController(services) {
  const { repo, closings, inbox } = services;
  return Router()
    .get("/admin/overview", (_request, response) =>
      response.json(overviewOf(services, easternDay(Date.now()))),
    )
    .get("/admin/inquiries", ({ query }, response) =>
      response.json(inbox.page(parse(filterSchema, query))),
    )
    .get("/admin/inquiry-ids", ({ query }, response) =>
      response.json(inbox.ids(parse(filterSchema, query))),
    )
    .get("/admin/leads", ({ query }, response) =>
      response.json(repo.inbox.leadsByDay({ ...parse(monthSchema, query), limit: LEADS_OF_A_DAY })),
    )
    .post("/admin/inquiries/close", ({ body }, response) =>
      response.json(closings.close(parse(closingManySchema, body))),
    )
    .post("/admin/inquiries/undo-close", ({ body }, response) =>
      response.json(closings.undo(parse(idsSchema, body))),
    );
}
