// A zone here is a function from a time on its clocks, such as "2027-06-12T17:00:00", to the UTC instant.
import { readFileSync } from "node:fs";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import ICAL from "ical.js";

const CLDR_FILE = new URL(import.meta.resolve("cldr-core/supplemental/windowsZones.json"));
const WINDOWS_ZONES = new Map(
  JSON.parse(readFileSync(CLDR_FILE))
    .supplemental.windowsZones.mapTimezones.filter(({ mapZone }) => mapZone._territory === "001")
    .map(({ mapZone }) => [mapZone._other.toLowerCase(), mapZone._type]),
);
const US_ZONES = {
  "America/New_York": /^E[SD]?T$|\bEastern (Daylight )?Time/i,
  "America/Chicago": /^C[SD]?T$|\bCentral (Daylight )?Time/i,
  "America/Denver": /^M[SD]?T$|\bMountain (Daylight )?Time/i,
  "America/Los_Angeles": /^P[SD]?T$|\bPacific (Daylight )?Time/i,
};

function standardZone(name) {
  const isKnown = name && !Number.isNaN(fromZonedTime("2000-01-01T00:00", name).getTime());
  return isKnown ? (wallTime) => fromZonedTime(wallTime, name).toISOString() : null;
}

function definedZone(text) {
  if (!text) return null;
  const zone = new ICAL.Timezone(ICAL.Component.fromString(text));
  return (wallTime) =>
    new Date(
      Date.parse(`${wallTime}Z`) - zone.utcOffset(ICAL.Time.fromDateTimeString(wallTime)) * 1000,
    ).toISOString();
}

/** For Windows' names, and labels such as "(GMT+10:00) Canberra, Melbourne, Sydney". */
function standardNameFor(label) {
  const places = label.split(/\s*[(),/]\s*/).map((place) => `/${place.replaceAll(" ", "_")}`);
  return (
    WINDOWS_ZONES.get(label.toLowerCase()) ??
    Object.keys(US_ZONES).find((name) => US_ZONES[name].test(label)) ??
    Intl.supportedValuesOf("timeZone").find((name) => places.some((end) => name.endsWith(end))) ??
    label
  );
}

/**
 * From a file's definitions by their names, a function that gives a name's zone, or null.
 * A name such as America/New_York goes by today's rules, since a file's copy of them may be old.
 */
export function createZoneFinder(definitions) {
  const zones = new Map();
  const find = (name) =>
    (name.includes("/") && standardZone(name)) ||
    definedZone(definitions.get(name)) ||
    standardZone(standardNameFor(name));
  return (name) => (zones.has(name) ? zones : zones.set(name, find(name))).get(name);
}
