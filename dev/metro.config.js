// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require("promise.withresolvers/auto");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const path = require("node:path");

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.ts"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
