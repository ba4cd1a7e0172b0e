// A price list is `{menu, packages, addOns, priceRules, settings}`, and a deal's adds its `terms`.
import { pick } from "../pick.js";
import { addOnsOf, packageOf } from "../plans/plan.js";
import { listedLines } from "./lines.js";
import { timesQuantity } from "./money.js";
import { makeQuote } from "./quote.js";
import { rulesFor } from "./rules.js";
import { isSameZip, linesOnTerms, pricesToSetAside } from "./terms.js";

const SERVICE_RATES = ["staffHourlyCents", "disposablesCentsPerGuest", "taxTravel"];
const ADD_ON_PRICES = ["id", "name", "unitCents", "per", "dietaryTags"];
const PACKAGE_PRICES = [
  ...["id", "name", "pricePerGuestCents", "baseCents", "includedGuests", "staffIncluded"],
  ...["includedHours", "extraHourCents", "extraHourCentsPerGuest"],
  ...["minGuests", "maxGuests", "maxDishes", "includedCategories"],
];

export function travelFee(distanceMiles, { freeMiles, centsPerMile, minTravelCents }) {
  if (distanceMiles === null || distanceMiles <= freeMiles) return 0;
  return Math.max(minTravelCents, timesQuantity(centsPerMile, distanceMiles - freeMiles));
}

/** What is known of an address that is missing, unchecked or not in the tax table. */
export const unknownPlace = ({ stateBaseRate }) => ({
  distanceMiles: null,
  taxRate: stateBaseRate,
  taxJurisdiction: "Georgia state rate",
  taxEstimated: true,
  outsideArea: false,
});

export function travelAndTaxFor(address, place, { settings, terms }) {
  if (terms && isSameZip(address, terms.plan.address)) return terms.quote;
  const known = place ?? unknownPlace(settings);
  return {
    ...known,
    travelCents: travelFee(known.distanceMiles, settings),
    partial: known.distanceMiles === null,
  };
}

/** The prices behind a quote, which it keeps so that a revision can be priced on them. */
function pricesFor(plan, priceList) {
  const agreed = priceList.terms?.quote.prices;
  return {
    ...pick(agreed ?? priceList.settings, SERVICE_RATES),
    package: pick(packageOf(plan, priceList.packages), PACKAGE_PRICES),
    addOns: addOnsOf(plan, priceList.addOns).map((addOn) => pick(addOn, ADD_ON_PRICES)),
    rules: rulesFor(plan, priceList),
    waived: agreed?.waived ?? [],
  };
}

/** `place` is the address check's answer, or null when there is none. */
export function estimatePlan(plan, { priceList, place, now }) {
  const prices = pricesFor(plan, priceList);
  const listed = listedLines(plan, prices);
  const { terms } = priceList;
  const setAside = terms ? pricesToSetAside(listed, prices.package, terms) : [];
  return makeQuote(plan, {
    lines: terms ? linesOnTerms(listed, terms) : listed,
    prices: setAside.length > 0 ? { ...prices, setAside } : prices,
    travelAndTax: travelAndTaxFor(plan.address, place, priceList),
    now,
  });
}
