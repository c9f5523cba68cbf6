import type { Decimal } from "decimal.js";

import { EvaluationError } from "../EvaluationError";
import { convertToInteger, createValue, DOUBLE_DIGITS, ExactDecimal, type Value } from "./value";

/** 171! is above 1e308. */
const MAX_OPERAND = 170;
const FACTORIALS = createFactorialTable();

function createFactorialTable(): readonly Decimal[] {
  let product = new ExactDecimal(1);
  const table = [product];
  for (let factor = 1; factor <= MAX_OPERAND; factor++) {
    product = product.times(factor);
    table.push(product);
  }
  return table;
}

export function computeFactorial(operand: Value): Value {
  const integer = convertToInteger(operand);
  const factorial = integer && FACTORIALS[integer.toNumber()];
  if (!factorial) throw new EvaluationError("invalidFactorial");
  return createValue(factorial, Math.max(operand.reliableDigits, DOUBLE_DIGITS));
}
