import { MAX_JSON_BYTES } from "@fornovia/domain/limits.js";
import { ApiError, notFound } from "../errors.js";
import { isDiskFull } from "../fullDisk.js";

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === "entity.too.large") {
    return new ApiError(
      413,
      "too_large",
      `That request is larger than the ${MAX_JSON_BYTES / 1024} KB limit.`,
    );
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(400, "bad_input", "That request couldn't be read.");
  }
  if (isDiskFull(error)) {
    return new ApiError(
      507,
      "storage_full",
      "The server has no room to save that. Try again later.",
    );
  }
  return new ApiError(500, "server_error", "Something went wrong on our side. Try again.");
}

export function refuseUnknownPath() {
  throw notFound("address");
}

export const answerError = (log) => (error, _request, response, _next) => {
  const { status, code, message, fields, conflicts, retryAfterSeconds } = asApiError(error);
  if (status >= 500) log.error({ error }, "A request failed");
  if (response.headersSent) return response.destroy();
  if (retryAfterSeconds) response.setHeader("Retry-After", retryAfterSeconds);
  response
    .status(status)
    .type("json")
    .set("Cache-Control", "no-store")
    .json({ error: { code, message, fields, conflicts } });
};
