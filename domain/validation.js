import * as v from "valibot";
import { formatNumber } from "./format.js";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "./limits.js";
import { isDay } from "./time/calendarDay.js";
import { isDateTime, toInstant } from "./time/easternTime.js";

/** One line, with no stray spaces or control characters. */
export const tidyLine = (text) => text.replace(/[\s\p{Cc}]+/gu, " ").trim();

/** Also drops the invisible marks that come along with a paste. Not for words, which may need them. */
export const tidyPasted = (text) =>
  tidyLine(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ""));

export const tidyLines = (text) =>
  text
    .split(/\r\n?|\n/)
    .map(tidyLine)
    .join("\n")
    .trim();

const atMost = (length) => v.maxLength(length, `Use ${formatNumber(length)} characters or fewer.`);

export const optionalLine = (length = MAX_NAME_LENGTH) =>
  v.pipe(v.string("Enter this as text."), v.transform(tidyLine), atMost(length));

export const requiredLine = (message, length = MAX_NAME_LENGTH) =>
  v.pipe(
    v.string(message),
    v.transform(tidyLine),
    v.check((text) => tidyPasted(text) !== "", message),
    atMost(length),
  );

export const paragraphs = (length = MAX_NOTES_LENGTH) =>
  v.pipe(v.string("Enter this as text."), v.transform(tidyLines), atMost(length));

export const numberBetween = (least, most, message) =>
  v.pipe(v.number(message), v.minValue(least, message), v.maxValue(most, message));

export const integerBetween = (least, most, message) =>
  v.pipe(numberBetween(least, most, message), v.integer(message));

export const textThat = (isValid, message) => v.pipe(v.string(message), v.check(isValid, message));

const isThisCentury = (text) => text.startsWith("20");

export const day = (message) => textThat((text) => isDay(text) && isThisCentury(text), message);

/** Gives the UTC instant. */
export const dateTime = (message) =>
  v.pipe(
    textThat((text) => isDateTime(text) && isThisCentury(text), message),
    v.transform(toInstant),
  );

export const MAX_CENTS = 10_000_000;

export const cents = v.pipe(
  numberBetween(0, MAX_CENTS, "Enter an amount from $0 to $100,000."),
  v.integer("Use whole cents."),
);

export const MAX_TAX_RATE = 0.25;

export const taxRate = numberBetween(0, MAX_TAX_RATE, "Enter a tax rate from 0% to 25%.");

export const flag = (fallback) => v.optional(v.boolean("Choose yes or no."), fallback);

/** Reports a rule between several fields beside one of them. */
export const ruleFor = (field, holds, message) => v.forward(v.check(holds, message), [field]);

/** One of the keys of a table in `labels.js`. */
export const oneOf = (labels, message) => v.picklist(Object.keys(labels), message);

export const shape = (entries) =>
  v.object(entries, (issue) =>
    issue.path ? `${issue.expected} is required.` : "Some details are missing.",
  );

/** Gives `{value}`, or `{fields}` with the first message for each dotted path. */
export function validate(schema, input) {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) return { value: result.output };
  const fields = {};
  for (const issue of result.issues) fields[v.getDotPath(issue) ?? "request"] ??= issue.message;
  return { fields };
}
