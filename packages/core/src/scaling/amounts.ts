import { type Amount, mapAmount, roundQuantity } from "../units";

/** An amount for `ratio` times as many people, rounded to what a cook can measure. */
export const scaleAmount = (amount: Amount, ratio: number): Amount =>
  mapAmount(amount, (written) => {
    const rounded = roundQuantity(written * ratio, amount.unit);
    // Rounding must not turn the change around: fewer people never need ½ where ¼ was written.
    return ratio < 1 ? Math.min(rounded, written) : Math.max(rounded, written);
  });
