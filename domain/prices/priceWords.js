// The price list's own prices, as a person would say them.
import { formatCount, formatList, formatPrice, formatRate } from "../format.js";
import { describeReach } from "./rules.js";

/** "$28 a guest", or "$1,750 for 50 guests, then $18 each" */
export function describePackagePrice({ baseCents, includedGuests, pricePerGuestCents, maxGuests }) {
  const [base, each] = [baseCents, pricePerGuestCents].map(formatPrice);
  if (pricePerGuestCents === 0) {
    return `${base} for ${maxGuests ? `up to ${formatCount(maxGuests, "guest")}` : "any party"}`;
  }
  if (includedGuests > 0) {
    return `${base} for ${formatCount(includedGuests, "guest")}, then ${each} each`;
  }
  return baseCents > 0 ? `${base} plus ${each} a guest` : `${each} a guest`;
}

function describeExtraHour({ extraHourCents, extraHourCentsPerGuest }) {
  const [flat, each] = [extraHourCents, extraHourCentsPerGuest].map(formatPrice);
  if (extraHourCentsPerGuest === 0) return extraHourCents > 0 && flat;
  return `${each} a guest${extraHourCents > 0 ? `, and at least ${flat}` : ""}`;
}

/** "Includes staff and 2 hours. Each extra hour is $200." A plain package has nothing to say. */
export function describeInclusions(menuPackage) {
  const { staffIncluded, includedHours, maxGuests, pricePerGuestCents } = menuPackage;
  const included = [staffIncluded && "staff", includedHours && formatCount(includedHours, "hour")];
  const extraHour = describeExtraHour(menuPackage);
  return [
    included.some(Boolean) && `Includes ${formatList(included.filter(Boolean))}.`,
    extraHour && `Each ${includedHours ? "extra " : ""}hour is ${extraHour}.`,
    // A flat price has said it already.
    maxGuests && pricePerGuestCents > 0 && `For up to ${formatCount(maxGuests, "guest")}.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** "$6 a guest", or "$85 each" */
export const describeAddOnPrice = ({ unitCents, per }) =>
  unitCents === 0
    ? "No charge"
    : `${formatPrice(unitCents)} ${per === "guest" ? "a guest" : "each"}`;

const RULE_EFFECTS = {
  minimum: ({ amountCents }) => `Food comes to at least ${formatPrice(amountCents)} for`,
  fee: ({ amountCents }) => `Adds ${formatPrice(amountCents)} to`,
  percent: ({ rate }) =>
    rate < 0 ? `Takes ${formatRate(-rate)} off` : `Adds ${formatRate(rate)} to`,
};

/** "Adds $150 to events with the pizza truck." */
export const describeRule = (rule, packages) =>
  `${RULE_EFFECTS[rule.kind](rule)} ${describeReach(rule, packages)}.`;
