import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { NumberText } from "@/components/ui/NumberText";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { getDayDate } from "@/lib/tape/days";
import type { TapeTotals } from "@/lib/tape/totals";

import { DashedRule } from "./DashedRule";

interface DayHeadingProps {
  dayKey: number;
  totals: TapeTotals;
  width: number;
}

/** A day's date and subtotal, on a tape that spans several days. */
export function DayHeading({ dayKey, totals, width }: DayHeadingProps): ReactElement {
  const { t, formatDate, formatTotal } = useLocalization();
  const date = formatDate(getDayDate(dayKey), "date");
  const total = formatTotal(totals);
  return (
    <View>
      <DashedRule />
      <View
        accessible
        role="heading"
        aria-label={t("tape.dayLabel", { date, total })}
        className="flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-2"
      >
        <AppText variant="smallLabel" color="accent-text" style={{ flexGrow: 1 }}>
          {date}
        </AppText>
        <NumberText variant="smallLabel" color="accent-text" fitWidth={width - 32}>
          {total}
        </NumberText>
      </View>
    </View>
  );
}
