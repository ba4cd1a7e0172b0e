import { formatMoney } from "../../format.js";
import { sharedTexts } from "../../plans/facts.js";
import { footingOf } from "../calls.js";
import { latestInquiry, waitingChange } from "../deal.js";
import { isAmong } from "../dietaryNeeds.js";
import { moveAddress } from "./address.js";
import { confirm } from "./booking.js";
import { removeNeed } from "./notes.js";
import { SUPERSEDED, after, refuse, tell } from "./outcome.js";
import { receive } from "./receive.js";
import { tick } from "./ticks.js";

function refuseFinalCount(deal) {
  if (!deal.booking) return refuse("not_booked", "Only a booking has a final count.");
  return (
    waitingChange(deal) &&
    refuse("change_waiting", "A change to this booking is waiting. Answer it first.")
  );
}

const refuseUnseenPrice = ({ estimate, seenTotalCents }) =>
  seenTotalCents !== null &&
  refuse(
    "price_changed",
    `The total is now ${formatMoney(estimate.totalCents)}. Look at it, and save again.`,
  );

/** The caterer knows their own `earlierTry`, though its reply was lost. Undefined if they said nothing. */
function whatWasSeen(deal, { seen, earlierTry }) {
  if (!earlierTry || (seen && latestInquiry(deal).id !== earlierTry.id)) return seen;
  return {
    inquiryId: earlierTry.id,
    footing: latestInquiry(deal).id === earlierTry.id ? footingOf(deal) : earlierTry.id,
    email: earlierTry.contact.email,
    dietaryNeeds: sharedTexts(earlierTry.plan, "dietary"),
  };
}

/** Takes the place of the mail that the steps before it asked for. */
const tellOnly = (news, inquiryId) => (outcome) =>
  tell("guest", news, { inquiryId })({ ...outcome, mail: [] });

function newsOf(deal, { book, isFinalCount }) {
  if (isFinalCount) return "finalCount";
  if (!book) return "received";
  return deal.booking ? "changeConfirmed" : "confirmed";
}

/**
 * Files an `inquiry` that the caterer took, and may `book` it, with one mail for all of it. Unlike
 * a guest, they have the last word on an address or a dietary need that they have `seen`.
 */
export function takeCall(outcome, command, world) {
  const { deal } = outcome;
  const { isFinalCount, force, itemDone } = command;
  const books = command.book || isFinalCount;
  const seen = whatWasSeen(deal, command);
  const refusal =
    (seen?.footing && seen.footing !== footingOf(deal) && SUPERSEDED) ||
    (isFinalCount && refuseFinalCount(deal)) ||
    (books && refuseUnseenPrice(command.inquiry));
  if (refusal) return refusal;

  const { id: inquiryId, contact, plan } = command.inquiry;
  const email = contact.email === seen?.email ? deal.email : contact.email;
  const inquiry = { ...command.inquiry, contact: { ...contact, email } };
  const isDeleted = ({ text }) =>
    isAmong(seen?.dietaryNeeds ?? [], text) && !isAmong(sharedTexts(plan, "dietary"), text);
  const step = (run, values) => (soFar) => run(soFar, values, world);
  return after(
    outcome,
    seen?.email !== undefined && email !== deal.email && step(moveAddress, { email }),
    step(receive, { inquiry, seen }),
    ...deal.dietaryNeeds.filter(isDeleted).map((need) => step(removeNeed, need)),
    books && step(confirm, { inquiryId, force }),
    itemDone && step(tick, { item: itemDone }),
    tellOnly(newsOf(deal, command), inquiryId),
  );
}
