import type { ReactElement } from "react";

import { FormSheet } from "@/components/modals/FormSheet";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { saveSession } from "@/lib/state/lifecycle";
import { renameSession } from "@/lib/state/savedSessionActions";
import type { WriteOutcome } from "@/lib/state/switchSession";
import { normalizeLabel } from "@/lib/tape/text";
import {
  DEFAULT_TITLE,
  MAX_ITEM_COUNT,
  MAX_TITLE_LENGTH,
  type Session,
  type TapeLine,
} from "@/lib/tape/types";

interface TitleSheetProps {
  session: Session;
  header: string;
  message?: string;
  submitLabel: string;
  writeTitle(title: string): Promise<WriteOutcome>;
}

function TitleSheet({
  session,
  header,
  message,
  submitLabel,
  writeTitle,
}: TitleSheetProps): ReactElement {
  const { t, formatTitle } = useLocalization();

  async function submitTitle(text: string): Promise<string | null> {
    const title = normalizeLabel(text);
    if (title === "") return t("session.titleRequired");
    const outcome = await writeTitle(title === t("tape.untitled") ? DEFAULT_TITLE : title);
    return outcome === "failed" ? t("snackbar.saveFailed") : null;
  }

  return (
    <FormSheet
      header={header}
      label={t("session.titleLabel")}
      initialText={formatTitle(session.title)}
      maxLength={MAX_TITLE_LENGTH}
      inputProps={{ selectTextOnFocus: true }}
      submitLabel={submitLabel}
      onSubmit={submitTitle}
    >
      {message && <AppText color="content-subtle">{message}</AppText>}
    </FormSheet>
  );
}

export function RenameSheet({ session }: { session: Session }): ReactElement {
  const app = useAppState();
  const { t } = useLocalization();
  return (
    <TitleSheet
      session={session}
      header={t("session.renameTitle")}
      submitLabel={t("common.rename")}
      writeTitle={(title) => renameSession(app, session.id, title)}
    />
  );
}

interface SaveSheetProps {
  session: Session;
  /** The calculation that did not fit on the full tape. */
  pendingLine?: TapeLine;
}

export function SaveSheet({ session, pendingLine }: SaveSheetProps): ReactElement {
  const app = useAppState();
  const { t, formatCount } = useLocalization();
  return (
    <TitleSheet
      session={session}
      header={t(pendingLine ? "session.fullTitle" : "tape.saveSession")}
      message={
        pendingLine
          ? t("session.fullMessage", { maxCount: formatCount(MAX_ITEM_COUNT) })
          : t("session.saveMessage")
      }
      submitLabel={t(pendingLine ? "session.saveAndStartNew" : "common.save")}
      writeTitle={(title) => saveSession(app, title, pendingLine)}
    />
  );
}
