// Metro bundles whatever a library exports, used or not. Each of these is only re-exported, and
// becomes an empty module, in the phone tests too. Take a line out before using what it names.
const NEVER_USED = [
  // Error messages in some fifty languages, the schema compiler, and schemas read from JSON.
  /\/zod\/v4\/locales\/index\.c?js$/,
  /\/zod\/v4\/\w+\/(compile|serialize|deserialize|from-json-schema)\.c?js$/,
  // Patches, and every diff but that of arrays.
  /\/diff\/lib(esm|cjs)\/(patch|convert|diff)\/(?!array|base)/,
  // A Google Drive client, where only iCloud is used.
  /\/react-native-cloud-storage\/src\/storages\/google-drive\//,
  // Ready-made entering and exiting animations, but for the fade that a transition builds on.
  /\/react-native-reanimated\/src\/layoutReanimation\/defaultAnimations\/(?!Fade)[A-Z]/,
  // Navigators other than the stack, and what its Android toolbars would be drawn with.
  /\/expo-router\/build\/layouts\/(Tabs\.js|experimental-stack\/)/,
  /\/expo-router\/build\/react-navigation\/bottom-tabs\/(views|navigators)\//,
  /\/@expo\/ui\/build\/jetpack-compose\//,
];

/** @param {string} file */
module.exports = (file) => NEVER_USED.some((path) => path.test(file));
