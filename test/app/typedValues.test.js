import assert from "node:assert/strict";
import { test } from "node:test";
import { zipSchema } from "@fornovia/domain/people/address.js";
import { contactSchema } from "@fornovia/domain/people/contact.js";
import { validate } from "@fornovia/domain/validation.js";
import { readValues, showValues } from "../../utils/fieldValues.js";
import { readCount, readDecimal, readMoney, readPercent } from "../../utils/typedNumbers.js";
import { CONTACT } from "../support/examples.js";
import { between, holds } from "../support/properties.js";

const FIELDS = [
  { name: "cents", kind: "money" },
  { name: "rate", kind: "percent" },
];

const assertReads = (read, values) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(values).map((text) => [text, read(text).value])),
    values,
  );

const assertRefuses = (read, cause, texts) =>
  texts.forEach((text) => assert.match(read(text).problem ?? `${text} was taken`, cause));

test("numbers are read as people type them", () => {
  assertReads(readCount, { "": null, " 60 ": 60, "1,000": 1000, "7.": 7, "7.0": 7, "\u200e8": 8 });
  assertReads(readDecimal, { "2,5": 2.5, "0,125": 0.125, ".5": 0.5, "1,200.5": 1200.5 });
  assertReads(readMoney, { "$1,200.50": 120_050, "$ 19.99": 1999, "12,50 $": 1250, "-$5": -500 });
  assertReads(readPercent, { " 8.9 % ": 0.089, 4: 0.04, 0: 0, "0.04%": 0.0004 });
});

test("what could be read as another value is refused, with its cause", () => {
  assertRefuses(readCount, /whole number/, ["7.5", "60-70", "60 70", "1,5", "1.000", "-5", "1e3"]);
  assertRefuses(readCount, /too long/, ["9".repeat(400)]);
  assertRefuses(readDecimal, /a number/, ["two", "1.2.3", "7 1/2", "5%", "$5"]);
  assertRefuses(readMoney, /not a percentage/, ["10%", "$18 %"]);
  assertRefuses(readMoney, /whole cents/, ["$0.655", "1.200"]);
  assertRefuses(readMoney, /in dollars/, ["$", "5$5", "$20-$25"]);
  assertRefuses(readPercent, /not dollars/, ["$4"]);
  assertRefuses(readPercent, /^Did you mean 4% or 0\.04%\?$/, ["0.04", ".04"]);
});

test("invisible characters in a pasted contact or ZIP are dropped, and are no name", () => {
  for (const mark of "\u00ad\u200b\u200e\u202a\u2060\u2066\ufe0f\ufeff") {
    const pasted = (text) => `${mark} ${text.slice(0, 3)}${mark}${text.slice(3)}\u00a0${mark}`;
    const contact = { ...CONTACT, email: pasted(CONTACT.email), phone: pasted(CONTACT.phone) };
    assert.deepEqual(validate(contactSchema, contact).value, CONTACT);
    assert.equal(validate(zipSchema, pasted("30308")).value, "30308");
    assert.ok(validate(contactSchema, { ...CONTACT, name: mark }).fields.name);
  }
});

test("an amount or a rate comes out of a form as it went in", () => {
  assert.deepEqual(showValues(FIELDS, { cents: 1999, rate: 0.089 }), {
    cents: "19.99",
    rate: "8.9",
  });
  holds(between(0, 10_000_000), between(0, 25_000), (cents, rate) => {
    const values = { cents, rate: rate / 100_000 };
    assert.deepEqual(readValues(FIELDS, showValues(FIELDS, values)), values);
  });
});
