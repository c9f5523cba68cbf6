import type { Decimal } from "decimal.js";

import { computeApproximatePower } from "./approximatePower";
import { divideValues } from "./arithmetic";
import {
  createFraction,
  createPowerOfTen,
  createValue,
  EXACT,
  getAbsoluteValue,
  isNegative,
  isZero,
  negateValue,
  ONE,
  UNIT_DENOMINATOR,
  type Value,
} from "./value";

const MAX_EXACT_DIGITS = 400;
/** Only a power of ten can have a larger exponent and no more than `MAX_EXACT_DIGITS`. */
const MAX_EXACT_EXPONENT = 2000;

export function isOdd(integer: Decimal): boolean {
  return !integer.mod(2).isZero();
}

/** `exponent` is an integer of any size. */
export function computeIntegerPower(base: Value, exponent: Decimal): Value {
  if (exponent.isZero()) return createValue(1, base.reliableDigits);
  if (isZero(base)) return exponent.isNegative() ? divideValues(ONE, base) : base;
  if (hasExactPower(base, exponent)) return computeExactPower(base, exponent);
  const magnitude = computeApproximatePower(getAbsoluteValue(base), exponent);
  return isNegative(base) && isOdd(exponent) ? negateValue(magnitude) : magnitude;
}

/** The decision is made from the operands' sizes, before any expensive work. */
function hasExactPower(
  { numerator, denominator, reliableDigits }: Value,
  exponent: Decimal,
): boolean {
  const factorCount = Math.abs(exponent.toNumber());
  if (reliableDigits !== EXACT || factorCount > MAX_EXACT_EXPONENT) return false;
  return isPowerShort(numerator, factorCount) && isPowerShort(denominator, factorCount);
}

/** Returns whether `decimal`^`factorCount` has at most `MAX_EXACT_DIGITS` significant digits. */
function isPowerShort(decimal: Decimal, factorCount: number): boolean {
  const digitCount = decimal.precision();
  if (factorCount * digitCount <= MAX_EXACT_DIGITS) return true;
  const mantissa = Math.abs(decimal.times(createPowerOfTen(-decimal.e)).toNumber());
  return factorCount * (digitCount - 1 + Math.log10(mantissa)) < MAX_EXACT_DIGITS;
}

function computeExactPower(base: Value, exponent: Decimal): Value {
  const { numerator, denominator } = normalizeScale(base);
  const factorCount = exponent.abs();
  const numeratorPower = numerator.pow(factorCount);
  const denominatorPower =
    denominator === UNIT_DENOMINATOR ? denominator : denominator.pow(factorCount);
  if (exponent.isPositive()) return createFraction(numeratorPower, denominatorPower, EXACT);
  return createFraction(denominatorPower.times(numeratorPower.s), numeratorPower.abs(), EXACT);
}

/** Scales the denominator into [1, 10): in nested powers of 1E-9/1E-9, both parts would underflow. */
function normalizeScale(value: Value): Value {
  if (value.denominator.e === 0) return value;
  const scale = createPowerOfTen(-value.denominator.e);
  return createFraction(value.numerator.times(scale), value.denominator.times(scale), EXACT);
}
