import * as v from "valibot";
import { bookedInquiry } from "../deals/deal.js";
import { WEEKDAY_NAMES, formatCount, formatDay, formatNumber, formatTime } from "../format.js";
import { SETUPS } from "../labels.js";
import { pick } from "../pick.js";
import { guestCount } from "../plans/plan.js";
import { daysBetween, weekdayOf } from "../time/calendarDay.js";
import { day, ruleFor, shape } from "../validation.js";
import { prepSheet } from "./prepSheet.js";
import { sumOf } from "./soldItems.js";

export const daySpanSchema = v.pipe(
  shape({ from: day("Choose the first day."), to: day("Choose the last day.") }),
  ruleFor("to", ({ from, to }) => to >= from, "The last day can't be before the first."),
);

export const describeDays = ({ from, to }) => [...new Set([from, to])].map(formatDay).join(" – ");

/** "40 for Sat · 22 for Sun" */
export const describeShares = ({ byDay = [] }) =>
  byDay
    .map(
      ({ date, qty }) => `${formatNumber(qty)} for ${WEEKDAY_NAMES[weekdayOf(date)].slice(0, 3)}`,
    )
    .join(" · ");

function grouped(items, keyOf) {
  const groups = new Map(items.map((item) => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item)).push(item);
  return [...groups.values()];
}

function addUp(sheets, group) {
  // A total is shared out by day only when its events fall on several days of one week.
  const spread = sheets.length > 0 ? daysBetween(sheets[0].date, sheets.at(-1).date) : 0;
  const listsDays = spread > 0 && spread < WEEKDAY_NAMES.length;
  const dated = sheets.flatMap(({ date, sold }) =>
    sold[group].map(({ qty, ...what }) => ({ what, qty, date })),
  );
  // Two dishes may share a name and not their allergens, so all of an item must match.
  return grouped(dated, ({ what }) => JSON.stringify(what))
    .map((same) => ({
      ...same[0].what,
      qty: sumOf(same),
      byDay: grouped(listsDays ? same : [], ({ date }) => date).map((some) => ({
        date: some[0].date,
        qty: sumOf(some),
      })),
    }))
    .sort((one, other) => other.qty - one.qty);
}

const planOf = (deal) => bookedInquiry(deal).plan;
const startOf = (deal) => planOf(deal).date + planOf(deal).startTime;

const eventOf = (sheet, plan) => ({
  ...pick(sheet, ["inquiryId", "title", "date", "hasWaitingChange", "dietaryNeeds"]),
  notes: [
    sheet.guestNotes && `From the guest: ${sheet.guestNotes}`,
    sheet.crewNote && `For the crew: ${sheet.crewNote}`,
  ].filter(Boolean),
  times: `${sheet.departure.label}: ${sheet.departure.value} · Serve: ${formatTime(plan.startTime)}`,
  size: [
    formatCount(guestCount(plan), "guest"),
    formatCount(sumOf(sheet.sold.pizzas), "pizza"),
    SETUPS[plan.setup],
  ].join(" · "),
});

/** The prep sheets of some booked deals, added up. */
export function kitchenSheet({ from, to }, bookedDeals, kitchen) {
  const deals = [...bookedDeals].sort((one, other) => startOf(one).localeCompare(startOf(other)));
  const sheets = deals.map((deal) => prepSheet(deal, kitchen));
  const [pizzas, dishes, extras] = ["pizzas", "dishes", "extras"].map((group) =>
    addUp(sheets, group),
  );
  const figures = {
    Events: deals.length,
    Guests: deals.reduce((sum, deal) => sum + guestCount(planOf(deal)), 0),
    Pizzas: sumOf(pizzas),
  };
  return {
    from,
    to,
    figures: Object.entries(figures).map(([label, count]) => ({
      label,
      value: formatNumber(count),
    })),
    events: sheets.map((sheet, at) => eventOf(sheet, planOf(deals[at]))),
    sold: { pizzas, dishes, extras },
  };
}
