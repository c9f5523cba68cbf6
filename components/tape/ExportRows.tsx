import { type ReactElement, useRef } from "react";
import { Share } from "react-native";

import { ConfirmDialog } from "@/components/modals/Dialog";
import { MenuRows } from "@/components/modals/MenuSheet";
import { useModal } from "@/components/modals/ModalContext";
import { MenuRow } from "@/components/ui/MenuRow";
import { useCopyActions } from "@/lib/hooks/useCopyActions";
import { formatLocalizedReceipt } from "@/lib/i18n/formatLocalizedReceipt";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { showSnackbar } from "@/lib/state/snackbar";
import type { TotaledTape } from "@/lib/tape/totaledTape";

/** Android's share intent fails on text near 500 KB. */
const MAX_SHARE_LENGTH = 100_000;

/** The menu rows that take a tape out of the app. They work from memory. */
export function ExportRows({ tape }: { tape: TotaledTape }): ReactElement {
  const app = useAppState();
  const localization = useLocalization();
  const { t } = localization;
  const { showModal, closeModal } = useModal();
  const { copyText, copyTable } = useCopyActions();
  const isSharingRef = useRef(false);
  const disabled = tape.items.length === 0;

  async function shareReceipt(): Promise<void> {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    const receipt = formatLocalizedReceipt(localization, tape);
    if (receipt.length > MAX_SHARE_LENGTH) {
      showModal(
        <ConfirmDialog
          title={t("share.tooLongTitle")}
          message={t("share.tooLongMessage")}
          confirmLabel={t("share.copyReceipt")}
          onConfirm={() => copyText(receipt)}
        />,
      );
      return;
    }
    // The menu stays open meanwhile: iOS cannot present the share sheet from a closing modal.
    await Share.share({ message: receipt }).catch(() => showSnackbar(app, { type: "shareFailed" }));
    closeModal();
  }

  return (
    <>
      <MenuRow
        icon="share-variant-outline"
        label={t("menu.share")}
        disabled={disabled}
        onPerform={shareReceipt}
      />
      <MenuRows
        actions={[
          {
            icon: "table",
            label: t("menu.copyTable"),
            disabled,
            onPerform: () => copyTable(tape.items),
          },
        ]}
      />
    </>
  );
}
