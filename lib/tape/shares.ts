import { type Amount, ExactDecimal, serializeDecimal } from "./totals";

const RESULT_DIGITS = 28;
const QuotientDecimal = ExactDecimal.clone({ precision: RESULT_DIGITS });

export interface Split {
  share: Amount;
  /** The cents that equal shares leave over, or null if there are none. */
  remainder: Amount | null;
}

export function divideAmount(amount: Amount, divisor: number): Amount {
  return { ...amount, value: serializeDecimal(QuotientDecimal.div(amount.value, divisor)) };
}

/** Rounds a quotient of 1 or more to cents if `dividend` has no finer digits, for display. */
export function shortenQuotient(quotient: Amount, dividend: Amount): Amount {
  const value = new ExactDecimal(quotient.value);
  const hasFinerDigits = new ExactDecimal(dividend.value).decimalPlaces() > 2;
  if (hasFinerDigits || value.decimalPlaces() <= 2 || value.abs().lessThan(1)) return quotient;
  return { value: serializeDecimal(value.toDecimalPlaces(2)), minFractionDigits: 2 };
}

/** Splits `total` equally. A total in whole cents is split into whole cents. */
export function splitTotal(total: Amount, shareCount: number): Split {
  const value = new ExactDecimal(total.value);
  if (total.minFractionDigits < 2 || value.decimalPlaces() > 2) {
    return { share: divideAmount(total, shareCount), remainder: null };
  }
  const share = value.times(100).dividedToIntegerBy(shareCount).dividedBy(100);
  const remainder = value.minus(share.times(shareCount));
  return {
    share: { ...total, value: serializeDecimal(share) },
    remainder: remainder.isZero() ? null : { ...total, value: serializeDecimal(remainder) },
  };
}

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
