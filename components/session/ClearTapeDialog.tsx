import type { ReactElement } from "react";

import { ConfirmDialog, Dialog } from "@/components/modals/Dialog";
import { useModal } from "@/components/modals/ModalContext";
import { Button } from "@/components/ui/Button";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { clearTape } from "@/lib/state/itemActions";
import { startNewSession } from "@/lib/state/lifecycle";
import type { Session } from "@/lib/tape/types";

/** For a continued session, the primary action keeps its lines in the Archive. */
export function ClearTapeDialog({ session }: { session: Session }): ReactElement {
  const app = useAppState();
  const { t, formatTitle } = useLocalization();
  const { closeModal } = useModal();

  if (session.savedAt === null) {
    return (
      <ConfirmDialog
        isDestructive
        title={t("session.clearTitle")}
        message={t("session.clearMessage")}
        confirmLabel={t("tape.clear")}
        onConfirm={() => clearTape(app)}
      />
    );
  }

  return (
    <Dialog
      title={t("session.clearTitle")}
      message={t("session.clearSavedMessage", { title: formatTitle(session.title) })}
    >
      <Button
        label={t("session.keepAndStartNew")}
        onPress={() => {
          closeModal();
          void startNewSession(app);
        }}
      />
      <Button
        variant="dangerTinted"
        label={t("tape.clear")}
        onPress={() => {
          closeModal();
          clearTape(app);
        }}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={closeModal} />
    </Dialog>
  );
}
