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
import { readCount, readDecimal, readMoney, readPercent, shiftPoint } from "./typedNumbers.js";

const same = (value) => value;
const startingAs = (blank) => ({ show: (value) => value ?? blank, read: same });

// A picker has no use for null, so "" stands for no choice.
const picked = { show: (value) => value ?? "", read: (value) => (value === "" ? null : value) };

const number = (readText, format = String) => ({
  show: (value) => (typeof value === "number" ? format(value) : ""),
  read(text) {
    const { value = NaN } = readText(text);
    return value;
  },
  problem: (text) => readText(text).problem,
});

function percentText(rate) {
  const text = String(shiftPoint(rate, 2));
  return readPercent(text).meanings ? `${text}%` : text;
}

const KINDS = {
  integer: number(readCount),
  decimal: number(readDecimal),
  money: number(readMoney, (cents) => (cents / 100).toFixed(2)),
  percent: number(readPercent, percentText),
  toggle: startingAs(false),
  choices: startingAs([]),
  select: picked,
  day: picked,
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

/** Why what was typed can't be read, for each field where it can't. */
const typingProblems = (fields, typed) =>
  Object.fromEntries(
    fields
      .map(({ name, kind }) => [name, KINDS[kind]?.problem?.(typed[name])])
      .filter(([, problem]) => problem),
  );

/** Reads what was typed and puts it to `check`. Gives `{value}` or `{fields}`, as `validate` does. */
export function checkValues(fields, typed, check) {
  const checked = check(readValues(fields, typed));
  const problems = { ...checked.fields, ...typingProblems(fields, typed) };
  return Object.keys(problems).length > 0 ? { fields: problems } : checked;
}
