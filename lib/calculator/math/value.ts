import { Decimal } from "decimal.js";

import { EvaluationError } from "../EvaluationError";

/**
 * An intermediate result: an unreduced fraction with a positive denominator. Digits beyond
 * `reliableDigits` stay in the fraction as guard digits, and no result or check depends on them.
 */
export interface Value {
  readonly numerator: Decimal;
  readonly denominator: Decimal;
  /** The count of reliable significant digits, or `EXACT`. */
  readonly reliableDigits: number;
}

export const EXACT = Infinity;
/** The reliable digits of a double, and so of a scientific function. */
export const DOUBLE_DIGITS = 15;
/** The significant digits of a stored result. */
export const RESULT_DIGITS = 28;
/** The reliable digits of a power or a fraction that is too long to keep exactly. */
export const APPROXIMATE_DIGITS = 50;
export const MAX_EXPONENT = 308;
/** A smaller intermediate value is 0, which keeps exponents within the range of decimal.js. */
const MIN_INTERMEDIATE_EXPONENT = -1e9;
/** A value with a smaller exponent may be subnormal or 0 as a double. */
export const MIN_DOUBLE_EXPONENT = -300;
/** decimal.js keeps its digits in `d`, in base 1e7. */
const DIGITS_PER_WORD = 7;

/** Numerators and denominators. 700 digits span the range from 1e308 to 1e-308. */
export const ExactDecimal = Decimal.clone({ precision: 700 });
// Quotients are truncated, so that rounding one to fewer digits is not a double rounding.
export const LongDecimal = Decimal.clone({ precision: 63, rounding: Decimal.ROUND_DOWN });
const ShortDecimal = Decimal.clone({ precision: RESULT_DIGITS + 1, rounding: Decimal.ROUND_DOWN });

/** Compared by identity, to skip the work that a denominator of 1 does not need. */
export const UNIT_DENOMINATOR = new ExactDecimal(1);
const MAX_MAGNITUDE = createPowerOfTen(MAX_EXPONENT);

export const ZERO = createValue(0, EXACT);
export const ONE = createValue(1, EXACT);

export function createPowerOfTen(exponent: number): Decimal {
  return new ExactDecimal(`1e${exponent}`);
}

/** Throws `overflow` above 1e308. Every operation creates its result here. */
export function createFraction(
  numerator: Decimal,
  denominator: Decimal,
  reliableDigits: number,
): Value {
  if (!numerator.isFinite()) throw new EvaluationError("overflow");
  const maxExponent = numerator.e - denominator.e;
  if (numerator.isZero() || maxExponent < MIN_INTERMEDIATE_EXPONENT) {
    return { numerator: new ExactDecimal(0), denominator: UNIT_DENOMINATOR, reliableDigits };
  }
  const value = { numerator, denominator, reliableDigits };
  if (maxExponent >= MAX_EXPONENT && exceedsMaxMagnitude(value)) {
    throw new EvaluationError("overflow");
  }
  return isTooLong(value) ? approximateValue(value) : value;
}

/** An exact fraction that fills `ExactDecimal` has been rounded; an inexact one needs no more. */
function isTooLong({ numerator, denominator, reliableDigits }: Value): boolean {
  const digitLimit = reliableDigits === EXACT ? ExactDecimal.precision : 2 * LongDecimal.precision;
  return hasDigitCount(numerator, digitLimit) || hasDigitCount(denominator, digitLimit);
}

/** Returns whether `decimal` has at least `digitCount` significant digits. */
function hasDigitCount(decimal: Decimal, digitCount: number): boolean {
  return decimal.d.length * DIGITS_PER_WORD >= digitCount && decimal.precision() >= digitCount;
}

function approximateValue({ numerator, denominator, reliableDigits }: Value): Value {
  const { precision } = LongDecimal;
  const quotient = LongDecimal.div(
    numerator.toSignificantDigits(precision),
    denominator.toSignificantDigits(precision),
  );
  return createValue(quotient, Math.min(reliableDigits, APPROXIMATE_DIGITS));
}

function exceedsMaxMagnitude(value: Value): boolean {
  const { numerator, denominator } = roundValue(value);
  return numerator.abs().greaterThan(denominator.times(MAX_MAGNITUDE));
}

export function createValue(decimal: Decimal.Value, reliableDigits: number): Value {
  return createFraction(new ExactDecimal(decimal), UNIT_DENOMINATOR, reliableDigits);
}

/** A literal of exactly 28 significant digits is a reused result, whose last digit is rounded. */
export function parseLiteral(text: string): Value {
  const decimal = new ExactDecimal(text);
  const isReusedResult = text.length >= RESULT_DIGITS && decimal.precision() === RESULT_DIGITS;
  return createFraction(decimal, UNIT_DENOMINATOR, isReusedResult ? RESULT_DIGITS - 1 : EXACT);
}

export function isZero(value: Value): boolean {
  return value.numerator.isZero();
}

export function isNegative(value: Value): boolean {
  return value.numerator.isNegative() && !isZero(value);
}

export function negateValue({ numerator, denominator, reliableDigits }: Value): Value {
  return { numerator: numerator.negated(), denominator, reliableDigits };
}

export function getAbsoluteValue(value: Value): Value {
  return isNegative(value) ? negateValue(value) : value;
}

export function setReliableDigits(value: Value, reliableDigits: number): Value {
  return { numerator: value.numerator, denominator: value.denominator, reliableDigits };
}

/** Returns the reliable digits of a scientific function's result for `operand`. */
export function getFunctionDigits(operand: Value): number {
  return Math.min(operand.reliableDigits, DOUBLE_DIGITS);
}

/**
 * Like `getFunctionDigits`, for a function that is not 0 at 0, such as cos. Its result depends on
 * the operand's absolute error, so the leading zeros of a small operand count as reliable.
 */
export function getNonzeroFunctionDigits(operand: Value): number {
  if (operand.reliableDigits >= DOUBLE_DIGITS || isZero(operand)) return DOUBLE_DIGITS;
  return Math.min(operand.reliableDigits - Math.min(getExponent(operand), 0), DOUBLE_DIGITS);
}

/** Returns the quotient with more than `digitCount` digits, for a `digitCount` below 63. */
export function convertToDecimal(value: Value, digitCount: number = RESULT_DIGITS): Decimal {
  if (value.denominator === UNIT_DENOMINATOR) return value.numerator;
  const QuotientDecimal = digitCount < ShortDecimal.precision ? ShortDecimal : LongDecimal;
  return QuotientDecimal.div(value.numerator, value.denominator);
}

export function convertToDouble(value: Value): number {
  return convertToDecimal(value).toNumber();
}

/** Returns the power of ten of the leading digit. */
export function getExponent(value: Value): number {
  return convertToDecimal(value).e;
}

export function roundToDigits(value: Value, digitCount: number): Decimal {
  return convertToDecimal(value, digitCount).toSignificantDigits(digitCount, Decimal.ROUND_HALF_UP);
}

/** Returns `value` without its guard digits, as integer and range checks see it. */
export function roundValue(value: Value): Value {
  const { reliableDigits } = value;
  if (reliableDigits === EXACT) return value;
  const numerator = new ExactDecimal(roundToDigits(value, reliableDigits));
  return { numerator, denominator: UNIT_DENOMINATOR, reliableDigits };
}

/** Splits `value` into its integer part and a fractional part with the same sign. */
export function splitValue(value: Value): { integer: Decimal; fraction: Value } {
  const { numerator, denominator, reliableDigits } = value;
  if (denominator === UNIT_DENOMINATOR && numerator.isInteger())
    return { integer: numerator, fraction: ZERO };
  const integer =
    denominator === UNIT_DENOMINATOR ? numerator.truncated() : numerator.divToInt(denominator);
  const remainder = numerator.minus(multiplyDecimals(integer, denominator));
  return { integer, fraction: createFraction(remainder, denominator, reliableDigits) };
}

/** Returns the rounded `value` if it is an integer, otherwise null. */
export function convertToInteger(value: Value): Decimal | null {
  const { integer, fraction } = splitValue(roundValue(value));
  return isZero(fraction) ? integer : null;
}

export function multiplyDecimals(left: Decimal, right: Decimal): Decimal {
  if (right === UNIT_DENOMINATOR) return left;
  return left === UNIT_DENOMINATOR ? right : left.times(right);
}
