import { type Amount, ExactDecimal, serializeDecimal } from "./totals";

export interface BudgetStatus {
  isExceeded: boolean;
  /** The absolute difference between the budget and the total. */
  difference: Amount;
  /** The spent part of the budget, from 0 to 1. */
  spentRatio: number;
}

/** Significant digits of a total that are free of the rounding of 28-digit results. */
const COMPARED_DIGITS = 26;

/** A budget with a fraction is displayed with cents. */
export function getBudgetAmount(budget: string): Amount {
  return { value: budget, minFractionDigits: new ExactDecimal(budget).isInteger() ? 0 : 2 };
}

export function getBudgetStatus(budget: string, total: Amount): BudgetStatus {
  const spent = new ExactDecimal(total.value).toSignificantDigits(COMPARED_DIGITS);
  const limit = new ExactDecimal(budget);
  return {
    isExceeded: spent.greaterThan(limit),
    difference: {
      value: serializeDecimal(limit.minus(spent).abs()),
      minFractionDigits: Math.max(
        total.minFractionDigits,
        getBudgetAmount(budget).minFractionDigits,
      ),
    },
    spentRatio: Math.min(1, Math.max(0, spent.toNumber() / limit.toNumber())),
  };
}
