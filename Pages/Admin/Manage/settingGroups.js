import { LookPreview } from "../Look/LookPreview.js";
import { TaxTableLinks } from "../Tax/TaxTableLinks.js";
import { photo } from "./commonFields.js";

/** Each is one form. What is `Above` its fields is given the form. */
export const SETTING_GROUPS = {
  business: {
    title: "Business details",
    detail: "Your name, phone and email",
    icon: "storefront-outline",
    fields: [
      { name: "businessName", label: "Business name" },
      { name: "businessPhone", label: "Phone", kind: "phone" },
      {
        name: "businessEmail",
        label: "Email",
        kind: "email",
        hint: "Guests' replies to your mail go here.",
      },
    ],
  },
  look: {
    title: "Your look",
    detail: "Logo, photo, headline and story",
    icon: "palette-outline",
    Above: LookPreview,
    fields: [
      {
        ...photo,
        name: "logoUrl",
        label: "Logo",
        picture: "logo",
        hint: "It also heads your mail and proposals, and is the icon on a home screen.",
      },
      {
        ...photo,
        name: "heroPhotoUrl",
        label: "Hero photo",
        picture: "hero",
        hint: "Its middle always shows. It is also on proposals, and on a link that is shared.",
      },
      { name: "headline", label: "Headline", kind: "paragraphs", hint: "Up to 80 characters." },
      { name: "tagline", label: "A sentence under it" },
      {
        name: "aboutText",
        label: "About you",
        kind: "paragraphs",
        hint: "Home shows the first paragraph, and About shows it all.",
      },
    ],
  },
  base: {
    title: "Base",
    detail: "Where travel is measured from",
    icon: "home-map-marker",
    tone: "sky",
    triesAddresses: true,
    fields: [
      {
        name: "baseAddress",
        label: "Address",
        kind: "address",
        hint: "Guests never see it. Distances are measured from its ZIP code.",
      },
    ],
  },
  travel: {
    title: "Travel",
    detail: "Free miles, and the fee beyond them",
    icon: "truck-outline",
    tone: "sky",
    triesAddresses: true,
    fields: [
      { name: "freeMiles", label: "Free miles", kind: "decimal", hint: "One way." },
      { name: "centsPerMile", label: "Price per further mile", kind: "money" },
      { name: "minTravelCents", label: "Smallest travel fee", kind: "money" },
      {
        name: "roadFactor",
        label: "Road factor",
        kind: "decimal",
        hint: "How much longer roads are than a straight line. Around Atlanta, about 1.15.",
      },
    ],
  },
  tax: {
    title: "Sales tax",
    detail: "Rates by ZIP code",
    icon: "percent-outline",
    tone: "crust",
    Above: TaxTableLinks,
    triesAddresses: true,
    fields: [
      {
        name: "stateBaseRate",
        label: "State base rate",
        kind: "percent",
        hint: "For a ZIP code that isn't in your table. The guest sees it marked as estimated.",
      },
      {
        name: "taxTravel",
        label: "Tax the travel fee",
        kind: "toggle",
        hint: "Georgia taxes delivery charges, which may cover it. Ask your accountant.",
      },
    ],
  },
  service: {
    title: "Staff and disposables",
    detail: "Hourly rate, plates and utensils",
    icon: "account-group-outline",
    tone: "crust",
    fields: [
      { name: "staffHourlyCents", label: "Price per staff hour", kind: "money" },
      {
        name: "disposablesCentsPerGuest",
        label: "Plates and utensils per guest",
        kind: "money",
        hint: "Children count in full.",
      },
    ],
  },
  kitchen: {
    title: "Capacity and prep",
    detail: "Events at once, ovens, set-up time and pizzas",
    icon: "chef-hat",
    tone: "basil",
    fields: [
      { name: "concurrentEvents", label: "Events you can run at once", kind: "integer" },
      {
        name: "truckSetups",
        label: "Pizza trucks",
        kind: "integer",
        hint: "Each setup can be at one event at a time. Leave one empty if you never run short of it.",
      },
      { name: "gasSetups", label: "Sets of gas ovens", kind: "integer" },
      { name: "electricSetups", label: "Sets of electric stations", kind: "integer" },
      {
        name: "setupMinutes",
        label: "Minutes to set up",
        kind: "integer",
        hint: "A booking blocks this much before the event, and the drive each way.",
      },
      { name: "packDownMinutes", label: "Minutes to pack down", kind: "integer" },
      {
        name: "noticeDays",
        label: "Days of notice you need",
        kind: "integer",
        hint: "A guest who chooses a nearer date is told so, and can still ask.",
      },
      { name: "pizzasPerAdult", label: "Pizzas per adult", kind: "decimal" },
      { name: "pizzasPerChild", label: "Pizzas per child", kind: "decimal" },
      { name: "sparePizzaRate", label: "Spare pizzas", kind: "percent" },
    ],
  },
  proposals: {
    title: "Proposals",
    detail: "Your usual terms",
    icon: "file-sign",
    tone: "basil",
    fields: [
      { name: "proposalValidDays", label: "Days a proposal is valid", kind: "integer" },
      {
        name: "proposalTerms",
        label: "Terms",
        kind: "paragraphs",
        hint: "Each proposal starts with these.",
      },
    ],
  },
};
