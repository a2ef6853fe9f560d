const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Android's AsyncStorage stops at 6 MB, less than a backup may hold.
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, "AsyncStorage_db_size_in_MB", "100");
    return mod;
  });
