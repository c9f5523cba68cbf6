import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useTheme } from "@/lib/theme/ThemeContext";

import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface StatusMessageProps {
  icon?: IconName;
  title?: string;
  message?: string;
  isError?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state, centered in the available space. */
export function StatusMessage({
  icon,
  title,
  message,
  isError = false,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center p-4"
    >
      <View className="w-full max-w-72 items-center gap-3">
        {icon && <IconTile icon={icon} isLarge isDanger={isError} />}
        <View className="gap-1">
          {title && (
            <AppText role="heading" variant="title" align="center" maxScale={1.5}>
              {title}
            </AppText>
          )}
          {message && (
            <AppText color="content-subtle" align="center" maxScale={1.6}>
              {message}
            </AppText>
          )}
        </View>
        {children && <View className="mt-2 w-full gap-2">{children}</View>}
      </View>
    </ScrollView>
  );
}

export function LoadingIndicator(): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="grow items-center justify-center p-4"
    >
      <ActivityIndicator size="large" color={colors.accent} />
    </View>
  );
}
