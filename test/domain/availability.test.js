import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import {
  driveMinutes,
  freeAlternatives,
  isBusy,
  reservedSpan,
  windowsInTheWay,
} from "@fornovia/domain/time/availability.js";
import { overlaps } from "@fornovia/domain/time/easternTime.js";
import { eventSpan, eventTimesOf } from "@fornovia/domain/time/eventTime.js";
import * as fc from "fast-check";
import { between, holds } from "../support/properties.js";

const atMinute = (minute) => new Date(Date.UTC(2027, 2, 1) + minute * 60_000).toISOString();
const spans = (latest, longest) =>
  fc
    .tuple(between(0, latest), between(1, longest), between(0, 9))
    .map(([first, length, chance]) => ({
      first,
      length,
      start: atMinute(first),
      end: atMinute(first + length),
      closure: chance === 0,
    }));

test("capacity agrees with a minute-by-minute count", () => {
  holds(
    spans(40, 15),
    fc.array(spans(40, 20), { maxLength: 9 }),
    between(1, 4),
    (span, windows, capacity) => {
      const minutes = Array.from({ length: span.length }, (_minute, at) =>
        atMinute(span.first + at),
      );
      const isFull = (minute) => {
        const running = windows.filter(({ start, end }) => start <= minute && minute < end);
        return running.length >= capacity || running.some(({ closure }) => closure);
      };
      assert.equal(isBusy(span, windows, capacity), minutes.some(isFull));
      assert.equal(
        isBusy(span, windows, 1),
        windows.some((window) => overlaps(span, window)),
      );
    },
  );
});

test("whatever is let in, no minute has more events or more of a setup than there are", () => {
  const withSetup = fc
    .tuple(spans(40, 20), fc.constantFrom("truck", "gas", null))
    .map(([span, setup]) => ({ ...span, setup, closure: false }));
  holds(
    fc.array(withSetup),
    between(1, 4),
    between(1, 2),
    (wanted, concurrentEvents, truckSetups) => {
      const settings = { ...DEFAULT_SETTINGS, concurrentEvents, truckSetups };
      const canBeKept = (windows) =>
        Array.from({ length: 60 }, (_minute, at) => atMinute(at)).every((minute) => {
          const running = windows.filter(({ start, end }) => start <= minute && minute < end);
          const trucks = running.filter(({ setup }) => setup === "truck");
          return running.length <= concurrentEvents && trucks.length <= truckSetups;
        });
      const booked = [];
      for (const span of wanted) {
        const isLetIn = windowsInTheWay(span, booked, settings).length === 0;
        assert.equal(isLetIn, canBeKept([...booked, span]));
        if (isLetIn) booked.push(span);
      }
    },
  );
});

test("the drive is at 50 mph, rounded down to a quarter of an hour", () => {
  assert.deepEqual([null, 12.4, 12.5, 49.9, 50, 257].map(driveMinutes), [0, 0, 15, 45, 60, 300]);
});

test("there are always two or more suggestions, each free and in the future", () => {
  holds(
    spans(40_000, 480),
    fc.array(spans(40_000, 30_000), { maxLength: 8 }),
    between(1, 2),
    between(0, 60_000),
    (span, windows, capacity, minute) => {
      const isFree = (candidate) => !isBusy(candidate, windows, capacity);
      const found = freeAlternatives(span, { isFree, now: atMinute(minute) });
      assert.ok(new Set(found.map(({ start }) => start)).size >= 2);
      assert.ok(found.every((other) => isFree(other) && other.start > atMinute(minute)));
    },
  );
});

test("suggestions keep the hour on the wall across a clock change", () => {
  const span = eventSpan({ date: "2027-03-13", startTime: "17:00", endTime: "21:00" });
  const found = freeAlternatives(span, {
    isFree: (other) => !overlaps(span, other),
    now: atMinute(0),
  });
  assert.deepEqual(
    found.map(eventTimesOf).map((times) => Object.values(times).join(" ")),
    [
      "2027-03-06 17:00 21:00",
      "2027-03-12 17:00 21:00",
      "2027-03-13 13:00 17:00",
      "2027-03-20 17:00 21:00",
    ],
  );
});

test("a booking blocks its set-up and pack-down too", () => {
  const span = reservedSpan(
    eventSpan({ date: "2027-06-12", startTime: "17:00", endTime: "00:00" }),
    null,
    DEFAULT_SETTINGS,
  );
  assert.deepEqual(span, { start: "2027-06-12T19:30:00.000Z", end: "2027-06-13T04:30:00.000Z" });
});
