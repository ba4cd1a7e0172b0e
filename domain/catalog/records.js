// What the caterer may enter, for the forms and the server alike.
import * as v from "valibot";
import {
  ADD_ON_UNITS,
  DOCUMENT_KINDS,
  LINKED_EVENT_STATUSES,
  MENU_CATEGORIES,
  PARTNER_KINDS,
  SETUPS,
} from "../labels.js";
import { MAX_GUESTS } from "../limits.js";
import { addressSchema } from "../people/address.js";
import { emailSchema } from "../people/contact.js";
import {
  cents,
  dateTime,
  day,
  flag,
  integerBetween,
  numberBetween,
  oneOf,
  optionalLine,
  paragraphs,
  requiredLine,
  ruleFor,
  shape,
  textThat,
} from "../validation.js";
import { kindOfPicture } from "./photos.js";

export const setOf = (item, message) =>
  v.pipe(
    v.array(item, message),
    v.transform((items) => [...new Set(items)]),
  );
const description = v.nullish(paragraphs(600), "");
const name = requiredLine("Enter a name.");
const title = requiredLine("Enter a title.", 200);
const isPhotoUrl = (text) => kindOfPicture(text) === "photo" || /^https:\/\/\S{1,500}$/.test(text);
const photoUrl = v.nullish(textThat(isPhotoUrl, "Upload a photo."), null);

export const menuItemSchema = shape({
  name,
  category: oneOf(MENU_CATEGORIES, "Choose a category."),
  description,
  dietaryTags: v.optional(
    setOf(requiredLine("Enter a tag.", 30), "List the dietary tags."),
    () => [],
  ),
  photoUrl,
  active: flag(true),
});

export const addOnSchema = shape({
  ...v.omit(menuItemSchema, ["category"]).entries,
  unitCents: cents,
  per: oneOf(ADD_ON_UNITS, "Choose how it is counted."),
});

const packageFields = shape({
  name,
  description,
  photoUrl,
  pricePerGuestCents: cents,
  minGuests: integerBetween(0, MAX_GUESTS, "Enter a minimum of up to 1,000 guests."),
  maxGuests: v.nullish(
    integerBetween(1, MAX_GUESTS, "Enter from 1 to 1,000 guests, or leave it empty."),
    null,
  ),
  baseCents: v.nullish(cents, 0),
  includedGuests: v.nullish(integerBetween(0, MAX_GUESTS, "Enter up to 1,000 guests."), 0),
  includedHours: v.nullish(numberBetween(0, 8, "Enter up to 8 hours, or leave it empty."), null),
  extraHourCents: v.nullish(cents, 0),
  extraHourCentsPerGuest: v.nullish(cents, 0),
  staffIncluded: flag(false),
  maxDishes: integerBetween(1, 100, "Enter from 1 to 100 dishes."),
  includedCategories: v.pipe(
    setOf(
      oneOf(MENU_CATEGORIES, "Choose from the menu's categories."),
      "Choose at least one category.",
    ),
    v.nonEmpty("Choose at least one category."),
  ),
  active: flag(true),
});

export const packageSchema = v.pipe(
  packageFields,
  ruleFor(
    "maxGuests",
    ({ minGuests, maxGuests }) => maxGuests === null || maxGuests >= minGuests,
    "No party could order this: the most guests is below the fewest.",
  ),
  ruleFor(
    "includedHours",
    (given) =>
      given.includedHours !== null || given.extraHourCents + given.extraHourCentsPerGuest === 0,
    "Say how many hours are included, or no hour would ever be extra.",
  ),
);

export const partnerSchema = shape({
  name,
  kind: oneOf(PARTNER_KINDS, "Choose a kind."),
  city: requiredLine("Enter the city."),
  description,
  photoUrl,
  capacity: v.nullish(
    integerBetween(1, 100_000, "Enter a number of guests, or leave it empty."),
    null,
  ),
  setupsAllowed: v.optional(
    setOf(oneOf(SETUPS, "Choose from the setups."), "List the setups."),
    () => [],
  ),
  address: v.nullish(addressSchema, null),
  indoor: v.nullish(v.boolean("Choose indoors or outdoors."), null),
  active: flag(true),
});

export const questionSchema = shape({
  question: requiredLine("Enter the question.", 200),
  answer: v.pipe(paragraphs(), v.nonEmpty("Enter the answer.")),
  active: flag(true),
});

const span = { start: dateTime("Choose when it starts."), end: dateTime("Choose when it ends.") };
const endsAfterStart = ruleFor(
  "end",
  ({ start, end }) => end > start,
  "The end must come after the start.",
);

export const spanSchema = v.pipe(shape(span), endsAfterStart);

export const windowSchema = v.pipe(
  shape({
    ...span,
    note: v.nullish(optionalLine(300), ""),
    closure: flag(false),
    setup: v.nullish(oneOf(SETUPS, "Choose from the setups."), null),
  }),
  endsAfterStart,
);

export const linkedEventSchema = shape({
  customerEmail: emailSchema,
  title,
  date: day("Choose a date."),
  venue: v.nullish(optionalLine(400), ""),
  status: v.optional(oneOf(LINKED_EVENT_STATUSES, "Choose a status."), "confirmed"),
  inquiryId: v.nullish(v.string("Name the inquiry by its id.")),
});

export const documentSchema = shape({
  customerEmail: emailSchema,
  title,
  kind: oneOf(DOCUMENT_KINDS, "Choose a kind."),
  linkedEventId: v.pipe(
    v.nullish(v.string("Choose an event."), ""),
    v.transform((id) => id || null),
  ),
});
