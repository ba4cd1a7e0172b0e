import * as v from "valibot";
import { addressSchema, zipSchema } from "../people/address.js";
import { emailSchema, phoneSchema } from "../people/contact.js";
import {
  cents,
  day,
  flag,
  integerBetween,
  numberBetween,
  oneOf,
  optionalLine,
  paragraphs,
  requiredLine,
  shape,
  taxRate,
  textThat,
  tidyPasted,
} from "../validation.js";
import { kindOfPicture } from "./photos.js";

const PUBLIC_DEFAULTS = {
  businessName: "Fornovia",
  businessPhone: "",
  businessEmail: "",
  logoUrl: null,
  heroPhotoUrl: null,
  headline: "We bring the oven.\nYou bring the people.",
  tagline: "Fresh Italian food and pizza cooked on site, in Atlanta and across Georgia.",
  aboutText: "",
  freeMiles: 25,
  centsPerMile: 250,
  minTravelCents: 5000,
  staffHourlyCents: 4000,
  disposablesCentsPerGuest: 150,
  stateBaseRate: 0.04,
  taxTravel: false,
  taxTableDate: null,
  noticeDays: 3,
};

export const DEFAULT_SETTINGS = {
  ...PUBLIC_DEFAULTS,
  baseAddress: null,
  baseLatLng: null,
  roadFactor: 1.15,
  concurrentEvents: 1,
  // How many there are of each setup. Null never runs out.
  electricSetups: null,
  gasSetups: null,
  truckSetups: null,
  setupMinutes: 90,
  packDownMinutes: 30,
  pizzasPerAdult: 0.75,
  pizzasPerChild: 0.4,
  sparePizzaRate: 0.1,
  proposalValidDays: 14,
  proposalTerms: "",
};

/** What a guest's device needs to price a plan and to show the contact card. */
export const publicSettings = (settings) =>
  Object.fromEntries(Object.keys(PUBLIC_DEFAULTS).map((name) => [name, settings[name]]));

const orEmpty = (schema) => v.lazy((input) => (input === "" ? v.string() : schema));
const minutes = integerBetween(0, 720, "Enter from 0 to 720 minutes.");
const setups = v.nullable(integerBetween(1, 50, "Enter from 1 to 50, or leave it empty."));
const pizzas = numberBetween(0, 5, "Enter from 0 to 5 pizzas.");

const uploaded = (kind, message) =>
  v.nullable(textThat((url) => kindOfPicture(url) === kind, message));

const headline = v.pipe(
  paragraphs(80),
  v.check((text) => tidyPasted(text) !== "", "Enter a headline."),
  v.check((text) => text.split("\n").length <= 3, "Use three lines or fewer."),
);

export const taxRowSchema = shape({
  zip: zipSchema,
  rate: taxRate,
  jurisdiction: requiredLine("Enter the jurisdiction."),
});

const taxRates = v.pipe(
  v.array(taxRowSchema, "List the tax rates."),
  v.check(
    (rates) => new Set(rates.map(({ zip }) => zip)).size === rates.length,
    "List each ZIP code once.",
  ),
);

export const settingsSchema = v.partial(
  shape({
    businessName: requiredLine("Enter the business's name."),
    businessPhone: orEmpty(phoneSchema),
    businessEmail: orEmpty(emailSchema),
    logoUrl: uploaded("logo", "Upload a logo."),
    heroPhotoUrl: uploaded("hero", "Upload a photo."),
    headline,
    tagline: optionalLine(160),
    aboutText: paragraphs(),
    baseAddress: v.nullable(addressSchema),
    baseLatLng: v.nullable(
      shape({
        lat: numberBetween(-90, 90, "Enter a latitude from -90 to 90."),
        lng: numberBetween(-180, 180, "Enter a longitude from -180 to 180."),
      }),
    ),
    freeMiles: numberBetween(0, 5000, "Enter from 0 to 5,000 miles."),
    centsPerMile: cents,
    minTravelCents: cents,
    roadFactor: numberBetween(1, 3, "Enter a factor from 1 to 3."),
    staffHourlyCents: cents,
    disposablesCentsPerGuest: cents,
    stateBaseRate: taxRate,
    taxTravel: flag(),
    taxTableDate: v.nullable(day("Choose a date.")),
    taxRates,
    noticeDays: integerBetween(0, 365, "Enter from 0 to 365 days."),
    concurrentEvents: integerBetween(1, 50, "Enter from 1 to 50 events."),
    electricSetups: setups,
    gasSetups: setups,
    truckSetups: setups,
    setupMinutes: minutes,
    packDownMinutes: minutes,
    pizzasPerAdult: pizzas,
    pizzasPerChild: pizzas,
    sparePizzaRate: numberBetween(0, 1, "Enter from 0% to 100%."),
    proposalValidDays: integerBetween(1, 365, "Enter from 1 to 365 days."),
    proposalTerms: paragraphs(),
    reviewed: v.array(oneOf(DEFAULT_SETTINGS, "Name a setting."), "List the settings reviewed."),
  }),
);
