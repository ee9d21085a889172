const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const without = (key) => (mod) => {
  delete mod.modResults[key];
  return mod;
};

/**
 * The notification and widget plugins ask for remote push and Live Activities, and we use neither.
 * Plugins run last to first, so this one must be listed before them.
 */
module.exports = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, without('aps-environment')),
    without('NSSupportsLiveActivities')
  );
