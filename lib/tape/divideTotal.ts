import { RESULT_DIGITS } from "@/lib/calculator/math/value";

import { type Amount, ExactDecimal, serializeDecimal } from "./totals";

const QuotientDecimal = ExactDecimal.clone({ precision: RESULT_DIGITS });

export interface Split {
  share: Amount;
  /** What equal shares leave over, or null if there are none. */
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

/** Splits `total` equally. A price, or any total of 1 or more, is split into whole cents. */
export function splitTotal(total: Amount, shareCount: number): Split {
  const value = new ExactDecimal(total.value);
  if (total.minFractionDigits < 2 && value.abs().lessThan(1)) {
    return { share: divideAmount(total, shareCount), remainder: null };
  }
  const share = value.times(100).dividedToIntegerBy(shareCount).dividedBy(100);
  const remainder = value.minus(share.times(shareCount));
  const minFractionDigits = share.isInteger() ? total.minFractionDigits : 2;
  return {
    share: { value: serializeDecimal(share), minFractionDigits },
    remainder: remainder.isZero()
      ? null
      : { value: serializeDecimal(remainder), minFractionDigits },
  };
}
