const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Notifications are local only, but expo-notifications asks for the push entitlement regardless.
 * Changes to a native file run in reverse order of listing, so this plugin is listed first.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
