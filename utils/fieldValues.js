// A form holds what was typed. These turn a record's values into that, and back.
import {
  formatAddress,
  formatDay,
  formatInstant,
  formatMoney,
  formatRate,
} from "@fornovia/domain/format.js";
import { blankAddress } from "@fornovia/domain/people/address.js";
import { toWallTime } from "@fornovia/domain/time/easternTime.js";
import { readNumber, shiftPoint } from "./typedNumbers.js";

const same = (value) => value;
const startingAs = (blank) => ({ show: (value) => value ?? blank, read: same });

const number = (places, format = String) => ({
  show: (value) => (typeof value === "number" ? format(shiftPoint(value, places)) : ""),
  read: (text) => shiftPoint(readNumber(text), -places),
});

const KINDS = {
  integer: number(0),
  decimal: number(0),
  money: number(-2, (dollars) => dollars.toFixed(2)),
  percent: number(2),
  toggle: startingAs(false),
  choices: startingAs([]),
  // A picker has no use for null, so "" stands for no choice.
  select: { show: (value) => value ?? "", read: (value) => (value === "" ? null : value) },
  custom: startingAs(null),
  dateTime: { show: (instant) => Object.values(toWallTime(instant)).join("T"), read: same },
  address: startingAs(blankAddress()),
  optionalAddress: {
    ...startingAs(blankAddress()),
    read: (address) => (`${address.street}${address.city}${address.zip}`.trim() ? address : null),
  },
};

const labelIn = (options, value) => options[value] ?? value;

const DESCRIPTIONS = {
  money: formatMoney,
  percent: formatRate,
  toggle: (isOn) => (isOn ? "On" : "Off"),
  choice: (value, options) => labelIn(options, value),
  choices: (values, options) => values.map((value) => labelIn(options, value)).join(", "),
  select: (value, options) => new Map(options).get(value),
  day: formatDay,
  dateTime: formatInstant,
  address: formatAddress,
  optionalAddress: formatAddress,
};

/** A record's value in words, as its field would show it. */
export const describeValue = ({ kind, options }, value) =>
  (value !== null && (DESCRIPTIONS[kind] ?? String)(value, options)) || "Nothing";

const converter = (direction) => (fields, values) =>
  Object.fromEntries(
    fields.map(({ name, kind }) => [
      name,
      (KINDS[kind] ?? startingAs(""))[direction](values[name]),
    ]),
  );

export const showValues = converter("show");
export const readValues = converter("read");
