// Cuts a calendar export into the text of each event and zone. Parsing those one at a time takes
// far less memory than parsing the file, and a flaw in one doesn't hide the others.
import { hash } from "node:crypto";
import { formatNumber } from "@fornovia/domain/format.js";
import { forEachProperty } from "@fornovia/domain/time/calendarLines.js";
import ICAL from "ical.js";
import { badInput } from "../../errors.js";

const MAX_EVENTS = 50_000;
const EDGE = /^(?:BEGIN|END):(VCALENDAR|VEVENT|VTIMEZONE)$/i;
// prettier-ignore
const PROPERTIES = [
  "begin", "end", "uid", "sequence", "status", "summary", "dtstart", "dtend", "duration", "rrule",
  "rdate", "exdate", "recurrence-id", "tzid", "tzoffsetfrom", "tzoffsetto",
];

export const pastLimit = (limit, what) =>
  badInput({
    file: `That calendar has more than the limit of ${formatNumber(limit)} ${what}. Export one that holds only your catering events.`,
  });

/** It takes keywords only in capitals, and Outlook leaves a zone such as (UTC-05:00) unquoted. */
const asIcalJsWants = (name, line) =>
  name === "rrule" || name === "status"
    ? line.toUpperCase()
    : line.replace(/;TZID=(\([^";]{1,200}):(?=\d{8})/, ';TZID="$1":');

function textIn(line) {
  try {
    return line ? ICAL.Property.fromString(line).getFirstValue() : "";
  } catch {
    return "";
  }
}

/** Found in its text, since an event that can't be parsed must still be named. */
export const titleIn = (part) => textIn(/^SUMMARY.*/im.exec(part)?.[0]);

export const shortHash = (text) => hash("sha256", text, "buffer").toString("hex", 0, 8);

/** `events` has the parts for each UID's short hash, and `zones` the part for each name. */
export function splitCalendar(bytes) {
  const events = new Map();
  const zones = new Map();
  let eventCount = 0;
  let open = null;
  let lastEdge = null;

  function keep({ kind, lines, uid, tzid }) {
    // As a string, one accent would double its size.
    const part = Buffer.from([`BEGIN:${kind}`, ...lines, `END:${kind}`].join("\n"));
    if (kind === "VTIMEZONE") return zones.set(textIn(tzid), String(part));
    if (++eventCount > MAX_EVENTS) throw pastLimit(MAX_EVENTS, "events");
    const key = shortHash(textIn(uid) || part);
    if (!events.has(key)) events.set(key, [part]);
    else events.get(key).push(part);
  }

  forEachProperty(bytes, PROPERTIES, (name, line) => {
    const kind = EDGE.exec(line)?.[1].toUpperCase();
    if (kind) {
      if (open) keep(open);
      open = name === "begin" && kind !== "VCALENDAR" ? { kind, lines: [] } : null;
      lastEdge = `${name} ${kind}`;
    } else if (open) {
      open.lines.push(asIcalJsWants(name, line));
      open[name] ??= line;
    }
  });

  if (!lastEdge) {
    throw badInput({
      file: "That isn't a calendar file. Choose the .ics file just as your calendar exported it. If that gave you a .zip, unpack it first.",
    });
  }
  if (lastEdge !== "end VCALENDAR") {
    throw badInput({ file: "That calendar file is incomplete. Export it again." });
  }
  return { events, zones };
}
