import assert from "node:assert/strict";
import { test } from "node:test";
import { formatDay, formatInstant, formatTimeRange } from "@fornovia/domain/format.js";
import { addDays, addMonths, daysBetween, isDay } from "@fornovia/domain/time/calendarDay.js";
import {
  easternDay,
  isDateTime,
  overlaps,
  toInstant,
  toWallTime,
} from "@fornovia/domain/time/easternTime.js";
import { eventSpan } from "@fornovia/domain/time/eventTime.js";
import { daysOf, describeWindow } from "@fornovia/domain/time/windows.js";
import { between, holds, inEveryZone } from "../support/properties.js";

test("dates and times don't shift with the device's zone", () => {
  inEveryZone(() => {
    assert.equal(formatDay("2027-06-12"), "Sat, Jun 12, 2027");
    assert.equal(toInstant("2027-06-12T17:00"), "2027-06-12T21:00:00.000Z");
    assert.equal(toInstant("2027-01-12T17:00"), "2027-01-12T22:00:00.000Z");
    assert.equal(toInstant("2027-06-12T17:00+02:00"), "2027-06-12T15:00:00.000Z");
    assert.equal(easternDay("2027-06-13T03:59:00Z"), "2027-06-12");
    assert.equal(formatInstant("2027-06-13T04:00:00Z"), "Sun, Jun 13, 2027, 12:00 AM");
    // Auckland's own clocks skip this hour.
    assert.equal(formatInstant(toInstant("2027-09-26T02:30")), "Sun, Sep 26, 2027, 2:30 AM");
  });
});

test("clock-change nights give the same instants everywhere", () => {
  inEveryZone(() => {
    assert.equal(toInstant("2027-03-14T02:30"), "2027-03-14T07:30:00.000Z");
    assert.equal(toInstant("2027-11-07T01:30"), "2027-11-07T05:30:00.000Z");
    assert.deepEqual(eventSpan({ date: "2027-03-13", startTime: "22:00", endTime: "04:00" }), {
      start: "2027-03-14T03:00:00.000Z",
      end: "2027-03-14T08:00:00.000Z",
    });
    assert.deepEqual(eventSpan({ date: "2027-11-06", startTime: "22:00", endTime: "04:00" }), {
      start: "2027-11-07T02:00:00.000Z",
      end: "2027-11-07T09:00:00.000Z",
    });
  });
});

test("any instant's wall time converts back to the same wall time", () => {
  inEveryZone(() =>
    holds(between(0, 3 * 365 * 48), (halfHours) => {
      const wall = toWallTime(Date.UTC(2027, 0, 1) + halfHours * 1_800_000);
      assert.deepEqual(toWallTime(toInstant(`${wall.date}T${wall.time}`)), wall);
    }),
  );
});

test("an event may end at or after midnight", () => {
  const event = { date: "2027-12-31", startTime: "20:00", endTime: "00:00" };
  assert.equal(eventSpan(event).end, "2028-01-01T05:00:00.000Z");
  assert.equal(formatTimeRange({ ...event, endTime: "01:30" }), "8:00 PM – 1:30 AM (next day)");
  assert.deepEqual(daysOf(eventSpan(event)), { firstDay: "2027-12-31", lastDay: "2027-12-31" });
  assert.equal(
    describeWindow(eventSpan({ ...event, endTime: "01:00" })),
    "Fri, Dec 31, 2027, 8:00 PM – Sat, Jan 1, 2028, 1:00 AM",
  );
});

test("spans overlap unless they only touch", () => {
  const on = (startTime, endTime) => eventSpan({ date: "2027-06-12", startTime, endTime });
  assert.equal(overlaps(on("17:00", "21:00"), on("20:00", "23:00")), true);
  assert.equal(overlaps(on("17:00", "21:00"), on("21:00", "23:00")), false);
});

test("only real days and times are taken", () => {
  assert.deepEqual(
    ["2028-02-29", "2027-02-29", "2100-02-29", "2027-04-31", "2027-6-1", ""].filter(isDay),
    ["2028-02-29"],
  );
  assert.deepEqual(
    ["2027-06-12T24:00", "2027-06-31T10:00", "2027-06-12", "2027-06-12T10:00+99:00"].filter(
      isDateTime,
    ),
    [],
  );
});

test("day sums agree with each other", () => {
  assert.equal(addMonths("2027-01", -5), "2026-08");
  holds(
    between(-9000, 9000),
    (days) => daysBetween("2027-03-14", addDays("2027-03-14", days)) === days,
  );
});
