import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { splitTotal } from "@/lib/tape/divideTotal";
import type { Amount } from "@/lib/tape/totals";

const MIN_SHARE_COUNT = 2;
const MAX_SHARE_COUNT = 99;

/** Shows an equal share of the total. It adds nothing to the tape. */
export function SplitSheet({ total }: { total: Amount }): ReactElement {
  const { t, formatInlineAmount } = useLocalization();
  const [shareCount, setShareCount] = useState(MIN_SHARE_COUNT);
  const { share, remainder } = splitTotal(total, shareCount);
  const countText = t("summary.splitBy", { shareCount });
  const shareText = t("summary.each", { amount: formatInlineAmount(share) });
  const totalText = `${t("tape.total")} ${formatInlineAmount(total)}`;
  useAnnouncement(`${countText}, ${shareText}`);

  return (
    <Sheet header={t("summary.split")}>
      <View accessible className="items-center gap-1 rounded-card bg-accent-tint px-3 py-5">
        <AppText variant="input" align="center" style={{ fontVariant: ["tabular-nums"] }}>
          {shareText}
        </AppText>
        <AppText variant="note" color="accent-text" align="center">
          {remainder
            ? `${totalText} · ${t("summary.leftOver", { amount: formatInlineAmount(remainder) })}`
            : totalText}
        </AppText>
      </View>
      <View className="mt-2 flex-row items-center rounded-card bg-card-inset p-1.5">
        <IconButton
          icon="minus"
          color="accent-text"
          label={t("summary.fewerShares")}
          disabled={shareCount === MIN_SHARE_COUNT}
          onPress={() => setShareCount(shareCount - 1)}
        />
        <AppText variant="label" align="center" style={{ flex: 1 }}>
          {countText}
        </AppText>
        <IconButton
          icon="plus"
          color="accent-text"
          label={t("summary.moreShares")}
          disabled={shareCount === MAX_SHARE_COUNT}
          onPress={() => setShareCount(shareCount + 1)}
        />
      </View>
    </Sheet>
  );
}
