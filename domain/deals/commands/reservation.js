// A deal reserves at most one time: its booking's, or a hold that lapses at `heldUntil`.
import { formatInstant } from "../../format.js";
import { reservedSpan } from "../../time/availability.js";
import { eventSpan } from "../../time/eventTime.js";
import { describeClash, describeWindow } from "../../time/windows.js";
import { bookedInquiry, contactOf, latestInquiry } from "../deal.js";
import { IS_BOOKED, after, change, recordPrivately, refuse } from "./outcome.js";

export const usualNote = (deal, { contact, plan }) =>
  `${contact.name || contactOf(deal).name}: ${plan.title}`;

const whenAndWhere = ({ plan: { date, startTime, endTime, address } }) =>
  [date, startTime, endTime, address?.street, address?.zip].join();

/** What booking an inquiry would reserve. The caterer's edits stay, unless the event has moved. */
export function reservationFor(deal, inquiry, settings) {
  const { plan, estimate } = inquiry;
  const booked = bookedInquiry(deal);
  const staysPut = booked && whenAndWhere(booked) === whenAndWhere(inquiry);
  const hasOwnNote = booked && deal.reservation.note !== usualNote(deal, booked);
  const { start, end } = staysPut
    ? deal.reservation
    : reservedSpan(eventSpan(plan), estimate.distanceMiles, settings);
  const note = hasOwnNote ? deal.reservation.note : usualNote(deal, inquiry);
  return { start, end, note, setup: plan.setup, heldUntil: null };
}

/** A clash that the caterer has already accepted isn't put to them again. */
export const isAlreadyReserved = ({ reservation }, wanted) =>
  ["start", "end", "setup"].every((field) => reservation?.[field] === wanted[field]);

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
          `A booking's time must cover its event: ${describeWindow(event)}. To move the event, confirm a revision.`,
        );
  };

export function editReservation(outcome, { start, end, note }) {
  const { deal } = outcome;
  return after(
    outcome,
    deal.booking && mustCoverEvent({ start, end }, bookedInquiry(deal)),
    change({ reservation: { ...deal.reservation, start, end, note } }),
  );
}

export function hold(outcome, command, world) {
  const { deal } = outcome;
  const { until } = command;
  if (deal.booking) return refuse("booked", "This is booked, so its time is already reserved.");
  if (deal.closedReason) return refuse("closed", "This inquiry is closed. Reopen it first.");
  const wanted = { ...reservationFor(deal, latestInquiry(deal), world.settings), heldUntil: until };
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
