import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { calendarChoices } from "@fornovia/domain/celebrations/calendarChoices.js";
import { describeDate, importedDate } from "@fornovia/domain/celebrations/celebrations.js";
import { readRule, repeatDays } from "@fornovia/domain/celebrations/repeatRules.js";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import * as fc from "fast-check";
import ICAL from "ical.js";
import { calendarOf } from "../support/calendars.js";
import { between, holds } from "../support/properties.js";

const TODAY = "2027-01-08";
const choicesIn = (text) => calendarChoices(Buffer.from(text), TODAY);
const offered = (text) => choicesIn(text).map((choice) => describeDate(importedDate(choice)));

function firstOf(count, next) {
  return Array.from({ length: count }, next).filter(Boolean);
}

test("the second Sunday of May is May 9 in 2027", () => {
  assert.deepEqual(offered(readFileSync("test/files/second-sunday.ics")), ["May 9, 2027"]);
});

test("a birthday written once for each year is one choice", () => {
  assert.deepEqual(offered(readFileSync("test/files/birthday-per-year.ics")), ["Every August 23"]);
});

test("namesakes that wander, or skip a year, stay apart", () => {
  for (const days of [
    ["20260415", "20270415", "20280418"],
    ["20260415", "20310415"],
  ]) {
    const file = calendarOf(...days.map((day) => ["SUMMARY:Tax Day", `DTSTART:${day}`]));
    assert.equal(offered(file).length, days.length);
  }
});

test("a repeat is annual only when a month and a day can hold it", () => {
  const cases = [
    ["20001123", "FREQ=YEARLY;BYMONTH=11;BYDAY=4TH", "November 25, 2027"],
    ["20001123", "FREQ=YEARLY;BYDAY=TH;BYMONTH=11;BYSETPOS=4", "November 25, 2027"],
    [
      "20201103",
      "FREQ=YEARLY;INTERVAL=4;BYMONTH=11;BYDAY=TU;BYMONTHDAY=2,3,4,5,6,7,8",
      "November 7, 2028",
    ],
    ["20150620", "FREQ=YEARLY;INTERVAL=5", "June 20, 2030"],
    ["20260105", "FREQ=MONTHLY", "February 5, 2027"],
    ["20260130", "FREQ=MONTHLY;BYDAY=-1FR", "January 29, 2027"],
    ["20260102", "FREQ=WEEKLY", "January 8, 2027"],
    ["20260104T010000Z", "FREQ=WEEKLY;BYDAY=SU", "January 9, 2027"],
    ["20260301", "FREQ=YEARLY;BYMONTH=3,9", "March 1, 2027"],
    ["20100314", "FREQ=YEARLY;COUNT=3", "March 14, 2010"],
    ["20261226T170000", "FREQ=WEEKLY;UNTIL=20270109T045959Z", "December 26, 2026"],
    ["20240210", "RSCALE=CHINESE;FREQ=YEARLY", "February 10, 2024"],
    ["19800314", "FREQ=YEARLY", "Every March 14"],
    ["19800314", "FREQ=YEARLY;BYMONTHDAY=14;BYMONTH=3;COUNT=100", "Every March 14"],
    ["19800314", "FREQ=MONTHLY;INTERVAL=12", "Every March 14"],
    ["16040229", "FREQ=YEARLY", "Every February 29"],
  ];
  for (const [start, rule, expected] of cases) {
    assert.deepEqual(offered(calendarOf([`DTSTART:${start}`, `RRULE:${rule}`])), [expected], rule);
  }
});

test("the next date is not one that was skipped, moved or cancelled", () => {
  const file = calendarOf(
    ["UID:club", "DTSTART:20260115", "RRULE:FREQ=MONTHLY", "EXDATE:20261215,20270115"],
    ["UID:club", "RECURRENCE-ID:20270215", "DTSTART:20270216"],
    ["UID:club", "RECURRENCE-ID:20270315", "DTSTART:20270315", "STATUS:CANCELLED"],
    ["UID:easter", "DTSTART:20260405", "RDATE;VALUE=DATE:20280416,20270328"],
  );
  assert.deepEqual(offered(file), [
    "April 15, 2027",
    "February 16, 2027",
    "March 15, 2027",
    "March 28, 2027",
  ]);
  assert.deepEqual(
    choicesIn(file).map(({ isCancelled }) => isCancelled),
    [false, false, true, false],
  );
});

test("the rules that calendar apps write fall on the days that ical.js finds", () => {
  const weekday = fc.constantFrom("SU", "MO", "TU", "WE", "TH", "FR", "SA");
  const nth = fc.constantFrom(1, 2, 3, 4, -1);
  const written = (...parts) =>
    fc
      .tuple(...parts.map((part) => (typeof part === "string" ? fc.constant(part) : part)))
      .map((texts) => texts.join(""));
  const rules = written(
    "FREQ=",
    fc.oneof(
      fc.constantFrom("DAILY", "WEEKLY", "MONTHLY", "YEARLY"),
      written("WEEKLY;WKST=", fc.constantFrom("SU", "MO"), ";BYDAY=SU,WE,FR"),
      written("MONTHLY;BYDAY=", nth, weekday),
      written("MONTHLY;BYMONTHDAY=", fc.constantFrom(1, 15, 28, -1)),
      written("MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=", nth),
      written("YEARLY;BYMONTH=", between(1, 12), ";BYDAY=", nth, weekday),
    ),
    ";INTERVAL=",
    between(1, 5),
    fc.constantFrom("", ";COUNT=4", ";UNTIL=20400101"),
  );
  holds(rules, between(0, 1000), (rule, offset) => {
    const daysFrom = (start) => repeatDays(readRule(rule, start), start);
    // An event starts on a day that its rule falls on.
    const [, start] = daysFrom(addDays("2024-03-01", offset));
    const ours = daysFrom(start);
    const theirs = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateString(start));
    assert.deepEqual(
      firstOf(8, () => ours.next().value),
      firstOf(8, () => theirs.next()?.toString()),
    );
  });
});
