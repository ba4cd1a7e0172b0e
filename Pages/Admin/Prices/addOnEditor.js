import { addOnSchema } from "@fornovia/domain/catalog/records.js";
import { ADD_ON_UNITS } from "@fornovia/domain/labels.js";
import { withAddOn } from "@fornovia/domain/plans/plan.js";
import { describeAddOnPrice } from "@fornovia/domain/prices/priceWords.js";
import {
  OLD_INQUIRIES_STAY,
  active,
  description,
  dietaryTags,
  name,
  photo,
} from "../Manage/commonFields.js";

export const ADD_ON_EDITOR = {
  title: "Add-ons",
  detail: "Extras that go with any package",
  icon: "ice-cream",
  noun: "add-on",
  schema: addOnSchema,
  describe: describeAddOnPrice,
  whenEmpty: "Offer gelato, a tray of wings or anything else that guests can add to a package.",
  onDelete: OLD_INQUIRIES_STAY,
  isOrdered: true,
  pricing: {
    list: "addOns",
    untilTyped: { name: "New add-on" },
    readBack: describeAddOnPrice,
    choose: (plan, id) => withAddOn(plan, { id }, 1),
  },
  fields: [
    name,
    description,
    { name: "unitCents", label: "Price", kind: "money" },
    {
      name: "per",
      label: "Counted",
      kind: "choice",
      options: ADD_ON_UNITS,
      hint: "For each guest counts children in full. By quantity, the guest says how many.",
    },
    dietaryTags,
    photo,
    active,
  ],
};
