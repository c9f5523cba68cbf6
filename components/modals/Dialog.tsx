import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Button, ButtonRow } from "@/components/ui/Button";
import { useLocalization } from "@/lib/i18n/LocalizationContext";

import { useModal } from "./ModalContext";
import { ModalTitle } from "./ModalTitle";

interface DialogProps {
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function Dialog({ title, message, children }: DialogProps): ReactElement {
  const { dismissModal } = useModal();
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 items-center justify-center px-5"
      style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 8 }}
    >
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={dismissModal}
        className="w-full max-w-sm shrink rounded-3xl bg-card"
      >
        <ScrollView contentContainerClassName="gap-2 p-5">
          <ModalTitle title={title} />
          <AppText color="content-subtle">{message}</AppText>
          <View className="mt-3 gap-2">{children}</View>
        </ScrollView>
      </View>
    </View>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
}: ConfirmDialogProps): ReactElement {
  const { t } = useLocalization();
  const { closeModal } = useModal();
  return (
    <Dialog title={title} message={message}>
      <ButtonRow>
        <Button variant="secondary" label={t("common.cancel")} onPress={closeModal} />
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={() => {
            closeModal();
            onConfirm();
          }}
        />
      </ButtonRow>
    </Dialog>
  );
}
