/** Null for nothing typed, and NaN for what isn't a number. "$1,200.50", "8.9%" and "2,5" all are. */
export function readNumber(text) {
  const bare = text.replace(/[$%\s]/g, "");
  if (bare === "") return null;
  const hasThousands = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(bare);
  const digits = hasThousands ? bare.replaceAll(",", "") : bare.replace(",", ".");
  return /^-?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}

/** Moves the decimal point without the noise that multiplying a float adds. */
export const shiftPoint = (number, places) =>
  number && Number((number * 10 ** places).toPrecision(12));
