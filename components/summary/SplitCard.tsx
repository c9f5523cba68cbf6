import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { announceText } from "@/lib/platform/screenReader";
import { splitTotal } from "@/lib/tape/shares";
import type { Amount } from "@/lib/tape/totals";

const MIN_SHARE_COUNT = 2;
const MAX_SHARE_COUNT = 99;

/** Shows an equal share of the total. It adds nothing to the tape. */
export function SplitCard({ total }: { total: Amount }): ReactElement {
  const { t, formatInlineAmount } = useLocalization();
  const [shareCount, setShareCount] = useState(MIN_SHARE_COUNT);
  const { remainder } = splitTotal(total, shareCount);
  const describeShare = (count: number): string =>
    t("summary.each", { amount: formatInlineAmount(splitTotal(total, count).share) });

  function changeShareCount(count: number): void {
    setShareCount(count);
    announceText(`${t("summary.splitBy", { shareCount: count })}, ${describeShare(count)}`);
  }

  return (
    <View className="flex-row items-center gap-2 rounded-button bg-canvas py-2 pe-2 ps-3">
      <View accessible className="flex-1">
        <AppText variant="note" color="content-subtle">
          {t("summary.splitBy", { shareCount })}
        </AppText>
        <AppText variant="label" style={{ fontVariant: ["tabular-nums"] }}>
          {describeShare(shareCount)}
        </AppText>
        {remainder && (
          <AppText variant="note" color="content-subtle">
            {t("summary.leftOver", { amount: formatInlineAmount(remainder) })}
          </AppText>
        )}
      </View>
      <View className="flex-row rounded-full bg-card">
        <IconButton
          icon="minus"
          color="accent-text"
          label={t("summary.fewerShares")}
          disabled={shareCount === MIN_SHARE_COUNT}
          onPress={() => changeShareCount(shareCount - 1)}
        />
        <IconButton
          icon="plus"
          color="accent-text"
          label={t("summary.moreShares")}
          disabled={shareCount === MAX_SHARE_COUNT}
          onPress={() => changeShareCount(shareCount + 1)}
        />
      </View>
    </View>
  );
}
