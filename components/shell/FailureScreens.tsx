import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { ConfirmDialog } from "@/components/modals/Dialog";
import { useModal } from "@/components/modals/ModalContext";
import { openTab } from "@/components/shell/openTab";
import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import type { StoreFailure } from "@/lib/state/launchApp";

import { SafeArea } from "./Screen";

interface LaunchFailureScreenProps {
  failure: StoreFailure;
  isPending: boolean;
  onRetry(): void;
  onReset(): void;
}

/** Explains why the database did not open. Only a corrupt one offers a reset. */
export function LaunchFailureScreen({
  failure,
  isPending,
  onRetry,
  onReset,
}: LaunchFailureScreenProps): ReactElement {
  const { t } = useLocalization();
  const { showModal } = useModal();

  function confirmReset(): void {
    showModal(
      <ConfirmDialog
        isDestructive
        title={t("failure.resetTitle")}
        message={t("failure.resetMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={onReset}
      />,
    );
  }

  return (
    <SafeArea hasBottomInset>
      <StatusMessage
        isError
        icon="database-alert-outline"
        title={t("failure.openTitle")}
        message={t(`failure.${failure}`)}
      >
        <Button label={t("common.tryAgain")} disabled={isPending} onPress={onRetry} />
        {failure === "corrupt" && (
          <Button
            variant="dangerTinted"
            label={t("failure.reset")}
            disabled={isPending}
            onPress={confirmReset}
          />
        )}
      </StatusMessage>
    </SafeArea>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLocalization();
  return (
    <SafeArea hasBottomInset>
      <StatusMessage
        isError
        icon="alert-circle-outline"
        title={t("failure.crashTitle")}
        message={t("failure.crashMessage")}
      >
        <Button label={t("common.tryAgain")} onPress={resetErrorBoundary} />
      </StatusMessage>
    </SafeArea>
  );
}

export function NotFoundScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <SafeArea hasBottomInset>
      <StatusMessage icon="map-marker-question-outline" title={t("failure.pageNotFound")}>
        <Button label={t("failure.goToCalculator")} onPress={() => openTab("/")} />
      </StatusMessage>
    </SafeArea>
  );
}
