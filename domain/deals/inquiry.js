import * as v from "valibot";
import { INQUIRY_STATUSES } from "../labels.js";
import { contactSchema } from "../people/contact.js";
import { planSchema } from "../plans/planChecks.js";
import { dateTime, oneOf, paragraphs, shape } from "../validation.js";

const PLAN_KEY_MESSAGE = "A plan key has 32 to 128 characters.";
const REQUEST_ID_MESSAGE = "Each request needs its own id.";

/** An id that the sender makes up, so that a repeat of its request is recognized. */
export const requestIdSchema = v.pipe(
  v.string(REQUEST_ID_MESSAGE),
  v.regex(/^[\w-]{8,64}$/, REQUEST_ID_MESSAGE),
);

export const planKeySchema = v.pipe(
  v.string(PLAN_KEY_MESSAGE),
  v.minLength(32, PLAN_KEY_MESSAGE),
  v.maxLength(128, PLAN_KEY_MESSAGE),
);

// Only the total is kept of what the sender saw. The server's own estimate is the one that counts.
const seenEstimate = v.fallback(
  v.object({ totalCents: v.pipe(v.number(), v.safeInteger()) }),
  null,
);

export const inquirySchema = shape({
  submissionId: requestIdSchema,
  revisionOf: v.nullish(v.string("Name the inquiry that this revises."), null),
  contact: contactSchema,
  plan: shape({ ...planSchema.entries, estimate: seenEstimate }),
});

const message = v.nullish(paragraphs(), "");

export const statusChangeSchema = shape({
  status: oneOf(INQUIRY_STATUSES, "Choose a status."),
  message,
});

export const cancellationSchema = shape({ message });

export const confirmationSchema = shape({
  message,
  force: v.optional(v.boolean("Say whether to book despite a clash."), false),
  start: v.optional(dateTime("Choose when the booking starts.")),
  end: v.optional(dateTime("Choose when the booking ends.")),
});

export const notesSchema = shape({ notes: paragraphs() });
