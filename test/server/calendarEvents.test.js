import assert from "node:assert/strict";
import { test } from "node:test";
import { calendarText } from "@fornovia/domain/time/calendarText.js";
import { toWallTime } from "@fornovia/domain/time/easternTime.js";
import * as fc from "fast-check";
import { readEvents } from "../../server/services/calendarImport/calendarEvents.js";
import { calendarOf } from "../support/calendars.js";
import { between, holds, inEveryZone } from "../support/properties.js";

const NOW = "2027-01-08T17:00:00.000Z";
const read = (content) => [...readEvents(Buffer.from(content), Date.parse(NOW))];
const eastern = (instant) => Object.values(toWallTime(instant)).join(" ");
const timesIn = (text) => read(text).flatMap(({ times }) => times);
const startsOf = (...events) => timesIn(calendarOf(...events)).map(({ start }) => eastern(start));
const spansOf = (...lines) =>
  timesIn(calendarOf(lines)).map(({ start, end }) => `${eastern(start)} to ${eastern(end)}`);

test("a zone with no definition is known by its name, and no zone is Eastern", () => {
  const easternHours = {
    "America/Chicago": 18,
    "US/Pacific": 20,
    "/mozilla.org/20050126_1/America/Denver": 19,
    "Central Standard Time": 18,
    "W. Europe Standard Time": 11,
    '"(UTC-05:00) Eastern Time (US & Canada)"': 17,
    "(UTC-06:00) Central Time (US & Canada)": 18,
    '"(GMT+01:00) Amsterdam, Berlin, Rome"': 11,
    EST: 17,
    UTC: 13,
  };
  inEveryZone(() => {
    for (const [zone, hour] of Object.entries(easternHours)) {
      const start = `DTSTART;TZID=${zone}:20270612T170000`;
      assert.deepEqual(startsOf([start]), [`2027-06-12 ${hour}:00`], zone);
    }
    assert.deepEqual(startsOf(["DTSTART:20270612T170000"], ["DTSTART:20270612T170000Z"]), [
      "2027-06-12 17:00",
      "2027-06-12 13:00",
    ]);
  });
});

test("a file's own zone is used, also when it comes after the event", () => {
  const zone = `BEGIN:VTIMEZONE\nTZID:Customized\\, mine\nBEGIN:STANDARD\nDTSTART:16010101T000000
TZOFFSETFROM:-0300\nTZOFFSETTO:-0300\nEND:STANDARD\nEND:VTIMEZONE\n`;
  const file = calendarOf(['DTSTART;TZID="Customized, mine":20270612T170000']);
  const [{ start }] = timesIn(file.replace("END:VCALENDAR", `${zone}$&`));
  assert.equal(start, "2027-06-12T20:00:00.000Z");
});

test("an all-day event covers whole Eastern days, and one with no end an hour", () => {
  const cases = [
    ["2027-03-14 00:00 to 2027-03-15 00:00", "DTSTART;VALUE=DATE:20270314"],
    ["2027-03-13 00:00 to 2027-03-16 00:00", "DTSTART:20270313", "DTEND:20270316"],
    ["2027-01-01 00:00 to 2027-01-15 00:00", "DTSTART:20270101", "DURATION:P2W"],
    ["2027-06-12 17:00 to 2027-06-12 18:00", "DTSTART:20270612T170000"],
    ["2027-06-12 22:00 to 2027-06-13 01:30", "DTSTART:20270612T220000", "DURATION:PT3H30M"],
  ];
  for (const [expected, ...lines] of cases) assert.deepEqual(spansOf(...lines), [expected]);
  assert.deepEqual(spansOf("DTSTART:20270108T080000", "DTEND:20270108T120000"), []);
});

test("a repeat keeps its hour across clock changes, for two years or until its end", () => {
  const market = "DTSTART;TZID=America/New_York:20200104T090000";
  const saturdays = startsOf([market, "RRULE:FREQ=WEEKLY"]);
  assert.deepEqual(
    [saturdays[0], saturdays.at(-1), saturdays.filter((start) => start.endsWith("09:00")).length],
    ["2027-01-09 09:00", "2029-01-06 09:00", 105],
  );
  const countUntil = (until) => startsOf([market, `RRULE:FREQ=WEEKLY;UNTIL=${until}`]).length;
  assert.deepEqual(
    ["20270116T140000Z", "20270116T135959Z", "20270116", "20261231"].map(countUntil),
    [2, 1, 2, 0],
  );
  assert.deepEqual(startsOf(["DTSTART:20001123", "rrule:freq=yearly;bymonth=11;byday=4th"]), [
    "2027-11-25 00:00",
    "2028-11-23 00:00",
  ]);
  assert.deepEqual(startsOf(["DTSTART:20310612T170000"]), ["2031-06-12 17:00"]);
});

test("a series loses what was skipped, moved or cancelled, and gains what was added", () => {
  const series = ["UID:a", "DTSTART;TZID=America/New_York:20270605T170000"];
  const changes = [
    ["UID:a", "RECURRENCE-ID:20270619T210000Z", "DTSTART:20270620T120000"],
    ["UID:a", "RECURRENCE-ID:20270626T170000", "DTSTART:20270626T170000", "STATUS:CANCELLED"],
  ];
  const rules = [
    "RRULE:FREQ=WEEKLY;COUNT=6",
    "EXDATE:20270612T210000Z",
    "EXDATE;VALUE=DATE:20270703",
    "RDATE;VALUE=PERIOD:20270801T150000Z/PT2H",
  ];
  assert.deepEqual(startsOf(...changes, [...series, ...rules]).sort(), [
    "2027-06-05 17:00",
    "2027-06-20 12:00",
    "2027-07-10 17:00",
    "2027-08-01 11:00",
  ]);
  assert.deepEqual(startsOf(...changes, [...series, ...rules, "STATUS:CANCELLED"]), []);
  assert.deepEqual(startsOf(["UID:a", "SEQUENCE:1", "DTSTART:20270606"], series), [
    "2027-06-06 00:00",
  ]);
});

test("an event that can't be read says why, unless it is over", () => {
  const START = "DTSTART:20270612T170000";
  const cases = [
    ['is in an unknown time zone, "Mine"', "DTSTART;TZID=Mine:20270612T170000"],
    [undefined, "DTSTART;TZID=Mine:20200612T170000"],
    ["has a date that can't be read", "DTSTART:20270231"],
    ["has a date that can't be read", "DTSTART:soon"],
    ["ends before it starts", START, "DTEND:20270612T160000"],
    ["ends after 2099", START, "DTEND:45010101T000000"],
    ["repeats in a way that can't be followed", START, "RRULE:FREQ=SECONDLY"],
    ["repeats in a way that can't be followed", START, "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"],
    [
      "repeats in a way that can't be followed",
      START,
      "RECURRENCE-ID;RANGE=THISANDFUTURE:20270611",
    ],
    ["is damaged", START, "RRULE:FREQ=SOMETIMES"],
    [undefined, START, "DESCRIPTION:A line that was\nbroken without folding"],
  ];
  for (const [problem, ...lines] of cases) {
    assert.equal(read(calendarOf(lines))[0].problem, problem, String(lines));
  }
});

test("whatever our own feed holds reads back the same", () => {
  const titles = fc.string({ unit: fc.constantFrom("a", "ễ", "🍕", ";", ",", "\\", ":", "n") });
  const minutesOn = (minutes) => new Date(Date.parse(NOW) + minutes * 60_000).toISOString();
  holds(titles, between(0, 1e6), between(1, 1e4), (title, start, length) => {
    const span = { start: minutesOn(start), end: minutesOn(start + length) };
    const feed = calendarText([{ id: "a", title, span }], { now: NOW, feedName: "Ours" });
    assert.deepEqual(timesIn(feed), [{ ...span, note: title }]);
  });
});

test("any bytes in a calendar give sound times, a problem or a refusal", () => {
  const whole = Buffer.from(
    calendarOf([
      "UID:a",
      "SUMMARY:Cena",
      "DTSTART;TZID=Europe/Rome:20270612T170000",
      "DURATION:PT3H",
      "RRULE:FREQ=MONTHLY;COUNT=3",
    ]),
  );
  holds(fc.uint8Array({ maxLength: 3 }), between(0, whole.length), (bytes, at) => {
    try {
      const times = timesIn(Buffer.concat([whole.subarray(0, at), bytes, whole.subarray(at)]));
      assert.ok(times.every(({ start, end }) => start < end && end > NOW));
    } catch (error) {
      assert.equal(error.status, 400, error);
    }
  });
});
