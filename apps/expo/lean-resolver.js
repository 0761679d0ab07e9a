const isNeverUsed = require("./is-never-used");

// It runs only under `__DEV__`, and brings all of semver.
const VERSION_CHECK = "react-native-reanimated/scripts/validate-worklets-version";

/** @type {import("@expo/metro/metro-resolver").CustomResolver} */
module.exports = (context, name, platform) => {
  if (name === VERSION_CHECK && !context.dev) return { type: "empty" };
  // Its resolvers package requires it while the app imports it, which would bundle it twice.
  const asked = name === "react-hook-form" ? { ...context, isESMImport: true } : context;
  const found = context.resolveRequest(asked, name, platform);
  return found.type === "sourceFile" && isNeverUsed(found.filePath) ? { type: "empty" } : found;
};
