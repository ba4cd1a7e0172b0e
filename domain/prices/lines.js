// The lines that a plan's facts and a set of prices make. A line's `kind` is its step in the
// pipeline, and its `source` names what it comes from, the same in every quote of a deal.
import { formatCount, formatPrice } from "../format.js";
import { MAX_GUESTS } from "../limits.js";
import { guestCount } from "../plans/plan.js";
import { durationMinutes } from "../time/eventTime.js";
import { describeReach } from "./rules.js";

export const OWN_SOURCE = "caterer";

export const addOnSource = ({ id }) => `addOn:${id}`;
export const addOnIdOf = ({ source }) => /^addOn:(.+)/.exec(source)?.[1];
export const isForAddOn = (line) => Boolean(addOnIdOf(line));
export const ruleSource = ({ id }) => `rule:${id}`;
export const packageSource = ({ id }, part) => `package:${id}:${part}`;

// Half of an odd price isn't whole cents, so those children count as halves of a guest instead.
const childrenLine = (children, priceCents) =>
  priceCents % 2 === 0
    ? { label: "Children, half price", qty: children, unitCents: priceCents / 2 }
    : { label: `Children, ${children} at half price`, qty: children / 2, unitCents: priceCents };

function guestLines({ adults, children }, { name, includedGuests, pricePerGuestCents }) {
  if (includedGuests === 0) {
    return {
      adults: { label: `${name}, adults`, qty: adults, unitCents: pricePerGuestCents },
      children: childrenLine(children, pricePerGuestCents),
    };
  }
  return {
    further: {
      label: `Guests past the first ${includedGuests}`,
      qty: adults + children / 2 - includedGuests,
      unitCents: pricePerGuestCents,
      ...(children > 0 && { reason: "A child counts as half." }),
    },
  };
}

function packageLines(plan, menuPackage) {
  const { name, baseCents, includedGuests } = menuPackage;
  const covers = includedGuests ? `up to ${formatCount(includedGuests, "guest")}` : "base price";
  return Object.entries({
    base: { label: `${name}, ${covers}`, qty: 1, unitCents: baseCents },
    ...guestLines(plan, menuPackage),
  }).map(([part, line]) => ({
    kind: "package",
    source: packageSource(menuPackage, part),
    ...line,
  }));
}

/** Rounded up to a half hour. */
const extraHours = (plan, { includedHours }) =>
  includedHours === null
    ? 0
    : Math.max(0, Math.ceil((durationMinutes(plan) - Math.round(includedHours * 60)) / 30) / 2);

function extraTimeLine(plan, menuPackage) {
  const { name, includedHours, extraHourCents, extraHourCentsPerGuest } = menuPackage;
  return (
    includedHours !== null && {
      kind: "time",
      source: packageSource(menuPackage, "hours"),
      label: "Extra hours",
      reason: `${name} includes ${formatCount(includedHours, "hour")}.`,
      qty: extraHours(plan, menuPackage),
      unitCents: Math.max(extraHourCents, extraHourCentsPerGuest * guestCount(plan)),
    }
  );
}

function addOnLines(plan, addOns) {
  const quantities = new Map(plan.addOns.map(({ id, qty }) => [id, qty]));
  return addOns.map((addOn) => ({
    kind: "addOn",
    source: addOnSource(addOn),
    label: addOn.name,
    reason: addOn.per === "guest" ? "An add-on for each guest." : "An add-on.",
    qty: addOn.per === "guest" ? guestCount(plan) : quantities.get(addOn.id),
    unitCents: addOn.unitCents,
  }));
}

const serviceLines = (plan, prices) => [
  !prices.package.staffIncluded && {
    kind: "staff",
    source: "staff",
    label: "Staff hours",
    qty: plan.serviceOptions.staffHours,
    unitCents: prices.staffHourlyCents,
  },
  plan.serviceOptions.disposables && {
    kind: "plates",
    source: "plates",
    label: "Plates and utensils",
    qty: guestCount(plan),
    unitCents: prices.disposablesCentsPerGuest,
  },
];

const ruleLines = (prices) =>
  prices.rules
    .filter(({ kind }) => kind !== "minimum")
    .map((rule) => ({
      kind: rule.kind,
      source: ruleSource(rule),
      label: rule.name,
      reason: `For ${describeReach(rule, [prices.package])}.`,
      qty: 1,
      ...(rule.kind === "fee" ? { unitCents: rule.amountCents } : { rate: rule.rate }),
    }));

/** Every line but a top-up, without totals. None is for nothing, and none has been waived. */
export const listedLines = (plan, prices) =>
  [
    ...packageLines(plan, prices.package),
    extraTimeLine(plan, prices.package),
    ...addOnLines(plan, prices.addOns),
    ...serviceLines(plan, prices),
    ...ruleLines(prices),
  ]
    .filter(Boolean)
    .filter((line) => line.qty > 0 && line.unitCents !== 0 && !prices.waived.includes(line.source));

/** How many more adults this much would feed, with their add-ons and extra hours. */
function guestsItWouldFeed(cents, plan, { package: menuPackage, addOns }) {
  const { includedGuests, maxGuests, pricePerGuestCents, extraHourCentsPerGuest } = menuPackage;
  const extrasCents = addOns
    .filter(({ per }) => per === "guest")
    .reduce(
      (sum, { unitCents }) => sum + unitCents,
      extraHours(plan, menuPackage) * extraHourCentsPerGuest,
    );
  if (pricePerGuestCents + extrasCents === 0) return 0;

  // A seat that the base price already covers costs only its extras.
  const spareSeats = Math.max(0, includedGuests - plan.adults - plan.children / 2);
  return Math.floor(
    Math.min(
      cents / extrasCents,
      (cents + spareSeats * pricePerGuestCents) / (pricePerGuestCents + extrasCents),
      (maxGuests ?? MAX_GUESTS) - guestCount(plan),
    ),
  );
}

function whatItWouldBuy(cents, plan, prices) {
  const guests = guestsItWouldFeed(cents, plan, prices);
  const orGuests = guests > 0 ? `, or ${formatCount(guests, "more guest")},` : "";
  return `${formatPrice(cents)} more food${orGuests} would take its place.`;
}

export const topUpOf = ({ lines }) => lines.find(({ kind }) => kind === "minimum");

/** The line that brings the food up to the highest minimum, in a list that is empty without one. */
export function topUpLines(foodCents, plan, prices) {
  const [highest] = prices.rules
    .filter((rule) => rule.kind === "minimum" && !prices.waived.includes(ruleSource(rule)))
    .sort((one, other) => other.amountCents - one.amountCents);
  if (!(highest?.amountCents > foodCents)) return [];

  const unitCents = highest.amountCents - foodCents;
  const minimum = `Food comes to at least ${formatPrice(highest.amountCents)}`;
  const reach = describeReach(highest, [prices.package]);
  const reason = `${minimum} for ${reach}. ${whatItWouldBuy(unitCents, plan, prices)}`;
  const source = ruleSource(highest);
  return [{ kind: "minimum", source, label: highest.name, reason, qty: 1, unitCents }];
}
