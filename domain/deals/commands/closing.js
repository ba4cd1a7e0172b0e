import { CLOSED_REASONS } from "../../labels.js";
import { canUndoClose, latestInquiry, standingProposal, waitingChange } from "../deal.js";
import { holdOf } from "../holds.js";
import { say } from "./messages.js";
import {
  IS_BOOKED,
  after,
  change,
  changeInquiry,
  changeProposal,
  isRefusal,
  record,
  recordPrivately,
  refuse,
  tell,
} from "./outcome.js";
import { endProposal } from "./proposals.js";
import { hold } from "./reservation.js";

export const closeAs = (closedReason, message, now) => (outcome) =>
  after(
    outcome,
    changeInquiry(latestInquiry(outcome.deal).id, { status: "declined", message }),
    endProposal(now),
    change({ closedReason, beforeClosing: null, reservation: null }),
  );

/** Turns down a booking's waiting change, with any proposal that was made for a change. */
export const dropChange = (message, now) => (outcome) => {
  const { deal } = outcome;
  return after(
    outcome,
    changeInquiry(latestInquiry(deal).id, { status: "declined", message }),
    standingProposal(deal)?.inquiryId !== deal.booking.inquiryId && endProposal(now),
  );
};

export function withdraw(outcome, { text }, { now }) {
  const { deal } = outcome;
  if (deal.closedReason) return refuse("closed", "This inquiry is already closed.");
  if (deal.booking && !waitingChange(deal)) {
    return refuse(
      "booked",
      "This is booked, and no change waits. To call it off, send us a message.",
    );
  }
  const [step, entry, news] = deal.booking
    ? [dropChange("", now), "Change withdrawn", "changeWithdrawn"]
    : [closeAs("withdrawn", "", now), "Inquiry withdrawn", "withdrawn"];
  return after(
    outcome,
    step,
    record("guest", "stage", entry),
    say("guest", text),
    tell("caterer", news, { message: text }),
  );
}

/** Closes a lead as lost or junk. The guest gets no mail, and never sees which. */
export function close(outcome, { reason }, { now }) {
  const { deal } = outcome;
  if (deal.booking) return IS_BOOKED;
  if (deal.closedReason === reason) return outcome;
  const { id, status, message } = latestInquiry(deal);
  const beforeClosing = {
    inquiryId: id,
    status,
    closedReason: deal.closedReason,
    proposalId: standingProposal(deal)?.id,
    heldUntil: holdOf(deal)?.hasMoved === false ? deal.reservation.heldUntil : null,
    eventStatus: deal.eventStatus,
  };
  return after(
    outcome,
    closeAs(reason, message, now),
    change({ beforeClosing }),
    !deal.closedReason && record("caterer", "stage", "Inquiry closed"),
    recordPrivately(`Marked as ${CLOSED_REASONS[reason].toLowerCase()}`),
  );
}

/** Puts back what `close` changed. A hold comes back only if its time is still wanted and free. */
export function undoClose(outcome, _command, world) {
  const { deal } = outcome;
  if (!canUndoClose(deal)) return outcome;
  const { inquiryId, status, closedReason, proposalId, heldUntil } = deal.beforeClosing;
  const latest = latestInquiry(deal);
  const isRevisedSince = latest.id !== inquiryId;
  const reopens = isRevisedSince || !closedReason;
  const restored = after(
    outcome,
    change({ closedReason: reopens ? null : closedReason, beforeClosing: null }),
    changeInquiry(latest.id, { status: isRevisedSince ? "new" : status }),
    proposalId && changeProposal(proposalId, { endedAt: null }),
    reopens && record("caterer", "stage", "Inquiry reopened"),
  );
  const held =
    !isRevisedSince && heldUntil > world.now
      ? hold(restored, { until: heldUntil }, world)
      : restored;
  return isRefusal(held) ? restored : held;
}
