import { findInquiry, isBooked, isReplaced } from "../deal.js";
import { confirm } from "./booking.js";
import { closeAs, dropChange } from "./closing.js";
import { say, sayAgain } from "./messages.js";
import { IS_BOOKED, SUPERSEDED, after, change, changeInquiry, record, tell } from "./outcome.js";

const ENTRIES = {
  new: "Marked as new",
  reviewing: "Under review",
  proposal_sent: "Marked as proposal sent",
};

function decline(outcome, { inquiryId, message }, { now }) {
  const [step, entry, news] = outcome.deal.booking
    ? [dropChange(message, now), "Change declined", "changeDeclined"]
    : [closeAs("declined", message, now), "Inquiry declined", "declined"];
  return after(
    outcome,
    step,
    record("caterer", "stage", entry),
    say("caterer", message),
    tell("guest", news, { inquiryId, message }),
  );
}

function newsOf(reopens, { status, message }) {
  if (reopens) return "reopened";
  // A proposal that was sent some other way is no news to the guest.
  return status === "reviewing" ? status : message && "message";
}

export function setStatus(outcome, command, world) {
  const { deal } = outcome;
  const { inquiryId, status, message } = command;
  const inquiry = findInquiry(deal, inquiryId);
  if (status === "confirmed") return confirm(outcome, command, world);
  if (isBooked(deal, inquiry)) return IS_BOOKED;
  if (isReplaced(deal, inquiry)) return SUPERSEDED;
  if (status === inquiry.status) return after(outcome, sayAgain(inquiry, message));
  if (status === "declined") return decline(outcome, command, world);

  const reopens = inquiry.status === "declined";
  const reopening = deal.booking ? "Change reopened" : "Inquiry reopened";
  const news = newsOf(reopens, command);
  return after(
    outcome,
    changeInquiry(inquiryId, { status, message }),
    change({ closedReason: null }),
    record("caterer", "stage", reopens ? reopening : ENTRIES[status], { inquiryId }),
    say("caterer", message),
    news && tell("guest", news, { inquiryId, message }),
  );
}
