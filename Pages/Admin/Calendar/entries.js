// Reserved times and open leads in one shape, for the month's grid and its list.
import { formatCount, formatDay } from "@fornovia/domain/format.js";
import { STAGES } from "@fornovia/domain/labels.js";
import {
  daysOf,
  describeHold,
  describeWindow,
  windowTitle,
} from "@fornovia/domain/time/windows.js";

export const ENTRY_KINDS = {
  booking: { label: "Booking", icon: "calendar-check", tone: "basil" },
  hold: { label: "Hold", icon: "calendar-lock-outline", tone: "crust" },
  reserved: { label: "Reserved", icon: "clock-outline", tone: "tomato" },
  closure: { label: "Closed", icon: "cancel", tone: "muted" },
  lead: { label: "Open lead", icon: "help", tone: "sky" },
};

function kindOf({ heldUntil, inquiryId, closure }) {
  if (inquiryId) return heldUntil ? "hold" : "booking";
  return closure ? "closure" : "reserved";
}

const windowEntry = (window) => ({
  ...daysOf(window),
  id: window.id,
  windowId: window.id,
  inquiryId: window.inquiryId,
  kind: kindOf(window),
  name: window.customerName ?? windowTitle(window),
  title: windowTitle(window),
  detail: [describeWindow(window, "\n"), describeHold(window)].filter(Boolean).join("\n"),
});

const onDay = (date) => ({ kind: "lead", firstDay: date, lastDay: date });

const leadEntry = ({ id, date, name, title, stage }) => ({
  ...onDay(date),
  id,
  inquiryId: id,
  name,
  title: `${name}: ${title}`,
  detail: `${formatDay(date)}\n${STAGES[stage]}, not reserved`,
});

/** The server names only a few of a day's leads. One entry stands for the rest. */
function leadEntries({ date, leads, count }) {
  const rest = count - leads.length;
  const title = formatCount(rest, "more lead");
  const others = {
    ...onDay(date),
    id: date,
    name: title,
    title,
    detail: formatDay(date),
    count: rest,
  };
  return [...leads.map(leadEntry), ...(rest > 0 ? [others] : [])];
}

/** In the order of their days. A lead whose own day is held shows only as the hold. */
export function entriesOf(windows, leadDays) {
  const heldIds = windows.filter(({ hasMoved }) => !hasMoved).map(({ inquiryId }) => inquiryId);
  return [
    ...windows.map(windowEntry),
    ...leadDays.flatMap(leadEntries).filter(({ id }) => !heldIds.includes(id)),
  ].sort((one, other) => one.firstDay.localeCompare(other.firstDay));
}

export const entriesOn = (entries, date) =>
  entries.filter(({ firstDay, lastDay }) => firstDay <= date && date <= lastDay);
