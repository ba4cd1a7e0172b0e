import { latestInquiry } from "../deal.js";
import { after, change, changeInquiry, record, tell } from "./outcome.js";

/** Puts someone's words, if there are any, on the timeline. */
export const say = (actor, text) => (outcome) => {
  if (!text) return outcome;
  return after(
    outcome,
    record(actor, "message", text),
    actor === "guest" && change({ unreadCount: outcome.deal.unreadCount + 1 }),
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

/** The guest's last `unseenCount` messages came after what the caterer was shown, so they stay unread. */
export const markRead = (outcome, { unseenCount }) =>
  after(outcome, change({ unreadCount: Math.min(outcome.deal.unreadCount, unseenCount) }));
