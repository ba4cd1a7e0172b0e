import { latestInquiry } from "../deal.js";
import { after, change, changeInquiry, record, tell } from "./outcome.js";

/** Puts someone's words, if there are any, on the timeline. The caterer reads before answering. */
export const say = (actor, text) => (outcome) => {
  if (!text) return outcome;
  const { closedReason, unreadCount } = outcome.deal;
  const isUnread = actor === "guest" && closedReason !== "junk";
  return after(
    outcome,
    record(actor, "message", text),
    change({ unreadCount: isUnread ? unreadCount + 1 : 0 }),
  );
};

/** The message of a request that changes no status. The same words again are a repeat of it. */
export const sayAgain = (inquiry, text) => (outcome) =>
  text && text !== inquiry.message
    ? after(
        outcome,
        changeInquiry(inquiry.id, { message: text }),
        say("caterer", text),
        tell("guest", "message", { message: text }),
      )
    : outcome;

export function message(outcome, { actor, text }) {
  const latest = latestInquiry(outcome.deal);
  const isFirstReply = actor === "caterer" && latest.status === "new";
  return after(
    outcome,
    isFirstReply && changeInquiry(latest.id, { status: "reviewing", message: text }),
    say(actor, text),
    tell(actor === "guest" ? "caterer" : "guest", "message", { message: text }),
  );
}

export const markRead = (outcome) => after(outcome, change({ unreadCount: 0 }));
