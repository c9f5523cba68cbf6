import { useLocales } from "expo-localization";
import { DefaultTheme, LocaleProvider, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, use, useEffect, useLayoutEffect } from "react";
import { Appearance, useColorScheme, useWindowDimensions } from "react-native";

import { createLocalization } from "@/lib/i18n/createLocalization";
import { LocalizationContext } from "@/lib/i18n/LocalizationContext";
import type { Settings } from "@/lib/settings/settings";
import { getPalette } from "@/lib/theme/palette";
import { FontScaleContext, ThemeContext } from "@/lib/theme/ThemeContext";

import { ThemedRoot } from "./ThemedRoot";

const LARGE_FONT_SCALE = 1.3;

interface PresentationProviderProps {
  settings: Settings;
  children: ReactNode;
}

/** Provides the theme and the language, and follows the system's where the settings say so. */
export function PresentationProvider({
  settings,
  children,
}: PresentationProviderProps): ReactElement {
  const { theme, accent, language, numberFormat, precision } = settings;
  const localization = createLocalization({ language, numberFormat, precision }, useLocales());
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;
  const colors = getPalette(scheme, accent);
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { ...DefaultTheme.colors, background: colors.canvas },
  };
  const systemFontScale = useWindowDimensions().fontScale;
  const fontScale = use(FontScaleContext) ?? systemFontScale;

  // Native parts, such as the keyboard and the share sheet, follow the app's choice too.
  useLayoutEffect(() => Appearance.setColorScheme(theme === "system" ? "auto" : theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(colors.canvas), [colors.canvas]);

  return (
    <LocalizationContext value={localization}>
      <ThemeContext
        value={{ scheme, colors, fontScale, hasLargeText: fontScale > LARGE_FONT_SCALE }}
      >
        <LocaleProvider direction={localization.direction}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <ThemeProvider value={navigationTheme}>
            <ThemedRoot background="canvas">{children}</ThemedRoot>
          </ThemeProvider>
        </LocaleProvider>
      </ThemeContext>
    </LocalizationContext>
  );
}
