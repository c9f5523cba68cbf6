import type { Decimal } from "decimal.js";

import { EvaluationError } from "../EvaluationError";
import { subtractValues } from "./arithmetic";
import { computeLogarithm } from "./logarithm";
import {
  APPROXIMATE_DIGITS,
  convertToDecimal,
  convertToDouble,
  createValue,
  LongDecimal,
  MAX_EXPONENT,
  ONE,
  type Value,
} from "./value";

/** A smaller power is 0. This bounds the exponent, and with it the count of multiplications. */
const MIN_POWER_EXPONENT = -5000;
/** Within 1e-6 of 1, a base can have an exponent of any size and stay in range. */
const NEAR_ONE_EXPONENT = -6;
/** The bound on |exponent·offset| in the binomial series, which sets its rate of convergence. */
const MAX_SERIES_RATIO = 1e-4;

/** Returns `base`^`exponent` to 50 digits, for a positive `base` and a nonzero integer. */
export function computeApproximatePower(base: Value, exponent: Decimal): Value {
  const reliableDigits = Math.min(base.reliableDigits, APPROXIMATE_DIGITS);
  const doubleExponent = exponent.toNumber();
  const resultLog10 = doubleExponent * convertToDouble(computeLogarithm(base, Math.log10));
  if (resultLog10 > MAX_EXPONENT + 1) throw new EvaluationError("overflow");
  if (resultLog10 < MIN_POWER_EXPONENT) return createValue(0, reliableDigits);

  const offset = convertToLongDecimal(subtractValues(base, ONE));
  if (offset.isZero() || offset.e < NEAR_ONE_EXPONENT) {
    return createValue(raiseNearOne(offset, exponent), reliableDigits);
  }
  const power = raiseBySquaring(convertToLongDecimal(base), Math.abs(doubleExponent));
  return createValue(exponent.isNegative() ? LongDecimal.div(1, power) : power, reliableDigits);
}

function convertToLongDecimal(value: Value): Decimal {
  return new LongDecimal(convertToDecimal(value, APPROXIMATE_DIGITS)).toSignificantDigits();
}

/** `exponent` is a positive integer. `Decimal.pow` would carry 28 more digits at twice the cost. */
function raiseBySquaring(base: Decimal, exponent: number): Decimal {
  if (exponent === 1) return base;
  const root = raiseBySquaring(base, Math.floor(exponent / 2));
  const square = root.times(root);
  return exponent % 2 === 0 ? square : square.times(base);
}

/** Returns (1 + x)^n as ((1 + x)^(n/k))^k, with the inner power from the binomial series. */
function raiseNearOne(x: Decimal, n: Decimal): Decimal {
  const product = x.times(n);
  const ratio = Math.abs(product.toNumber()) / MAX_SERIES_RATIO;
  const k = 2 ** Math.max(Math.ceil(Math.log2(ratio)), 0);

  // With m = n/k, the term of degree d is the previous term times (m·x - (d - 1)·x) / d.
  let factor = product.div(k);
  let term = factor;
  let sum = term.plus(1);
  for (let degree = 2; !term.isZero() && term.e > -LongDecimal.precision; degree++) {
    factor = factor.minus(x);
    term = term.times(factor).div(degree);
    sum = sum.plus(term);
  }
  return raiseBySquaring(sum, k);
}
