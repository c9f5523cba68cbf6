import { describeExpression } from "@/lib/calculator/display/describeExpression";
import { hasTrigonometry } from "@/lib/calculator/display/hasTrigonometry";
import { getLineAmount, getRoundingEffect } from "@/lib/tape/totals";
import type { TapeLine } from "@/lib/tape/types";

import type { Localization } from "./createLocalization";

/** Returns a canonical expression in the words that a screen reader speaks. */
export function getSpokenExpression({ t, display }: Localization, expression: string): string {
  return describeExpression(expression, display.numberLocale, (symbol) => t(`keys.${symbol}`));
}

/** Returns "3 times 1.15 equals 3.45", or the number alone where the expression is that number. */
export function describeCalculation(localization: Localization, line: TapeLine): string {
  const expression = getSpokenExpression(localization, line.expression);
  const result = localization.formatAmount(getLineAmount(line));
  return expression === result ? result : localization.t("item.equation", { expression, result });
}

/** Returns a tape line as one sentence for a screen reader. */
export function describeLine(
  localization: Localization,
  line: TapeLine,
  lineNumber: number,
  roundsToCents = false,
): string {
  const { t, formatAmount } = localization;
  const roundedAmount = getRoundingEffect(line, roundsToCents);
  return [
    t("item.line", { lineNumber }),
    line.note,
    describeCalculation(localization, line),
    hasTrigonometry(line.expression) && t(`angle.${line.angleUnit}`),
    roundedAmount && t("item.countsAs", { amount: formatAmount(roundedAmount) }),
    line.excluded && t("item.excluded"),
  ]
    .filter(Boolean)
    .join(", ");
}
