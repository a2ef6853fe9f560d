const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// Skia's web engine ships with the app, so that nothing is fetched from elsewhere.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16, disableTypeScriptGeneration: true });
