import { packageSchema } from "@fornovia/domain/catalog/records.js";
import { formatCount } from "@fornovia/domain/format.js";
import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { describeInclusions, describePackagePrice } from "@fornovia/domain/prices/priceWords.js";
import { OLD_INQUIRIES_STAY, active, description, name, photo } from "../Manage/commonFields.js";

function describeParty({ minGuests, maxGuests }) {
  const fewest = Math.max(1, minGuests);
  return maxGuests
    ? `${fewest} to ${formatCount(maxGuests, "guest")}`
    : `from ${formatCount(fewest, "guest")}`;
}

const BASE_PRICE = {
  title: "A base price or a flat price",
  detail: "Such as $1,750 for the first 50 guests",
  fields: [
    {
      name: "baseCents",
      label: "Base price",
      kind: "money",
      hint: "For a flat price, make the price per guest 0 and set the most guests.",
    },
    {
      name: "includedGuests",
      label: "Guests it covers",
      kind: "integer",
      hint: "The price per guest starts after these.",
    },
  ],
};

const HOURS_AND_STAFF = {
  title: "Included hours and staff",
  detail: "And the price of staying longer",
  fields: [
    {
      name: "staffIncluded",
      label: "Staff included",
      kind: "toggle",
      hint: "Guests aren't asked for staff hours, or charged for them.",
    },
    {
      name: "includedHours",
      label: "Hours included",
      kind: "decimal",
      hint: "Time past this is charged by the half hour.",
    },
    { name: "extraHourCents", label: "Each extra hour", kind: "money" },
    {
      name: "extraHourCentsPerGuest",
      label: "Or each extra hour, per guest",
      kind: "money",
      hint: "With both, the greater is charged.",
    },
  ],
};

export const PACKAGE_EDITOR = {
  title: "Packages",
  detail: "Their prices, and what they include",
  icon: "tag-outline",
  noun: "package",
  schema: packageSchema,
  describe: (one) => `${describePackagePrice(one)} · ${describeParty(one)}`,
  onDelete: OLD_INQUIRIES_STAY,
  isOrdered: true,
  pricing: {
    list: "packages",
    untilTyped: { name: "New package", minGuests: 0, maxDishes: 1, includedCategories: ["pizza"] },
    readBack: (one) => `${describePackagePrice(one)}. ${describeInclusions(one)}`,
    choose: (_plan, id) => ({ packageId: id }),
  },
  fields: [
    name,
    description,
    {
      name: "pricePerGuestCents",
      label: "Price per guest",
      kind: "money",
      hint: "Children are half price.",
    },
    BASE_PRICE,
    HOURS_AND_STAFF,
    { name: "minGuests", label: "Fewest guests", kind: "integer" },
    {
      name: "maxGuests",
      label: "Most guests (optional)",
      kind: "integer",
      hint: "If your price depends on the party's size, make a copy for each size.",
    },
    { name: "maxDishes", label: "Most dishes", kind: "integer" },
    {
      name: "includedCategories",
      label: "Categories included",
      kind: "choices",
      options: MENU_CATEGORIES,
    },
    photo,
    active,
  ],
};
