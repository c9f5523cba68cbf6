// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require("promise.withresolvers/auto");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
