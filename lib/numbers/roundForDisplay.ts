import { type DecimalDigits, roundDigits } from "./decimalDigits";
import type { Precision } from "./types";

const AUTO_SIGNIFICANT_DIGITS = 12;
const AUTO_PRESERVED_FRACTION_DIGITS = 2;
/** The `pointIndex` range of magnitudes from 1e-9 up to, but excluding, 1e15. */
const MIN_POSITIONAL_POINT_INDEX = -8;
const MAX_POSITIONAL_POINT_INDEX = 15;

export interface DisplayedNumber {
  number: DecimalDigits;
  isScientific: boolean;
}

function countPositionalDigits(pointIndex: number, precision: Precision): number {
  return precision === "auto"
    ? Math.max(AUTO_SIGNIFICANT_DIGITS, pointIndex + AUTO_PRESERVED_FRACTION_DIGITS)
    : pointIndex + precision;
}

/** Chooses the notation of `number` and rounds it to the digits that `precision` shows. */
export function roundForDisplay(number: DecimalDigits, precision: Precision): DisplayedNumber {
  const { pointIndex } = number;
  if (pointIndex < MIN_POSITIONAL_POINT_INDEX || pointIndex > MAX_POSITIONAL_POINT_INDEX) {
    const digitCount = precision === "auto" ? AUTO_SIGNIFICANT_DIGITS : 1 + precision;
    return { number: roundDigits(number, digitCount), isScientific: true };
  }
  const rounded = roundDigits(number, countPositionalDigits(pointIndex, precision));
  // Rounding can carry into a 16th integer digit, as in 999999999999999.999.
  return { number: rounded, isScientific: rounded.pointIndex > MAX_POSITIONAL_POINT_INDEX };
}
