import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useModal } from "@/components/modals/ModalContext";
import { RenameSheet } from "@/components/session/TitleSheets";
import { SummarySheet } from "@/components/summary/SummarySheet";
import { BudgetBar } from "@/components/tape/BudgetBar";
import { CompactTotal, TotalBar } from "@/components/tape/TotalBar";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";

import { TapeMenu } from "./TapeMenu";
import { useToolbarActions } from "./useToolbarActions";

/** The width that the title and the menu button keep in a one-line bar. */
const COMPACT_RESERVED_WIDTH = 110;

function TitleButton({ subtitle }: { subtitle?: string }): ReactElement {
  const app = useAppState();
  const { t, formatTitle } = useLocalization();
  const { showModal } = useModal();
  const title = formatTitle(useStore(app.tape, ({ session }) => session.title));
  return (
    <Touchable
      label={t("tape.renameLabel", { title })}
      onPress={() => showModal(<RenameSheet session={app.tape.getState().session} />)}
      className="min-h-11 flex-1 justify-center pe-1.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-1">
        <AppText variant="title" maxScale={subtitle ? 0.95 : 1.3} numberOfLines={1}>
          {title}
        </AppText>
        <Icon name="pencil-outline" size={15} color="content-subtle" />
      </View>
      {subtitle && (
        <AppText variant="lineNumber" color="content-subtle" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </Touchable>
  );
}

function Toolbar(): ReactElement[] {
  return useToolbarActions().map(({ icon, label, disabled, onPerform }) => (
    <IconButton key={icon} icon={icon} label={label} disabled={disabled} onPress={onPerform} />
  ));
}

export function TopBar({ width }: { width: number }): ReactElement {
  const app = useAppState();
  const { t, formatItemCounts } = useLocalization();
  const { showModal } = useModal();
  const { isCompact } = useScreenLayout();
  const totals = useStore(app.tape, (tape) => tape.totals);
  const budget = useStore(app.tape, ({ session }) => session.budget);
  const showSummary = (): void => showModal(<SummarySheet tape={app.tape.getState()} isActive />);

  return (
    <View className={isCompact ? "pb-1" : "pb-2"} style={{ width }}>
      <View className="-me-2.5 flex-row items-center">
        <TitleButton subtitle={isCompact ? formatItemCounts(totals) : undefined} />
        {isCompact ? (
          <CompactTotal
            totals={totals}
            width={width - COMPACT_RESERVED_WIDTH}
            onPress={showSummary}
          />
        ) : (
          <Toolbar />
        )}
        <IconButton
          icon="dots-vertical"
          label={t("tape.more")}
          onPress={() => showModal(<TapeMenu />)}
        />
      </View>
      {!isCompact && <TotalBar totals={totals} width={width} onPress={showSummary} />}
      {budget !== null && <BudgetBar budget={budget} totals={totals} />}
    </View>
  );
}
