// What a saved record must look like to be opened. Anything else is damaged, and left alone.
import {
  PREFERENCE_KINDS,
  importantDateSchema,
} from "@fornovia/domain/celebrations/celebrations.js";
import { mapFacts } from "@fornovia/domain/plans/facts.js";
import { isDay } from "@fornovia/domain/time/calendarDay.js";
import { isClockTime } from "@fornovia/domain/time/eventTime.js";
import * as v from "valibot";

export const FORMAT = 2;

const text = v.string();
const number = v.number();
const instant = v.pipe(text, v.isoTimestamp());
const time = v.pipe(text, v.check(isClockTime));
const texts = (...names) => v.object(v.entriesFromList(names, text));
const contact = texts("name", "email", "phone");

/** A draft may break any rule, but each of its facts has the form that it has in a new plan. */
function formOf(blank) {
  if (blank === null) return v.unknown();
  if (Array.isArray(blank)) return v.array(v.nonNullish(v.unknown()));
  if (typeof blank !== "object") return v.custom((value) => typeof value === typeof blank);
  return v.object(Object.fromEntries(Object.keys(blank).map((key) => [key, formOf(blank[key])])));
}

const facts = {
  ...mapFacts(({ blank }) => formOf(blank)),
  date: v.pipe(
    text,
    v.check((date) => date === "" || isDay(date)),
  ),
  startTime: time,
  endTime: time,
};

const version = v.object({
  plan: v.object({ ...facts, address: v.nullable(facts.address), dishes: v.array(texts("name")) }),
  estimate: v.object({ lines: v.array(texts("label")), totalCents: number }),
});

const command = {
  ...texts("id", "planId", "planKey").entries,
  position: number,
  state: v.picklist(["pending", "failed"]),
  createdAt: instant,
};

export const RECORD_SCHEMAS = {
  plans: v.object({
    ...facts,
    id: text,
    planKey: text,
    sharedPrefIds: v.array(text),
    base: v.nullable(v.object(facts)),
    step: v.picklist([0, 1, 2, 3, 4, 5, 6]),
    updatedAt: instant,
  }),
  // The last view of a plan's deal, under the plan's id.
  deals: v.object({
    inquiries: v.pipe(v.array(version), v.nonEmpty()),
    timeline: v.array(texts("text")),
    price: v.object({ totalCents: number }),
  }),
  commands: v.variant("type", [
    v.object({
      ...command,
      type: v.literal("send"),
      body: v.object({ ...version.entries, contact }),
    }),
    v.object({
      ...command,
      type: v.picklist(["message", "accept", "withdraw"]),
      body: v.object({}),
    }),
  ]),
  // Under the plan's id: the entries of its timeline that were read here, and an unsent message.
  conversations: v.partial(v.object({ readIds: v.array(text), typed: text })),
  // That an inquiry went from this device, for the Privacy screen.
  sendings: v.object({ id: text, sentAt: instant }),
  preferences: v.object({ id: text, kind: v.picklist(PREFERENCE_KINDS), text }),
  dates: v.intersect([texts("id"), importantDateSchema]),
  contacts: contact,
  options: v.union([text, v.boolean()]),
  cache: v.object({
    data: v.union([v.array(texts("id", "name")), v.looseObject({})]),
    updatedAt: instant,
  }),
};
