import { MINUTE_MS } from "@fornovia/domain/time/durations.js";
import { rateLimit } from "express-rate-limit";
import { tooMany } from "../errors.js";

const WINDOW_MS = 10 * MINUTE_MS;

/** Allows `limit` requests in ten minutes, for each client unless a `keyGenerator` says otherwise. */
export const limitRate = (what, limit, options) =>
  rateLimit({
    windowMs: WINDOW_MS,
    limit,
    legacyHeaders: false,
    handler: (request, _response, next) => next(tooMany(what, request.rateLimit.resetTime)),
    ...options,
  });
