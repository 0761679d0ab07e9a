import type { ExpoConfig } from "expo/config";

const NAME = "Recipe Writer";
// Apple ties an id, its app group and its iCloud container to one team, so builders set their own.
const APP_ID = process.env.APP_ID ?? "app.recipewriter";
const APP_GROUP = `group.${APP_ID}`;
const RECIPE_TYPE = "app.recipewriter.recipe";
const TEAL = "#1a7b93";

const ios: ExpoConfig["ios"] = {
  bundleIdentifier: APP_ID,
  appleTeamId: process.env.APPLE_TEAM_ID,
  supportsTablet: true,
  entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  infoPlist: {
    NSLocalNetworkUsageDescription: `${NAME} reaches your recipe server on this network.`,
    // iOS then hands over a copy. Access to the original would not survive the trip to JavaScript.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: "Recipe",
        CFBundleTypeRole: "Editor",
        LSHandlerRank: "Owner",
        LSItemContentTypes: [RECIPE_TYPE],
      },
    ],
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: RECIPE_TYPE,
        UTTypeDescription: "Recipe",
        // Not public.json: Files and Mail would show the text rather than open the app.
        UTTypeConformsTo: ["public.data", "public.content"],
        UTTypeTagSpecification: { "public.filename-extension": ["recipe"] },
      },
    ],
  },
};

const android: ExpoConfig["android"] = {
  package: APP_ID,
  adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: TEAL },
  permissions: [
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_DATA_SYNC",
    "POST_NOTIFICATIONS",
    "SCHEDULE_EXACT_ALARM",
    "WAKE_LOCK",
  ],
  blockedPermissions: ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"],
  intentFilters: [
    // Android has no type for ".recipe", and many apps' addresses leave out the file's name.
    {
      action: "VIEW",
      category: "DEFAULT",
      data: { scheme: "content", mimeType: "application/octet-stream" },
    },
    {
      action: "VIEW",
      category: "DEFAULT",
      data: { scheme: "content", host: "*", mimeType: "*/*", pathPattern: ".*\\\\.recipe" },
    },
  ],
};

const plugins: ExpoConfig["plugins"] = [
  // One bundle, so that a screen not yet visited still opens offline in a browser.
  ["expo-router", { asyncRoutes: false }],
  [
    "expo-splash-screen",
    {
      image: "./assets/splash.png",
      imageWidth: 160,
      backgroundColor: "#ffffff",
      dark: { backgroundColor: "#282b30" },
    },
  ],
  "./plugins/with-fresh-intents",
  "./plugins/with-one-app-group",
  "./plugins/with-writing-service",
  // Its backup rules would leave the recipes out. The key is useless off its phone in any case.
  ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  [
    "expo-build-properties",
    {
      android: {
        // ML Kit's Prompt API needs Android 8.
        minSdkVersion: 26,
        // For a cook's own model at http://192.168…. Android cannot allow a range of addresses.
        usesCleartextTraffic: true,
      },
    },
  ],
  [
    "expo-notifications",
    { icon: "./assets/notification-icon.png", color: TEAL, enableRemoteNotifications: false },
  ],
  [
    "expo-share-intent",
    {
      iosAppGroupIdentifier: APP_GROUP,
      iosShareExtensionName: `Add to ${NAME}`,
      iosActivationRules: {
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        NSExtensionActivationSupportsText: true,
      },
      // The extension would send the page's `<base>`, which on many sites is the front page.
      preprocessorInjectJS: 'return completionFunction({ baseURI: location.href, meta: "{}" });',
      androidIntentFilters: ["text/plain"],
    },
  ],
  ["expo-widgets", { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: APP_GROUP }],
  "react-native-cloud-storage",
];

export default {
  name: NAME,
  slug: "recipe-writer",
  version: "0.2.0",
  scheme: "recipewriter",
  userInterfaceStyle: "automatic",
  ios,
  android,
  icon: "./assets/icon.png",
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins,
  // Components and hooks are memoised at build time, so none needs `memo` or `useMemo` for speed.
  experiments: { reactCompiler: true },
  extra: { backendPort: Number(process.env.PORT ?? 8787) },
} satisfies ExpoConfig;
