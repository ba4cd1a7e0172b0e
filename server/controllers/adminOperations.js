import { Router } from "express";

export const adminOperationsController = ({ backups, mailQueue }) =>
  Router()
    .get("/admin/backups", (_request, response) => response.json(backups.status()))
    .post("/admin/mail/:id/resend", (request, response) => {
      mailQueue.resend(request.params.id);
      response.sendStatus(204);
    })
    .delete("/admin/mail/:id", (request, response) => {
      mailQueue.dismiss(request.params.id);
      response.sendStatus(204);
    });
