// A call is a version that the caterer takes by phone, with whatever they decide about it there.
import * as v from "valibot";
import { cents, flag, integerBetween, shape } from "../validation.js";
import { currentInquiry, latestInquiry } from "./deal.js";
import { standingNeeds } from "./dietaryNeeds.js";
import { phoneInquirySchema } from "./requests.js";

/** The id of the checklist item that a final count ticks, unless the caterer has deleted it. */
export const FINAL_COUNT_ITEM = "final-count";

const seenText = v.optional(v.string("Give what was seen as text."));

export const callSchema = shape({
  ...phoneInquirySchema.entries,
  seen: v.nullish(
    shape({
      ...v.unwrap(phoneInquirySchema.entries.seen).entries,
      footing: seenText,
      email: seenText,
    }),
  ),
  attempt: v.optional(integerBetween(0, 10_000, "Count attempts from 0."), 0),
  waivesMinimum: flag(false),
  agreedCents: v.nullish(cents, null),
  book: flag(false),
  force: flag(false),
  isFinalCount: flag(false),
  isSilent: flag(false),
});

/** It differs once a version has come, or one was booked, cancelled or withdrawn. */
export const footingOf = (deal) =>
  [
    latestInquiry(deal).id,
    currentInquiry(deal).id,
    deal.booking?.inquiryId,
    deal.closedReason,
  ].join();

/** From the caterer's view of a deal: what they have before them as a call about it begins. */
export const seenOf = (deal) => ({
  inquiryId: latestInquiry(deal).id,
  footing: footingOf(deal),
  email: deal.email,
  dietaryNeeds: standingNeeds(deal),
});
