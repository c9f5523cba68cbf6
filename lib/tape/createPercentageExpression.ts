import { RESULT_DIGITS } from "@/lib/calculator/math/value";

import { type Amount, ExactDecimal, serializeDecimal } from "./totals";

/** Returns the canonical expression for `percentage` percent of `total`, negated if `sign` is -1. */
export function createPercentageExpression(
  total: Amount,
  percentage: string,
  sign: 1 | -1,
): string {
  const base = new ExactDecimal(total.value).times(sign).toSignificantDigits(RESULT_DIGITS);
  const needsPadding = base.decimalPlaces() < total.minFractionDigits && base.abs().lessThan(1e15);
  const literal = needsPadding ? base.toFixed(total.minFractionDigits) : serializeDecimal(base);
  return `${literal}*${percentage}%`;
}
