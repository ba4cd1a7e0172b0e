// What a saved record must look like to be opened. Anything else is damaged, and left alone.
import {
  PREFERENCE_KINDS,
  importantDateSchema,
} from "@fornovia/domain/celebrations/celebrations.js";
import { isDay } from "@fornovia/domain/time/calendarDay.js";
import { isClockTime } from "@fornovia/domain/time/eventTime.js";
import * as v from "valibot";

export const FORMAT = 1;

const text = v.string();
const number = v.number();
const instant = v.pipe(text, v.isoTimestamp());
const time = v.pipe(text, v.check(isClockTime));
const texts = (...names) => v.object(v.entriesFromList(names, text));
const address = texts("street", "city", "state", "zip");
const contact = texts("name", "email", "phone");

const details = {
  ...texts("title", "venueName", "paymentPref", "notes").entries,
  ...v.entriesFromList(["eventType", "packageId", "setup"], v.nullable(text)),
  date: v.pipe(
    text,
    v.check((date) => date === "" || isDay(date)),
  ),
  startTime: time,
  endTime: time,
  indoor: v.boolean(),
  adults: number,
  children: number,
  dishIds: v.array(text),
  serviceOptions: v.object({ staffHours: v.nullable(number), disposables: v.boolean() }),
};

export const RECORD_SCHEMAS = {
  plans: v.object({
    ...details,
    id: text,
    planKey: text,
    address,
    sharedPrefIds: v.array(text),
    step: v.picklist([0, 1, 2, 3, 4, 5, 6]),
    updatedAt: instant,
  }),
  submissions: v.object({
    ...texts("id", "planId", "planKey", "kind").entries,
    position: number,
    outboxState: v.picklist(["pending", "sent", "failed"]),
    createdAt: instant,
    sentAt: v.nullable(instant),
    sharedPrefIds: v.array(text),
    snapshot: v.object({
      contact,
      plan: v.object({
        ...details,
        address: v.nullable(address),
        dishes: v.array(texts("name")),
        sharedPreferences: v.array(texts("kind", "text")),
      }),
    }),
    estimate: v.object({ lines: v.array(texts("label")), totalCents: number }),
  }),
  preferences: v.object({ id: text, kind: v.picklist(PREFERENCE_KINDS), text }),
  dates: v.intersect([texts("id"), importantDateSchema]),
  contacts: contact,
  options: v.union([text, v.boolean()]),
  cache: v.object({
    data: v.union([v.array(texts("id", "name")), v.looseObject({})]),
    updatedAt: instant,
  }),
};
