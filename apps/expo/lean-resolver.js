// Metro bundles whatever a library imports, used or not.
const NEVER_USED = [
  // Error messages in some fifty languages.
  /\/zod\/v4\/locales\/index\.c?js$/,
  // A Google Drive client, where only iCloud is used.
  /\/react-native-cloud-storage\/src\/storages\/google-drive\//,
];

/** @type {import("@expo/metro/metro-resolver").CustomResolver} */
module.exports = (context, name, platform) => {
  // Its resolvers package requires it while the app imports it, which would bundle it twice.
  const asked = name === "react-hook-form" ? { ...context, isESMImport: true } : context;
  const found = context.resolveRequest(asked, name, platform);
  const isUnused =
    found.type === "sourceFile" && NEVER_USED.some((path) => path.test(found.filePath));
  return isUnused ? { type: "empty" } : found;
};
