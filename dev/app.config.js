const { icon, android, plugins, ...rootConfig } = require('../app.config');

// Icons and config plugins apply to native builds, which are made from the repository root.
module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, 'web'],
  android: { package: android.package },
  plugins: [['expo-router', { sitemap: false }]],
};
