// This imports nothing, so that a heavy job can refuse without 18 MB of rules and zone data.

/** A refusal, whose message is fit to show a person. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, conflicts, retryAfterSeconds } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, conflicts, retryAfterSeconds });
  }
}

export const badInput = (fields) =>
  new ApiError(400, "bad_input", Object.values(fields)[0], { fields });
