// A deal reserves at most one time: its booking's, or a hold that lapses at `heldUntil`.
import { formatInstant } from "../../format.js";
import { reservedSpan } from "../../time/availability.js";
import { eventSpan } from "../../time/eventTime.js";
import { describeClash, describeWindow } from "../../time/windows.js";
import { bookedInquiry, contactOf, latestInquiry } from "../deal.js";
import { heldInquiry } from "../holds.js";
import { IS_BOOKED, after, change, recordPrivately, refuse } from "./outcome.js";

export const usualNote = (deal, { contact, plan }) =>
  `${contact.name || contactOf(deal).name}: ${plan.title}`;

const reservedInquiry = (deal) => bookedInquiry(deal) ?? heldInquiry(deal);

const whenAndWhere = ({ plan: { date, startTime, endTime, address } }) =>
  [date, startTime, endTime, address?.street, address?.zip].join();

/** What booking an inquiry would reserve. The caterer's edits stay, unless the event has moved. */
export function reservationFor(deal, inquiry, settings) {
  const { plan, estimate } = inquiry;
  const reserved = reservedInquiry(deal);
  const staysPut = reserved && whenAndWhere(reserved) === whenAndWhere(inquiry);
  const hasOwnNote = reserved && deal.reservation.note !== usualNote(deal, reserved);
  const { start, end } = staysPut
    ? deal.reservation
    : reservedSpan(eventSpan(plan), estimate.distanceMiles, settings);
  const note = hasOwnNote ? deal.reservation.note : usualNote(deal, inquiry);
  return { start, end, note, setup: plan.setup, heldUntil: null, heldInquiryId: null };
}

/** A clash that the caterer has accepted isn't put to them again, until a hold is to be booked. */
const isAlreadyReserved = ({ reservation }, wanted) =>
  ["start", "end", "setup"].every((field) => reservation?.[field] === wanted[field]) &&
  Boolean(reservation.heldUntil) === Boolean(wanted.heldUntil);

export const reserve =
  (reservation, { force }, { clashesWith }) =>
  (outcome) => {
    const needsNoCheck = force || isAlreadyReserved(outcome.deal, reservation);
    const [first, ...others] = needsNoCheck ? [] : clashesWith(reservation);
    if (!first) return after(outcome, change({ reservation }));
    const more = others.length > 0 ? `, and ${others.length} more` : "";
    return refuse("clash", `This clashes with ${describeClash(first)}${more}.`);
  };

export const mustCoverEvent =
  ({ start, end }, { plan }) =>
  (outcome) => {
    const event = eventSpan(plan);
    return start <= event.start && event.end <= end
      ? outcome
      : refuse(
          "booked",
          `The reserved time must cover its event: ${describeWindow(event)}. To move the event, confirm a revision.`,
        );
  };

export function editReservation(outcome, { start, end, note }) {
  const { deal } = outcome;
  return after(
    outcome,
    mustCoverEvent({ start, end }, reservedInquiry(deal)),
    change({ reservation: { ...deal.reservation, start, end, note } }),
  );
}

export function hold(outcome, command, world) {
  const { deal } = outcome;
  const { until } = command;
  if (deal.booking) return refuse("booked", "This is booked, so its time is already reserved.");
  if (deal.closedReason) return refuse("closed", "This inquiry is closed. Reopen it first.");
  const inquiry = latestInquiry(deal);
  const wanted = {
    ...reservationFor(deal, inquiry, world.settings),
    heldUntil: until,
    heldInquiryId: inquiry.id,
  };
  if (isAlreadyReserved(deal, wanted) && deal.reservation.heldUntil === until) return outcome;
  return after(
    outcome,
    reserve(wanted, command, world),
    recordPrivately(`Date held until ${formatInstant(until)}`),
  );
}

export function releaseHold(outcome) {
  if (outcome.deal.booking) return IS_BOOKED;
  if (!outcome.deal.reservation) return outcome;
  return after(outcome, change({ reservation: null }), recordPrivately("Hold released"));
}
