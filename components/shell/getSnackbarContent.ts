import { openTab } from "@/components/shell/openTab";
import type { ScreenReaderAction } from "@/components/ui/Touchable";
import type { Localization } from "@/lib/i18n/createLocalization";
import { searchArchive } from "@/lib/state/archiveActions";
import { redoChange, undoChange } from "@/lib/state/history";
import { excludeItems } from "@/lib/state/itemActions";
import type { AppState, SnackbarMessage } from "@/lib/state/types";

export interface SnackbarContent {
  text: string;
  action?: ScreenReaderAction;
}

export function getSnackbarContent(
  app: AppState,
  { t, formatTitle }: Localization,
  message: SnackbarMessage,
): SnackbarContent {
  const undoAction = { label: t("common.undo"), onPerform: () => undoChange(app) };
  switch (message.type) {
    case "undone":
      return {
        text: t(`undone.${message.kind}`),
        action: { label: t("common.redo"), onPerform: () => redoChange(app) },
      };
    case "itemDeleted":
    case "tapeCleared":
      return { text: t(`snackbar.${message.type}`), action: undoAction };
    case "listAdded":
      return { text: t("snackbar.listAdded", { count: message.count }), action: undoAction };
    case "resultReused": {
      const { sourceItemIds, lineNumber } = message;
      return {
        text:
          sourceItemIds.length === 1
            ? t("snackbar.resultReused", { lineNumber })
            : t("snackbar.resultsReused"),
        action: {
          label: t("item.exclude"),
          onPerform: () => excludeItems(app, sourceItemIds),
        },
      };
    }
    case "sessionSaved":
      return {
        text: t("snackbar.sessionSaved", { title: formatTitle(message.title) }),
        action: {
          label: t("snackbar.view"),
          onPerform: () => {
            // An earlier search could hide the session.
            void searchArchive(app, "", t("tape.untitled"));
            openTab("/archive");
          },
        },
      };
    default:
      return { text: t(`snackbar.${message.type}`) };
  }
}
