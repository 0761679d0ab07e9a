const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// NativeWind's rem is 14 on phones; 16 makes them match the browser.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  configPath: "./tailwind.config.ts",
  inlineRem: 16,
});
