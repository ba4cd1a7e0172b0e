// A price once given holds. Terms are `{plan, quote}`: a quote, and the plan that it was for.
import { guestCount } from "../plans/plan.js";
import { OWN_SOURCE, listedLines, packageSource } from "./lines.js";

/** Agreed travel and tax hold for as long as the event stays in one ZIP code. */
export const isSameZip = (one, other) => one?.zip === other?.zip && one?.state === other?.state;

const bySource = (lines) => new Map(lines.map((line) => [line.source, line]));

/** Children may be counted whole or as halves, and a new number of them is counted the same way. */
function newQuantity(listed, { listedThen, agreed }) {
  const scale = agreed.qty / listedThen.qty;
  const isRecounted = listed.source.endsWith(":children") && [0.5, 2].includes(scale);
  return isRecounted ? listed.qty * scale : listed.qty;
}

/** What was agreed stays, unless the plan has changed in a way that changes it. */
function agreedLine(listed, agreement) {
  const { listedThen, agreed } = agreement;
  const hasChanged = (field) => listedThen && listedThen[field] !== listed[field];
  const settle = (field) => (hasChanged(field) ? listed[field] : agreed[field]);
  return {
    ...listed,
    label: settle("label"),
    unitCents: settle("unitCents"),
    qty: hasChanged("qty") ? newQuantity(listed, agreement) : (listedThen ? agreed : listed).qty,
    ...("rate" in listed && { rate: settle("rate") }),
  };
}

/** By its source, each line of the terms as it was `listedThen` and as it was `agreed`. */
function agreementsOf({ plan, quote: { lines, prices } }) {
  const listed = bySource(listedLines(plan, prices));
  const agreements = [
    ...(prices.setAside ?? []),
    ...lines.map((agreed) => ({ listedThen: listed.get(agreed.source), agreed })),
  ];
  return new Map(agreements.map((one) => [one.agreed.source, one]));
}

/** A revision's listed lines with the caterer's edits, followed by the caterer's own. */
export function linesOnTerms(listed, terms) {
  const [now, agreements] = [bySource(listed), agreementsOf(terms)];
  const isCarried = ({ kind, source }) =>
    source === OWN_SOURCE || (["own", "adjustment"].includes(kind) && !now.has(source));
  return [
    ...listed.map((line) =>
      agreements.has(line.source) ? agreedLine(line, agreements.get(line.source)) : line,
    ),
    ...terms.quote.lines.filter(isCarried),
  ];
}

/** The edited prices that a revision has no use for, as when it has no children. A later one may. */
export function pricesToSetAside(listed, menuPackage, terms) {
  const now = bySource(listed);
  const mayReturn = ({ kind, source }) =>
    ["staff", "plates"].includes(kind) || source.startsWith(packageSource(menuPackage, ""));
  return [...agreementsOf(terms).values()].filter(
    ({ listedThen, agreed }) =>
      listedThen &&
      listedThen.unitCents !== agreed.unitCents &&
      mayReturn(agreed) &&
      !now.has(agreed.source),
  );
}

/** `records`, where each of `held` is added, or joined by `merge` to the one with its id. */
function including(records, held, merge) {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const record of held) byId.set(record.id, merge(byId.get(record.id) ?? record, record));
  return [...byId.values()];
}

function allowing(plan, menuPackage, { minGuests }) {
  const { maxGuests, maxDishes, includedCategories } = menuPackage;
  const guests = guestCount(plan);
  const categories = plan.dishes.map(({ category }) => category);
  return {
    ...menuPackage,
    minGuests: guests < minGuests ? 0 : Math.min(minGuests, menuPackage.minGuests),
    maxGuests: maxGuests && Math.max(maxGuests, guests),
    maxDishes: Math.max(maxDishes, plan.dishes.length),
    includedCategories: [...new Set([...includedCategories, ...categories])],
  };
}

// A plan keeps only the name and category of a dish that has since left the menu.
const UNDESCRIBED = { description: "", dietaryTags: [], photoUrl: null };

/** A price list that still allows what a quote was for, and at its prices if they `hold`. */
export function keepingWhatItHas(priceList, { plan, quote: { prices } }, { hold }) {
  const asHeld = (today, held) => ({ ...today, ...held });
  const priced = hold ? asHeld : (today) => today;
  return {
    ...priceList,
    menu: including(priceList.menu, plan.dishes, (today, held) => ({
      ...UNDESCRIBED,
      ...today,
      ...held,
    })),
    addOns: including(priceList.addOns, prices.addOns, priced),
    packages: including(priceList.packages, [prices.package], (today, held) =>
      allowing(plan, priced(today, held), held),
    ),
  };
}
