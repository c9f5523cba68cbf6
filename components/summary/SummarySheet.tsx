import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";

import { useModal } from "@/components/modals/ModalContext";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { NumberText } from "@/components/ui/NumberText";
import { Overline } from "@/components/ui/Overline";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useCopyActions } from "@/lib/hooks/useCopyActions";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { computeSummary } from "@/lib/tape/summary";
import type { TotaledTape } from "@/lib/tape/totaledTape";
import { type TapeTotals, getGrandTotal } from "@/lib/tape/totals";
import { SHEET_PADDING } from "@/lib/theme/layout";
import { useTheme } from "@/lib/theme/ThemeContext";

import { BreakdownRow } from "./BreakdownRow";
import { BREAKDOWN_KINDS, type BreakdownKind, getBreakdown } from "./getBreakdown";
import { PercentageSheet } from "./PercentageSheet";
import { SplitSheet } from "./SplitSheet";
import { StatCards } from "./StatCards";

/** The total card's padding and copy button. */
const TOTAL_RESERVED_WIDTH = 68;

function TotalCard({ totals, width }: { totals: TapeTotals; width: number }): ReactElement {
  const { t, formatTotal } = useLocalization();
  const { closeModal } = useModal();
  const { copyAmount } = useCopyActions();
  return (
    <View className="flex-row items-center rounded-button bg-accent-tint py-2 pe-2 ps-3">
      <View accessible className="flex-1 items-start">
        <Overline color="accent-text" maxScale={1.4}>
          {t("tape.total")}
        </Overline>
        <NumberText variant="screenTitle" fitWidth={width - TOTAL_RESERVED_WIDTH}>
          {formatTotal(totals)}
        </NumberText>
      </View>
      <IconButton
        icon="content-copy"
        color="accent-text"
        label={t("summary.copyTotal")}
        onPress={() => {
          closeModal();
          void copyAmount(getGrandTotal(totals));
        }}
      />
    </View>
  );
}

interface SummarySheetProps {
  tape: TotaledTape;
  /** Whether `tape` is the active one, which can take a percentage line. */
  isActive?: boolean;
}

export function SummarySheet({ tape, isActive = false }: SummarySheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { showModal } = useModal();
  const { sheetContentWidth: width, isCompact } = useScreenLayout();
  // On a short screen or under large text, a fixed footer would leave too little room to scroll.
  const hasFixedTools = !useTheme().hasLargeText && !isCompact;
  const [kind, setKind] = useState<BreakdownKind>("ranked");
  const summary = computeSummary(tape);
  const entries = getBreakdown(localization, tape, summary.ranking, kind);
  const maxMagnitude = entries.reduce(
    (max, { amount }) => Math.max(max, Math.abs(Number(amount.value))),
    0,
  );

  const tools = entries.length > 0 && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="tinted"
        icon="call-split"
        label={t("summary.split")}
        onPress={() => showModal(<SplitSheet total={summary.total} />)}
      />
      {isActive && (
        <Button
          variant="tinted"
          icon="percent-outline"
          label={t("percentage.title")}
          onPress={() => showModal(<PercentageSheet tape={tape} />)}
        />
      )}
    </View>
  );

  const header = (
    <View className="gap-2">
      <TotalCard totals={tape.totals} width={width} />
      <StatCards summary={summary} width={width} />
      {!hasFixedTools && tools}
      {entries.length === 0 ? (
        <AppText color="content-subtle" align="center" style={{ padding: 16 }}>
          {t("summary.empty")}
        </AppText>
      ) : (
        <SegmentedControl
          label={t("summary.breakdown")}
          segments={BREAKDOWN_KINDS.map((value) => ({ value, text: t(`summary.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
    </View>
  );

  return (
    <Sheet isList header={t("summary.title")} footer={hasFixedTools && tools}>
      <FlatList
        data={entries}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: SHEET_PADDING }}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <BreakdownRow entry={item} maxMagnitude={maxMagnitude} width={width} />
        )}
      />
    </Sheet>
  );
}
