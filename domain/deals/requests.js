// What each request about a deal must hold, for the forms and the server alike.
import * as v from "valibot";
import { INQUIRY_STATUSES } from "../labels.js";
import { MAX_PREFERENCE_LENGTH } from "../limits.js";
import { contactSchema, emailSchema } from "../people/contact.js";
import { planSchema } from "../plans/planChecks.js";
import { dateTime, flag, oneOf, paragraphs, requiredLine, shape } from "../validation.js";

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

const inquiryId = v.nullish(v.string("Name the inquiry by its id."), null);
const message = v.nullish(paragraphs(), "");
const need = requiredLine("Name the dietary need.", MAX_PREFERENCE_LENGTH);

// Only the total is kept of what the sender saw. The server's own estimate is the one that counts.
const seenEstimate = v.fallback(
  v.object({ totalCents: v.pipe(v.number(), v.safeInteger()) }),
  null,
);

export const inquirySchema = shape({
  submissionId: requestIdSchema,
  revisionOf: inquiryId,
  seen: v.nullish(shape({ inquiryId, dietaryNeeds: v.array(need, "List the dietary needs.") })),
  contact: contactSchema,
  plan: shape({ ...planSchema.entries, estimate: seenEstimate }),
});

const phoneContactSchema = shape({
  ...contactSchema.entries,
  email: v.nullish(
    v.lazy((email) => (email === "" ? v.string() : emailSchema)),
    "",
  ),
});

export const phoneInquirySchema = shape({
  ...inquirySchema.entries,
  contact: phoneContactSchema,
  latestInquiryId: inquiryId,
});

export const statusChangeSchema = shape({
  status: oneOf(INQUIRY_STATUSES, "Choose a status."),
  message,
});

export const cancellationSchema = shape({ message });

export const confirmationSchema = shape({
  message,
  force: flag(false),
  start: v.optional(dateTime("Choose when the booking starts.")),
  end: v.optional(dateTime("Choose when the booking ends.")),
  latestInquiryId: inquiryId,
});

export const notesSchema = shape({ notes: paragraphs() });

export const addressMoveSchema = shape({ email: emailSchema, resend: flag(false) });

export const needSchema = shape({ text: need });

export const closingSchema = shape({
  reason: v.picklist(["lost", "junk"], "Choose lost or junk."),
  latestInquiryId: inquiryId,
});

export const holdSchema = shape({
  until: dateTime("Choose when the hold ends."),
  force: flag(false),
  latestInquiryId: inquiryId,
});

export const messageSchema = shape({
  text: v.pipe(paragraphs(), v.nonEmpty("Write a message.")),
});

export const acceptanceSchema = shape({ proposalId: v.string("Name the proposal by its id.") });

export const withdrawalSchema = shape({ text: message, latestInquiryId: inquiryId });

export const linkSchema = shape({ canAct: v.boolean("Say whether the link can act.") });

/** This id has only to differ from the sender's others in the same deal, so it may be short. */
export const withRequestId = (schema) =>
  shape({ requestId: requiredLine(REQUEST_ID_MESSAGE), ...schema.entries });
