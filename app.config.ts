import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Tallyroll",
  slug: "tallyroll",
  scheme: "tallyroll",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  plugins: ["expo-router", "expo-sqlite", "expo-localization"],
  web: { output: "single" },
};

export default config;
