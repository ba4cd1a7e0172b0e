import * as v from "valibot";
import { bookedInquiry } from "../deals/deal.js";
import { formatCount, formatDay, formatNumber } from "../format.js";
import { SETUPS } from "../labels.js";
import { pick } from "../pick.js";
import { guestCount } from "../plans/plan.js";
import { day, ruleFor, shape } from "../validation.js";
import { prepSheet } from "./prepSheet.js";
import { sumOf } from "./soldItems.js";

// More days than this would make a paragraph under each total.
const MOST_DAYS_LISTED = 7;

export const daySpanSchema = v.pipe(
  shape({ from: day("Choose the first day."), to: day("Choose the last day.") }),
  ruleFor("to", ({ from, to }) => to >= from, "The last day can't be before the first."),
);

export const describeDays = ({ from, to }) => [...new Set([from, to])].map(formatDay).join(" – ");

/** "Sat, Jun 12: 40 · Sun, Jun 13: 22", or nothing when the sheet has one day's events or many. */
export const describeShares = ({ byDay = [] }) =>
  byDay
    .map(({ date, qty }) => `${formatDay(date).replace(/, \d{4}$/, "")}: ${formatNumber(qty)}`)
    .join(" · ");

function grouped(items, keyOf) {
  const groups = new Map(items.map((item) => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item)).push(item);
  return [...groups.values()];
}

function addUp(sheets, group) {
  const dayCount = new Set(sheets.map(({ date }) => date)).size;
  const listsDays = dayCount > 1 && dayCount <= MOST_DAYS_LISTED;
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
  times: [sheet.departure, ...sheet.figures.slice(0, 2)]
    .map(({ label, value }) => `${label}: ${value}`)
    .join(" · "),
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
