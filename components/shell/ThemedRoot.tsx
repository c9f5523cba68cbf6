import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useLocalization } from "@/lib/i18n/LocalizationContext";
import type { ColorToken } from "@/lib/theme/palette";
import { useTheme } from "@/lib/theme/ThemeContext";

interface ThemedRootProps {
  background: ColorToken;
  isInert?: boolean;
  children: ReactNode;
}

/**
 * The root view of a native window: gesture root, color variables and layout direction. A modal
 * inherits none of these, so it has its own.
 */
export function ThemedRoot({
  background,
  isInert = false,
  children,
}: ThemedRootProps): ReactElement {
  const { colors } = useTheme();
  const { direction } = useLocalization();
  const colorVariables = vars(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, color])),
  );
  // React Native Web resolves `start` and `end` from `dir`. Native views use the style.
  const webDirectionProps = { dir: direction };
  return (
    <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor: colors[background] }}>
      <View
        className="flex-1"
        pointerEvents={isInert ? "none" : "auto"}
        style={colorVariables}
        {...webDirectionProps}
      >
        {children}
      </View>
    </GestureHandlerRootView>
  );
}
