const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * The notification and widget plugins ask for remote push, and our reminders are all local. Plugins
 * run last to first, so this one must be listed before them.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
