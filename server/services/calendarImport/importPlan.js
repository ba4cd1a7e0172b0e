// What importing a calendar would change. A window's id is made from its event and its time, so the
// same file again finds its windows there, and a later export finds those that it has moved.
import { readFileSync } from "node:fs";
import { uidOf } from "@fornovia/domain/time/calendarText.js";
import { overlaps } from "@fornovia/domain/time/easternTime.js";
import { windowTitle } from "@fornovia/domain/time/windows.js";
import { readEvents } from "./calendarEvents.js";
import { shortHash } from "./calendarParts.js";

const windowId = (key, { start, end }) => `${key}-${shortHash(start + end)}`;
const keyOf = ({ id }) => id.split("-")[0];
const lookOf = ({ start, end, note }) => start + end + note;
const byStart = (one, other) => (one.start ?? "").localeCompare(other.start ?? "");

/** The imported windows by their event's key. One whose time the caterer has edited is theirs. */
function importedBefore(windows) {
  const imported = windows.filter((window) => window.id === windowId(keyOf(window), window));
  const byKey = new Map(imported.map((window) => [keyOf(window), []]));
  for (const window of imported) byKey.get(keyOf(window)).push(window);
  return byKey;
}

/** The events that matter, each with the windows that it `wants` and those that it has `left`. */
function* eventsAhead(file, windows, now) {
  const earlier = importedBefore(windows);
  for (const { key, times, ...event } of readEvents(readFileSync(file), now)) {
    const wanted = new Map(times.map((time) => [windowId(key, time), time]));
    const wants = Array.from(wanted, ([id, time]) => ({ id, ...time, closure: false }));
    const left = event.problem ? [] : (earlier.get(key) ?? []).filter(({ id }) => !wanted.has(id));
    if (event.problem || wants.length + left.length > 0) {
      yield { ...event, key, wants: wants.sort(byStart), left };
    }
  }
}

/**
 * Each event, soonest first, with the windows to `add` for it and the ids of those to `release`.
 * `windows` are those in the calendar that aren't over.
 */
export function planImport(file, windows, now) {
  const events = [...eventsAhead(file, windows, now)];
  const leaving = new Set(events.flatMap(({ left }) => left));
  const ids = new Set(windows.map(({ id }) => id));
  const keysInOurFeed = new Set(windows.map((window) => shortHash(uidOf(window))));
  // Some calendars make up new ids for each export.
  const looks = new Set(windows.filter((window) => !leaving.has(window)).map(lookOf));
  const deals = windows.filter(({ inquiryId }) => inquiryId);

  return events
    .map(({ key, title, problem, wants, left }) => {
      const add = wants.filter(
        (window) => !keysInOurFeed.has(key) && !ids.has(window.id) && !looks.has(lookOf(window)),
      );
      const clash = deals.find((deal) => add.some((window) => overlaps(deal, window)));
      const { start, end } = add[0] ?? wants[0] ?? left[0] ?? {};
      return {
        id: key,
        title: windowTitle({ note: title }),
        problem,
        start,
        end,
        overlapsWith: clash && windowTitle(clash),
        add,
        release: left.map(({ id }) => id),
      };
    })
    .sort(byStart);
}
