import { EvaluationError } from "../EvaluationError";
import {
  convertToDecimal,
  createFraction,
  createPowerOfTen,
  createValue,
  DOUBLE_DIGITS,
  EXACT,
  getExponent,
  isNegative,
  isZero,
  multiplyDecimals,
  negateValue,
  UNIT_DENOMINATOR,
  type Value,
} from "./value";

export function addValues(left: Value, right: Value): Value {
  if (getSmallerDigitCount(left, right) === EXACT) return addFractions(left, right, EXACT);
  // Cancellation can leave a small operand with few reliable digits. That limits the position of
  // the sum's last digit, below, and must not cut the leading digits of the other operand.
  const reliableDigits = Math.max(getSmallerDigitCount(left, right), DOUBLE_DIGITS);
  const sum = addFractions(left, right, reliableDigits);
  const lastPosition = Math.max(getLastReliablePosition(left), getLastReliablePosition(right));
  return lastPosition === -Infinity ? sum : dropUnreliableDigits(sum, lastPosition);
}

export function subtractValues(left: Value, right: Value): Value {
  return addValues(left, negateValue(right));
}

export function multiplyValues(left: Value, right: Value): Value {
  return createFraction(
    left.numerator.times(right.numerator),
    multiplyDecimals(left.denominator, right.denominator),
    getSmallerDigitCount(left, right),
  );
}

export function divideValues(left: Value, right: Value): Value {
  if (isZero(right)) throw new EvaluationError("divisionByZero");
  if (isNegative(right)) return divideValues(negateValue(left), negateValue(right));
  return createFraction(
    multiplyDecimals(left.numerator, right.denominator),
    multiplyDecimals(left.denominator, right.numerator),
    getSmallerDigitCount(left, right),
  );
}

function getSmallerDigitCount(left: Value, right: Value): number {
  return Math.min(left.reliableDigits, right.reliableDigits);
}

function addFractions(left: Value, right: Value, reliableDigits: number): Value {
  return createFraction(
    multiplyDecimals(left.numerator, right.denominator).plus(
      multiplyDecimals(right.numerator, left.denominator),
    ),
    multiplyDecimals(left.denominator, right.denominator),
    reliableDigits,
  );
}

/** Returns the power of ten of the last reliable digit, or -Infinity if there is no limit. */
function getLastReliablePosition(value: Value): number {
  if (value.reliableDigits === EXACT || isZero(value)) return -Infinity;
  return getExponent(value) - value.reliableDigits + 1;
}

/** Turns the digits of `sum` below the power of ten `lastPosition` into guard digits. */
function dropUnreliableDigits(sum: Value, lastPosition: number): Value {
  const decimal = convertToDecimal(sum, sum.reliableDigits);
  const digitCount = decimal.e - lastPosition + 1;
  if (digitCount >= sum.reliableDigits || digitCount >= decimal.precision()) return sum;
  if (digitCount > 0) return createFraction(sum.numerator, sum.denominator, digitCount);

  // No digit is left, so the sum rounds to 0 or to one unit of the last position.
  const unit = createPowerOfTen(lastPosition);
  if (decimal.abs().times(2).lessThan(unit)) return createValue(0, sum.reliableDigits);
  return createFraction(isNegative(sum) ? unit.negated() : unit, UNIT_DENOMINATOR, 1);
}
