import { formatNumber } from "@fornovia/domain/format.js";
import { MAX_GUEST_MESSAGES_AN_HOUR, MAX_MESSAGES } from "@fornovia/domain/limits.js";
import { HOUR_MS } from "@fornovia/domain/time/durations.js";
import { conflict, notFound, tooMany } from "../../errors.js";

/** Messages in both directions, within their limits. */
export function createMessages({ repo, deals }) {
  function refuseTooMany(dealId, actor) {
    const sent = repo.timeline.messagesOf(dealId, actor);
    if (sent.length >= MAX_MESSAGES) {
      throw conflict(
        "too_many",
        `Each side can write ${formatNumber(MAX_MESSAGES)} messages here.`,
      );
    }
    const nextAt = Date.parse(sent.at(-MAX_GUEST_MESSAGES_AN_HOUR)?.at) + HOUR_MS;
    if (actor === "guest" && nextAt > Date.now()) throw tooMany("messages", nextAt);
  }

  function send(dealId, { actor, requestId, text }) {
    if (!repo.timeline.hasRequest(dealId, actor, requestId)) refuseTooMany(dealId, actor);
    return deals.apply(dealId, { type: "message", actor, requestId, text });
  }

  /** Marks the guest's messages as read: all of them, or those up to the entry named `through`. */
  function markRead(dealId, { through }) {
    const ids = repo.timeline.messagesOf(dealId, "guest").map(({ id }) => id);
    const unseenCount = through ? ids.reverse().indexOf(through) : 0;
    if (unseenCount < 0) throw notFound("message");
    deals.apply(dealId, { type: "markRead", unseenCount });
  }

  return { send, markRead };
}
