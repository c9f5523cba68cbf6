import { Decimal } from "decimal.js";

import { convertToDecimal, createValue, EXACT, isZero, type Value } from "./value";

/** Bounds the count of multiplications, and the error that the guard digits must absorb. */
const MAX_REFINED_INDEX = 1000;
/** The 15 reliable digits, and guard digits for raising the root to `MAX_REFINED_INDEX`. */
const RootDecimal = Decimal.clone({ precision: 21 });

/** Returns n if `exponent` is exactly 1/n for a small integer n, otherwise null. */
export function getRootIndex({ numerator, denominator, reliableDigits }: Value): number | null {
  if (reliableDigits !== EXACT) return null;
  const index = Math.round(denominator.toNumber() / numerator.toNumber());
  return Math.abs(index) <= MAX_REFINED_INDEX && numerator.times(index).equals(denominator)
    ? index
    : null;
}

/**
 * Improves a double-precision `root` with an integer `index` by one Newton step. A power
 * multiplies the root's error by its exponent, which would make 3root(100)^3 99.9999999999999.
 */
export function refineRoot(root: Value, index: number, radicand: Value): Value {
  if (isZero(root)) return root;
  const estimate = new RootDecimal(convertToDecimal(root));
  const ratio = RootDecimal.div(convertToDecimal(radicand), estimate.pow(index));
  const correction = estimate.times(ratio.minus(1)).div(index);
  return createValue(estimate.plus(correction), root.reliableDigits);
}
