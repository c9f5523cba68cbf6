import { Decimal } from "decimal.js";

import type { TapeLine } from "./types";

/** 700 digits hold any sum of 28-digit results between 1e-308 and 1e308 exactly. */
export const ExactDecimal = Decimal.clone({ precision: 700, rounding: Decimal.ROUND_HALF_UP });

/** A sum below this fraction of the summed magnitudes is residue of 28-digit rounding. */
const RESIDUE_RATIO = new ExactDecimal("1e-26");
const ZERO = new ExactDecimal(0);
const PRICE_LITERAL_PATTERN = /\.\d\d(?![\dE])/;

export type SummedLine = Pick<TapeLine, "expression" | "result" | "excluded">;

/** Running sums over a set of items, which a splice updates without a pass over the rest. */
export interface TapeTotals {
  itemCount: number;
  excludedCount: number;
  /** The count of included items that are displayed with cents. */
  priceCount: number;
  positiveSum: Decimal;
  negativeSum: Decimal;
}

/** A canonical decimal string and the `minFractionDigits` to display it with. */
export interface Amount {
  value: string;
  minFractionDigits: number;
}

const EMPTY_TOTALS: TapeTotals = {
  itemCount: 0,
  excludedCount: 0,
  priceCount: 0,
  positiveSum: ZERO,
  negativeSum: ZERO,
};

/** Returns 2 if `expression` has a literal with exactly two decimals, otherwise 0. */
export function getMinFractionDigits(expression: string): number {
  return PRICE_LITERAL_PATTERN.test(expression) ? 2 : 0;
}

/** Returns what `result` contributes to a total. */
function getCountedValue(result: string, roundsToCents: boolean): Decimal {
  const value = new ExactDecimal(result);
  return roundsToCents ? value.toDecimalPlaces(2) : value;
}

/** Returns `value` as a canonical decimal string. */
export function serializeDecimal(value: Decimal): string {
  return value.toString().toUpperCase();
}

/** Returns a line's own result as the tape displays it. */
export function getLineAmount(line: Pick<TapeLine, "expression" | "result">): Amount {
  return { value: line.result, minFractionDigits: getMinFractionDigits(line.expression) };
}

/** Returns a line's result as it counts toward a total. */
export function getCountedAmount(line: SummedLine, roundsToCents: boolean): Amount {
  if (!roundsToCents) return getLineAmount(line);
  return { value: serializeDecimal(getCountedValue(line.result, true)), minFractionDigits: 2 };
}

/** Returns what an included line counts as if rounding to cents changes it, otherwise null. */
export function getRoundingEffect(line: SummedLine, roundsToCents: boolean): Amount | null {
  if (!roundsToCents || line.excluded) return null;
  const amount = getCountedAmount(line, true);
  return new ExactDecimal(amount.value).equals(line.result) ? null : amount;
}

function accumulateLines(
  totals: TapeTotals,
  lines: readonly SummedLine[],
  sign: 1 | -1,
  roundsToCents: boolean,
): TapeTotals {
  const next = { ...totals, itemCount: totals.itemCount + sign * lines.length };
  for (const line of lines) {
    if (line.excluded) {
      next.excludedCount += sign;
      continue;
    }
    if (roundsToCents || getMinFractionDigits(line.expression) > 0) next.priceCount += sign;
    const value = getCountedValue(line.result, roundsToCents);
    const sumName = value.isNegative() ? "negativeSum" : "positiveSum";
    next[sumName] = sign === 1 ? next[sumName].plus(value) : next[sumName].minus(value);
  }
  return next;
}

export function computeTotals(lines: readonly SummedLine[], roundsToCents: boolean): TapeTotals {
  return accumulateLines(EMPTY_TOTALS, lines, 1, roundsToCents);
}

export function updateTotals(
  totals: TapeTotals,
  splice: { removed: readonly SummedLine[]; inserted: readonly SummedLine[] },
  roundsToCents: boolean,
): TapeTotals {
  const remaining =
    splice.removed.length === totals.itemCount
      ? EMPTY_TOTALS
      : accumulateLines(totals, splice.removed, -1, roundsToCents);
  return accumulateLines(remaining, splice.inserted, 1, roundsToCents);
}

export function mergeTotals(parts: readonly TapeTotals[]): TapeTotals {
  return parts.reduce(
    (merged, part) => ({
      itemCount: merged.itemCount + part.itemCount,
      excludedCount: merged.excludedCount + part.excludedCount,
      priceCount: merged.priceCount + part.priceCount,
      positiveSum: merged.positiveSum.plus(part.positiveSum),
      negativeSum: merged.negativeSum.plus(part.negativeSum),
    }),
    EMPTY_TOTALS,
  );
}

/** Returns the exact sum of the included results. */
export function getGrandTotal(totals: TapeTotals): Amount {
  const sum = totals.positiveSum.plus(totals.negativeSum);
  const magnitudeSum = totals.positiveSum.minus(totals.negativeSum);
  const isResidue = sum.abs().lessThan(magnitudeSum.times(RESIDUE_RATIO));
  return {
    value: isResidue ? "0" : serializeDecimal(sum),
    minFractionDigits: totals.priceCount > 0 ? 2 : 0,
  };
}
