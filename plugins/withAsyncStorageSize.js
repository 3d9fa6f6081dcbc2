const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises Android's limit on all AsyncStorage entries together, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    ),
  }));
};
