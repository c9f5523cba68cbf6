// Expo compiles only this file; tsx compiles the TypeScript modules that it imports.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { LANGUAGES } from "./lib/settings/languages";
import { getPalette } from "./lib/theme/palette";
import { version } from "./package.json";

const APPLICATION_ID = "app.tallyroll";
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const lightPalette = getPalette("light", "orange");
const darkPalette = getPalette("dark", "orange");

const config: ExpoConfig = {
  name: "Tallyroll",
  slug: "tallyroll",
  scheme: "tallyroll",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  primaryColor: lightPalette.accent,
  icon: "./assets/icons/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: {
      light: "./assets/icons/icon.png",
      dark: "./assets/icons/ios-dark.png",
      tinted: "./assets/icons/ios-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // The reasons that the linked libraries declare in their own PrivacyInfo.xcprivacy files.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          NSPrivacyAccessedAPITypeReasons: ["CA92.1"],
        },
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryFileTimestamp",
          NSPrivacyAccessedAPITypeReasons: ["C617.1", "3B52.1"],
        },
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
          NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
        },
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryDiskSpace",
          NSPrivacyAccessedAPITypeReasons: ["E174.1", "85F4.1"],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/android-foreground.png",
      monochromeImage: "./assets/icons/android-monochrome.png",
      backgroundColor: lightPalette.accent,
    },
    allowBackup: false,
    // Added by Expo's project template, expo-file-system and expo-haptics.
    blockedPermissions: [
      "android.permission.INTERNET",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", favicon: "./assets/icons/favicon.png" },
  experiments: { reactCompiler: true },
  plugins: [
    "expo-router",
    "expo-sqlite",
    ["expo-font", { fonts: ["./assets/fonts"] }],
    // I18nManager needs a restart to change direction, so the root view's `direction` style
    // mirrors Arabic instead.
    ["expo-localization", { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash-light.png",
        // Fits the artwork inside the 192 dp circle to which Android clips it.
        imageWidth: 192,
        backgroundColor: lightPalette.canvas,
        dark: { image: "./assets/icons/splash-dark.png", backgroundColor: darkPalette.canvas },
      },
    ],
    "./plugins/withDebugInternetPermission.ts",
    "./plugins/withFontScaleChanges.ts",
  ],
};

export default config;
