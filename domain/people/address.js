import * as v from "valibot";
import { requiredLine, shape, tidyLine, tidyPasted } from "../validation.js";

export const HOME_STATE = "GA";

// prettier-ignore
export const STATES = {
  AL: "Alabama", AK: "Alaska", AZ: "Arizona", AR: "Arkansas", CA: "California", CO: "Colorado",
  CT: "Connecticut", DE: "Delaware", DC: "District of Columbia", FL: "Florida", GA: "Georgia",
  HI: "Hawaii", ID: "Idaho", IL: "Illinois", IN: "Indiana", IA: "Iowa", KS: "Kansas",
  KY: "Kentucky", LA: "Louisiana", ME: "Maine", MD: "Maryland", MA: "Massachusetts",
  MI: "Michigan", MN: "Minnesota", MS: "Mississippi", MO: "Missouri", MT: "Montana",
  NE: "Nebraska", NV: "Nevada", NH: "New Hampshire", NJ: "New Jersey", NM: "New Mexico",
  NY: "New York", NC: "North Carolina", ND: "North Dakota", OH: "Ohio", OK: "Oklahoma",
  OR: "Oregon", PA: "Pennsylvania", RI: "Rhode Island", SC: "South Carolina", SD: "South Dakota",
  TN: "Tennessee", TX: "Texas", UT: "Utah", VT: "Vermont", VA: "Virginia", WA: "Washington",
  WV: "West Virginia", WI: "Wisconsin", WY: "Wyoming",
};

const STATE_CODES = Object.keys(STATES);

/** A few ZIP codes lie outside the states, and go by their code. */
export const stateName = (code) => STATES[code] ?? code;

/** "Georgia", "ga" and "Ga." all give "GA". */
function tidyState(text) {
  const typed = tidyLine(text).replaceAll(".", "").toUpperCase();
  return STATE_CODES.find((code) => STATES[code].toUpperCase() === typed) ?? typed;
}

/** Drops spaces, and the last four digits of a ZIP+4. */
export const tidyZip = (text) =>
  tidyPasted(text)
    .replaceAll(" ", "")
    .replace(/^(\d{5})[-–]?\d{4}$/, "$1");

export const isZip = (text) => /^\d{5}$/.test(text);

export const tidyAddress = ({ street, city, state, zip }) => ({
  street: tidyLine(street),
  city: tidyLine(city),
  state: tidyState(state),
  zip: tidyZip(zip),
});

export const blankAddress = () => ({ street: "", city: "", state: HOME_STATE, zip: "" });

const ZIP_MESSAGE = "Enter a 5-digit ZIP code.";
const STATE_MESSAGE = "Choose a US state.";

export const zipSchema = v.pipe(
  v.string(ZIP_MESSAGE),
  v.transform(tidyZip),
  v.check(isZip, ZIP_MESSAGE),
);

export const stateSchema = v.pipe(
  v.string(STATE_MESSAGE),
  v.transform(tidyState),
  v.picklist(STATE_CODES, STATE_MESSAGE),
);

export const addressSchema = shape({
  street: requiredLine("Enter the street address."),
  city: requiredLine("Enter the city."),
  state: stateSchema,
  zip: zipSchema,
});
