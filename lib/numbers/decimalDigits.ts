/**
 * A decimal number as ±0.`digits` × 10^`pointIndex`. Display rounds these strings directly because
 * it runs for every row and needs no other arithmetic.
 */
export interface DecimalDigits {
  isNegative: boolean;
  /** The significant digits, without leading or trailing zeros. Empty for zero. */
  digits: string;
  /** The index in `digits` before which the decimal point stands. It may be out of range. */
  pointIndex: number;
}

const ZERO: DecimalDigits = { isNegative: false, digits: "", pointIndex: 1 };
const DECIMAL_PATTERN = /^(-?)(\d*)\.?(\d*)(?:E([+-]?\d+))?$/i;

function trimTrailingZeros(digits: string): string {
  let endIndex = digits.length;
  while (digits[endIndex - 1] === "0") endIndex -= 1;
  return digits.slice(0, endIndex);
}

/** Parses a canonical decimal string. Returns undefined if `value` is not one. */
export function parseDecimalDigits(value: string): DecimalDigits | undefined {
  const [, sign, integer = "", fraction = "", exponent = "0"] = DECIMAL_PATTERN.exec(value) ?? [];
  const allDigits = integer + fraction;
  if (allDigits === "") return undefined;

  const leadingZeroCount = allDigits.search(/[1-9]/);
  if (leadingZeroCount === -1) return ZERO;
  return {
    isNegative: sign === "-",
    digits: trimTrailingZeros(allDigits.slice(leadingZeroCount)),
    pointIndex: integer.length - leadingZeroCount + Number(exponent),
  };
}

/** Rounds half-up to `digitCount` significant digits. A result of zero has no sign. */
export function roundDigits(number: DecimalDigits, digitCount: number): DecimalDigits {
  const { isNegative, digits, pointIndex } = number;
  if (digitCount >= digits.length) return number;
  if (digitCount < 0) return ZERO;

  if (digits.charAt(digitCount) < "5") {
    if (digitCount === 0) return ZERO;
    return { isNegative, digits: trimTrailingZeros(digits.slice(0, digitCount)), pointIndex };
  }

  let carryIndex = digitCount - 1;
  while (digits[carryIndex] === "9") carryIndex -= 1;
  if (carryIndex < 0) return { isNegative, digits: "1", pointIndex: pointIndex + 1 };
  const incrementedDigit = Number(digits[carryIndex]) + 1;
  return { isNegative, digits: digits.slice(0, carryIndex) + incrementedDigit, pointIndex };
}
