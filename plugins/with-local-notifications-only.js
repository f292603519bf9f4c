const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders need no push entitlement. List this before expo-notifications: the plugin listed first has the last word. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
