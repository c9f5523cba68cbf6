import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { NumberText } from "@/components/ui/NumberText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useLocalization } from "@/lib/i18n/LocalizationContext";

import type { BreakdownEntry } from "./getBreakdown";

interface BreakdownRowProps {
  entry: BreakdownEntry;
  /** The absolute value that fills a bar. */
  maxMagnitude: number;
  width: number;
}

/** A labeled bar. A negative amount is drawn by its magnitude, in gray. */
export function BreakdownRow({ entry, maxMagnitude, width }: BreakdownRowProps): ReactElement {
  const { formatAmount } = useLocalization();
  const { label, detail, spokenDetail = detail, isLowest = false } = entry.getText();
  const amountText = formatAmount(entry.amount);
  const value = Number(entry.amount.value);
  const positiveColor = isLowest ? "success" : "accent";
  return (
    <View
      accessible
      aria-label={`${label}, ${amountText}, ${spokenDetail}`}
      className="gap-1.5 py-2"
    >
      <View className="flex-row flex-wrap items-center justify-end gap-x-2.5">
        <AppText style={{ flexGrow: 1, flexBasis: width / 3 }} numberOfLines={2}>
          {label}
        </AppText>
        <AppText
          variant="note"
          color={isLowest ? "success" : "content-subtle"}
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {detail}
        </AppText>
        <NumberText variant="label" fitWidth={width}>
          {amountText}
        </NumberText>
      </View>
      <View className="flex-row">
        <ProgressBar
          ratio={Math.abs(value) / maxMagnitude || 0}
          color={value < 0 ? "content-subtle" : positiveColor}
        />
      </View>
    </View>
  );
}
