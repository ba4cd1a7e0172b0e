import { windowSchema } from "@fornovia/domain/catalog/records.js";
import { Router } from "express";
import { availabilityFor } from "./availability.js";
import { spanInQuery } from "./http.js";
import { recordRoutes } from "./recordRoutes.js";

export function adminCalendarController(services) {
  const { repo, calendar, reservations } = services;
  const list = (request) =>
    request.query.start ? repo.windows.overlapping(spanInQuery(request)) : repo.windows.list();

  return Router()
    .use(recordRoutes(repo, "windows", { schema: windowSchema, list, ...reservations }))
    .get("/admin/availability", (request, response) =>
      response.json(availabilityFor(services, request, { asReserved: true })),
    )
    .get("/admin/calendar-feed", (_request, response) => response.json({ url: calendar.feedUrl() }))
    .post("/admin/calendar-feed", (_request, response) => {
      calendar.replaceFeed();
      response.status(201).json({ url: calendar.feedUrl() });
    });
}
