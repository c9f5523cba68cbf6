import { Decimal } from "decimal.js";

import { MAX_EXPRESSION_LENGTH, type AngleUnit } from "../types";
import { divideValues, multiplyValues, subtractValues } from "./arithmetic";
import { HALF_PI } from "./constants";
import {
  convertToDecimal,
  createValue,
  DOUBLE_DIGITS,
  EXACT,
  getExponent,
  getFunctionDigits,
  isZero,
  ONE,
  RESULT_DIGITS,
  roundToDigits,
  roundValue,
  setReliableDigits,
  splitValue,
  UNIT_DENOMINATOR,
  ZERO,
  type Value,
} from "./value";

/** The angle `quadrant`·π/2 + `offset`, with `quadrant` in 0…3 and `offset` within ±π/4. */
export interface ReducedAngle {
  quadrant: number;
  offset: Value;
}

const RIGHT_ANGLE_DEGREES = createValue(90, EXACT);
/** 400 digits leave 90 after the decimal point for an angle of 1e308. */
const PiDecimal = Decimal.clone({ precision: 400 });
const TWO_OVER_PI = PiDecimal.div(2, PiDecimal.acos(-1));
/** Its precision is set before each use. */
const VariableDecimal = Decimal.clone();
const REDUCTION_GUARD_DIGITS = 25;
/** A radian angle below 1e3 is compared with the multiples of π/2 to 15 digits. */
const SMALL_ANGLE_EXPONENT = 3;
/** A fraction of a right angle below 1e-20 is residue of the guard digits of `pi`. */
const RESIDUE_EXPONENT = -20;

/** Reduces a non-negative `angle` in decimal, so that its size costs no accuracy. */
export function reduceAngle(angle: Value, angleUnit: AngleUnit): ReducedAngle {
  return angleUnit === "deg" ? reduceDegrees(angle) : reduceRadians(angle);
}

function reduceDegrees(angle: Value): ReducedAngle {
  const rightAngleCount = divideValues(setReliableDigits(angle, EXACT), RIGHT_ANGLE_DEGREES);
  const { multiple, remainder } = splitAtNearestInteger(rightAngleCount);
  const isRoundedMultiple =
    angle.reliableDigits !== EXACT &&
    roundValue(angle).numerator.equals(multiple.times(RIGHT_ANGLE_DEGREES.numerator));
  return createReducedAngle(angle, multiple, isRoundedMultiple ? ZERO : remainder);
}

function reduceRadians(angle: Value): ReducedAngle {
  // The bound saves a huge angle the division that its exact exponent takes.
  const maxExponent = angle.numerator.e - angle.denominator.e;
  if (maxExponent > SMALL_ANGLE_EXPONENT) return reduceLargeRadians(angle, maxExponent);
  const decimal = convertToDecimal(angle);
  if (decimal.e >= SMALL_ANGLE_EXPONENT) return reduceLargeRadians(angle, decimal.e);
  if (decimal.lessThan(Math.PI / 4)) {
    return { quadrant: 0, offset: createValue(decimal, getFunctionDigits(angle)) };
  }
  const { multiple, remainder } = splitAtNearestInteger(divideByHalfPi(angle, decimal.e));
  const isMultiple = equalsMultipleTo15Digits(createValue(decimal, angle.reliableDigits), multiple);
  return createReducedAngle(angle, multiple, isMultiple ? ZERO : remainder);
}

function reduceLargeRadians(angle: Value, maxExponent: number): ReducedAngle {
  const { multiple, remainder } = splitAtNearestInteger(divideByHalfPi(angle, maxExponent));
  const isMultiple =
    angle.reliableDigits <= DOUBLE_DIGITS && getExponent(remainder) < RESIDUE_EXPONENT;
  return createReducedAngle(angle, multiple, isMultiple ? ZERO : remainder);
}

/** Works at the least sufficient precision. `maxExponent` bounds the exponent of the angle. */
function divideByHalfPi({ numerator, denominator }: Value, maxExponent: number): Value {
  // The integer part uses up digits, and a literal close to a multiple cancels as many as it has.
  const canBeLiteral =
    denominator === UNIT_DENOMINATOR && numerator.precision() <= MAX_EXPRESSION_LENGTH;
  const cancelledDigits = canBeLiteral ? numerator.precision() : RESULT_DIGITS;
  const precision = maxExponent + cancelledDigits + REDUCTION_GUARD_DIGITS;
  VariableDecimal.set({ precision });
  const product = VariableDecimal.mul(
    TWO_OVER_PI.toSignificantDigits(precision),
    numerator.toSignificantDigits(precision),
  );
  return createValue(product.div(denominator.toSignificantDigits(precision)), EXACT);
}

/** Returns whether `radians` is `multiple`·π/2 to 15 significant digits. */
function equalsMultipleTo15Digits(radians: Value, multiple: Decimal): boolean {
  const multipleRadians = multiplyValues(createValue(multiple, EXACT), HALF_PI);
  // An inexact angle and its multiple can lie on the two sides of a rounding boundary.
  if (radians.reliableDigits <= DOUBLE_DIGITS && isZero(subtractValues(radians, multipleRadians)))
    return true;
  return roundToDigits(radians, DOUBLE_DIGITS).equals(
    roundToDigits(multipleRadians, DOUBLE_DIGITS),
  );
}

/** The `remainder` is within ±1/2 and is divided out, since no cancellation follows. */
function splitAtNearestInteger(value: Value): { multiple: Decimal; remainder: Value } {
  const { integer, fraction } = splitValue(value);
  const roundsUp = fraction.numerator.times(2).greaterThan(fraction.denominator);
  const remainder = roundsUp ? subtractValues(fraction, ONE) : fraction;
  return {
    multiple: roundsUp ? integer.plus(1) : integer,
    remainder: createValue(roundToDigits(remainder, RESULT_DIGITS), EXACT),
  };
}

function createReducedAngle(angle: Value, multiple: Decimal, remainder: Value): ReducedAngle {
  return {
    quadrant: multiple.mod(4).toNumber(),
    offset: setReliableDigits(multiplyValues(remainder, HALF_PI), getFunctionDigits(angle)),
  };
}
