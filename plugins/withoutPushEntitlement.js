const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the iOS push entitlement that expo-notifications adds; local notifications need none.
 * List this plugin before expo-notifications, because mods run in reverse order.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
