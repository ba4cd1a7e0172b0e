// How a deal's figures read in a row.
import { formatCount, formatDay, formatMoney } from "@fornovia/domain/format.js";
import { CLOSED_REASONS, STAGES } from "@fornovia/domain/labels.js";
import { daysBetween } from "@fornovia/domain/time/calendarDay.js";

const BASES = { estimate: "estimate", proposal: "proposed", booking: "agreed" };

export const priceBasis = ({ basis, partial }) => BASES[basis] + (partial ? " + travel" : "");

/** "$2,265.12 proposed" */
export const shortPrice = (price) => `${formatMoney(price.totalCents)} ${priceBasis(price)}`;

export const dayAndGuests = ({ date, guests }) =>
  `${formatDay(date)} · ${formatCount(guests, "guest")}`;

export const stageName = ({ stage, closedReason }) => CLOSED_REASONS[closedReason] ?? STAGES[stage];

/** "yesterday", "in 3 days" */
export function fromToday(day, today) {
  const days = daysBetween(today, day);
  const count = formatCount(Math.abs(days), "day");
  return (
    ["yesterday", "today", "tomorrow"][days + 1] ?? (days > 0 ? `in ${count}` : `${count} ago`)
  );
}
