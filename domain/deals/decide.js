import { blankContact, moveAddress } from "./commands/address.js";
import { cancel, confirm } from "./commands/booking.js";
import { takeCall } from "./commands/call.js";
import { close, undoClose, withdraw } from "./commands/closing.js";
import { markRead, message } from "./commands/messages.js";
import { removeNeed, saveCrewNote, saveNotes } from "./commands/notes.js";
import { SUPERSEDED, begin, isRefusal } from "./commands/outcome.js";
import { accept, propose } from "./commands/proposals.js";
import { receive } from "./commands/receive.js";
import { editReservation, hold, releaseHold } from "./commands/reservation.js";
import { setStatus } from "./commands/status.js";
import { tick, untick } from "./commands/ticks.js";
import { latestInquiry } from "./deal.js";

const COMMANDS = {
  accept,
  blankContact,
  cancel,
  close,
  confirm,
  editReservation,
  hold,
  markRead,
  message,
  moveAddress,
  propose,
  receive,
  releaseHold,
  removeNeed,
  saveCrewNote,
  saveNotes,
  setStatus,
  takeCall,
  tick,
  undoClose,
  untick,
  withdraw,
};

/**
 * The only way that a deal changes. A command has a `type`, and may have the `latestInquiryId` that
 * its sender saw. `world` is `{now, settings, clashesWith(reservation)}`.
 *
 * Gives `{refusal}`, or the next `deal` with the timeline `entries` and the `mail` that must follow.
 */
export function decide(deal, command, world) {
  const { type, latestInquiryId, isSilent } = command;
  if (latestInquiryId && latestInquiryId !== latestInquiry(deal).id) return SUPERSEDED;

  const outcome = COMMANDS[type](begin(deal), command, world);
  if (isRefusal(outcome)) return outcome;
  const mayBeTold = ({ to }) =>
    to === "guest" ? outcome.deal.email !== "" : outcome.deal.closedReason !== "junk";
  return { ...outcome, mail: isSilent ? [] : outcome.mail.filter(mayBeTold) };
}
