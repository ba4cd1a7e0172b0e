import assert from "node:assert/strict";
import { test } from "node:test";
import {
  byWhatComesNext,
  countdown,
  importantDateSchema,
  importedDate,
  preferenceSchema,
  selectedForSharing,
  shareableItems,
} from "@fornovia/domain/celebrations/celebrations.js";
import {
  describeReminder,
  deviceDay,
  dueDates,
  plannedReminders,
} from "@fornovia/domain/celebrations/reminders.js";
import { validate } from "@fornovia/domain/validation.js";
import * as fc from "fast-check";
import { between, holds, inEveryZone } from "../support/properties.js";

const someDate = (changes) => ({
  id: "a",
  label: "Pi Day",
  month: 3,
  day: 14,
  year: null,
  annual: true,
  reminderDaysBefore: 7,
  ...changes,
});
const problemsWith = (changes) => validate(importantDateSchema, someDate(changes)).fields;
const remindsOn = (changes, now = new Date(2027, 0, 7)) =>
  plannedReminders([someDate(changes)], now).map(
    ({ date }) => `${deviceDay(date)} ${date.getHours()}`,
  );

test("an annual date needs only a real month and day", () => {
  assert.equal(problemsWith({ month: 2, day: 29 }), undefined);
  assert.deepEqual(problemsWith({ month: 4, day: 31 }), { day: "April has only 30 days." });
  assert.deepEqual(problemsWith({ month: 2, day: 29, year: 2027 }), {
    day: "February has only 28 days.",
  });
  assert.deepEqual(Object.keys(problemsWith({ annual: false })), ["year"]);
});

test("a date nearer than its lead time promises no reminder that won't come", () => {
  const reads = (changes, now) =>
    describeReminder(byWhatComesNext([someDate(changes)], deviceDay(now))[0], now);
  const [before, after] = [8, 10].map((hour) => new Date(2027, 2, 7, hour));
  assert.equal(reads({}, before), "Reminder: 7 days before");
  assert.equal(reads({}, after), "Next reminder: Tue, Mar 7, 2028");
  assert.equal(reads({ annual: false, year: 2027 }, after), "Reminder time has passed");
});

test("a preference has 80 characters at most", () => {
  const problems = (length) =>
    validate(preferenceSchema, { kind: "food", text: "x".repeat(length) }).fields;
  assert.deepEqual(
    [problems(80), problems(81)],
    [undefined, { text: "Use 80 characters or fewer." }],
  );
});

test("reminders fall at 9 am on the device's clock", () => {
  inEveryZone(() =>
    assert.deepEqual(remindsOn(), ["2027-03-07 9", "2028-03-07 9", "2029-03-07 9"]),
  );
  assert.equal(
    plannedReminders([someDate()], new Date(2027, 0, 7))[0].text,
    "Pi Day is in 7 days.",
  );
});

test("February 29 reminds on February 28 in other years", () => {
  assert.deepEqual(remindsOn({ month: 2, day: 29, reminderDaysBefore: 0 }), [
    "2027-02-28 9",
    "2028-02-29 9",
    "2029-02-28 9",
  ]);
});

test("a lead time may reach into the year before", () => {
  assert.equal(remindsOn({ month: 1, day: 3 })[0], "2027-12-27 9");
});

test("no reminder is in the past, and only the soonest 60 are kept", () => {
  assert.equal(remindsOn({}, new Date(2027, 2, 7, 9, 1))[0], "2028-03-07 9");
  assert.deepEqual(
    [remindsOn({ annual: false, year: 2020 }), remindsOn({ reminderDaysBefore: null })],
    [[], []],
  );
  const many = Array.from({ length: 70 }, (_date, at) =>
    someDate({ id: String(at), month: 12 - (at % 10) }),
  );
  const planned = plannedReminders(many, new Date(2027, 0, 7));
  assert.deepEqual([planned.length, deviceDay(planned.at(-1).date)], [60, "2027-11-07"]);
});

test("dates are listed by what comes next, and are due once their lead time starts", () => {
  const dates = [
    someDate({ annual: false, year: 2020 }),
    someDate({ month: 3, day: 6 }),
    someDate(),
    someDate({ day: 7 }),
  ];
  assert.deepEqual(
    byWhatComesNext(dates, "2027-03-07").map(({ next }) => countdown(next, "2027-03-07")),
    ["Today", "In 7 days", "In 365 days", "Passed"],
  );
  assert.deepEqual(
    ["2027-03-06", "2027-03-07"].map((today) => dueDates([someDate()], today).length),
    [0, 1],
  );
});

test("only what is selected is shared, and a date without its year", () => {
  const items = shareableItems({
    preferences: [{ id: "nuts", kind: "dietary", text: "Nuts" }],
    dates: [someDate({ year: 1988 })],
  });
  assert.deepEqual(
    selectedForSharing(items, { sharedPreferences: [], sharedPrefIds: ["a", "gone"] }),
    [{ kind: "date", text: "Pi Day: March 14" }],
  );
});

test("any calendar event makes a date that can be saved and shared", () => {
  holds(
    fc.string({ unit: "grapheme", size: "medium" }),
    fc.option(between(1, 9999)),
    fc.boolean(),
    (summary, year, annual) => {
      const date = importedDate({ summary, year, month: 9, day: 30, annual });
      assert.equal(validate(importantDateSchema, date).fields, undefined);
      assert.ok(shareableItems({ preferences: [], dates: [date] })[0].text.length <= 80);
    },
  );
});
