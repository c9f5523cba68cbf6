import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import type { AngleUnit } from "@/lib/calculator/types";

import { getBudgetStatus } from "./budget";
import type { TotaledTape } from "./totaledTape";
import { type Amount, ExactDecimal, getGrandTotal, getLineAmount, updateTotals } from "./totals";

export interface InputPreview {
  result: Amount;
  /** How far above the budget the line would take the total, if it raises the total above it. */
  budgetExcess: Amount | null;
}

/** Returns what = would give, or null while `expression` is incomplete or invalid. */
export function previewInput(
  { session, items, totals }: Pick<TotaledTape, "session" | "items" | "totals">,
  expression: string,
  angleUnit: AngleUnit,
  editedItemId?: string,
): InputPreview | null {
  const evaluation = evaluateExpression(expression, angleUnit);
  if (!evaluation.ok) return null;
  const result = getLineAmount({ expression, result: evaluation.value });
  if (session.budget === null) return { result, budgetExcess: null };

  const editedItem = editedItemId ? items.find(({ id }) => id === editedItemId) : undefined;
  const line = { expression, result: result.value, excluded: editedItem?.excluded ?? false };
  const splice = { removed: editedItem ? [editedItem] : [], inserted: [line] };
  const nextTotal = getGrandTotal(updateTotals(totals, splice, session.roundsToCents));
  const { isExceeded, difference } = getBudgetStatus(session.budget, nextTotal);
  const raisesTotal = new ExactDecimal(nextTotal.value).greaterThan(getGrandTotal(totals).value);
  return { result, budgetExcess: isExceeded && raisesTotal ? difference : null };
}
