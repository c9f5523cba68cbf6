import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { MenuRows } from "@/components/modals/MenuSheet";
import { useModal } from "@/components/modals/ModalContext";
import { Sheet } from "@/components/modals/Sheet";
import { PasteSheet } from "@/components/paste/PasteSheet";
import { SummarySheet } from "@/components/summary/SummarySheet";
import { ExportRows } from "@/components/tape/ExportRows";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { MenuAction } from "@/components/ui/MenuRow";
import { Toggle } from "@/components/ui/Toggle";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { redoChange } from "@/lib/state/history";
import { setRoundsToCents } from "@/lib/state/sessionActions";
import { getBudgetAmount } from "@/lib/tape/budget";

import { BudgetSheet } from "./BudgetSheet";
import { useToolbarActions } from "./useToolbarActions";

/** The overflow menu of the active tape. */
export function TapeMenu(): ReactElement {
  const app = useAppState();
  const { t, formatAmount, formatTitle } = useLocalization();
  const { showModal } = useModal();
  const { isCompact } = useScreenLayout();
  const toolbarActions = useToolbarActions();
  const tape = useStore(app.tape);
  const { title, budget, roundsToCents } = tape.session;

  const redoAction: MenuAction = {
    icon: "redo-variant",
    label: t("common.redo"),
    onPerform: () => redoChange(app),
  };
  const actions: MenuAction[] = [
    ...(tape.redoStack.length > 0 ? [redoAction] : []),
    ...(isCompact ? toolbarActions : []),
    {
      icon: "chart-box-outline",
      label: t("summary.title"),
      onPerform: () => showModal(<SummarySheet tape={tape} isActive />),
    },
    {
      icon: "wallet-outline",
      label: t("budget.title"),
      value: budget === null ? undefined : formatAmount(getBudgetAmount(budget)),
      onPerform: () => showModal(<BudgetSheet budget={budget} />),
    },
    {
      icon: "clipboard-list-outline",
      label: t("paste.listTitle"),
      onPerform: () => showModal(<PasteSheet isList />),
    },
  ];

  return (
    <Sheet header={formatTitle(title)}>
      <MenuRows actions={actions} />
      <ExportRows tape={tape} />
      <View className="flex-row items-center gap-3.5 border-t border-divider py-2.5">
        <Icon name="cash-register" size={22} />
        <View className="flex-1">
          <AppText aria-hidden variant="option">
            {t("menu.roundToCents")}
          </AppText>
          <AppText variant="note" color="content-subtle">
            {t("menu.roundToCentsHint")}
          </AppText>
        </View>
        <Toggle
          label={t("menu.roundToCents")}
          value={roundsToCents}
          onChange={(value) => setRoundsToCents(app, value)}
        />
      </View>
    </Sheet>
  );
}
