import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, useTextScale } from "@/components/ui/AppText";
import { NumberText } from "@/components/ui/NumberText";
import { Overline } from "@/components/ui/Overline";
import { Touchable } from "@/components/ui/Touchable";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import type { TapeTotals } from "@/lib/tape/totals";
import { TEXT_VARIANTS, estimateNumberWidth, estimateTextWidth } from "@/lib/theme/typography";

interface TotalProps {
  totals: TapeTotals;
  width: number;
  onPress(): void;
}

const MIN_LABEL_WIDTH = 80;
/** A total that would shrink below this part of its size moves to its own line. */
const MIN_SHRINK_RATIO = 0.6;

function useTotalText(totals: TapeTotals): { total: string; counts: string; label: string } {
  const { t, formatTotal, formatItemCounts } = useLocalization();
  const total = formatTotal(totals);
  const counts = formatItemCounts(totals);
  return { total, counts, label: t("tape.totalLabel", { total, counts }) };
}

/** The grand total with the item counts. Pressing it opens the Summary. */
export function TotalBar({ totals, width, onPress }: TotalProps): ReactElement {
  const { t } = useLocalization();
  const { total, counts, label } = useTotalText(totals);
  const labelWidth = Math.max(
    MIN_LABEL_WIDTH,
    estimateTextWidth(counts) * TEXT_VARIANTS.note.fontSize,
  );
  const inlineWidth = width - labelWidth * useTextScale("note", 1.3);
  const naturalWidth = estimateNumberWidth(total) * TEXT_VARIANTS.total.fontSize;
  const isStacked = naturalWidth * MIN_SHRINK_RATIO > inlineWidth;
  return (
    <Touchable
      label={label}
      accessibilityHint={t("tape.totalHint")}
      onPress={onPress}
      className={`min-h-12 active:opacity-60 ${isStacked ? "" : "flex-row items-center gap-2"}`}
    >
      <View className={isStacked ? "flex-row items-center justify-between gap-3" : "flex-1"}>
        <Overline maxScale={1.3}>{t("tape.total")}</Overline>
        <AppText variant="note" color="content-subtle" maxScale={1.3}>
          {counts}
        </AppText>
      </View>
      <View className="items-end">
        <NumberText testID="total" variant="total" fitWidth={isStacked ? width : inlineWidth}>
          {total}
        </NumberText>
      </View>
    </Touchable>
  );
}

/** The total alone, for a one-line top bar. */
export function CompactTotal({ totals, width, onPress }: TotalProps): ReactElement {
  const { t } = useLocalization();
  const { total, label } = useTotalText(totals);
  return (
    <Touchable
      label={label}
      accessibilityHint={t("tape.totalHint")}
      onPress={onPress}
      className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
    >
      <NumberText testID="total" variant="total" maxScale={0.7} fitWidth={width}>
        {total}
      </NumberText>
    </Touchable>
  );
}
