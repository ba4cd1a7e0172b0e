import { emailOnlySchema } from "@fornovia/domain/people/signIn.js";
import { Router } from "express";
import { parse } from "../errors.js";

export const adminColleaguesController = ({ colleagues }) =>
  Router()
    .get("/admin/colleagues", (_request, response) => response.json(colleagues.list()))
    .post("/admin/colleagues", ({ body, user }, response) => {
      colleagues.add(parse(emailOnlySchema, body).email, user.email);
      response.status(201).json(colleagues.list());
    })
    .post("/admin/colleagues/remove", ({ body }, response) => {
      colleagues.remove(parse(emailOnlySchema, body).email);
      response.sendStatus(204);
    });
