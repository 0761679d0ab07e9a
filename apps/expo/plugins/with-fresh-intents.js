const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const FORGET_OLD = `    if (savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    ) {
      intent.setDataAndType(null, null)
    }`;

const KEEP_NEW = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
    expo.modules.shareintent.ExpoShareIntentSingleton.isPending = true
    super.onNewIntent(intent)
  }`;

const insert = (src, tag, newSrc, anchor, offset) =>
  CodeGenerator.mergeContents({ src, tag, newSrc, anchor, offset, comment: "//" }).contents;

/**
 * Android restores an app that it has killed with the intent that first launched it, and only then
 * sends the new one, which React Native drops because it has not started yet. Left alone, the app
 * would import an old page or file again, and miss the one that was just sent.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const source = insert(mod.modResults.contents, "old-intent", FORGET_OLD, /fun onCreate\(/, 1);
    mod.modResults.contents = insert(source, "new-intent", KEEP_NEW, /^class MainActivity/, 1);
    return mod;
  });
