// All that a proposal says, as plain data for the process that draws it.
import { describeTag } from "@fornovia/domain/catalog/diets.js";
import { contactOf, referenceOf } from "@fornovia/domain/deals/deal.js";
import { keptNeeds } from "@fornovia/domain/deals/dietaryNeeds.js";
import {
  formatAddress,
  formatCount,
  formatList,
  formatLongDay,
  formatMoney,
} from "@fornovia/domain/format.js";
import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { guestCount } from "@fornovia/domain/plans/plan.js";
import { planRows } from "@fornovia/domain/plans/summaries.js";
import { addOnIdOf } from "@fornovia/domain/prices/lines.js";
import { quoteCaveats, quoteRows } from "@fornovia/domain/prices/quoteRows.js";
import { tidyLine } from "@fornovia/domain/validation.js";
import { formatPhone } from "../../people/phones.js";

const COURSES = Object.entries(MENU_CATEGORIES);

function factsOf(plan) {
  const { venueName, address } = plan;
  const venue = venueName && address && `${venueName}\n${formatAddress(address)}`;
  return planRows(plan, { without: ["Dishes", "Add-ons", "Payment", "Notes"] }).map((fact) =>
    fact.label === "Venue" && venue ? { ...fact, value: venue } : fact,
  );
}

/** Without its prices, which the proposal's lines may have changed. */
function inclusionsOf({ maxDishes, includedCategories, staffIncluded, includedHours }, { dishes }) {
  const courses = COURSES.filter(([key]) => includedCategories.includes(key));
  const from = formatList(courses.map(([, course]) => course.toLowerCase()));
  const service = [
    staffIncluded && "our staff",
    includedHours && `${formatCount(includedHours, "hour")} of service`,
  ].filter(Boolean);
  return [
    from &&
      `Your choice of ${maxDishes === 1 ? "one dish" : `up to ${maxDishes} dishes`} from our ${from}.`,
    service.length > 0 && `It includes ${formatList(service)}.`,
    dishes.length === 0 && "No dishes are chosen yet.",
  ]
    .filter(Boolean)
    .join(" ");
}

/** Those that the guest chose and those that the caterer put in, by their names in the price. */
function addOnsIn(plan, { lines }) {
  const names = new Map([
    ...plan.chosenAddOns.map(({ id, name }) => [id, name]),
    ...lines.filter(addOnIdOf).map((line) => [addOnIdOf(line), line.label]),
  ]);
  return [...names].map(([id, name]) => ({ id, name }));
}

/** Names are as the guest chose them. Descriptions, tags and photos are today's. */
function menuOf(plan, quote, { repo, uploads }) {
  const itemFrom =
    (table, course) =>
    ({ id, name }) => {
      const { description = "", photoUrl } = table.find(id) ?? {};
      return {
        course,
        name,
        description: tidyLine(description),
        tags: (repo.tagsOf(id) ?? []).map(describeTag).join(", "),
        photoFile: uploads.pictureFile(photoUrl),
      };
    };
  return [
    ...COURSES.flatMap(([key, course]) =>
      plan.dishes.filter(({ category }) => category === key).map(itemFrom(repo.menu, course)),
    ),
    ...addOnsIn(plan, quote).map(itemFrom(repo.addOns, "Add-ons")),
  ];
}

// The PDF is passed around, so it holds no link that could answer for the guest.
const stepsFor = ({ email, booking }, lastDay) => [
  {
    title: "Say yes",
    words: email
      ? `Open the proposal from our email and choose “I’d like to book”, or just tell us, by ${lastDay}.`
      : `Tell us by ${lastDay} if you would like to go ahead.`,
  },
  {
    title: "We confirm",
    words: booking
      ? "Your booking stands as it is until we confirm this."
      : "The date is yours once we confirm the booking. There is nothing to sign or pay yet.",
  },
  {
    title: "We cook",
    words:
      "If your numbers or menu change before the day, tell us, and we will confirm the new price.",
  },
];

const party = (title, ...lines) => ({ title, lines: lines.filter(Boolean) });

export function proposalContent({ deal, plan, draft, quote, version, today }, services) {
  const settings = services.repo.settings.read();
  const { pictureFile } = services.uploads;
  const customer = contactOf(deal);
  const lastDay = formatLongDay(draft.validUntil);
  const menu = menuOf(plan, quote, services);
  const reference = `Reference ${referenceOf(deal)}`;
  return {
    footer: `Proposal ${version} for ${formatLongDay(plan.date)} · ${reference}`,
    business: {
      name: settings.businessName,
      headline: settings.headline,
      tagline: settings.tagline,
      logoFile: pictureFile(settings.logoUrl),
      photoFile: pictureFile(settings.heroPhotoUrl),
    },
    kicker: `Catering proposal ${version} · ${reference}`,
    title: plan.title,
    addressee: `Prepared for ${customer.name}`,
    facts: factsOf(plan),
    total: {
      label: quote.partial ? "Total before travel" : "Total",
      amount: formatMoney(quote.totalCents),
      covers: `For ${formatCount(guestCount(plan), "guest")}, with ${quote.partial ? "" : "travel and "}${quote.taxEstimated ? "estimated " : ""}tax`,
      validity: `Valid until ${lastDay}`,
    },
    note: draft.note,
    menuPackage: {
      name: quote.prices.package.name,
      inclusions: inclusionsOf(quote.prices.package, plan),
    },
    menu,
    isLongMenu: menu.length > 20,
    dietaryNeeds: keptNeeds(deal.dietaryNeeds),
    priceRows: quoteRows(quote),
    caveats: quoteCaveats(quote, "proposal").join("\n"),
    terms: [
      draft.terms,
      `This proposal is valid until ${lastDay}. It is not an invoice or a contract.`,
    ]
      .filter(Boolean)
      .join("\n\n"),
    steps: stepsFor(deal, lastDay),
    parties: [
      party("Questions", settings.businessName, settings.businessPhone, settings.businessEmail),
      party("Prepared for", customer.name, formatPhone(customer.phone), customer.email),
      party("Issued", formatLongDay(today), reference),
    ],
  };
}
