const { withEntitlementsPlist } = require('expo/config-plugins');

/** Notifications are local, but expo-notifications always asks for the push entitlement. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });
