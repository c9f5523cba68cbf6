import { EvaluationError } from "../EvaluationError";
import { multiplyValues, subtractValues } from "./arithmetic";
import { applyLinearNearZero } from "./linearApproximation";
import {
  convertToDecimal,
  createPowerOfTen,
  createValue,
  getFunctionDigits,
  isNegative,
  isZero,
  MIN_DOUBLE_EXPONENT,
  ONE,
  setReliableDigits,
  type Value,
} from "./value";

/** Closer to 1 than this, the rounding of an operand to a double shows in its logarithm. */
const NEAR_ONE_DISTANCE = 0.25;

/** `logFunction` is `Math.log` or `Math.log10`. */
export function computeLogarithm(operand: Value, logFunction: (x: number) => number): Value {
  if (isZero(operand) || isNegative(operand)) throw new EvaluationError("nonPositiveLogarithm");
  const reliableDigits = getFunctionDigits(operand);
  const decimal = convertToDecimal(operand);

  if (decimal.e < MIN_DOUBLE_EXPONENT) {
    const mantissa = decimal.times(createPowerOfTen(-decimal.e)).toNumber();
    return createValue(logFunction(mantissa) + decimal.e * logFunction(10), reliableDigits);
  }
  const double = decimal.toNumber();
  if (Math.abs(double - 1) < NEAR_ONE_DISTANCE) {
    const offset = setReliableDigits(subtractValues(operand, ONE), reliableDigits);
    const baseFactor = createValue(logFunction(Math.E), reliableDigits);
    return multiplyValues(applyLinearNearZero(Math.log1p, offset), baseFactor);
  }
  return createValue(logFunction(double), reliableDigits);
}
