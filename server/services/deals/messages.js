import { formatNumber } from "@fornovia/domain/format.js";
import { MAX_GUEST_MESSAGES_AN_HOUR, MAX_MESSAGES } from "@fornovia/domain/limits.js";
import { conflict, tooMany } from "../../errors.js";

const HOUR_MS = 3_600_000;

/** Messages in both directions, within their limits. */
export function createMessages({ repo, deals }) {
  function refuseTooMany(dealId, actor) {
    const times = repo.timeline.messageTimes(dealId, actor);
    if (times.length >= MAX_MESSAGES) {
      throw conflict(
        "too_many",
        `Each side can write ${formatNumber(MAX_MESSAGES)} messages here.`,
      );
    }
    const nextAt = Date.parse(times.at(-MAX_GUEST_MESSAGES_AN_HOUR)) + HOUR_MS;
    if (actor === "guest" && nextAt > Date.now()) throw tooMany("messages", nextAt);
  }

  function send(dealId, { actor, requestId, text }) {
    if (!repo.timeline.hasRequest(dealId, requestId)) refuseTooMany(dealId, actor);
    return deals.apply(dealId, { type: "message", actor, requestId, text });
  }

  return { send };
}
