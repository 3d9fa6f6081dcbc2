const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const UNBUNDLED_DIRECTORIES = ['server', 'e2e', 'screenshots', 'test-results'];

function createDirectoryPattern(directoryName) {
  const directory = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}`);
}

/** Builds the Metro config of a project root: the repository, or a directory inside it. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    config.resolver.blockList,
    UNBUNDLED_DIRECTORIES.map(createDirectoryPattern),
  ].flat();

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
