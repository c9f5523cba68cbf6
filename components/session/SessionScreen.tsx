import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { MenuRows } from "@/components/modals/MenuSheet";
import { useModal } from "@/components/modals/ModalContext";
import { Sheet } from "@/components/modals/Sheet";
import { openTab } from "@/components/shell/openTab";
import { Screen } from "@/components/shell/Screen";
import { Snackbar } from "@/components/shell/Snackbar";
import { SummarySheet } from "@/components/summary/SummarySheet";
import { BudgetBar } from "@/components/tape/BudgetBar";
import { ExportRows } from "@/components/tape/ExportRows";
import { TotalBar } from "@/components/tape/TotalBar";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import type { MenuAction } from "@/components/ui/MenuRow";
import { LoadingIndicator, StatusMessage } from "@/components/ui/StatusMessage";
import { useSavedTape } from "@/lib/hooks/useSavedTape";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { continueSession } from "@/lib/state/lifecycle";
import type { TotaledTape } from "@/lib/tape/totaledTape";

import { SavedTapeList } from "./SavedTapeList";
import { useDuplicateAction } from "./useDuplicateAction";

function openArchive(): void {
  openTab("/archive");
}

function NavigationBar({ children }: { children?: ReactNode }): ReactElement {
  const { t, direction } = useLocalization();
  return (
    <View className="-mx-2.5 flex-row items-center gap-1">
      <IconButton
        icon={direction === "rtl" ? "chevron-right" : "chevron-left"}
        color="content"
        label={t("common.back")}
        onPress={openArchive}
      />
      {children}
    </View>
  );
}

interface SavedSessionProps {
  tape: TotaledTape;
  matchedItemId?: string;
}

function SavedSession({ tape, matchedItemId }: SavedSessionProps): ReactElement {
  const app = useAppState();
  const { t, formatTitle } = useLocalization();
  const { showModal } = useModal();
  const { listWidth } = useScreenLayout();
  const { session, totals } = tape;
  const title = formatTitle(session.title);
  const showSummary = (): void => showModal(<SummarySheet tape={tape} />);
  const menuActions: MenuAction[] = [
    { icon: "chart-box-outline", label: t("summary.title"), onPerform: showSummary },
    useDuplicateAction(session.id),
  ];

  function showMenu(): void {
    showModal(
      <Sheet header={title}>
        <MenuRows actions={menuActions} />
        <ExportRows tape={tape} />
      </Sheet>,
    );
  }

  async function continueTape(): Promise<void> {
    await continueSession(app, session.id);
    if (app.tape.getState().session.id === session.id) openTab("/");
  }

  return (
    <>
      <NavigationBar>
        <AppText
          role="heading"
          variant="title"
          maxScale={1.3}
          numberOfLines={1}
          style={{ flex: 1 }}
        >
          {title}
        </AppText>
        <Badge label={t("session.readOnly")} />
        <IconButton icon="dots-vertical" label={t("tape.more")} onPress={showMenu} />
      </NavigationBar>
      <TotalBar totals={totals} width={listWidth} onPress={showSummary} />
      {session.budget !== null && <BudgetBar budget={session.budget} totals={totals} />}
      <View className="my-2 flex-1 overflow-hidden rounded-t-card">
        <SavedTapeList tape={tape} matchedItemId={matchedItemId} width={listWidth} />
        <Snackbar edge="bottom" />
      </View>
      <View>
        <Button label={t("session.continue")} onPress={continueTape} />
      </View>
    </>
  );
}

interface SessionScreenProps {
  sessionId: string;
  matchedItemId?: string;
}

/** A saved session, read-only until the user continues it. */
export function SessionScreen({ sessionId, matchedItemId }: SessionScreenProps): ReactElement {
  const { t } = useLocalization();
  const { state, retry } = useSavedTape(sessionId);
  return (
    <Screen hasBottomInset>
      {state.status === "ready" ? (
        <SavedSession tape={state.tape} matchedItemId={matchedItemId} />
      ) : (
        <NavigationBar />
      )}
      {state.status === "loading" && <LoadingIndicator />}
      {state.status === "notFound" && (
        <StatusMessage
          icon="file-question-outline"
          title={t("session.notFoundTitle")}
          message={t("session.notFoundMessage")}
        >
          <Button label={t("session.goToArchive")} onPress={openArchive} />
        </StatusMessage>
      )}
      {state.status === "failed" && (
        <StatusMessage
          isError
          icon="alert-circle-outline"
          title={t("session.readFailed")}
          message={t("archive.readFailedMessage")}
        >
          <Button label={t("common.tryAgain")} onPress={retry} />
        </StatusMessage>
      )}
    </Screen>
  );
}
