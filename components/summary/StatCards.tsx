import type { ReactElement } from "react";
import { View } from "react-native";

import { NumberText } from "@/components/ui/NumberText";
import { Overline } from "@/components/ui/Overline";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { shortenQuotient } from "@/lib/tape/divideTotal";
import type { Summary } from "@/lib/tape/summary";
import type { ColorToken } from "@/lib/theme/palette";

const CARD_PADDING = 24;

interface StatCardProps {
  label: string;
  value: string;
  color?: ColorToken;
  /** The width of the row. A card with a long value takes a row for itself. */
  rowWidth: number;
}

function StatCard({ label, value, color = "content", rowWidth }: StatCardProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      className="min-w-[30%] max-w-full grow items-start rounded-button bg-card-inset px-3 py-2"
    >
      <Overline maxScale={1.4}>{label}</Overline>
      <NumberText variant="title" color={color} maxScale={1.5} fitWidth={rowWidth - CARD_PADDING}>
        {value}
      </NumberText>
    </View>
  );
}

export function StatCards({ summary, width }: { summary: Summary; width: number }): ReactElement {
  const { t, display, formatAmount, formatCount } = useLocalization();
  const { total, ranking, average, excludedSum } = summary;
  const amounts = [
    { label: t("summary.lowest"), amount: ranking[0]?.amount, color: "success" as const },
    {
      label: t("summary.average"),
      amount: average && display.precision === "auto" ? shortenQuotient(average, total) : average,
    },
    { label: t("summary.highest"), amount: ranking.at(-1)?.amount },
  ];
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <StatCard label={t("summary.count")} value={formatCount(ranking.length)} rowWidth={width} />
        <StatCard
          label={t("summary.excluded")}
          value={formatAmount(excludedSum)}
          rowWidth={width}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {amounts.map(
          ({ label, amount, color }) =>
            amount && (
              <StatCard
                key={label}
                label={label}
                value={formatAmount(amount)}
                color={color}
                rowWidth={width}
              />
            ),
        )}
      </View>
    </View>
  );
}
