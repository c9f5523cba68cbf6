import { createContext, use } from "react";

import { type ColorScheme, type Palette, getPalette } from "./palette";

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  fontScale: number;
  /** Whether the font scale is so large that layouts stack their parts. */
  hasLargeText: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: "light",
  colors: getPalette("light", "orange"),
  fontScale: 1,
  hasLargeText: false,
});

/** Replaces the system's font scale. The dev entry provides it, since a browser has none. */
export const FontScaleContext = createContext<number | null>(null);

export function useTheme(): Theme {
  return use(ThemeContext);
}
