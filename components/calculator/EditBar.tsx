import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { findItem } from "@/lib/state/itemActions";
import { endEdit } from "@/lib/state/itemEdit";

/** Names the line being edited, above the input. It takes no space otherwise. */
export function EditBar(): ReactElement | null {
  const app = useAppState();
  const { t } = useLocalization();
  const itemId = useStore(app.inputLine, ({ edit }) => edit?.itemId);
  const itemEntry = itemId ? findItem(app, itemId) : null;
  const text = itemEntry && t("input.editing", { lineNumber: itemEntry.index + 1 });
  useAnnouncement(text);
  if (!text) return null;

  return (
    <View className="flex-row items-center gap-2 bg-accent-tint ps-4">
      <Icon name="pencil-outline" size={16} color="accent-text" />
      <AppText variant="smallLabel" color="accent-text" maxScale={1.3} style={{ flexGrow: 1 }}>
        {text}
      </AppText>
      <Touchable
        label={t("common.cancel")}
        onPress={() => endEdit(app)}
        className="min-h-11 justify-center px-4 active:opacity-60"
      >
        <AppText variant="smallLabel" maxScale={1.3}>
          {t("common.cancel")}
        </AppText>
      </Touchable>
    </View>
  );
}
