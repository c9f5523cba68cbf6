import { createConfig } from "../support/createConfig";

const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20 } },
  medium: { width: 375, height: 667, insets: { top: 20 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

/** Device, theme, language and font scale. Each size appears in both themes. */
const VARIANTS = [
  ["phone", "light", "en", 1],
  ["phone", "dark", "en", 1],
  ["phone", "light", "ar", 1],
  ["phone", "light", "en", 2],
  ["medium", "light", "en", 1],
  ["medium", "dark", "ru", 1],
  ["medium", "light", "ja", 1],
  ["medium", "light", "hi", 1],
  ["small", "light", "de", 1],
  ["small", "dark", "ar", 1],
  ["small", "dark", "de", 2],
  ["landscape", "light", "en", 1],
  ["landscape", "dark", "ar", 1],
  ["tablet", "light", "en", 1],
  ["tablet", "dark", "de", 1],
];

export default createConfig("dev/build/web", 4174, {
  testMatch: "capture.ts",
  reporter: "dot",
  projects: VARIANTS.map(([device, theme, language, fontScale]) => {
    const { width, height, insets } = DEVICES[device];
    return {
      name: `${device}-${theme}-${language}-${fontScale * 100}`,
      metadata: { insets, theme, language, fontScale },
      use: {
        viewport: { width, height },
        deviceScaleFactor: 2,
        colorScheme: theme,
        locale: language,
        actionTimeout: 15_000,
      },
    };
  }),
});
