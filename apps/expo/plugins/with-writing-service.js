const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

/**
 * From Android 14, a foreground service with no declared type crashes the app when it starts, and
 * react-native-background-actions declares none.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE),
      { $: { "android:name": SERVICE, "android:foregroundServiceType": "dataSync" } },
    ];
    return mod;
  });
