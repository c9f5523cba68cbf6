import { Decimal } from "decimal.js";

import type { AngleUnit } from "../types";
import { divideValues, multiplyValues, subtractValues } from "./arithmetic";
import { HALF_PI } from "./constants";
import {
  convertToDecimal,
  createFraction,
  createValue,
  DOUBLE_DIGITS,
  EXACT,
  ExactDecimal,
  getExponent,
  getFunctionDigits,
  ONE,
  roundToDigits,
  roundValue,
  setReliableDigits,
  splitValue,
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
const REDUCTION_GUARD_DIGITS = 25;
/** A radian angle below 1e3 is compared with the multiples of π/2 to 15 digits. */
const SMALL_ANGLE_EXPONENT = 3;
/** A fraction of a right angle below 1e-20 is residue of the guard digits of `pi`. */
const RESIDUE_EXPONENT = -20;

/** Reduces a non-negative `angle` in decimal, so that its size costs no accuracy. */
export function reduceAngle(angle: Value, angleUnit: AngleUnit): ReducedAngle {
  const { integer, fraction } = splitValue(countRightAngles(angle, angleUnit));
  const roundsUp = convertToDecimal(fraction).greaterThan(0.5);
  const multiple = roundsUp ? integer.plus(1) : integer;
  const remainder = roundsUp ? subtractValues(fraction, ONE) : fraction;

  const isMultiple =
    angleUnit === "deg"
      ? isDegreeMultiple(angle, multiple)
      : isRadianMultiple(angle, multiple, remainder);
  const offset = isMultiple ? createValue(0, EXACT) : multiplyValues(remainder, HALF_PI);
  return {
    quadrant: multiple.mod(4).toNumber(),
    offset: setReliableDigits(offset, getFunctionDigits(angle)),
  };
}

function countRightAngles(angle: Value, angleUnit: AngleUnit): Value {
  if (angleUnit === "deg")
    return divideValues(setReliableDigits(angle, EXACT), RIGHT_ANGLE_DEGREES);
  // The integer part uses up digits, and so can the cancellation against a long numerator.
  const digitCount =
    Math.max(getExponent(angle), 0) + angle.numerator.precision() + REDUCTION_GUARD_DIGITS;
  const numerator = TWO_OVER_PI.toSignificantDigits(digitCount).times(angle.numerator);
  return createFraction(new ExactDecimal(numerator), angle.denominator, EXACT);
}

function isDegreeMultiple(angle: Value, multiple: Decimal): boolean {
  if (angle.reliableDigits === EXACT) return false;
  return roundValue(angle).numerator.equals(multiple.times(RIGHT_ANGLE_DEGREES.numerator));
}

function isRadianMultiple(angle: Value, multiple: Decimal, remainder: Value): boolean {
  if (multiple.isZero()) return false;
  if (getExponent(angle) >= SMALL_ANGLE_EXPONENT) {
    return angle.reliableDigits <= DOUBLE_DIGITS && getExponent(remainder) < RESIDUE_EXPONENT;
  }
  const multipleAngle = multiplyValues(createValue(multiple, EXACT), HALF_PI);
  return roundToDigits(angle, DOUBLE_DIGITS).equals(roundToDigits(multipleAngle, DOUBLE_DIGITS));
}
