import { useStore } from "zustand";

import { useModal } from "@/components/modals/ModalContext";
import { ClearTapeDialog } from "@/components/session/ClearTapeDialog";
import { SaveSheet } from "@/components/session/TitleSheets";
import type { MenuAction } from "@/components/ui/MenuRow";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { startNewSession } from "@/lib/state/lifecycle";

/** New session, Save and Clear tape: in the top bar, or in its menu where the bar is one line. */
export function useToolbarActions(): MenuAction[] {
  const app = useAppState();
  const { t } = useLocalization();
  const { showModal } = useModal();
  const isEmpty = useStore(app.tape, ({ items }) => items.length === 0);
  return [
    {
      icon: "file-plus-outline",
      label: t("tape.newSession"),
      onPerform: () => startNewSession(app),
    },
    {
      icon: "content-save-outline",
      label: t("tape.saveSession"),
      disabled: isEmpty,
      onPerform: () => showModal(<SaveSheet session={app.tape.getState().session} />),
    },
    {
      icon: "trash-can-outline",
      label: t("tape.clear"),
      disabled: isEmpty,
      onPerform: () => showModal(<ClearTapeDialog session={app.tape.getState().session} />),
    },
  ];
}
