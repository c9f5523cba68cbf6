import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useCopyActions } from "@/lib/hooks/useCopyActions";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";

/** Stays up while the write queue has a failed entry. Tapping it retries. */
export function SaveFailureBanner(): ReactElement | null {
  const app = useAppState();
  const { t } = useLocalization();
  const { copyTable } = useCopyActions();
  const hasFailed = useStore(app.writeQueue.status, (status) => status.hasFailed);
  const isVisible = useIsFocused() && hasFailed;
  const message = t("snackbar.saveFailed");
  useAnnouncement(isVisible ? message : null);
  if (!isVisible) return null;

  return (
    <View className="mb-1 flex-row rounded-button bg-danger-tint">
      <Touchable
        label={message}
        onPress={app.writeQueue.flush}
        className="min-h-11 flex-1 flex-row items-center gap-2 py-1 ps-3 active:opacity-60"
      >
        <Icon name="alert-circle-outline" size={18} color="danger" />
        <AppText variant="smallLabel" color="danger" maxScale={1.1}>
          {message}
        </AppText>
      </Touchable>
      <Touchable
        label={t("menu.copyTable")}
        onPress={() => copyTable(app.tape.getState().items)}
        className="max-w-[42%] justify-center px-3 py-1 active:opacity-60"
      >
        <AppText variant="smallLabel" align="end" maxScale={1.1}>
          {t("menu.copyTable")}
        </AppText>
      </Touchable>
    </View>
  );
}
