// Quantities and rates are scaled to whole numbers first, so no float ever decides a cent.
const QUANTITY_SCALE = 100;
const RATE_SCALE = 1_000_000;

/** Half a cent rounds away from zero. */
function times(cents, factor, scale) {
  const product = BigInt(cents) * BigInt(Math.round(factor * scale));
  const half = BigInt(scale / 2);
  return Number((product < 0 ? product - half : product + half) / BigInt(scale));
}

/** `qty` may have two decimals. */
export const timesQuantity = (cents, qty) => times(cents, qty, QUANTITY_SCALE);

export const applyRate = (cents, rate) => times(cents, rate, RATE_SCALE);

/** A negative `unitCents` is a discount. */
export const priceLine = (line) => ({
  ...line,
  totalCents: timesQuantity(line.unitCents, line.qty),
});

export const sumLines = (lines) => lines.reduce((sum, line) => sum + line.totalCents, 0);
