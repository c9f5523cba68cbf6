import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { getBudgetStatus } from "@/lib/tape/budget";
import { type TapeTotals, getGrandTotal } from "@/lib/tape/totals";

export function BudgetBar({
  budget,
  totals,
}: {
  budget: string;
  totals: TapeTotals;
}): ReactElement {
  const { t, formatInlineAmount } = useLocalization();
  const { isExceeded, difference, spentRatio } = getBudgetStatus(budget, getGrandTotal(totals));
  const color = isExceeded ? "danger" : "success";
  const text = t(isExceeded ? "budget.over" : "budget.left", {
    amount: formatInlineAmount(difference),
  });
  return (
    <View
      accessible
      aria-label={`${t("budget.title")}, ${text}`}
      className="flex-row items-center gap-3"
    >
      <ProgressBar ratio={spentRatio} color={color} />
      <AppText
        variant="smallLabel"
        color={color}
        maxScale={1.3}
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {text}
      </AppText>
    </View>
  );
}
