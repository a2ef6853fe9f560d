const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications adds the push entitlement even for local ones. Plugins run last to first, so list this one first.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
