import {
  convertToDecimal,
  createValue,
  getFunctionDigits,
  MIN_DOUBLE_EXPONENT,
  type Value,
} from "./value";

/**
 * Applies a double function with f(x) ≈ x near 0, such as `Math.sin`. An `operand` that is too
 * small for a double is its own result.
 */
export function applyLinearNearZero(doubleFunction: (x: number) => number, operand: Value): Value {
  const decimal = convertToDecimal(operand);
  const result = decimal.e < MIN_DOUBLE_EXPONENT ? decimal : doubleFunction(decimal.toNumber());
  return createValue(result, getFunctionDigits(operand));
}
