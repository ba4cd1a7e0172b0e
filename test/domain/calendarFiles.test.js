import assert from "node:assert/strict";
import { test } from "node:test";
import { readCalendarDates } from "@fornovia/domain/celebrations/calendarFile.js";
import { reminderEvent } from "@fornovia/domain/celebrations/reminders.js";
import { calendarText } from "@fornovia/domain/time/calendarText.js";
import * as fc from "fast-check";
import ICAL from "ical.js";
import { calendarOf } from "../support/calendars.js";
import { between, holds, inEveryZone } from "../support/properties.js";

const NOW = "2027-01-07T12:00:00.000Z";
const read = (text) => readCalendarDates(new TextEncoder().encode(text));
const dayOf = (line) =>
  read(calendarOf([line])).map(({ year, month, day }) => `${year}-${month}-${day}`)[0];
const firstEventIn = (text) => new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent("vevent");

const TWO_EVENTS = calendarOf(
  [
    "SUMMARY:Zoë's 誕生日 🎂\\, at last\\n",
    "DTSTART;VALUE=DATE:16040229",
    "RRULE:INTERVAL=1;FREQ=YEARLY",
  ],
  ["DTSTART:20270612T170000", "RRULE:FREQ=WEEKLY"],
);
const THEIR_DATES = [
  { summary: "Zoë's 誕生日 🎂, at last", year: null, month: 2, day: 29, annual: true },
  { summary: "", year: 2027, month: 6, day: 12, annual: false },
];

test("events come in file order, however the lines end and with a byte-order mark", () => {
  for (const ending of ["\r\n", "\n", "\r", "\r\r\n", "\n\n"]) {
    assert.deepEqual(read(`\uFEFF${TWO_EVENTS.replaceAll("\r\n", ending)}`), THEIR_DATES);
  }
});

test("letter case doesn't matter", () => {
  assert.deepEqual(
    read("begin:vevent\ndtStart:20270613t020000z\nSummary:Cena\nrrule:freq=yearly\nEnd:VEvent"),
    [{ summary: "Cena", year: 2027, month: 6, day: 12, annual: true }],
  );
});

test("only a UTC time moves to its Eastern date", () => {
  inEveryZone(() => {
    assert.equal(dayOf("DTSTART:20270101T035900Z"), "2026-12-31");
    assert.equal(dayOf("DTSTART:20270101T043000Z"), "2026-12-31");
    assert.equal(dayOf("DTSTART:20270701T043000Z"), "2027-7-1");
    assert.equal(dayOf("DTSTART;TZID=Asia/Tokyo:20270101T010000"), "2027-1-1");
  });
});

test("a parameter may hold colons", () => {
  assert.equal(dayOf('DTSTART;TZID="(UTC+01:00) Rome":20270612T010000'), "2027-6-12");
  assert.equal(dayOf("DTSTART;TZID=(UTC+01:00) Rome:20270612T010000"), "2027-6-12");
  assert.equal(
    read(calendarOf(["DTSTART:20270612", 'SUMMARY;ALTREP="cid:a":Note: cake']))[0].summary,
    "Note: cake",
  );
});

test("a component whose name only ends in VEVENT is no event", () => {
  const inner = ["BEGIN:X-OLD-VEVENT", "DTSTART:20200101", "END:X-OLD-VEVENT"];
  assert.deepEqual(read(calendarOf([...inner, "DTSTART:20270314"])), [
    { summary: "", year: 2027, month: 3, day: 14, annual: false },
  ]);
});

test("alarms and time zones lend an event nothing", () => {
  const zone =
    "BEGIN:VTIMEZONE\nBEGIN:STANDARD\nDTSTART:19701101T020000\nRRULE:FREQ=YEARLY\nEND:STANDARD\nEND:VTIMEZONE\n";
  const event = calendarOf([
    "BEGIN:VALARM",
    "SUMMARY:Ring",
    "DTSTART:20000101",
    "END:VALARM",
    "DTSTART:20270612",
  ]);
  assert.deepEqual(read(zone + event), [THEIR_DATES[1]]);
});

test("impossible dates and other files give nothing", () => {
  for (const line of [
    "DTSTART:20270431",
    "DTSTART:20270229",
    "DTSTART:20271301",
    "DTSTART:soon",
    "SUMMARY:No date",
  ]) {
    assert.equal(dayOf(line), undefined);
  }
  assert.deepEqual(
    [
      read(""),
      read("name,date\nMaria,2027-06-12"),
      read("BEGIN:VTODO\nDTSTART:20270612\nEND:VTODO"),
    ],
    [[], [], []],
  );
});

test("any bytes give an array, also in the middle of a calendar", () => {
  const whole = Buffer.from(TWO_EVENTS);
  holds(fc.uint8Array({ size: "medium" }), between(0, whole.length), (bytes, at) => {
    assert.ok(Array.isArray(readCalendarDates(bytes)));
    assert.ok(
      Array.isArray(
        readCalendarDates(Buffer.concat([whole.subarray(0, at), bytes, whole.subarray(at)])),
      ),
    );
  });
});

test("refolding changes nothing, even inside a letter", () => {
  holds(between(1, 30), fc.constantFrom("\r\n ", "\n\t", "\r "), (width, fold) => {
    const folded = Buffer.from(TWO_EVENTS)
      .toString("latin1")
      .replace(new RegExp(`[^\r\n]{${width}}`, "g"), `$&${fold}`);
    assert.deepEqual(readCalendarDates(Buffer.from(folded, "latin1")), THEIR_DATES);
  });
});

test("whatever a title holds, ical.js reads it back as text, from lines of 75 bytes at most", () => {
  const titles = fc.string({
    unit: fc.constantFrom("a", "ễ", "🍕", ";", ",", "\\", ":", "\nEND:VEVENT\n"),
    minLength: 1,
    size: "medium",
  });
  holds(titles, (title) => {
    const text = calendarText([{ id: "a", title, date: "2027-06-12" }], { now: NOW });
    assert.equal(firstEventIn(text).getFirstPropertyValue("summary"), title);
    assert.ok(text.split("\r\n").every((line) => Buffer.byteLength(line) <= 75));
  });
});

test("a saved leap day comes round every year, with an alarm at 9 am", () => {
  const date = {
    id: "a",
    label: "Leap",
    month: 2,
    day: 29,
    annual: true,
    next: "2027-02-28",
    reminderDaysBefore: 7,
  };
  const event = firstEventIn(calendarText([reminderEvent(date)], { now: NOW }));
  const occurrences = new ICAL.Event(event).iterator();
  assert.deepEqual(
    [1, 2, 3].map(() => String(occurrences.next())),
    ["2027-02-28", "2028-02-29", "2029-02-28"],
  );
  assert.equal(
    event.getFirstSubcomponent("valarm").getFirstPropertyValue("trigger").toSeconds(),
    -(7 * 24 - 9) * 3600,
  );
});

test("a feed with no events still has the one component that the format demands", () => {
  const feed = new ICAL.Component(ICAL.parse(calendarText([], { now: NOW, feedName: "Bookings" })));
  assert.deepEqual(
    feed.getAllSubcomponents().map(({ name }) => name),
    ["vtimezone"],
  );
});
