import { type ReactElement, useRef, useState } from "react";

import { useModal } from "@/components/modals/ModalContext";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/ui/AppText";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { describeError } from "@/lib/i18n/describeError";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { pasteExpression } from "@/lib/state/inputActions";
import { getFreeItemCount } from "@/lib/state/itemActions";
import { isPastedList, parsePastedList } from "@/lib/transfer/parsePastedList";

import { ListPreviewSheet } from "./ListPreviewSheet";
import { PasteButton } from "./PasteButton";

/** Offers Paste. One line goes into the input; a list, or any text if `isList`, to a preview. */
export function PasteSheet({ isList = false }: { isList?: boolean }): ReactElement {
  const app = useAppState();
  const { t, display } = useLocalization();
  const { showModal, closeModal } = useModal();
  const [error, setError] = useState<string | null>(null);
  const hasPastedRef = useRef(false);
  const { numberLocale } = display;
  useAnnouncement(error);

  function pasteText(text: string): void {
    if (hasPastedRef.current) return;
    if (!isList && !isPastedList(text)) {
      hasPastedRef.current = true;
      pasteExpression(app, text, numberLocale);
      closeModal();
      return;
    }
    const list = parsePastedList(text, {
      numberLocale,
      angleUnit: app.tape.getState().session.angleUnit,
      now: app.getTimestamp(),
      capacity: getFreeItemCount(app),
    });
    if (list.ok) showModal(<ListPreviewSheet rows={list.rows} />);
    else setError(describeError(t, list));
  }

  return (
    <Sheet
      header={t(isList ? "paste.listTitle" : "paste.title")}
      footer={<PasteButton onPaste={pasteText} />}
    >
      <AppText color="content-subtle">{t(isList ? "paste.listHint" : "paste.hint")}</AppText>
      {error && (
        <AppText role="alert" color="danger" style={{ marginTop: 8 }}>
          {error}
        </AppText>
      )}
    </Sheet>
  );
}
