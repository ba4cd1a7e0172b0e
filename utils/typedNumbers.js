// Each reader gives `{value}`, which is null for nothing typed, or `{problem}` with the cause.
import { tidyPasted } from "@fornovia/domain/validation.js";

const MOST_DIGITS = 12;
const THOUSANDS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** Moves the decimal point without the noise that multiplying a float adds. */
export const shiftPoint = (number, places) =>
  Number((number * 10 ** places).toPrecision(MOST_DIGITS));

/**
 * Reads a number that may carry its `unit`: "1,200.50", ".5" and "2,5" are numbers. `judge` gets
 * it with its count of decimal places and the text, and gives the result.
 */
const reader =
  ({ unit = "", asked }, judge) =>
  (typed) => {
    const text = tidyPasted(typed);
    if (text === "") return { value: null };
    const bare = text.replace(unit, "");
    const digits = THOUSANDS.test(bare) ? bare.replaceAll(",", "") : bare.replace(",", ".");
    if (bare.endsWith("%")) return { problem: `Enter ${asked}, not a percentage.` };
    if (bare.startsWith("$")) return { problem: `Enter ${asked}, not dollars.` };
    if (!/^-?(\d+\.?\d*|\.\d+)$/.test(digits)) return { problem: `Enter ${asked}.` };
    if (digits.length > MOST_DIGITS) return { problem: "That number is too long." };
    return judge(Number(digits), digits.split(".")[1]?.length ?? 0, text);
  };

export const readDecimal = reader({ asked: "a number" }, (value) => ({ value }));

// "1.000" is a thousand in much of the world, so it isn't taken for one.
export const readCount = reader({ asked: "a whole number" }, (value, places) =>
  Number.isInteger(value) && value >= 0 && places < 3
    ? { value }
    : { problem: "Enter a whole number." },
);

/** Gives cents. */
export const readMoney = reader(
  { unit: /\B\$ ?| ?\$$/, asked: "an amount in dollars" },
  (dollars, places) =>
    places > 2
      ? { problem: "Use whole cents: at most two decimal places." }
      : { value: shiftPoint(dollars, 2) },
);

/** Gives a fraction. "0.04" may mean 4%, so it needs its sign, and `meanings` has both readings. */
export const readPercent = reader(
  { unit: / ?%$/, asked: "a percentage" },
  (percent, _places, text) => {
    if (percent === 0 || Math.abs(percent) >= 1 || text.endsWith("%")) {
      return { value: shiftPoint(percent, -2) };
    }
    const meanings = [`${shiftPoint(percent, 2)}%`, `${percent}%`];
    return { problem: `Did you mean ${meanings.join(" or ")}?`, meanings };
  },
);
