import { parseDecimalDigits } from "./decimalDigits";
import { groupDigits } from "./groupDigits";
import { roundForDisplay } from "./roundForDisplay";
import type { FormatOptions } from "./types";

export const MINUS_SIGN = "−";

function formatDecimal(value: string, options: FormatOptions, isGrouped: boolean): string {
  const { numberLocale, precision, minFractionDigits } = options;
  const parsed = parseDecimalDigits(value);
  if (!parsed) return value;

  const { number, isScientific } = roundForDisplay(parsed, precision);
  const pointIndex = isScientific ? 1 : number.pointIndex;
  const integer = pointIndex > 0 ? number.digits.slice(0, pointIndex).padEnd(pointIndex, "0") : "0";
  const significantFraction =
    pointIndex > 0 ? number.digits.slice(pointIndex) : "0".repeat(-pointIndex) + number.digits;
  const autoFractionDigits = isScientific ? 0 : minFractionDigits;
  const fraction = significantFraction.padEnd(
    precision === "auto" ? autoFractionDigits : precision,
    "0",
  );

  return (
    (number.isNegative ? "-" : "") +
    (isGrouped ? groupDigits(integer, numberLocale) : integer) +
    (fraction === "" ? "" : numberLocale.decimalSeparator + fraction) +
    (isScientific ? `E${number.pointIndex - 1}` : "")
  );
}

/** Formats a canonical decimal string for display. Any other `value` is returned as it is. */
export function formatResult(value: string, options: FormatOptions): string {
  return formatDecimal(value, options, true).replace(/-/g, MINUS_SIGN);
}

/** Returns the digits that `formatResult` shows, with an ASCII minus and no grouping. */
export function formatPlainResult(value: string, options: FormatOptions): string {
  return formatDecimal(value, options, false);
}
