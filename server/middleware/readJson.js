import { MAX_JSON_BYTES } from "@fornovia/domain/limits.js";
import express from "express";

export const readJson = [
  express.json({ limit: MAX_JSON_BYTES }),
  (request, _response, next) => {
    // Express leaves it undefined when a request has no body.
    request.body ??= {};
    next();
  },
];
