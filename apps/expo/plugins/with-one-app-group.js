const { withEntitlementsPlist } = require("expo/config-plugins");

const GROUPS = "com.apple.security.application-groups";

/**
 * The share extension and the Live Activity each add the app group that they have in common.
 * Plugins apply last to first, so list this before both.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults[GROUPS] = [...new Set(mod.modResults[GROUPS])];
    return mod;
  });
