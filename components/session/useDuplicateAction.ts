import { openTab } from "@/components/shell/openTab";
import type { MenuAction } from "@/components/ui/MenuRow";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { duplicateSession } from "@/lib/state/lifecycle";

/** Opens a copy of a saved session in the Calculator tab. */
export function useDuplicateAction(sessionId: string): MenuAction {
  const app = useAppState();
  const { t } = useLocalization();
  return {
    icon: "content-duplicate",
    label: t("session.duplicate"),
    onPerform: async () => {
      if ((await duplicateSession(app, sessionId)) === "done") openTab("/");
    },
  };
}
