import type { Decimal } from "decimal.js";

import { EvaluationError } from "../EvaluationError";
import { divideValues, subtractValues } from "./arithmetic";
import { computeLogarithm } from "./logarithm";
import {
  convertToDecimal,
  convertToDouble,
  createFraction,
  createPowerOfTen,
  createValue,
  EXACT,
  getAbsoluteValue,
  isNegative,
  isZero,
  LongDecimal,
  MAX_EXPONENT,
  MIN_INTERMEDIATE_EXPONENT,
  negateValue,
  ONE,
  UNIT_DENOMINATOR,
  type Value,
} from "./value";

const MAX_EXACT_DIGITS = 400;
/** The reliable digits of a power that would exceed `MAX_EXACT_DIGITS`. */
const APPROXIMATE_DIGITS = 50;
/** A base that differs from 1 by less than 1e-6 can have a huge exponent and stay in range. */
const NEAR_ONE_EXPONENT = -6;

export function isOdd(integer: Decimal): boolean {
  return !integer.mod(2).isZero();
}

/** `exponent` is an integer of any size. */
export function computeIntegerPower(base: Value, exponent: Decimal): Value {
  if (exponent.isZero()) return createValue(1, base.reliableDigits);
  if (isZero(base)) return exponent.isNegative() ? divideValues(ONE, base) : base;
  const magnitude = computePositivePower(getAbsoluteValue(base), exponent);
  return isNegative(base) && isOdd(exponent) ? negateValue(magnitude) : magnitude;
}

function computePositivePower(base: Value, exponent: Decimal): Value {
  const doubleExponent = exponent.toNumber();
  // The estimate decides the range before any expensive work.
  const resultLog10 = doubleExponent * convertToDouble(computeLogarithm(base, Math.log10));
  if (resultLog10 > MAX_EXPONENT + 1) throw new EvaluationError("overflow");
  if (resultLog10 < MIN_INTERMEDIATE_EXPONENT) return createValue(0, base.reliableDigits);

  const digitCount = Math.abs(doubleExponent) * getDigitsPerFactor(base);
  if (base.reliableDigits === EXACT && digitCount < MAX_EXACT_DIGITS) {
    return computeExactPower(base, exponent);
  }
  const reliableDigits = Math.min(base.reliableDigits, APPROXIMATE_DIGITS);
  return createValue(computeApproximatePower(base, exponent), reliableDigits);
}

/** Returns the significant digits that each factor of `base` adds to a product. */
function getDigitsPerFactor({ numerator, denominator }: Value): number {
  return Math.max(getCoefficientLog10(numerator), getCoefficientLog10(denominator));
}

/** Returns log10 of the significant digits of `decimal` read as an integer: 25 for 0.025. */
function getCoefficientLog10(decimal: Decimal): number {
  return Math.log10(parseFloat(decimal.toExponential(3).slice(0, 5))) + decimal.precision() - 1;
}

function computeExactPower(base: Value, exponent: Decimal): Value {
  const { numerator, denominator } = normalizeScale(base);
  const factorCount = exponent.abs();
  const numeratorPower = numerator.pow(factorCount);
  const denominatorPower =
    denominator === UNIT_DENOMINATOR ? denominator : denominator.pow(factorCount);
  return exponent.isNegative()
    ? createFraction(denominatorPower, numeratorPower, EXACT)
    : createFraction(numeratorPower, denominatorPower, EXACT);
}

/** Scales the denominator into [1, 10): in (1E-9/1E-9)^1E20 both parts would underflow. */
function normalizeScale(value: Value): Value {
  if (value.denominator.e === 0) return value;
  const scale = createPowerOfTen(-value.denominator.e);
  return createFraction(value.numerator.times(scale), value.denominator.times(scale), EXACT);
}

function computeApproximatePower(base: Value, exponent: Decimal): Decimal {
  const offset = convertToDecimal(subtractValues(base, ONE), APPROXIMATE_DIGITS);
  if (offset.isZero() || offset.e < NEAR_ONE_EXPONENT) {
    return computeLog1p(offset).times(exponent).exp();
  }
  return LongDecimal.pow(convertToDecimal(base, APPROXIMATE_DIGITS), exponent);
}

/** Sums ln(1 + x) = x - x²/2 + x³/3 - …, which gains at least 6 digits a term here. */
function computeLog1p(x: Decimal): Decimal {
  const ratio = new LongDecimal(x).toSignificantDigits().negated();
  let power = ratio.negated();
  let sum = power;
  for (let degree = 2; !power.isZero() && power.e > x.e - LongDecimal.precision; degree++) {
    power = power.times(ratio);
    sum = sum.plus(power.div(degree));
  }
  return sum;
}
