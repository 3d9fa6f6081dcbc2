const { withAndroidManifest } = require('expo/config-plugins');

/** Play hides an app from devices without the hardware that its permissions imply. */
module.exports = function withOptionalHardware(config, { featureNames }) {
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = featureNames.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });
};
