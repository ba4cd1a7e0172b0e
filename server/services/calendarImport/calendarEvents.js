// Reads a calendar export into its events, each with the times that it still has to come.
import { tidyLine } from "@fornovia/domain/validation.js";
import ICAL from "ical.js";
import { pastLimit, splitCalendar, titleIn } from "./calendarParts.js";
import { UnreadableEvent, momentsIn, spansOf } from "./occurrences.js";
import { createZoneFinder } from "./zones.js";

const MAX_TIMES = 5000;
const MAX_NOTE_LENGTH = 300;

// Many calendars write a day without saying VALUE=DATE.
ICAL.design.strict = false;

const noteFrom = (title) =>
  tidyLine(title ?? "")
    .slice(0, MAX_NOTE_LENGTH)
    .toWellFormed();

/** Where a file holds several versions of one entry, only the latest counts. */
function latestVersions(entries) {
  const idOf = (entry) => entry.getFirstProperty("recurrence-id")?.toICALString();
  const versionOf = (entry) => entry.getFirstPropertyValue("sequence") ?? 0;
  const latest = new Map();
  for (const entry of entries) {
    latest.set(idOf(entry), Math.max(versionOf(entry), latest.get(idOf(entry)) ?? -Infinity));
  }
  return entries.filter((entry) => versionOf(entry) === latest.get(idOf(entry)));
}

/** An event is one entry, or a series with an entry for each time that was moved or cancelled. */
function* timesOf(parts, context) {
  const entries = latestVersions(parts.map((part) => ICAL.Component.fromString(String(part))));
  const isException = (entry) => entry.hasProperty("recurrence-id");
  const isCancelled = (entry) => /^CANCELL?ED/.test(entry.getFirstPropertyValue("status"));
  if (entries.some((entry) => isCancelled(entry) && !isException(entry))) return;

  const replaced = entries.flatMap((entry) => momentsIn(entry, "recurrence-id", context.findZone));
  for (const entry of entries.filter((one) => !isCancelled(one))) {
    const note = noteFrom(entry.getFirstPropertyValue("summary"));
    for (const span of spansOf(entry, isException(entry) ? [] : replaced, context)) {
      yield { ...span, note };
    }
  }
}

/** Stops once it has more than `room` times. */
function readEvent(parts, context, room) {
  const times = [];
  try {
    for (const time of timesOf(parts, context)) if (times.push(time) > room) break;
    return { times };
  } catch (error) {
    return { times: [], problem: error instanceof UnreadableEvent ? error.message : "is damaged" };
  }
}

function* eventsIn({ events, zones }, now) {
  const findZone = createZoneFinder(zones);
  let room = MAX_TIMES;
  for (const [key, parts] of events) {
    const event = readEvent(parts, { findZone, now }, room);
    events.delete(key);
    room -= event.problem ? 1 : event.times.length;
    if (room < 0) throw pastLimit(MAX_TIMES, "times still to come, counting repeats");
    yield { key, title: noteFrom(titleIn(parts[0])), ...event };
  }
}

/** Yields `{key, title, times}` for each event, with a `problem` if it can't be read. */
export const readEvents = (bytes, now) => eventsIn(splitCalendar(bytes), now);
