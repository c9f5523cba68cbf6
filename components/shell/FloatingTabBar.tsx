import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useTheme } from "@/lib/theme/ThemeContext";

const TABS = [
  { routeName: "index", labelKey: "tabs.calculator", icon: "calculator-variant" },
  { routeName: "archive", labelKey: "tabs.archive", icon: "archive" },
  { routeName: "settings", labelKey: "tabs.settings", icon: "cog" },
] as const;

/** The home indicator needs less room than its inset. Android's buttons need all of theirs. */
const HOME_INDICATOR_OVERLAP = process.env.EXPO_OS === "android" ? 0 : 8;

export function FloatingTabBar({ state, insets, navigateToTab }: BottomTabBarProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { isCompact, isSideBySide, listWidth } = useScreenLayout();
  const isInline = isCompact && isSideBySide;
  const gap = isCompact ? 4 : 8;

  return (
    <View
      className="items-center bg-canvas"
      style={{
        paddingTop: gap - 3,
        paddingBottom: Math.max(insets.bottom - HOME_INDICATOR_OVERLAP, gap),
      }}
    >
      <View
        role="tablist"
        className="flex-row rounded-card bg-card"
        style={{
          width: listWidth + 8,
          height: isInline ? 44 : isCompact ? 50 : 56,
          boxShadow: `0 3px 10px ${colors.shadow}`,
        }}
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          const isSelected = route === state.routes[state.index];
          const color = isSelected ? "accent-text" : "content-subtle";
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              label={t(labelKey)}
              onPress={() => route && navigateToTab(route.key)}
              className={`flex-1 items-center justify-center active:opacity-50 ${isInline ? "flex-row gap-2" : "gap-px"}`}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <AppText variant="caption" color={color} maxScale={1.15} numberOfLines={1}>
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
